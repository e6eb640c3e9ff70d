import type { Purchase } from '@/domain/subscription/purchases';
import type { Store } from '@/domain/subscription/submitPurchaseCallable';

export interface VerifiedPurchase {
  purchase: Purchase;
  /** The token that the app handed to the store at checkout. Null for a purchase made outside the app. */
  accountToken: string | null;
}

export interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/**
 * Establishes what a store says of a subscription. Both methods reject with `purchaseRefused` if their
 * input is not authentic, and with `storeUnavailable` if the store cannot be asked.
 */
export interface PurchaseVerifier {
  /** Verifies a receipt that the app sent. */
  verifyReceipt(token: string): Promise<VerifiedPurchase>;
  /** Verifies a request to the store's webhook. Returns null if it concerns no subscription. */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
}

export type PurchaseVerifiers = Record<Store, PurchaseVerifier>;
