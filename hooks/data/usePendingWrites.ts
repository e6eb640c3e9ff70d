import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { useOptionalSession } from '@/hooks/useSession';
import type { WriteQueueState } from '@/services/sync/WriteQueue';

const signedOutQueue = createStore<WriteQueueState>(() => ({ writes: [], hasStorageFailed: false }));

/** Returns the unsent writes whose path satisfies `isRelevant`. Other writes cause no render. */
export function usePendingWrites(isRelevant: (path: string) => boolean): QueuedWrite[] {
  const queueStore = useOptionalSession()?.writeQueue.store ?? signedOutQueue;
  return useStore(
    queueStore,
    useShallow(({ writes }) => writes.filter(({ path }) => isRelevant(path))),
  );
}
