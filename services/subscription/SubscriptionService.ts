import type { Store } from '@/domain/subscription/submitPurchaseCallable';
import type { Plan, SubscriptionStatus } from '@/domain/subscription/subscription';

export type SubscriptionEventType =
  | 'trial_started'
  | 'charged'
  | 'charge_failed'
  | 'canceled'
  | 'period_ended'
  | 'refunded'
  | 'plan_changed'
  | 'renewal_resumed';

export interface SubscriptionEvent {
  type: SubscriptionEventType;
}

/** The monthly price of each plan as the store formats it, such as "NT$199". */
export type PlanPrices = Record<Plan, string>;

/**
 * The app stores' billing. The app reads the subscription itself from Firestore; `startTrial`, `purchase`
 * and `restore` resolve once the server has written it there.
 *
 * Methods reject with an `AppError`: `canceled` if the user closed the checkout, `purchaseRefused`,
 * `conflict` if the purchase belongs to another account, `storeUnavailable`, `offline` or `timeout`.
 */
export interface SubscriptionService {
  /** Returns the status of the subscription that the device's store account holds. */
  getStatus(): Promise<SubscriptionStatus>;
  getPrices(): Promise<PlanPrices>;
  startTrial(plan: Plan): Promise<void>;
  /** Subscribes at the full price. For a current subscriber it changes the plan. */
  purchase(plan: Plan): Promise<void>;
  /** Returns whether the store account holds a subscription that grants access. */
  restore(): Promise<boolean>;
  /**
   * Opens the subscription page of `store`, by default the device's, where the user cancels, resumes or
   * fixes the payment method.
   */
  manage(store?: Store): Promise<void>;
  /** An event proves nothing: it only tells the app to refresh. Returns a function that unsubscribes. */
  onEvent(listener: (event: SubscriptionEvent) => void): () => void;
}
