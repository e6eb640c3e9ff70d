import { Linking, Platform } from 'react-native';

import { AppError } from '@/domain/AppError';
import { PRODUCT_IDS } from '@/domain/subscription/products';
import {
  getStoreAccountTokenCallable,
  submitPurchaseCallable,
  type Store,
} from '@/domain/subscription/submitPurchaseCallable';
import {
  getEffectiveStatus,
  hasAccess,
  type Plan,
  type Subscription,
} from '@/domain/subscription/subscription';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { logError } from '@/services/logError';

import { findStoreBilling, type StoreBilling } from './StoreBilling';
import type { SubscriptionService } from './SubscriptionService';

const MANAGEMENT_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export function createSubscriptionService(
  functions: FunctionsClient,
  storeBilling = findStoreBilling(),
): SubscriptionService {
  const deviceStore: Store = Platform.OS === 'android' ? 'googlePlay' : 'appStore';

  async function askStore<T>(request: (billing: StoreBilling) => Promise<T>): Promise<T> {
    if (!storeBilling) throw new AppError('storeUnavailable', 'This build has no StoreBilling module.');
    try {
      return await request(storeBilling);
    } catch (cause) {
      throw new AppError('storeUnavailable', 'The store cannot be reached.', { cause });
    }
  }

  /** An unfinished purchase is delivered again or refunded, so it is finished only once it is recorded. */
  async function submitReceipt(receipt: string): Promise<Subscription> {
    const subscription = await functions.call(submitPurchaseCallable, { store: deviceStore, token: receipt });
    await askStore((billing) => billing.finishPurchase(receipt));
    return subscription;
  }

  async function submitCurrentReceipt(): Promise<Subscription | null> {
    const receipt = await askStore((billing) => billing.getCurrentReceipt());
    return receipt === null ? null : submitReceipt(receipt);
  }

  async function checkOut(plan: Plan, isTrial: boolean): Promise<void> {
    const { accountToken } = await functions.call(getStoreAccountTokenCallable, {});
    const productId = PRODUCT_IDS[plan];
    const result = await askStore((billing) => billing.checkOut({ productId, isTrial, accountToken }));
    if (result.status !== 'purchased') {
      const code = result.status === 'canceled' ? 'canceled' : 'purchaseRefused';
      throw new AppError(code, `The checkout of ${productId} ended with status ${result.status}.`);
    }
    await submitReceipt(result.receipt);
  }

  return {
    getStatus: async () => getEffectiveStatus(await submitCurrentReceipt(), Date.now()),
    getPrices: () =>
      askStore(async (billing) => ({
        value: await billing.getPrice(PRODUCT_IDS.value),
        smart: await billing.getPrice(PRODUCT_IDS.smart),
      })),
    startTrial: (plan) => checkOut(plan, true),
    purchase: (plan) => checkOut(plan, false),
    restore: async () => hasAccess(await submitCurrentReceipt(), Date.now()),
    async manage(store = deviceStore) {
      await Linking.openURL(MANAGEMENT_URLS[store]);
    },
    onEvent(listener) {
      const registration = storeBilling?.addListener('onSubscriptionChange', ({ type, receipt }) => {
        submitReceipt(receipt).then(
          () => listener({ type }),
          (error) => logError(`Submitting the receipt of a ${type} event`, error),
        );
      });
      return () => registration?.remove();
    },
  };
}
