import { notifyManager, useMutation, useQueryClient } from '@tanstack/react-query';

import type { Answers } from '@/domain/exams/answer';
import { type Attempt, hasUngradedWriting } from '@/domain/exams/attempt';
import { type SubmitAttemptRequest, submitAttemptCallable } from '@/domain/exams/examCallables';
import { createAnsweredMistakeCards } from '@/domain/exams/mistakeCards';
import { examContentSchema, getContentPath } from '@/domain/exams/paper';
import { listQuestions } from '@/domain/exams/question';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useAiQuota } from '@/hooks/useAiQuota';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';
import { getDocumentOptions } from '@/services/cache/databaseQueries';
import { getWrittenAnswers } from '@/services/exams/loadAttemptStore';
import { logError } from '@/services/logError';

import { getScoringKey, useGradeWriting } from './useGradeWriting';

/** Submits an attempt with any answers that have not reached it, then has its writing graded and its mistakes queued for review. */
export function useSubmitAttempt(attemptId: string, onFinished?: () => void) {
  const { functions, database } = useServices();
  const { user, writeQueue, attemptStore, clock } = useSession();
  const { addCards } = useReviewCards();
  const { isExhausted } = useAiQuota();
  const { mutate: gradeWriting } = useGradeWriting(attemptId);
  const queryClient = useQueryClient();
  const path = getRecordPath(user.uid, 'testAttempts', attemptId);

  function getUnsentAnswers(): Answers {
    const pendingWrites = writeQueue.store.getState().writes.filter((write) => write.path === path);
    return Object.assign(
      {},
      attemptStore.get(attemptId).refusedAnswers,
      ...pendingWrites.map(getWrittenAnswers),
    );
  }

  async function addMistakeCards(attempt: Attempt): Promise<void> {
    const contentPath = getContentPath(attempt.paperId, attempt.paperVersion);
    const content = examContentSchema.parse(
      await queryClient.ensureQueryData(getDocumentOptions(database, contentPath)),
    );
    addCards(createAnsweredMistakeCards(attempt, listQuestions(content, attempt.sectionIndex)));
  }

  return useMutation({
    mutationKey: getScoringKey(attemptId),
    async mutationFn(trigger: SubmitAttemptRequest['trigger']) {
      await writeQueue.flush();
      const attempt = await functions.call(submitAttemptCallable, {
        attemptId,
        trigger,
        unsentAnswers: getUnsentAnswers(),
      });
      // The server's clock has not reached the deadline, so this device's may have been changed.
      if (attempt.status === 'in_progress') await clock.synchronize();
      return attempt;
    },
    onSuccess(attempt) {
      if (attempt.status === 'in_progress') return;
      cacheDocument(queryClient, path, attempt);
      // Removing the position before the result has rendered would show the test at another question.
      notifyManager.schedule(() => attemptStore.remove(attemptId));
      onFinished?.();
      if (hasUngradedWriting(attempt) && !isExhausted) gradeWriting();
      // "Practise my mistakes" adds the cards too, so a failure here loses nothing.
      addMistakeCards(attempt).catch((error) => logError(`Adding the mistakes of ${attemptId}`, error));
    },
  });
}
