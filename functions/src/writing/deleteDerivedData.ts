import type { Firestore } from 'firebase-admin/firestore';

import { deleteFeedbackReports, isTutorCollection } from '../reports/deleteFeedbackReports';
import { clearErrorHistory } from './errorHistory';

/**
 * Deletes what the server keeps of deleted tutor records: the reports that quote them and the error history.
 * `markerId` is `{collection}_{recordId}`, or `{collection}` for all of its records. Safe to repeat.
 */
export async function deleteDerivedData(firestore: Firestore, uid: string, markerId: string): Promise<void> {
  const [collection = '', ...recordIdParts] = markerId.split('_');
  if (!isTutorCollection(collection)) return;

  await deleteFeedbackReports(firestore, uid, collection, recordIdParts.join('_') || null);
  if (collection !== 'speakingSessions') await clearErrorHistory(firestore, uid);
}
