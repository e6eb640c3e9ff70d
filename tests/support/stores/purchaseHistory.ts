import fc from 'fast-check';

import { applyStoreEvent, STORE_EVENT_TYPES } from '@/dev/subscription/applyStoreEvent';
import { createPresetSnapshot } from '@/dev/subscription/subscriptionPresets';
import type { Purchase } from '@/domain/subscription/purchases';
import { DAY_MS } from '@/domain/time/duration';

const START_TIME = Date.UTC(2027, 0, 1);

const stepArbitrary = fc.record({
  /** Besides an event, the user may take a further subscription, beside the last one or in its place. */
  type: fc.constantFrom(...STORE_EVENT_TYPES, 'subscribed' as const, 'replaced' as const),
  // A delay of 0 gives two events the same time.
  delayDays: fc.nat(40),
});

/** One account's events, in order, and the same events as a store may deliver them: repeated and shuffled. */
export const purchaseHistoryArbitrary = fc
  .tuple(fc.constantFrom('trial' as const, 'value' as const), fc.array(stepArbitrary, { maxLength: 8 }))
  .map(([preset, steps]) => {
    let latest: Purchase = {
      ...createPresetSnapshot(preset, 'ref-0', START_TIME),
      replacedProviderRef: null,
    };
    const events = [latest];
    for (const { type, delayDays } of steps) {
      const now = latest.occurredAt + delayDays * DAY_MS;
      if (type === 'subscribed' || type === 'replaced') {
        const replacedProviderRef = type === 'replaced' ? latest.providerRef : null;
        latest = { ...createPresetSnapshot('smart', `ref-${events.length}`, now), replacedProviderRef };
      } else {
        latest = { ...latest, ...applyStoreEvent(latest, type, now) };
      }
      events.push(latest);
    }
    return events;
  })
  .chain((events) =>
    fc.record({
      events: fc.constant(events),
      deliveries: fc.subarray(events).chain((duplicates) => {
        const deliveries = [...events, ...duplicates];
        return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
      }),
    }),
  );
