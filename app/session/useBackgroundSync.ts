import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToast } from '@/components/ui';
import { sessionDictionary } from '@/constants/i18n/session';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/services/logError';

/** Sends unsent writes and corrects the clock at start-up, on reconnection and when the app changes state. */
export function useBackgroundSync(): void {
  const { writeQueue, clock } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isOnline) return;
    clock.synchronize().catch((error) => logError('Synchronizing the clock', error));
    void writeQueue.flush();
  }, [clock, writeQueue, isOnline, isForeground]);

  const { storageFailed } = useDictionary(sessionDictionary);
  const { showToast } = useToast();
  const hasStorageFailed = useStore(writeQueue.store, (state) => state.hasStorageFailed);
  useEffect(() => {
    if (hasStorageFailed) showToast(storageFailed, { tone: 'error' });
  }, [hasStorageFailed, showToast, storageFailed]);
}
