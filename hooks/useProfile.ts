import { getProfilePath } from '@/domain/sync/recordPaths';
import { userProfileSchema, type UserProfile } from '@/domain/user/userProfile';

import { useDocument, type DocumentResource } from './data/useDocument';
import { useOptionalSession } from './useSession';

export function useProfileResource(): DocumentResource<UserProfile> {
  const session = useOptionalSession();
  return useDocument(session && getProfilePath(session.user.uid), userProfileSchema);
}

/** Returns the signed-in user's profile. The navigator shows no signed-in screen before it has loaded. */
export function useProfile(): UserProfile {
  const profile = useProfileResource().data;
  if (!profile) throw new Error('useProfile must be called in a screen that requires a loaded profile.');
  return profile;
}
