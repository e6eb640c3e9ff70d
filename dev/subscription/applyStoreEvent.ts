import type { SubscriptionSnapshot } from '@/domain/subscription/subscription';
import type { SubscriptionEventType } from '@/services/subscription/SubscriptionService';

import { BILLING_PERIOD_MS } from './subscriptionPresets';

/** The events that can happen to an existing subscription. */
export type StoreEventType = Exclude<SubscriptionEventType, 'trial_started'>;

export const STORE_EVENT_LABELS: Record<StoreEventType, string> = {
  canceled: 'Cancel renewal',
  renewal_resumed: 'Resume renewal',
  plan_changed: 'Switch plan',
  charged: 'Charge succeeds',
  charge_failed: 'Charge fails',
  period_ended: 'Period ends',
  refunded: 'Refund',
};
export const STORE_EVENT_TYPES = Object.keys(STORE_EVENT_LABELS) as StoreEventType[];

/** Returns the snapshot that a store would report after an event of `type` at `now`. */
export function applyStoreEvent(
  snapshot: SubscriptionSnapshot,
  type: StoreEventType,
  now: number,
): SubscriptionSnapshot {
  const changesByType: Record<StoreEventType, Partial<SubscriptionSnapshot>> = {
    canceled: { status: 'canceled' },
    renewal_resumed: { status: snapshot.trialEndsAt === null ? 'active' : 'trialing' },
    plan_changed: { plan: snapshot.plan === 'value' ? 'smart' : 'value' },
    charged: { status: 'active', trialEndsAt: null, periodEndsAt: now + BILLING_PERIOD_MS },
    charge_failed: { status: 'past_due', trialEndsAt: null, periodEndsAt: now },
    period_ended: { status: 'expired', trialEndsAt: null, periodEndsAt: now },
    refunded: { status: 'expired', trialEndsAt: null, periodEndsAt: now },
  };
  return { ...snapshot, ...changesByType[type], occurredAt: now };
}
