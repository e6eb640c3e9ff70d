import { getErrorCode, isConnectionError } from '@/domain/AppError';
import { getProfilePath } from '@/domain/sync/recordPaths';
import type { Database } from '@/services/database/Database';
import type { CoreServices } from '@/services/Services';
import { createUserStorage, listStoredUids } from '@/services/storage/ScopedStorage';

/** The rules let anyone read a profile that is absent, and refuse another user's that exists. */
async function isKnownToBeDeleted(database: Database, uid: string): Promise<boolean> {
  try {
    return (await database.getDocument(getProfilePath(uid))) === null;
  } catch (error) {
    if (getErrorCode(error) === 'accessDenied' || isConnectionError(error)) return false;
    throw error;
  }
}

/**
 * Deletes the unsent writes of each signed-out user whose account has been deleted. Firebase Auth does not
 * say why it ended a session, and after a password reset the same user's writes have to stay.
 */
export async function purgeDeletedUsers(
  { database, keyValueStore }: CoreServices,
  signedInUid: string | undefined,
): Promise<void> {
  const signedOutUids = (await listStoredUids(keyValueStore)).filter((uid) => uid !== signedInUid);
  for (const uid of signedOutUids) {
    if (await isKnownToBeDeleted(database, uid)) await createUserStorage(keyValueStore, uid).clear();
  }
}
