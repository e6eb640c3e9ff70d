import { ActivityIndicator } from 'react-native';

import { ListRow, useDialog } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { DAILY_AI_LIMITS, type Plan } from '@/domain/subscription/subscription';
import { useDictionary } from '@/hooks/useDictionary';

import type { StoreActions } from './useStoreActions';

export function ChangePlanRow({ plan, price, store }: { plan: Plan; price: string; store: StoreActions }) {
  const strings = useDictionary(subscriptionDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { confirm } = useDialog();
  const title = strings.changePlan(commonStrings.plans[plan]);
  const isPending = store.pendingType === 'changePlan';

  async function changePlan() {
    const message = strings.changePlanMessage(price);
    if (await confirm({ title, message, confirmLabel: commonStrings.continue })) {
      store.send({ type: 'changePlan', plan });
    }
  }

  return (
    <ListRow
      icon="swap-horizontal"
      title={title}
      subtitle={isPending ? strings.waitingForStore : strings.planFacts(price, DAILY_AI_LIMITS[plan])}
      trailing={isPending && <ActivityIndicator />}
      hasChevron={!isPending}
      disabled={store.pendingType !== null}
      onPress={changePlan}
    />
  );
}
