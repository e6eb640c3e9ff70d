import { type Attempt, hasUngradedWriting } from '@/domain/exams/attempt';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import { reserveQuotaUnit } from '../quota/quota';
import { getWritingEngine } from '../writing/getWritingEngine';
import { applyWritingGrades } from './applyWritingGrades';
import { readContent } from './paperDocuments';
import { updateAttempt } from './updateAttempt';

/** The grades and the quota unit are written in one transaction, so a failure or a repeated call takes no unit. */
export async function gradeAttemptWriting(
  dependencies: FunctionDependencies,
  uid: string,
  attemptId: string,
): Promise<Attempt> {
  const { firestore } = dependencies;
  const subscription = await requireAccess(dependencies, uid);
  const engine = await getWritingEngine(dependencies);

  return updateAttempt(firestore, uid, attemptId, async (attempt, transaction) => {
    if (!hasUngradedWriting(attempt)) return attempt;
    const content = await readContent(firestore, attempt.paperId, attempt.paperVersion);
    const gradedAttempt = applyWritingGrades(attempt, content, engine);
    const hasFeedback = Object.values(gradedAttempt.writingGrades).some((grade) => grade.type !== 'refused');
    if (hasFeedback) await reserveQuotaUnit(transaction, dependencies, subscription);
    return gradedAttempt;
  });
}
