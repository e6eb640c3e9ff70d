import type { Firestore } from 'firebase-admin/firestore';

import { readPages } from '../core/readPages';

const FEATURES_BY_COLLECTION = {
  translationAttempts: 'translation',
  essays: 'essay',
  speakingSessions: 'speaking',
} as const;

export type TutorCollection = keyof typeof FEATURES_BY_COLLECTION;

export function isTutorCollection(name: string): name is TutorCollection {
  return Object.hasOwn(FEATURES_BY_COLLECTION, name);
}

/**
 * Deletes the user's reports that quote the record `recordId` of `collection`, or any of its records if
 * `recordId` is null. A report that names no record may quote any, so it is deleted too.
 */
export async function deleteFeedbackReports(
  firestore: Firestore,
  uid: string,
  collection: TutorCollection,
  recordId: string | null,
): Promise<void> {
  const query = firestore
    .collection('errorReports')
    .where('userId', '==', uid)
    .where('target.feature', '==', FEATURES_BY_COLLECTION[collection]);

  for await (const page of readPages(query)) {
    const quotingReports = page.filter(
      (report) => recordId === null || [recordId, undefined].includes(report.get('target.recordId')),
    );
    await Promise.all(quotingReports.map(({ ref }) => ref.delete()));
  }
}
