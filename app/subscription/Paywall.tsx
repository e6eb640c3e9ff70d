import { useState } from 'react';

import { Notice, Row } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import type { OfferStanding } from '@/domain/subscription/getStanding';
import { type Plan, PLANS, TRIAL_DAY_COUNT } from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';

import { CheckoutFooter } from './CheckoutFooter';
import { OfferHeadline, type PaidFeature } from './OfferHeadline';
import { PlanCard } from './PlanCard';
import { SubscriptionLayout } from './SubscriptionLayout';
import { TrialTimeline } from './TrialTimeline';
import { usePrices } from './usePrices';
import type { StoreActions } from './useStoreActions';

interface PaywallProps {
  standing: OfferStanding;
  feature?: PaidFeature;
  store: StoreActions;
}

export function Paywall({ standing, feature, store }: PaywallProps) {
  const strings = useDictionary(subscriptionDictionary);
  const prices = usePrices().data;
  const now = useNow();
  const [selectedPlan, setSelectedPlan] = useState<Plan>(standing.previousPlan ?? 'smart');
  const trialEndsAt = standing.isTrialAvailable ? now + TRIAL_DAY_COUNT * DAY_MS : null;

  return (
    <SubscriptionLayout
      store={store}
      footer={<CheckoutFooter plan={selectedPlan} trialEndsAt={trialEndsAt} store={store} />}
    >
      <OfferHeadline standing={standing} feature={feature} />
      {standing.hasFailedPayment && (
        <Notice
          tone="error"
          message={strings.failedPaymentNotice}
          action={{ label: strings.manageActions.past_due, onPress: () => store.send({ type: 'manage' }) }}
        />
      )}
      {standing.status === 'expired' && !standing.hasFailedPayment && (
        <Notice tone="gold" message={strings.expiredNotice} />
      )}
      <Row role="radiogroup" aria-label={strings.plansLabel} gap="md" align="stretch" wrap>
        {PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            price={prices?.[plan]}
            isSelected={plan === selectedPlan}
            disabled={store.pendingType !== null}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </Row>
      {trialEndsAt !== null && prices && (
        <TrialTimeline trialEndsAt={trialEndsAt} price={prices[selectedPlan]} />
      )}
    </SubscriptionLayout>
  );
}
