import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { getStatusAt, updateContentStatus } from './contentStore';

/** Publishes every scheduled item whose `publishAt` has come. */
export async function publishDueContent(firestore: Firestore, now: number): Promise<void> {
  const dueItems = await firestore
    .collection('contentItems')
    .where('status', '==', 'scheduled')
    .where('publishAt', '<=', Timestamp.fromMillis(now))
    .select()
    .get();

  for (const { id } of dueItems.docs) {
    // An editor may have withdrawn or postponed the item since the query ran.
    await updateContentStatus(firestore, id, ({ status, publishAt }) =>
      status === 'scheduled' ? getStatusAt(publishAt, now) : status,
    );
  }
}
