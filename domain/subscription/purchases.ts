import { z } from 'zod';

import { getAccessEndsAt, subscriptionSnapshotSchema, type SubscriptionSnapshot } from './subscription';

/** The newest known snapshot of one store subscription. An account may have had several. */
export const purchaseSchema = subscriptionSnapshotSchema.extend({
  /** The `providerRef` of the subscription that this one replaced in a plan change, if any. */
  replacedProviderRef: z.string().nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** Orders by time. Ties are broken by content, so that the order of arrival never matters. */
function compareRecency(left: SubscriptionSnapshot, right: SubscriptionSnapshot): number {
  return (
    left.occurredAt - right.occurredAt ||
    getAccessEndsAt(left) - getAccessEndsAt(right) ||
    left.status.localeCompare(right.status) ||
    left.plan.localeCompare(right.plan) ||
    left.providerRef.localeCompare(right.providerRef)
  );
}

/** Returns whichever of two snapshots of one subscription is newer. A replay changes nothing. */
export function selectNewerPurchase(storedPurchase: Purchase | null, reportedPurchase: Purchase): Purchase {
  return storedPurchase && compareRecency(storedPurchase, reportedPurchase) >= 0
    ? storedPurchase
    : reportedPurchase;
}

/**
 * Returns the purchase that decides an account's access: the one that lasts longest and has not been
 * replaced. The late expiry of a former subscription therefore never ends the present one.
 */
export function selectCurrentPurchase(purchases: readonly Purchase[]): Purchase | undefined {
  const replacedRefs = new Set(purchases.map((purchase) => purchase.replacedProviderRef));
  return purchases
    .filter((purchase) => !replacedRefs.has(purchase.providerRef))
    .sort((left, right) => getAccessEndsAt(left) - getAccessEndsAt(right) || compareRecency(left, right))
    .at(-1);
}
