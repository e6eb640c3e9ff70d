import { z } from 'zod';

import { DAY_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

export const PLANS = ['value', 'smart'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export const subscriptionStatusSchema = z.enum([
  'none',
  'trialing',
  'active',
  'past_due',
  'canceled',
  'expired',
]);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const TRIAL_DAY_COUNT = 30;
export const GRACE_PERIOD_MS = 3 * DAY_MS;
export const DAILY_AI_LIMITS: Record<Plan, number> = { value: 20, smart: 100 };

/** The whole state of one store subscription at one time. */
export const subscriptionSnapshotSchema = z.object({
  /** The store's id of the subscription, prefixed with the store's name. */
  providerRef: z.string().min(1),
  plan: planSchema,
  status: subscriptionStatusSchema,
  /** Null unless the current period is a free trial. */
  trialEndsAt: timestampSchema.nullable(),
  /** The end of the last period that was paid for or free. For `past_due`, when the failed charge was due. */
  periodEndsAt: timestampSchema,
  /** When the store reported this state. */
  occurredAt: timestampSchema,
});
export type SubscriptionSnapshot = z.infer<typeof subscriptionSnapshotSchema>;

/** `subscriptions/{uid}`. A user who has never subscribed has no document. */
export const subscriptionSchema = subscriptionSnapshotSchema.extend({
  userId: z.string(),
  accessEndsAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export function getSubscriptionPath(uid: string): string {
  return `subscriptions/${uid}`;
}

/** Returns when access ends if the store reports nothing further. */
export function getAccessEndsAt(snapshot: Omit<SubscriptionSnapshot, 'providerRef' | 'plan'>): number {
  switch (snapshot.status) {
    case 'trialing':
    case 'active':
    case 'canceled':
      return snapshot.trialEndsAt ?? snapshot.periodEndsAt;
    case 'past_due':
      return snapshot.periodEndsAt + GRACE_PERIOD_MS;
    case 'none':
    case 'expired':
      // A refund ends a subscription before its period does.
      return Math.min(snapshot.periodEndsAt, snapshot.occurredAt);
  }
}

export function hasAccess(subscription: Pick<Subscription, 'accessEndsAt'> | null, now: number): boolean {
  return subscription !== null && now < subscription.accessEndsAt;
}

/** Returns the status to show. It is `expired` once access has ended, even if no event has said so yet. */
export function getEffectiveStatus(
  subscription: Pick<Subscription, 'status' | 'accessEndsAt'> | null,
  now: number,
): SubscriptionStatus {
  if (subscription === null) return 'none';
  return hasAccess(subscription, now) ? subscription.status : 'expired';
}

export function buildSubscription(userId: string, snapshot: SubscriptionSnapshot): Subscription {
  return subscriptionSchema.parse({ ...snapshot, userId, accessEndsAt: getAccessEndsAt(snapshot) });
}
