import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { purchaseSchema } from '@/domain/subscription/purchases';
import type { PurchaseVerifier, VerifiedPurchase } from '@/functions/src/subscription/PurchaseVerifier';

const verifiedPurchaseSchema = z.object({ purchase: purchaseSchema, accountToken: z.string().nullable() });

function parseVerifiedPurchase(readValue: () => unknown): VerifiedPurchase {
  try {
    return verifiedPurchaseSchema.parse(readValue());
  } catch (cause) {
    throw new AppError('purchaseRefused', 'The fake store expects a VerifiedPurchase as JSON.', { cause });
  }
}

/** Believes any well-formed claim: a receipt and a notification are both a `VerifiedPurchase` as JSON. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (token) => parseVerifiedPurchase(() => JSON.parse(token)),
  verifyNotification: async ({ body }) => parseVerifiedPurchase(() => body),
};
