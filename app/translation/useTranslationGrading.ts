import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getRecordPath } from '@/domain/sync/recordPaths';
import { gradeTranslationCallable, type TranslationAttempt } from '@/domain/writing/translationAttempt';
import { useHaptics } from '@/hooks/useHaptics';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';

import { getReviewOrigin } from './getReviewOrigin';

/** Grades a sentence, and queues a corrected one for review. */
export function useTranslationGrading(promptId: string) {
  const { functions } = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const { addCards } = useReviewCards();
  const { playSuccess, playError } = useHaptics();
  // Sending the same sentence again after a lost response must not cost a second unit.
  const attemptIds = useRef(new Map<string, string>());

  function handleResult(attempt: TranslationAttempt) {
    cacheDocument(queryClient, getRecordPath(user.uid, 'translationAttempts', attempt.id), attempt);
    if (attempt.verdict === 'correct') return playSuccess();

    playError();
    const corrected = attempt.verdict === 'almost' ? attempt.correctedEn : attempt.modelAnswer;
    const reasons = attempt.errors.map(({ reason }) => reason);
    const content = { kind: 'correction', original: attempt.userEn, corrected, reasons } as const;
    addCards([{ ...getReviewOrigin(attempt), content }]);
  }

  return useMutation({
    mutationFn(userEn: string) {
      const attemptId = attemptIds.current.get(userEn) ?? randomUUID();
      attemptIds.current.set(userEn, attemptId);
      return functions.call(gradeTranslationCallable, { attemptId, promptId, userEn });
    },
    onSuccess: handleResult,
  });
}
