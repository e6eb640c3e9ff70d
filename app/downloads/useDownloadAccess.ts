import { useStore } from 'zustand';

import { hasOfflineAccess } from '@/domain/downloads/download';
import { useAccess } from '@/hooks/useAccess';
import { useSession } from '@/hooks/useSession';

type DownloadAccess = 'granted' | 'denied' | 'unverified';

/** While the server is reachable, current access decides. Otherwise the last verification does. */
export function useDownloadAccess(): DownloadAccess {
  const { accessVerification, subscriptionListener } = useSession();
  const { hasAccess } = useAccess();
  const isConnected = useStore(subscriptionListener, (listener) => listener.isConnected);
  const isVerified = useStore(accessVerification, (verification) =>
    hasOfflineAccess(verification, Date.now()),
  );
  if (isConnected) return hasAccess ? 'granted' : 'denied';
  return isVerified ? 'granted' : 'unverified';
}
