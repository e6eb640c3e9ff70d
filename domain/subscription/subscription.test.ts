import { DAY_MS } from '@/domain/time/duration';

import { getAccessEndsAt, getEffectiveStatus, hasAccess, type SubscriptionSnapshot } from './subscription';

const PERIOD_END = 100 * DAY_MS;
const TRIAL_END = 30 * DAY_MS;

describe('getAccessEndsAt', () => {
  it.each<[string, Partial<SubscriptionSnapshot>, number]>([
    ['a trial', { status: 'trialing', trialEndsAt: TRIAL_END }, TRIAL_END],
    ['a canceled trial', { status: 'canceled', trialEndsAt: TRIAL_END }, TRIAL_END],
    ['a paid period', { status: 'active' }, PERIOD_END],
    ['a canceled paid period', { status: 'canceled' }, PERIOD_END],
    ['a failed charge', { status: 'past_due' }, PERIOD_END + 3 * DAY_MS],
    ['an expiry that is reported late', { status: 'expired', occurredAt: PERIOD_END + DAY_MS }, PERIOD_END],
    ['a refund within the period', { status: 'expired', occurredAt: 80 * DAY_MS }, 80 * DAY_MS],
  ])('dates the end of %s', (_description, changes, expected) => {
    const snapshot = {
      status: 'active' as const,
      trialEndsAt: null,
      periodEndsAt: PERIOD_END,
      occurredAt: 0,
    };

    expect(getAccessEndsAt({ ...snapshot, ...changes })).toBe(expected);
  });
});

describe('hasAccess', () => {
  it('ends exactly at accessEndsAt', () => {
    const subscription = { accessEndsAt: PERIOD_END };

    expect([hasAccess(subscription, PERIOD_END - 1), hasAccess(subscription, PERIOD_END)]).toEqual([
      true,
      false,
    ]);
  });

  it('is false without a subscription', () => {
    expect(hasAccess(null, 0)).toBe(false);
  });
});

describe('getEffectiveStatus', () => {
  it('is expired once access has ended, although no event has said so', () => {
    expect(getEffectiveStatus({ status: 'active', accessEndsAt: PERIOD_END }, PERIOD_END)).toBe('expired');
  });
});
