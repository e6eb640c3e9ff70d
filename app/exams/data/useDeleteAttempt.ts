import { useDialog } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { examsDictionary } from '@/constants/i18n/exams';
import type { Attempt } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useSession } from '@/hooks/useSession';

/** Returns a function that deletes an attempt after a confirmation, and resolves to whether it did. */
export function useDeleteAttempt(): (attempt: Attempt) => Promise<boolean> {
  const { records, attemptStore } = useSession();
  const { confirm } = useDialog();
  const common = useDictionary(commonDictionary);
  const { discardTitle, discardMessage, discardConfirm } = useDictionary(examsDictionary);
  const { deleteTitle, deleteMessage } = useDictionary(examResultsDictionary);

  return async (attempt) => {
    const text =
      attempt.status === 'in_progress'
        ? { title: discardTitle, message: discardMessage, confirmLabel: discardConfirm }
        : { title: deleteTitle, message: deleteMessage, confirmLabel: common.delete };
    if (!(await confirm({ ...text, isDestructive: true }))) return false;
    records.deleteRecord('testAttempts', attempt.id);
    attemptStore.remove(attempt.id);
    return true;
  };
}
