import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, ProgressBar, Row, Stack, Text, useToast } from '@/components/ui';
import { examsDictionary } from '@/constants/i18n/exams';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { spacing } from '@/constants/layout';
import { type Attempt, countAnsweredItems } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { useDeadlineSubmission } from '../data/useDeadlineSubmission';
import { useSubmitAttempt } from '../data/useSubmitAttempt';
import { TimerPill } from '../mockTest/TimerPill';
import { useShowAttempt } from '../useShowAttempt';

/** An attempt in progress. It submits the attempt when its time runs out, or has already. */
export function ResumeCard({ attempt }: { attempt: Attempt }) {
  const { id: attemptId, startedAt, deadlineAt, sectionName, itemIds } = attempt;
  const navigation = useNavigation();
  const strings = useDictionary(examsDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { untimed } = useDictionary(mockTestDictionary);
  const { showToast } = useToast();
  const showAttempt = useShowAttempt();
  const { isMedium } = useLayout();
  const isFocused = useIsFocused();
  const [isTimeUp, setIsTimeUp] = useState(false);
  const answeredCount = countAnsweredItems(attempt);
  const submission = useSubmitAttempt(attemptId, () =>
    showToast(strings.autoSubmitted, {
      action: { label: strings.seeResult, onPress: () => navigation.navigate('ExamResults', { attemptId }) },
    }),
  );
  // While the test itself is open above this card, that screen submits.
  useDeadlineSubmission(submission, isTimeUp && isFocused);

  const resumeButton = (
    <Button
      size="small"
      label={strings.resume}
      isLoading={submission.isPending}
      onPress={() => showAttempt(attempt)}
      style={styles.button}
    />
  );
  return (
    <Card tone="accent" style={styles.card}>
      <Row gap="md">
        <Stack gap="none" flex={1}>
          <Text variant="label">{attempt.paperTitle}</Text>
          <Text variant="caption" size={13} color="mutedText">
            {joinFacts(
              sectionName ?? strings.mockTest,
              strings.formatAnswered(answeredCount, itemIds.length),
            )}
          </Text>
        </Stack>
        {deadlineAt === null && <Badge label={untimed} icon="infinite" tone="neutral" />}
        {deadlineAt !== null && isFocused && (
          <TimerPill startedAt={startedAt} deadlineAt={deadlineAt} onTimeUpChange={setIsTimeUp} />
        )}
        {isMedium && resumeButton}
      </Row>
      <ProgressBar value={answeredCount / itemIds.length} />
      {!isMedium && resumeButton}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, button: { minWidth: 160 } });
