import { LegalLinks } from '@/components/LegalLinks';
import { Button, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { type Plan, TRIAL_DAY_COUNT } from '@/domain/subscription/subscription';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

import { StoreErrorNotice } from './StoreErrorNotice';
import { usePrices } from './usePrices';
import type { StoreActions } from './useStoreActions';

interface CheckoutFooterProps {
  plan: Plan;
  /** Null when no trial is on offer. */
  trialEndsAt: number | null;
  store: StoreActions;
}

/** Checkout is offered only together with its price and terms. */
export function CheckoutFooter({ plan, trialEndsAt, store }: CheckoutFooterProps) {
  const strings = useDictionary(subscriptionDictionary);
  const { formatMonthDay } = useFormatters();
  const prices = usePrices();
  const price = prices.data?.[plan];

  if (price === undefined) {
    if (prices.error) return <StoreErrorNotice error={prices.error} onRetry={prices.refetch} />;
    return <Button label={strings.waitingForStore} isLoading />;
  }

  const isTrial = trialEndsAt !== null;
  const type = isTrial ? 'startTrial' : 'purchase';
  const label = isTrial ? strings.startTrial(TRIAL_DAY_COUNT) : strings.subscribe(price);
  return (
    <>
      <StoreErrorNotice error={store.error} />
      <Button
        label={store.pendingType === type ? strings.waitingForStore : label}
        isLoading={store.pendingType === type}
        disabled={store.pendingType !== null}
        onPress={() => store.send({ type, plan })}
      />
      <Stack gap="xs">
        <Text variant="caption" color="mutedText" align="center" maxFontSizeMultiplier={1.3}>
          {isTrial ? strings.trialTerms(price, formatMonthDay(trialEndsAt)) : strings.purchaseTerms(price)}
          {`\n${strings.cancellationTerms}`}
        </Text>
        <LegalLinks />
      </Stack>
    </>
  );
}
