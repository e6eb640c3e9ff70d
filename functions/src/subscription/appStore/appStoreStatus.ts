import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { findPlanByProductId } from '@/domain/subscription/products';
import type { SubscriptionStatus } from '@/domain/subscription/subscription';

import type { VerifiedPurchase } from '../PurchaseVerifier';

/** The `status` values of the App Store Server API. */
const APP_STORE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

/** The fields of a JWSTransactionDecodedPayload that decide access. */
export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  signedDate: z.number(),
  offerDiscountType: z.string().optional(),
  appAccountToken: z.string().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

/** The fields of a JWSRenewalInfoDecodedPayload that decide access. */
export const renewalInfoSchema = z.object({ autoRenewStatus: z.number(), signedDate: z.number() });
type RenewalInfo = z.infer<typeof renewalInfoSchema>;

function getStatus(appStoreStatus: number, isTrial: boolean, isRenewing: boolean): SubscriptionStatus {
  switch (appStoreStatus) {
    case APP_STORE_STATUS.active:
      if (!isRenewing) return 'canceled';
      return isTrial ? 'trialing' : 'active';
    case APP_STORE_STATUS.billingRetry:
    case APP_STORE_STATUS.gracePeriod:
      return 'past_due';
    default:
      return 'expired';
  }
}

export function convertAppStoreStatus(
  appStoreStatus: number,
  transaction: Transaction,
  renewalInfo: RenewalInfo,
): VerifiedPurchase {
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) throw new AppError('purchaseRefused', `productId "${transaction.productId}" is not a plan.`);
  const isTrial =
    appStoreStatus === APP_STORE_STATUS.active && transaction.offerDiscountType === 'FREE_TRIAL';

  return {
    accountToken: transaction.appAccountToken || null,
    purchase: {
      providerRef: `appStore:${transaction.originalTransactionId}`,
      // A plan change keeps the original transaction id.
      replacedProviderRef: null,
      plan,
      status: getStatus(appStoreStatus, isTrial, renewalInfo.autoRenewStatus === 1),
      trialEndsAt: isTrial ? transaction.expiresDate : null,
      periodEndsAt: transaction.expiresDate,
      occurredAt: Math.max(transaction.signedDate, renewalInfo.signedDate),
    },
  };
}
