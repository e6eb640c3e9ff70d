import { useProfileResource } from '@/hooks/useProfile';

import { useAccessVerification, usePaidContentReset, useSubscriptionListener } from './subscriptionEffects';
import { useBackgroundSync } from './useBackgroundSync';
import { useProfileListener } from './useProfileListener';

function LoadedProfileEffects() {
  useProfileListener();
  useSubscriptionListener();
  usePaidContentReset();
  useAccessVerification();
  useBackgroundSync();
  return null;
}

/** Runs the work that lasts as long as a user with a profile is signed in, whichever screen is shown. */
export function SessionEffects() {
  return useProfileResource().data ? <LoadedProfileEffects /> : null;
}
