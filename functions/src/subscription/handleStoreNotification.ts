import * as logger from 'firebase-functions/logger';

import { getErrorCode } from '@/domain/AppError';
import type { Store } from '@/domain/subscription/submitPurchaseCallable';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import type { StoreNotification, VerifiedPurchase } from './PurchaseVerifier';
import { recordPurchase } from './recordPurchase';

/** A purchase of a deleted account, or a second trial, would fail the same way on every redelivery. */
async function recordUnlessRefused(dependencies: FunctionDependencies, verified: VerifiedPurchase) {
  try {
    await recordPurchase(dependencies, verified, null);
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'notFound' && code !== 'purchaseRefused') throw error;
    logger.warn('An authentic store notification was not recorded.', error);
  }
}

/** Returns the HTTP status for the store. Both stores deliver a notification again unless it is 200. */
export async function handleStoreNotification(
  dependencies: FunctionDependencies,
  store: Store,
  notification: StoreNotification,
): Promise<number> {
  try {
    const verified = await dependencies.purchaseVerifiers[store].verifyNotification(notification);
    if (verified) await recordUnlessRefused(dependencies, verified);
    return 200;
  } catch (error) {
    if (getErrorCode(error) === 'purchaseRefused') {
      logger.warn(`A notification for store ${store} is not authentic.`, error);
      return 403;
    }
    logger.error(error);
    return 503;
  }
}
