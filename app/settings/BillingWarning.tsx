import { Button, Card, Stack, Text, useToast } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { findStore } from '@/domain/subscription/submitPurchaseCallable';
import type { SubscriptionStatus } from '@/domain/subscription/subscription';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useSubscriptionService } from '@/hooks/useSubscriptionService';

const RENEWING_STATUSES: SubscriptionStatus[] = ['trialing', 'active', 'past_due'];

/** Says that the store goes on billing a deleted account, unless the subscription is known not to renew. */
export function BillingWarning() {
  const strings = useDictionary(settingsDictionary).deletion;
  const subscriptionService = useSubscriptionService();
  const { subscription } = useAccess();
  const { showError } = useToast();
  if (subscription === null || (subscription && !RENEWING_STATUSES.includes(subscription.status)))
    return null;

  const openStore = () =>
    void subscriptionService.manage(subscription && findStore(subscription.providerRef)).catch(showError);
  return (
    <Card tone="gold">
      <Stack>
        <Text variant="secondary">{strings.billing}</Text>
        <Button
          variant="tinted"
          size="small"
          icon="open-outline"
          label={strings.manageSubscription}
          onPress={openStore}
        />
      </Stack>
    </Card>
  );
}
