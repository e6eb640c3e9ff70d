import { AppError } from '@/domain/AppError';
import type { Language } from '@/domain/language';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { userProfileSchema, type UserProfile } from '@/domain/user/userProfile';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';

export function buildUserProfile(uid: string, language: Language, now: number): UserProfile {
  return {
    id: uid,
    authSubject: uid,
    level: null,
    goal: null,
    language,
    notifyNewIssue: true,
    notifyReminder: false,
    reminderTime: '20:00',
    trialUsed: false,
    speakingPassCounts: {},
    createdAt: now,
    // Any choice of the user's outranks the defaults, even one stamped by a slow clock.
    updatedAt: 0,
  };
}

/** Returns the profile of `uid`, and creates it first if it is absent. */
export function createUserProfile(
  { firestore, auth, getNow }: FunctionDependencies,
  uid: string,
  language: Language,
): Promise<UserProfile> {
  const reference = firestore.doc(getProfilePath(uid));

  return firestore.runTransaction(async (transaction) => {
    const storedProfile = parseDocument(await transaction.get(reference), userProfileSchema);
    if (storedProfile) return storedProfile;

    // An ID token stays valid for up to an hour after its user is deleted.
    const { users } = await auth.getUsers([{ uid }]);
    if (users.length === 0) throw new AppError('unauthenticated', `User ${uid} has been deleted.`);

    const profile = buildUserProfile(uid, language, getNow());
    transaction.create(reference, serializeDocument(profile));
    return profile;
  });
}
