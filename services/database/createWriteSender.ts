import DataLoader from 'dataloader';
import { doc, writeBatch, type Firestore } from 'firebase/firestore';

import { isConnectionError } from '@/domain/AppError';
import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { getDeletionMarkerPath } from '@/domain/sync/recordPaths';
import { convertToAppError, sendRequest } from '@/services/firebase/firebaseErrors';

import { convertToFirestoreData } from './firestoreConversion';

/** The rules may read 20 documents for a commit: the profile, and up to two deletion markers per write. */
const MAX_COMMIT_WRITE_COUNT = 9;

async function commitWrites(firestore: Firestore, writes: readonly QueuedWrite[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const write of writes) {
    if (write.operation === 'merge') {
      batch.set(doc(firestore, write.path), convertToFirestoreData(write.data), { merge: true });
    } else {
      batch.delete(doc(firestore, write.path));
      batch.set(
        doc(firestore, getDeletionMarkerPath(write.path)),
        convertToFirestoreData({ deletedAt: write.deletedAt }),
      );
    }
  }
  await batch.commit();
}

/** Returns a function that sends one write. Writes that are sent in the same tick share their commits. */
export function createWriteSender(firestore: Firestore): (write: QueuedWrite) => Promise<void> {
  /** Returns each write's error, or undefined if it was accepted. */
  async function sendWrites(writes: readonly QueuedWrite[]): Promise<(Error | undefined)[]> {
    try {
      await sendRequest(commitWrites(firestore, writes));
      return writes.map(() => undefined);
    } catch (error) {
      if (writes.length === 1 || isConnectionError(error)) return writes.map(() => convertToAppError(error));
      // A commit is atomic, so its refusal does not say which of its writes was refused.
      return (await Promise.all(writes.map((write) => sendWrites([write])))).flat();
    }
  }

  const loader = new DataLoader(sendWrites, {
    cache: false,
    maxBatchSize: MAX_COMMIT_WRITE_COUNT,
    batchScheduleFn: (dispatch) => queueMicrotask(dispatch),
  });
  return (write) => loader.load(write);
}
