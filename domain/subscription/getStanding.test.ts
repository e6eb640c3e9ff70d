import { getStanding } from './getStanding';
import type { Subscription } from './subscription';

const ACCESS_ENDS_AT = Date.parse('2027-02-09T10:00:00+08:00');

function createSubscription(status: Subscription['status']): Subscription {
  const times = {
    trialEndsAt: null,
    periodEndsAt: ACCESS_ENDS_AT,
    accessEndsAt: ACCESS_ENDS_AT,
    occurredAt: 0,
  };
  return { userId: 'a', plan: 'value', providerRef: 'test:1', status, ...times };
}

it.each([
  [false, true],
  [true, false],
])('with trialUsed %s, isTrialAvailable is %s', (trialUsed, isTrialAvailable) => {
  expect(getStanding(null, trialUsed, 0)).toMatchObject({ status: 'none', isTrialAvailable });
});

it('offers no trial to a former subscriber who skipped it', () => {
  expect(getStanding(createSubscription('expired'), false, ACCESS_ENDS_AT)).toMatchObject({
    isTrialAvailable: false,
  });
});

it.each([
  ['2027-02-08T23:59:00+08:00', 1],
  ['2027-02-09T00:00:00+08:00', 0],
])('at %s counts %d days left', (date, remainingDayCount) => {
  expect(getStanding(createSubscription('trialing'), true, Date.parse(date))).toMatchObject({
    remainingDayCount,
  });
});

it('reports the failed payment after the grace period', () => {
  expect(getStanding(createSubscription('past_due'), true, ACCESS_ENDS_AT)).toMatchObject({
    status: 'expired',
    hasFailedPayment: true,
  });
});
