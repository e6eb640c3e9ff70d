import { type Attempt, attemptSchema } from '@/domain/exams/attempt';
import { createAttempt } from '@/domain/exams/attemptLifecycle';
import type { StartAttemptRequest } from '@/domain/exams/examCallables';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import { readContent, readPublishedPaper } from './paperDocuments';

/**
 * Practice and mock tests share the limit of one attempt in progress per paper. Otherwise submitting a
 * practice attempt would reveal the keys of a running mock test.
 */
export async function startAttempt(
  dependencies: FunctionDependencies,
  uid: string,
  { paperId, sectionIndex }: StartAttemptRequest,
): Promise<Attempt> {
  const { firestore, getNow } = dependencies;
  await requireAccess(dependencies, uid);
  const paper = await readPublishedPaper(firestore, paperId);
  const content = await readContent(firestore, paperId, paper.version);
  const attempts = firestore.collection(getRecordCollectionPath(uid, 'testAttempts'));
  const openAttemptQuery = attempts
    .where('paperId', '==', paperId)
    .where('status', '==', 'in_progress')
    .limit(1);

  return firestore.runTransaction(async (transaction) => {
    const [openAttempt] = (await transaction.get(openAttemptQuery)).docs;
    if (openAttempt) return parseDocument(openAttempt, attemptSchema);

    const reference = attempts.doc();
    const attempt = createAttempt({
      id: reference.id,
      userId: uid,
      paper,
      content,
      sectionIndex,
      now: getNow(),
    });
    transaction.create(reference, serializeDocument(attempt));
    return attempt;
  });
}
