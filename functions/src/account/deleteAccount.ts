import type { Firestore, Query } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getRecordingsPrefix } from '@/domain/media/storageKey';
import { getSubscriptionPath } from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { MINUTE_MS } from '@/domain/time/duration';

import type { Caller } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPages } from '../core/readPages';

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

/** The top-level collections whose documents name their user in a `userId` field. */
const USER_ID_COLLECTIONS = ['purchases', 'errorReports'];

async function deleteMatches(firestore: Firestore, query: Query): Promise<void> {
  for await (const page of readPages(query.select())) {
    const batch = firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}

async function deleteUserData(
  { firestore, objectStorage }: FunctionDependencies,
  uid: string,
): Promise<void> {
  const profile = firestore.doc(getProfilePath(uid));
  // Without these two, the rules and the functions refuse the writes of the user's other devices.
  await firestore
    .batch()
    .delete(profile)
    .delete(firestore.doc(getSubscriptionPath(uid)))
    .commit();

  await firestore.recursiveDelete(profile);
  for (const collection of USER_ID_COLLECTIONS) {
    await deleteMatches(firestore, firestore.collection(collection).where('userId', '==', uid));
  }
  await objectStorage.deletePrefix(getRecordingsPrefix(uid));
}

/** Deletes the Auth user only after the data, so that a failed attempt leaves the user able to retry. */
export async function deleteAccount(dependencies: FunctionDependencies, caller: Caller): Promise<void> {
  if (dependencies.getNow() - caller.authenticatedAt > MAX_SIGN_IN_AGE_MS) {
    throw new AppError('unauthenticated', 'deleteAccount requires a sign-in within the last 10 minutes.');
  }

  await deleteUserData(dependencies, caller.uid);
  await dependencies.auth.deleteUser(caller.uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // Until the Auth user was gone, another device could create the profile again.
  await deleteUserData(dependencies, caller.uid);
}
