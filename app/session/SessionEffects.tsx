import { useEffect } from 'react';

import { useNotificationSync } from '@/app/notifications/useNotificationSync';
import { useProfileResource } from '@/hooks/useProfile';
import { useOptionalSession } from '@/hooks/useSession';
import { logError } from '@/services/logError';
import { notifications } from '@/services/notifications/notifications';

import {
  useAccessVerification,
  usePaidContentReset,
  usePaidImageRemoval,
  useSubscriptionListener,
} from './subscriptionEffects';
import { useBackgroundSync } from './useBackgroundSync';
import { useProfileListener } from './useProfileListener';

function SignedInEffects() {
  useProfileListener();
  useSubscriptionListener();
  usePaidContentReset();
  usePaidImageRemoval();
  useAccessVerification();
  useBackgroundSync();
  useNotificationSync();
  return null;
}

function SignedOutEffects() {
  useEffect(() => {
    notifications.stopNotifications().catch((error) => logError('Stopping notifications', error));
  }, []);
  return null;
}

/** Runs the work that depends on who is signed in, whichever screen is shown. */
export function SessionEffects() {
  const session = useOptionalSession();
  const profile = useProfileResource().data;
  if (!session) return <SignedOutEffects />;
  return profile ? <SignedInEffects /> : null;
}
