import { createServer } from 'node:http';

import express from 'express';
import jwt from 'jsonwebtoken';

import { listenOnLoopback } from '@/tests/support/listenOnLoopback';
import { createAppStoreSigner, type AppStoreSigner } from '@/tests/support/stores/createAppStoreSigner';
import { generateAppleApiKeys } from '@/tests/support/stores/generateAppleApiKeys';

import { createAppStoreVerifier, type AppStoreConfiguration } from './createAppStoreVerifier';

const apiKeys = generateAppleApiKeys();
const transaction = {
  bundleId: 'tw.moonread.app',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'moonread.smart.monthly',
  expiresDate: 1_900_000_000_000,
  appAccountToken: '7e3fb20b-4cdb-47cc-936d-99d65f608138',
};
const INITIAL_STATE = { httpStatus: 200, status: 1, autoRenewStatus: 1, offerDiscountType: '' };

let signer: AppStoreSigner;
let configuration: AppStoreConfiguration;
let storeState = INITIAL_STATE;
let apiToken = '';

const server = createServer(
  express().get(
    ['/inApps/v1/subscriptions/1000', '/sandbox/inApps/v1/subscriptions/1000'],
    (request, response) => {
      const { httpStatus, status, autoRenewStatus, offerDiscountType } = storeState;
      apiToken = request.get('Authorization')!.replace('Bearer ', '');
      const lastTransaction = {
        originalTransactionId: '1000',
        status,
        signedTransactionInfo: signer.sign({ ...transaction, offerDiscountType }),
        signedRenewalInfo: signer.sign({ autoRenewStatus }),
      };
      response.status(httpStatus).json({ data: [{ lastTransactions: [lastTransaction] }] });
    },
  ),
);

function verifyReceipt(changes: object = {}, configurationChanges: Partial<AppStoreConfiguration> = {}) {
  const verifier = createAppStoreVerifier({ ...configuration, ...configurationChanges });
  return verifier.verifyReceipt(signer.sign({ ...transaction, ...changes }));
}

function verifyNotification(body: unknown) {
  return createAppStoreVerifier(configuration).verifyNotification({ body, authorizationHeader: undefined });
}

beforeAll(async () => {
  signer = await createAppStoreSigner();
  configuration = {
    apiUrl: await listenOnLoopback(server),
    bundleId: 'tw.moonread.app',
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey: apiKeys.privateKey,
    rootCertificate: signer.rootCertificate,
  };
});
beforeEach(() => {
  storeState = INITIAL_STATE;
});
afterAll(() => void server.close());

describe('a receipt', () => {
  it("yields the subscription's current state and account token", async () => {
    expect(await verifyReceipt()).toMatchObject({
      accountToken: transaction.appAccountToken,
      purchase: { providerRef: 'appStore:1000', plan: 'smart', periodEndsAt: transaction.expiresDate },
    });
  });

  it("is checked with a token signed by the team's API key", async () => {
    await verifyReceipt();

    expect(jwt.verify(apiToken, apiKeys.publicKey, { complete: true })).toMatchObject({
      header: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
      payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'tw.moonread.app' },
    });
  });

  it.each([
    [{}, 'active', null],
    [{ offerDiscountType: 'FREE_TRIAL' }, 'trialing', transaction.expiresDate],
    [{ offerDiscountType: 'FREE_TRIAL', autoRenewStatus: 0 }, 'canceled', transaction.expiresDate],
    [{ offerDiscountType: 'FREE_TRIAL', status: 3 }, 'past_due', null],
    [{ autoRenewStatus: 0 }, 'canceled', null],
    [{ status: 2 }, 'expired', null],
    [{ status: 4 }, 'past_due', null],
    [{ status: 5 }, 'expired', null],
  ])('in store state %j is %s', async (changes, status, trialEndsAt) => {
    storeState = { ...INITIAL_STATE, ...changes };

    expect((await verifyReceipt()).purchase).toMatchObject({ status, trialEndsAt });
  });

  it.each([{ bundleId: 'other.app' }, { environment: 'Sandbox' }, { originalTransactionId: '404' }])(
    'is refused with %j',
    (changes) => expect(verifyReceipt(changes)).rejects.toMatchObject({ code: 'purchaseRefused' }),
  );

  it('from the sandbox is accepted once its API is configured', async () => {
    const sandboxApiUrl = `${configuration.apiUrl}/sandbox`;

    expect((await verifyReceipt({ environment: 'Sandbox' }, { sandboxApiUrl })).purchase.status).toBe(
      'active',
    );
  });

  it.each([401, 429, 500])('is not refused for good when the API responds %d', async (httpStatus) => {
    storeState = { ...INITIAL_STATE, httpStatus };

    await expect(verifyReceipt()).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('a notification', () => {
  it('that is replayed after a refund yields the refund', async () => {
    const data = { signedTransactionInfo: signer.sign(transaction), status: 1 };
    const signedPayload = signer.sign({ notificationType: 'DID_RENEW', data });
    storeState = { ...INITIAL_STATE, status: 5 };

    expect((await verifyNotification({ signedPayload }))?.purchase.status).toBe('expired');
  });

  it('of type TEST concerns no subscription', async () => {
    const signedPayload = signer.sign({ notificationType: 'TEST', data: { bundleId: 'tw.moonread.app' } });

    expect(await verifyNotification({ signedPayload })).toBeNull();
  });

  it('is refused if another chain signed it', async () => {
    const stranger = await createAppStoreSigner();
    const signedPayload = stranger.sign({ data: { signedTransactionInfo: signer.sign(transaction) } });

    await expect(verifyNotification({ signedPayload })).rejects.toMatchObject({ code: 'purchaseRefused' });
  });

  it('is refused without a signed payload', () =>
    expect(verifyNotification({})).rejects.toMatchObject({ code: 'purchaseRefused' }));
});
