import { Badge, Button, Notice, Row, Sheet, Stack, Text, useDialog } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { isAnswered } from '@/domain/exams/answer';
import { type Attempt, countAnsweredItems } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import { groupQuestionsBySection, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { useSubmitAttempt } from '../data/useSubmitAttempt';
import { type CellAppearance, QuestionGrid } from '../question/QuestionGrid';

interface AnswerSheetProps {
  attempt: Attempt;
  /** Empty when the questions cannot be shown, in which case the sheet only submits. */
  questions: Question[];
  currentItemId?: string;
  submission: ReturnType<typeof useSubmitAttempt>;
  onSelect: (itemId: string) => void;
  onClose: () => void;
}

export function AnswerSheet({
  attempt,
  questions,
  currentItemId,
  submission,
  onSelect,
  onClose,
}: AnswerSheetProps) {
  const strings = useDictionary(mockTestDictionary);
  const getErrorMessage = useErrorMessage();
  const { confirm } = useDialog();
  const answeredCount = countAnsweredItems(attempt);
  const unansweredCount = attempt.itemIds.length - answeredCount;

  async function confirmSubmission(): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.submitTitle,
      message: unansweredCount > 0 ? strings.formatUnanswered(unansweredCount) : strings.allAnswered,
      confirmLabel: strings.confirmSubmit,
      cancelLabel: strings.keepWorking,
    });
    if (isConfirmed) submission.mutate('user');
  }

  function getAppearance(item: ExamItem): CellAppearance {
    return isAnswered(attempt.answers[item.id])
      ? { description: strings.answered, tone: 'accent' }
      : { description: strings.unanswered };
  }

  const footer = (
    <>
      {submission.error && (
        <Notice tone="error" message={strings.formatSubmitFailed(getErrorMessage(submission.error))} />
      )}
      <Button
        label={strings.submit}
        isLoading={submission.isPending}
        onPress={() => void confirmSubmission()}
      />
    </>
  );
  return (
    <Sheet isVisible title={strings.answerSheet} onClose={onClose} footer={footer}>
      <Row wrap>
        <Badge icon="checkmark" label={`${strings.answered} ${answeredCount}`} />
        <Badge icon="ellipse-outline" tone="neutral" label={`${strings.unanswered} ${unansweredCount}`} />
        <Badge icon="flag" tone="gold" label={`${strings.flagged} ${attempt.flags.length}`} />
      </Row>
      {groupQuestionsBySection(questions).map(([section, sectionQuestions]) => (
        <Stack key={section.name} gap="sm">
          <Text role="heading" aria-level={2} variant="secondary" font="bold">
            {section.name}
          </Text>
          <QuestionGrid
            questions={sectionQuestions}
            flags={attempt.flags}
            currentItemId={currentItemId}
            getAppearance={getAppearance}
            onSelect={onSelect}
          />
        </Stack>
      ))}
    </Sheet>
  );
}
