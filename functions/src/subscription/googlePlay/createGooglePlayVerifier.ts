import type { GoogleAuth, OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';

import { fetchFromStore } from '../fetchFromStore';
import type { PurchaseVerifier, VerifiedPurchase } from '../PurchaseVerifier';
import { convertPlaySubscription, playSubscriptionSchema } from './playSubscription';

export interface GooglePlayConfiguration {
  apiUrl: string;
  packageName: string;
  /** The service account and audience of the Pub/Sub push subscription's ID token. */
  pushServiceAccount: string;
  pushAudience: string;
}

interface GoogleClients {
  /** Credentials with the androidpublisher scope. */
  apiAuth: Pick<GoogleAuth, 'getAccessToken'>;
  idTokenVerifier: OAuth2Client;
}

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });

const purchaseTokenSchema = z.object({ purchaseToken: z.string() });
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseTokenSchema.optional(),
  voidedPurchaseNotification: purchaseTokenSchema.optional(),
});

/** Verifies Play purchase tokens, and real-time developer notifications that Pub/Sub pushes. */
export function createGooglePlayVerifier(
  { apiUrl, packageName, pushServiceAccount, pushAudience }: GooglePlayConfiguration,
  { apiAuth, idTokenVerifier }: GoogleClients,
): PurchaseVerifier {
  async function fetchCurrentState(purchaseToken: string): Promise<VerifiedPurchase | null> {
    // A token has to stay one path segment, which "." and ".." would not.
    if (!/^[\w-][\w.-]*$/.test(purchaseToken))
      throw new AppError('purchaseRefused', 'The token is malformed.');
    const url = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`;
    const accessToken = await apiAuth.getAccessToken();
    const fetchedAt = Date.now();
    const subscription = playSubscriptionSchema.parse(await fetchFromStore(url, accessToken ?? ''));
    return convertPlaySubscription(purchaseToken, subscription, fetchedAt);
  }

  async function verifySender(authorizationHeader = ''): Promise<void> {
    const idToken = authorizationHeader.replace(/^Bearer /, '');
    // The library's errors quote the token, so they are not kept as the cause.
    const ticket = await idTokenVerifier.verifyIdToken({ idToken, audience: pushAudience }).catch(() => null);
    const claims = ticket?.getPayload();
    if (claims?.email !== pushServiceAccount || !claims.email_verified) {
      throw new AppError('purchaseRefused', `The request has no valid ID token of ${pushServiceAccount}.`);
    }
  }

  return {
    async verifyReceipt(purchaseToken) {
      const verified = await fetchCurrentState(purchaseToken);
      if (!verified) throw new AppError('purchaseRefused', 'The purchase has not been paid for.');
      return verified;
    },
    async verifyNotification({ body, authorizationHeader }) {
      await verifySender(authorizationHeader);
      const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
      const notification = developerNotificationSchema.parse(JSON.parse(json));
      const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return event && notification.packageName === packageName
        ? fetchCurrentState(event.purchaseToken)
        : null;
    },
  };
}
