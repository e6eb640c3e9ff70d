import { useDialog } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { type Attempt, countAnsweredItems } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';

/** Returns a function that asks whether to submit `attempt`, and says how many of its items are unanswered. */
export function useSubmitConfirmation(): (attempt: Attempt) => Promise<boolean> {
  const strings = useDictionary(mockTestDictionary);
  const { confirm } = useDialog();

  return (attempt) => {
    const unansweredCount = attempt.itemIds.length - countAnsweredItems(attempt);
    return confirm({
      title: strings.submitTitle,
      message: unansweredCount > 0 ? strings.formatUnanswered(unansweredCount) : strings.allAnswered,
      confirmLabel: strings.confirmSubmit,
      cancelLabel: strings.keepWorking,
    });
  };
}
