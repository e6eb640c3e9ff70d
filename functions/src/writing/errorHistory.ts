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
