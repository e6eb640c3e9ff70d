import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Notice, Row, Sheet, Stack, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import { isAnswered } from '@/domain/exams/answer';
import { type Attempt, countAnsweredItems } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import type { Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { CellAppearance } from '../question/QuestionCell';
import { useGridColumnCount } from '../question/QuestionGrid';
import { QuestionNavigator } from '../question/QuestionNavigator';
import { PANEL_COLUMN_COUNT } from '../question/QuestionScreen';

interface AnswerSheetProps {
  attempt: Attempt;
  /** Undefined when the questions cannot be shown, in which case the sheet only submits. */
  questions: Question[] | undefined;
  currentItemId: string | undefined;
  submission: { isPending: boolean; error: Error | null };
  onSelect: (itemId: string) => void;
  onSubmit: () => void;
}

function AnswerOverview({
  attempt,
  questions,
  currentItemId,
  onSelect,
  columnCount,
}: AnswerSheetProps & { columnCount: number }) {
  const strings = useDictionary(mockTestDictionary);
  const answeredCount = countAnsweredItems(attempt);
  const unansweredCount = attempt.itemIds.length - answeredCount;

  const getAppearance = useCallback(
    (item: ExamItem): CellAppearance => {
      const isFlagged = attempt.flags.includes(item.id);
      return isAnswered(attempt.answers[item.id])
        ? { isFlagged, description: strings.answered, tone: 'accent' }
        : { isFlagged, description: strings.unanswered };
    },
    [attempt, strings],
  );

  return (
    <>
      <Row wrap gap="xs" style={styles.inset}>
        <Badge label={`${strings.answered} ${answeredCount}`} />
        <Badge tone="neutral" label={`${strings.unanswered} ${unansweredCount}`} />
        <Badge icon="flag" tone="gold" label={`${strings.flagged} ${attempt.flags.length}`} />
      </Row>
      {questions && (
        <QuestionNavigator
          questions={questions}
          columnCount={columnCount}
          currentItemId={currentItemId}
          getAppearance={getAppearance}
          onSelect={onSelect}
        />
      )}
    </>
  );
}

function SubmitButton({
  submission,
  onSubmit,
  variant,
}: AnswerSheetProps & { variant: 'primary' | 'secondary' }) {
  const strings = useDictionary(mockTestDictionary);
  const getErrorMessage = useErrorMessage();
  return (
    <>
      {submission.error && (
        <Notice tone="error" message={strings.formatSubmitFailed(getErrorMessage(submission.error))} />
      )}
      <Button variant={variant} label={strings.submit} isLoading={submission.isPending} onPress={onSubmit} />
    </>
  );
}

export function AnswerSheet({ onClose, ...props }: AnswerSheetProps & { onClose: () => void }) {
  const { answerSheet } = useDictionary(mockTestDictionary);
  const columnCount = useGridColumnCount();
  return (
    <Sheet
      isVisible
      body="list"
      title={answerSheet}
      onClose={onClose}
      footer={<SubmitButton {...props} variant="primary" />}
    >
      <AnswerOverview {...props} columnCount={columnCount} />
    </Sheet>
  );
}

/** The answer sheet as the content of the side panel. */
export function AnswerPanel(props: AnswerSheetProps) {
  const { answerSheet } = useDictionary(mockTestDictionary);
  return (
    <>
      <Text role="heading" aria-level={2} variant="subheading" style={styles.inset}>
        {answerSheet}
      </Text>
      <AnswerOverview {...props} columnCount={PANEL_COLUMN_COUNT} />
      <Stack gap="sm" style={styles.submission}>
        <SubmitButton {...props} variant="secondary" />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  submission: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
