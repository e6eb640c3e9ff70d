import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

/** Tells an offline user that their work is kept. */
export function SyncNotice() {
  const strings = useDictionary(progressDictionary);
  const isOnline = useIsOnline();
  const writeCount = useStore(useSession().writeQueue.store, ({ writes }) => (isOnline ? 0 : writes.length));
  return writeCount > 0 ? (
    <Notice tone="neutral" icon="cloud-offline" message={strings.unsynced(writeCount)} />
  ) : null;
}
