import { type Attempt, isOverdue } from '@/domain/exams/attempt';
import { finishAttempt, recordLateAnswers } from '@/domain/exams/attemptLifecycle';
import type { SubmitAttemptRequest } from '@/domain/exams/examCallables';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readAnswerKey, readContent } from './paperDocuments';
import { updateAttempt } from './updateAttempt';

/** Needs no current access, so that a test can be finished after the subscription has ended. */
export function submitAttempt(
  { firestore, getNow }: FunctionDependencies,
  uid: string,
  { attemptId, unsentAnswers, trigger }: SubmitAttemptRequest,
): Promise<Attempt> {
  const now = getNow();
  return updateAttempt(firestore, uid, attemptId, async (attempt) => {
    if (attempt.status !== 'in_progress') return recordLateAnswers(attempt, unsentAnswers);
    if (trigger === 'timer' && !isOverdue(attempt, now)) return attempt;

    const [content, answerKey] = await Promise.all([
      readContent(firestore, attempt.paperId, attempt.paperVersion),
      readAnswerKey(firestore, attempt.paperId, attempt.paperVersion),
    ]);
    return finishAttempt(attempt, { content, answerKey, unsentAnswers, now });
  });
}
