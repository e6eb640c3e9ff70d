import { onRequest } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/Callable';
import {
  getStoreAccountTokenCallable,
  submitPurchaseCallable,
  type Store,
} from '@/domain/subscription/submitPurchaseCallable';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { getOrCreateAccountToken } from './accountTokens';
import { handleStoreNotification } from './handleStoreNotification';
import { recordPurchase } from './recordPurchase';

function createStoreWebhook(dependencies: FunctionDependencies, store: Store) {
  return onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
    const notification = { body: request.body, authorizationHeader: request.get('Authorization') };
    response.sendStatus(await handleStoreNotification(dependencies, store, notification));
  });
}

export function createSubscriptionFunctions(dependencies: FunctionDependencies) {
  return {
    getStoreAccountToken: createCallable(getStoreAccountTokenCallable, async (_request, { uid }) => ({
      accountToken: await getOrCreateAccountToken(dependencies.firestore, uid),
    })),
    submitPurchase: createCallable(submitPurchaseCallable, async ({ store, token }, { uid }) => {
      const verified = await dependencies.purchaseVerifiers[store].verifyReceipt(token);
      return recordPurchase(dependencies, verified, uid);
    }),
    receiveAppStoreNotification: createStoreWebhook(dependencies, 'appStore'),
    receiveGooglePlayNotification: createStoreWebhook(dependencies, 'googlePlay'),
  };
}
