import fc from 'fast-check';

import { purchaseHistoryArbitrary } from '@/tests/support/stores/purchaseHistory';

import { selectCurrentPurchase, selectNewerPurchase, type Purchase } from './purchases';

const purchase: Purchase = {
  providerRef: 'first',
  replacedProviderRef: null,
  plan: 'smart',
  status: 'active',
  trialEndsAt: null,
  periodEndsAt: 300,
  occurredAt: 100,
};

function applyEvents(events: Purchase[]): Purchase | undefined {
  const purchasesByRef = new Map<string, Purchase>();
  for (const event of events) {
    purchasesByRef.set(
      event.providerRef,
      selectNewerPurchase(purchasesByRef.get(event.providerRef) ?? null, event),
    );
  }
  return selectCurrentPurchase([...purchasesByRef.values()]);
}

it('reaches the same state however the events are duplicated and reordered', () => {
  fc.assert(
    fc.property(purchaseHistoryArbitrary, ({ events, deliveries }) => {
      expect(applyEvents(deliveries)).toEqual(applyEvents(events));
    }),
    { seed: 8, numRuns: 2000 },
  );
});

it('keeps a refund when the charge before it arrives later', () => {
  const refund: Purchase = { ...purchase, status: 'expired', occurredAt: 200 };

  expect(applyEvents([refund, purchase])).toBe(refund);
});

it('keeps the present subscription when a former one expires', () => {
  const present: Purchase = { ...purchase, providerRef: 'second', periodEndsAt: 900 };

  expect(applyEvents([present, { ...purchase, status: 'expired', occurredAt: 400 }])).toBe(present);
});

it('drops a replaced subscription, even if it would last longer', () => {
  const replacement: Purchase = {
    ...purchase,
    providerRef: 'second',
    replacedProviderRef: 'first',
    periodEndsAt: 200,
  };

  expect(applyEvents([purchase, replacement])).toBe(replacement);
});
