import { createSubscription } from '@/tests/support/accountFixtures';

import { getAccessState } from './getAccessState';

const lapsedSubscription = createSubscription({ status: 'active', periodEndsAt: 10 });

test('access is unknown before the subscription has loaded', () => {
  expect(getAccessState(undefined, false, 0)).toBe('unknown');
});

test('a cached subscription that may have renewed is unknown', () => {
  expect(getAccessState(lapsedSubscription, false, 20)).toBe('unknown');
});

test('a lapsed subscription is denied once the server has confirmed it', () => {
  expect(getAccessState(lapsedSubscription, true, 20)).toBe('denied');
});

test('a canceled subscription ends on time without the server', () => {
  expect(getAccessState({ ...lapsedSubscription, status: 'canceled' }, false, 20)).toBe('denied');
});
