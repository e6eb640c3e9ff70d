import { LegalLinks } from '@/components/LegalLinks';
import { Button, FadeIn, ListCard, ListRow, Stack, Text, useGoBack } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import type { SubscriberStanding } from '@/domain/subscription/getStanding';
import { useDictionary } from '@/hooks/useDictionary';

import { ChangePlanRow } from './ChangePlanRow';
import { StatusCard } from './StatusCard';
import { StoreErrorNotice } from './StoreErrorNotice';
import { SubscriptionLayout } from './SubscriptionLayout';
import { usePrices } from './usePrices';
import type { StoreActions } from './useStoreActions';

export function SubscriberOverview({
  standing,
  store,
}: {
  standing: SubscriberStanding;
  store: StoreActions;
}) {
  const strings = useDictionary(subscriptionDictionary);
  const goBack = useGoBack();
  const prices = usePrices().data;
  const otherPlan = standing.plan === 'value' ? 'smart' : 'value';
  const isRenewing = standing.status === 'trialing' || standing.status === 'active';
  const manageLabel = strings.manageActions[standing.status];
  const manage = () => store.send({ type: 'manage' });

  return (
    <SubscriptionLayout
      store={store}
      footer={
        <>
          <StoreErrorNotice error={store.error} />
          {isRenewing ? (
            <Button label={strings.continueLearning} onPress={goBack} />
          ) : (
            <Button label={manageLabel} isLoading={store.pendingType === 'manage'} onPress={manage} />
          )}
          <Stack gap="xs">
            {standing.status !== 'canceled' && (
              <Text variant="caption" color="mutedText" align="center">
                {strings.cancellationTerms}
              </Text>
            )}
            <LegalLinks />
          </Stack>
        </>
      }
    >
      <Text role="heading" variant="title">
        {strings.title}
      </Text>
      <FadeIn>
        <StatusCard standing={standing} price={prices?.[standing.plan]} />
      </FadeIn>
      {isRenewing && (
        <ListCard>
          {prices && <ChangePlanRow plan={otherPlan} price={prices[otherPlan]} store={store} />}
          <ListRow icon="storefront-outline" title={manageLabel} onPress={manage} />
        </ListCard>
      )}
    </SubscriptionLayout>
  );
}
