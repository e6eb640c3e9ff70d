import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/ui';
import { examsDictionary } from '@/constants/i18n/exams';
import type { Attempt } from '@/domain/exams/attempt';
import { startAttemptCallable } from '@/domain/exams/examCallables';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';

import { useDeleteAttempt } from '../data/useDeleteAttempt';
import { useShowAttempt } from '../useShowAttempt';

/** `startingIndex` is the section being started, null for the mock test, and undefined when idle. */
export function useStartAttempt(paperId: string, openAttempt: Attempt | undefined, isLocked: boolean) {
  const navigation = useNavigation();
  const strings = useDictionary(examsDictionary);
  const { functions } = useServices();
  const { user, writeQueue } = useSession();
  const queryClient = useQueryClient();
  const { showError, showToast } = useToast();
  const showAttempt = useShowAttempt();
  const deleteAttempt = useDeleteAttempt();

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(sectionIndex: number | null) {
      // A discarded attempt has to be gone from the server, which would otherwise resume it.
      await writeQueue.flush();
      return functions.call(startAttemptCallable, { paperId, sectionIndex });
    },
    onSuccess: (attempt) =>
      cacheDocument(queryClient, getRecordPath(user.uid, 'testAttempts', attempt.id), attempt),
    onError: (error) => showError(error),
  });

  async function startAttempt(sectionIndex: number | null): Promise<void> {
    if (isPending) return;
    if (isLocked) return navigation.navigate('Subscription', { feature: 'exam' });
    if (openAttempt?.sectionIndex === sectionIndex) return showAttempt(openAttempt);
    if (openAttempt && !(await deleteAttempt(openAttempt))) return;
    mutate(sectionIndex, {
      onSuccess(attempt) {
        if (attempt.sectionIndex !== sectionIndex) showToast(strings.resumedOther);
        showAttempt(attempt);
      },
    });
  }

  return { startAttempt, startingIndex: isPending ? variables : undefined };
}
