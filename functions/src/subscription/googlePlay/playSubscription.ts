import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { findPlanByProductId } from '@/domain/subscription/products';
import { GRACE_PERIOD_MS, type SubscriptionStatus } from '@/domain/subscription/subscription';

import type { VerifiedPurchase } from '../PurchaseVerifier';

/** The fields of a SubscriptionPurchaseV2 that decide access. */
export const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().transform(Date.parse).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

/** The pending states are absent: nothing has been paid, so there is nothing to record. */
const STATUS_BY_STATE: Record<string, SubscriptionStatus | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'past_due',
  SUBSCRIPTION_STATE_ON_HOLD: 'past_due',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

function formatProviderRef(purchaseToken: string): string {
  return `googlePlay:${purchaseToken}`;
}

/** Returns null for a purchase whose payment is pending or was abandoned. */
export function convertPlaySubscription(
  purchaseToken: string,
  { subscriptionState, linkedPurchaseToken, externalAccountIdentifiers, lineItems }: PlaySubscription,
  fetchedAt: number,
): VerifiedPurchase | null {
  const status = STATUS_BY_STATE[subscriptionState];
  // After a deferred plan change there are two items. The one that has not begun has no expiry time.
  const [item] = [...lineItems].sort((left, right) => (right.expiryTime ?? 0) - (left.expiryTime ?? 0));
  if (!status || item?.expiryTime === undefined) return null;

  const plan = findPlanByProductId(item.productId);
  if (!plan) throw new AppError('purchaseRefused', `productId "${item.productId}" is not a plan.`);
  const isTrial = item.offerPhase?.freeTrial !== undefined && (status === 'active' || status === 'canceled');

  return {
    accountToken: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    purchase: {
      providerRef: formatProviderRef(purchaseToken),
      replacedProviderRef: linkedPurchaseToken ? formatProviderRef(linkedPurchaseToken) : null,
      plan,
      status: isTrial && status === 'active' ? 'trialing' : status,
      trialEndsAt: isTrial ? item.expiryTime : null,
      // Play's expiry time already includes its grace period, which getAccessEndsAt adds.
      periodEndsAt: status === 'past_due' ? item.expiryTime - GRACE_PERIOD_MS : item.expiryTime,
      occurredAt: fetchedAt,
    },
  };
}
