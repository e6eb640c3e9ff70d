import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { errorHistorySchema, updateErrorHistory } from '@/domain/tutor/suggestPractice';
import type { WritingError } from '@/domain/writing/writingError';

import { parseDocument } from '../core/documents';

/** Reads the user's error history, and returns a function that adds a graded text's errors to it. */
export async function readErrorHistory(transaction: Transaction, firestore: Firestore, uid: string) {
  const reference = firestore.doc(getProfilePath(uid));
  const profile = parseDocument(await transaction.get(reference), errorHistorySchema);
  if (!profile) throw new AppError('accessDenied', `User ${uid} has no profile.`);
  return function recordErrors(errors: WritingError[]): void {
    transaction.update(reference, {
      recentErrorCategories: updateErrorHistory(profile.recentErrorCategories, errors),
    });
  };
}
