import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDialog, useLeaveGuard } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { isConnectionError, getErrorCode } from '@/domain/AppError';
import { getSessionPath, hasTurn, listLearnerTurns, type SpeakingSession } from '@/domain/speaking/session';
import type { RecordingResult } from '@/domain/speaking/speakingCallables';
import { createPronunciationCards } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { useReviewCards } from '@/hooks/useReviewCards';
import { cacheDocument } from '@/services/cache/cacheUpdates';

export type Submission = ReturnType<typeof useSubmission>;

interface Upload {
  turnId: string;
  sendRequest(): Promise<RecordingResult>;
}

/**
 * Sends recordings to be scored. It keeps the last request, so that a retry has the same audio and ids, and
 * asks before the screen closes on a recording that the server does not have. `liveSession` is the document
 * of a conversation, which shows that a recording arrived even if the response was lost.
 */
export function useSubmission(liveSession: SpeakingSession | null = null) {
  const queryClient = useQueryClient();
  const { addCards } = useReviewCards();
  const { playSuccess, playError } = useHaptics();
  const { confirm } = useDialog();
  const discardDialog = { ...useDictionary(speakingDictionary).discardRecordingDialog, isDestructive: true };

  const mutation = useMutation({
    mutationFn: ({ sendRequest }: Upload) => sendRequest(),
    onSuccess(result) {
      if (result.status === 'rejected') return playError();
      const { session } = result;
      playSuccess();
      cacheDocument(queryClient, getSessionPath(session.userId, session.id), session);
      addCards(createPronunciationCards(session, listLearnerTurns(session.turns).slice(-1)));
    },
  });
  const { mutate, variables: upload, data, isPending } = mutation;
  const isStored = liveSession !== null && upload !== undefined && hasTurn(liveSession, upload.turnId);
  const error = isStored ? null : mutation.error;
  const isRetryable = error !== null && (isConnectionError(error) || getErrorCode(error) === 'unknown');
  const hasUnsentRecording = (isPending && !isStored) || isRetryable;
  useLeaveGuard(hasUnsentRecording, discardDialog);

  return {
    submit: mutate,
    retry: isRetryable && upload ? () => mutate(upload) : null,
    /** Resolves to false if there is an unsent recording and the learner chooses to keep it. */
    confirmDiscard: async () => !hasUnsentRecording || confirm(discardDialog),
    hasUnsentRecording,
    isPending,
    error,
    session: data?.status === 'scored' ? data.session : null,
    rejectionReason: data?.status === 'rejected' ? data.reason : null,
  };
}
