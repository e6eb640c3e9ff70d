import { useIsMutating } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Card, Illustration, Row, Stack, Text } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { getScoringKey, useGradeWriting } from '../data/useGradeWriting';

/** Shows the grading that follows submission, and offers it again if it could not be done then. */
export function UngradedWritingCard({ attemptId }: { attemptId: string }) {
  const strings = useDictionary(examResultsDictionary);
  const { hasAccess } = useAccess();
  const canRequest = useCanRequestTutor();
  const { mutate, error } = useGradeWriting(attemptId);
  const isGrading = useIsMutating({ mutationKey: getScoringKey(attemptId) }) > 0;

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <Illustration name="fountain-pen" size={40} />
          <Text role="status" variant="secondary" style={styles.status}>
            {isGrading ? strings.grading : strings.ungradedNotice}
          </Text>
        </Row>
        {!isGrading && <TutorNotice error={error} />}
        <Button
          variant="tinted"
          size="small"
          label={strings.grade}
          isLoading={isGrading}
          disabled={!hasAccess || !canRequest}
          onPress={() => mutate()}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
