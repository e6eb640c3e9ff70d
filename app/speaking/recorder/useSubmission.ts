import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isConnectionError, getErrorCode } from '@/domain/AppError';
import { getSessionPath, listLearnerTurns } from '@/domain/speaking/session';
import type { RecordingResult } from '@/domain/speaking/speakingCallables';
import { createPronunciationCards } from '@/domain/speaking/wordFeedback';
import { useHaptics } from '@/hooks/useHaptics';
import { useReviewCards } from '@/hooks/useReviewCards';
import { cacheDocument } from '@/services/cache/cacheUpdates';

export type Submission = ReturnType<typeof useSubmission>;

/** Sends recordings to be scored. It keeps the last request, so that a retry has the same audio and ids. */
export function useSubmission() {
  const queryClient = useQueryClient();
  const { addCards } = useReviewCards();
  const { playSuccess, playError } = useHaptics();

  const { mutate, variables, data, error, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<RecordingResult>) => sendRequest(),
    onSuccess(result) {
      if (result.status === 'rejected') return playError();
      const { session } = result;
      playSuccess();
      cacheDocument(queryClient, getSessionPath(session.userId, session.id), session);
      addCards(createPronunciationCards(session, listLearnerTurns(session.turns).slice(-1)));
    },
  });
  const isRetryable = error !== null && (isConnectionError(error) || getErrorCode(error) === 'unknown');

  return {
    submit: mutate,
    retry: isRetryable ? () => mutate(variables) : null,
    isPending,
    error,
    session: data?.status === 'scored' ? data.session : null,
    rejectionReason: data?.status === 'rejected' ? data.reason : null,
  };
}
