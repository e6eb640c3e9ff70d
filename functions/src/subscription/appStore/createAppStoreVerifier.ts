import { X509Certificate } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';

import { fetchFromStore } from '../fetchFromStore';
import type { PurchaseVerifier, VerifiedPurchase } from '../PurchaseVerifier';
import { convertAppStoreStatus, renewalInfoSchema, transactionSchema } from './appStoreStatus';
import { verifySignedData } from './verifySignedData';

export interface AppStoreConfiguration {
  apiUrl: string;
  /** Without it, sandbox purchases are refused. */
  sandboxApiUrl?: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase .p8 key, in PEM form. */
  privateKey: string;
  /** Apple's root certificate, as base64 DER. */
  rootCertificate: string;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });

const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2. */
export function createAppStoreVerifier(configuration: AppStoreConfiguration): PurchaseVerifier {
  const { apiUrl, sandboxApiUrl, bundleId, issuerId, keyId, privateKey } = configuration;
  const root = new X509Certificate(Buffer.from(configuration.rootCertificate, 'base64'));
  const urlByEnvironment: Record<string, string | undefined> = { Production: apiUrl, Sandbox: sandboxApiUrl };

  function createApiToken(): string {
    return jwt.sign({ bid: bundleId }, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: issuerId,
      audience: 'appstoreconnect-v1',
      expiresIn: '5m',
    });
  }

  /** A transaction only names the subscription. Its state is fetched, so replaying an old one gains nothing. */
  async function fetchCurrentState(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = verifySignedData(signedTransaction, root, transactionSchema);
    const baseUrl = urlByEnvironment[transaction.environment];
    if (transaction.bundleId !== bundleId || !baseUrl) {
      const origin = `bundleId "${transaction.bundleId}" in environment "${transaction.environment}"`;
      throw new AppError('purchaseRefused', `Transactions of ${origin} are not accepted.`);
    }

    const { originalTransactionId } = transaction;
    const url = `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`;
    const { data: groups } = statusResponseSchema.parse(await fetchFromStore(url, createApiToken()));
    const latest = groups
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (!latest) throw new AppError('purchaseRefused', `Transaction ${originalTransactionId} has no status.`);

    return convertAppStoreStatus(
      latest.status,
      verifySignedData(latest.signedTransactionInfo, root, transactionSchema),
      verifySignedData(latest.signedRenewalInfo, root, renewalInfoSchema),
    );
  }

  return {
    verifyReceipt: fetchCurrentState,
    async verifyNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) throw new AppError('purchaseRefused', 'The request body has no signedPayload.');
      const signedTransaction = verifySignedData(signedPayload, root, notificationSchema).data
        ?.signedTransactionInfo;
      return signedTransaction ? fetchCurrentState(signedTransaction) : null;
    },
  };
}
