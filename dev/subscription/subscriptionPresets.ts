import { TRIAL_DAY_COUNT, type SubscriptionSnapshot } from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';

export const SUBSCRIPTION_PRESETS = ['trial', 'value', 'smart', 'pastDue', 'canceled', 'expired'] as const;
export type SubscriptionPreset = (typeof SUBSCRIPTION_PRESETS)[number];

export const BILLING_PERIOD_MS = 30 * DAY_MS;

/** Returns a subscription that is in the state named by `preset` at `now`. */
export function createPresetSnapshot(
  preset: SubscriptionPreset,
  providerRef: string,
  now: number,
): SubscriptionSnapshot {
  const active: SubscriptionSnapshot = {
    providerRef,
    plan: 'smart',
    status: 'active',
    trialEndsAt: null,
    periodEndsAt: now + BILLING_PERIOD_MS,
    occurredAt: now,
  };
  const trialEndsAt = now + TRIAL_DAY_COUNT * DAY_MS;
  const changesByPreset: Record<SubscriptionPreset, Partial<SubscriptionSnapshot>> = {
    trial: { status: 'trialing', trialEndsAt, periodEndsAt: trialEndsAt },
    value: { plan: 'value' },
    smart: {},
    pastDue: { status: 'past_due', periodEndsAt: now - DAY_MS },
    canceled: { status: 'canceled', periodEndsAt: now + 12 * DAY_MS },
    expired: { status: 'expired', periodEndsAt: now - 5 * DAY_MS },
  };
  return { ...active, ...changesByPreset[preset] };
}
