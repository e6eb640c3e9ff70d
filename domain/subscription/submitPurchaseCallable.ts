import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';

import { subscriptionSchema } from './subscription';

const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

/** Returns the store that bills the subscription with `providerRef`. */
export function findStore(providerRef: string): Store | undefined {
  return storeSchema.options.find((store) => providerRef.startsWith(`${store}:`));
}

const purchaseReceiptSchema = z.object({
  store: storeSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z.string().min(1).max(32_768),
});

/**
 * Verifies a receipt with its store and records the subscription for the caller. Rejects with
 * `purchaseRefused` if the store does not confirm it, and with `conflict` if it is another account's.
 */
export const submitPurchaseCallable = defineCallable({
  name: 'submitPurchase',
  requestSchema: purchaseReceiptSchema,
  responseSchema: subscriptionSchema,
  timeoutMs: 30_000,
});

/** Returns the UUID that a checkout hands to the store, which names the caller in the store's events. */
export const getStoreAccountTokenCallable = defineCallable({
  name: 'getStoreAccountToken',
  requestSchema: z.object({}),
  responseSchema: z.object({ accountToken: z.uuid() }),
});
