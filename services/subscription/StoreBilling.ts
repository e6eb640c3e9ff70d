import { requireOptionalNativeModule } from 'expo';

import type { SubscriptionEventType } from './SubscriptionService';

export interface CheckoutRequest {
  productId: string;
  /** False means the full price, even if the store would offer its free trial. */
  isTrial: boolean;
  /** StoreKit's `appAccountToken`, or Play Billing's `obfuscatedAccountId`. */
  accountToken: string;
}

/** A receipt is StoreKit's `jwsRepresentation` of a transaction, or Play Billing's purchase token. */
export type CheckoutResult = { status: 'purchased'; receipt: string } | { status: 'canceled' | 'refused' };

/**
 * The native Expo module "StoreBilling", which a store release has to supply. docs/deployment.md has its
 * contract. A method rejects only if the store cannot be reached.
 */
export interface StoreBilling {
  /** Returns the store's formatted monthly price of the product. */
  getPrice(productId: string): Promise<string>;
  /** Shows the checkout sheet. If the store account has another plan, the checkout replaces it. */
  checkOut(request: CheckoutRequest): Promise<CheckoutResult>;
  /** Returns the receipt of the store account's current subscription, if it has one. */
  getCurrentReceipt(): Promise<string | null>;
  /** Tells the store that the server has recorded the purchase. Safe to repeat. */
  finishPurchase(receipt: string): Promise<void>;
  /** Reports a change that happened outside a checkout, such as a renewal or an approved pending purchase. */
  addListener(
    eventName: 'onSubscriptionChange',
    listener: (event: { type: SubscriptionEventType; receipt: string }) => void,
  ): { remove(): void };
}

/** Returns null on the web, and in a build without the module. */
export function findStoreBilling(): StoreBilling | null {
  return requireOptionalNativeModule<StoreBilling>('StoreBilling');
}
