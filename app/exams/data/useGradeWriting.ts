import { useMutation, useQueryClient } from '@tanstack/react-query';

import { gradeAttemptWritingCallable } from '@/domain/exams/examCallables';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';

/** Submitting and grading share this key, so that Results can tell that either is under way. */
export function getScoringKey(attemptId: string) {
  return ['scoreAttempt', attemptId];
}

export function useGradeWriting(attemptId: string) {
  const { functions } = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getScoringKey(attemptId),
    mutationFn: () => functions.call(gradeAttemptWritingCallable, { attemptId }),
    onSuccess: (attempt) =>
      cacheDocument(queryClient, getRecordPath(user.uid, 'testAttempts', attemptId), attempt),
  });
}
