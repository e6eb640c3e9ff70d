import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/domain/AppError';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { SECOND_MS } from '@/domain/time/duration';
import { getEssayStatus, gradeEssayCallable, type Essay, type EssayDraft } from '@/domain/writing/essay';
import { useAccess } from '@/hooks/useAccess';
import { useHaptics } from '@/hooks/useHaptics';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';

export interface EssaySubmission {
  isGrading: boolean;
  /** The grading failed or timed out, on this device or another. */
  hasFailed: boolean;
  /** An unfinished grading has taken the quota unit that a retry needs. */
  isUnitHeld: boolean;
  /** Why the last request was refused. */
  error: Error | null;
  /** Grades `draft`, or opens the plans for a user without access. */
  submit(draft: EssayDraft): void;
}

export function useEssaySubmission(essay: Essay): EssaySubmission {
  const navigation = useNavigation();
  const { functions } = useServices();
  const { user } = useSession();
  const access = useAccess();
  const queryClient = useQueryClient();
  const { playSuccess } = useHaptics();
  const status = getEssayStatus(essay, useNow(essay.status === 'grading' ? SECOND_MS : undefined));

  const { mutate, isPending, error } = useMutation({
    mutationFn: (draft: EssayDraft) => functions.call(gradeEssayCallable, { essayId: essay.id, draft }),
    onSuccess(result) {
      cacheDocument(queryClient, getRecordPath(user.uid, 'essays', essay.id), result);
      if (result.status === 'graded') playSuccess();
    },
  });

  const isGrading = isPending || status === 'grading';
  const hasTimedOut = getErrorCode(error) === 'timeout';
  return {
    isGrading,
    hasFailed: !isGrading && (status === 'failed' || hasTimedOut),
    isUnitHeld: essay.quotaDate !== null,
    error: hasTimedOut ? null : error,
    submit(draft) {
      if (access.state === 'denied') navigation.navigate('Subscription', { feature: 'tutor' });
      else mutate(draft);
    },
  };
}
