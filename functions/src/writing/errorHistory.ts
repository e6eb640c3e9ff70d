import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { errorHistorySchema, updateErrorHistory } from '@/domain/tutor/suggestPractice';
import type { WritingError } from '@/domain/writing/writingError';

import { parseDocument } from '../core/documents';

/**
 * Reads the user's error history, and returns a function that adds a graded text's errors to it. The read
 * takes no lock: if two gradings overlap, the history keeps one of them, which is enough for a suggestion.
 */
export async function readErrorHistory(firestore: Firestore, uid: string) {
  const reference = firestore.doc(getProfilePath(uid));
  const profile = parseDocument(await reference.get(), errorHistorySchema);
  if (!profile) throw new AppError('accessDenied', `User ${uid} has no profile.`);
  return function recordErrors(transaction: Transaction, errors: WritingError[]): void {
    const recentErrorCategories = updateErrorHistory(profile.recentErrorCategories, errors);
    transaction.update(reference, { recentErrorCategories });
  };
}

/** Empties the history. It does not say which text an error came from, so one deletion clears all of it. */
export function clearErrorHistory(firestore: Firestore, uid: string): Promise<void> {
  const reference = firestore.doc(getProfilePath(uid));
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(reference);
    if (profile.exists) transaction.update(reference, { recentErrorCategories: [] });
  });
}
