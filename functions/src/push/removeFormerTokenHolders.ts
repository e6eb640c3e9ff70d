import type { Firestore } from 'firebase-admin/firestore';

/**
 * A device that signs out offline cannot remove its token. When the next account registers the same token,
 * this deletes every registration but the latest, so the device stops receiving the former user's pushes.
 */
export async function removeFormerTokenHolders(firestore: Firestore, token: string): Promise<void> {
  const { docs } = await firestore.collectionGroup('pushTokens').where('token', '==', token).get();
  docs.sort((left, right) => right.get('updatedAt').toMillis() - left.get('updatedAt').toMillis());
  await Promise.all(docs.slice(1).map(({ ref }) => ref.delete()));
}
