import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { type Attempt, attemptSchema } from '@/domain/exams/attempt';
import { getRecordPath } from '@/domain/sync/recordPaths';

import { parseDocument, serializeDocument } from '../core/documents';
import { runQuotaTransaction } from '../quota/quota';

/**
 * Replaces the attempt with the result of `update`, in a transaction that may reserve a quota unit.
 * Returning the argument writes nothing.
 */
export function updateAttempt(
  firestore: Firestore,
  uid: string,
  attemptId: string,
  update: (attempt: Attempt, transaction: Transaction) => Promise<Attempt>,
): Promise<Attempt> {
  const reference = firestore.doc(getRecordPath(uid, 'testAttempts', attemptId));
  return runQuotaTransaction(firestore, async (transaction) => {
    const attempt = parseDocument(await transaction.get(reference), attemptSchema);
    if (attempt === null) throw new AppError('notFound', `Attempt "${attemptId}" does not exist.`);
    const updatedAttempt = await update(attempt, transaction);
    if (updatedAttempt !== attempt) transaction.set(reference, serializeDocument(updatedAttempt));
    return updatedAttempt;
  });
}
