import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getRecordingsPrefix } from '@/domain/media/storageKey';
import { getProfilePath, getRecordCollectionPath } from '@/domain/sync/recordPaths';
import type { DeletableCollection } from '@/domain/user/deletionCallables';

import { serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPages } from '../core/readPages';

function writeMarker(firestore: Firestore, uid: string, collection: DeletableCollection, deletedAt: number) {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(getProfilePath(uid)));
    if (!profile.exists) throw new AppError('notFound', `User ${uid} has no profile.`);
    transaction.set(profile.ref.collection('deletions').doc(collection), serializeDocument({ deletedAt }));
  });
}

/** A record that another device has changed since `deletedAt` stays, as the latest write wins. */
function deletePage(firestore: Firestore, page: QueryDocumentSnapshot[], deletedAt: number) {
  return firestore.runTransaction(async (transaction) => {
    const records = await transaction.getAll(...page.map(({ ref }) => ref), { fieldMask: ['updatedAt'] });
    for (const record of records) {
      if ((record.get('updatedAt')?.toMillis() ?? 0) <= deletedAt) transaction.delete(record.ref);
    }
  });
}

/** Deletes the user's records in `collection`, and returns the time of the deletion. Safe to retry. */
export async function deleteRecords(
  { firestore, objectStorage, getNow }: FunctionDependencies,
  uid: string,
  collection: DeletableCollection,
): Promise<number> {
  const deletedAt = getNow();
  // The marker comes first, so that no queued write revives a record whose page has been deleted.
  await writeMarker(firestore, uid, collection, deletedAt);
  // The audio goes before its sessions, so that a failure leaves the user something to delete again.
  if (collection === 'speakingSessions') await objectStorage.deletePrefix(getRecordingsPrefix(uid));

  for await (const page of readPages(
    firestore.collection(getRecordCollectionPath(uid, collection)).select(),
  )) {
    await deletePage(firestore, page, deletedAt);
  }
  return deletedAt;
}
