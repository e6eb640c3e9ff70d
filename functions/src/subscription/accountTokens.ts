import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getProfilePath } from '@/domain/sync/recordPaths';

/** A server-written field of the profile. The App Store accepts only a UUID, so the uid cannot serve. */
const TOKEN_FIELD = 'storeAccountToken';

export function getOrCreateAccountToken(firestore: Firestore, uid: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(getProfilePath(uid)));
    if (!profile.exists) throw new AppError('notFound', `User ${uid} has no profile.`);

    const storedToken: string | undefined = profile.get(TOKEN_FIELD);
    if (storedToken) return storedToken;
    const accountToken = randomUUID();
    transaction.update(profile.ref, { [TOKEN_FIELD]: accountToken });
    return accountToken;
  });
}

/** Returns the uid that `accountToken` was issued to, or null if that account does not exist. */
export async function findTokenOwner(firestore: Firestore, accountToken: string | null) {
  if (accountToken === null) return null;
  const query = firestore.collection('users').where(TOKEN_FIELD, '==', accountToken.toLowerCase());
  const { docs } = await query.limit(1).get();
  return docs[0]?.id ?? null;
}
