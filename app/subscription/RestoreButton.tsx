import { Button } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { useDictionary } from '@/hooks/useDictionary';

import type { StoreActions } from './useStoreActions';

export function RestoreButton({ store }: { store: StoreActions }) {
  const strings = useDictionary(subscriptionDictionary);
  return (
    <Button
      variant="text"
      size="small"
      label={strings.restore}
      isLoading={store.pendingType === 'restore'}
      disabled={store.pendingType !== null}
      onPress={() => store.send({ type: 'restore' })}
    />
  );
}
