import { z } from 'zod';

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
export const DAILY_AI_LIMITS: Record<Plan, number> = { value: 20, smart: 100 };

/** `subscriptions/{uid}`. A user who has never subscribed has no document. */
export const subscriptionSchema = z.object({
  userId: z.string(),
  plan: planSchema,
  status: subscriptionStatusSchema,
  trialEndsAt: timestampSchema.nullable(),
  periodEndsAt: timestampSchema,
  accessEndsAt: timestampSchema,
  providerRef: z.string(),
  /** When the store event behind this state occurred. */
  occurredAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export function hasAccess(subscription: Pick<Subscription, 'accessEndsAt'> | null, now: number): boolean {
  return subscription !== null && now < subscription.accessEndsAt;
}
