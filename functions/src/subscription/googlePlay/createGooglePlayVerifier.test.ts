import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { createServer } from 'node:http';

import express from 'express';
import { OAuth2Client } from 'google-auth-library';
import jwt from 'jsonwebtoken';

import { getAccessEndsAt } from '@/domain/subscription/subscription';
import { listenOnLoopback } from '@/tests/support/listenOnLoopback';

import type { PurchaseVerifier } from '../PurchaseVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const TOKEN_PATH =
  '/androidpublisher/v3/applications/tw.moonread.app/purchases/subscriptionsv2/tokens/token-1';
const PUSH_ACCOUNT = 'play-push@demo-moonread.iam.gserviceaccount.com';
const EXPIRY_TIME = '2030-03-01T00:00:00.123Z';
const lineItem = {
  productId: 'moonread.value.monthly',
  expiryTime: EXPIRY_TIME,
  offerPhase: { basePrice: {} },
};
const trialItem = { ...lineItem, offerPhase: { freeTrial: {} } };

let verifier: PurchaseVerifier;
let storeChanges: object = {};

const server = createServer(
  express()
    .get('/certs', (_request, response) => {
      response.json({ 'key-1': googleKeys.publicKey.export({ type: 'spki', format: 'pem' }) });
    })
    .get(TOKEN_PATH, (request, response) => {
      response.status(request.get('Authorization') === 'Bearer access-token' ? 200 : 401).json({
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' },
        lineItems: [lineItem],
        ...storeChanges,
      });
    }),
);

function createIdToken(changes: object = {}, privateKey: KeyObject = googleKeys.privateKey): string {
  const claims = {
    iss: 'https://accounts.google.com',
    aud: 'moonread',
    email: PUSH_ACCOUNT,
    email_verified: true,
  };
  return jwt.sign({ ...claims, ...changes }, privateKey, {
    algorithm: 'RS256',
    keyid: 'key-1',
    expiresIn: '1h',
  });
}

function verifyNotification(notification: object, idToken = createIdToken()) {
  const json = JSON.stringify({ version: '1.0', packageName: 'tw.moonread.app', ...notification });
  const body = { message: { data: Buffer.from(json).toString('base64'), messageId: '1' } };
  return verifier.verifyNotification({ body, authorizationHeader: `Bearer ${idToken}` });
}

beforeAll(async () => {
  const apiUrl = await listenOnLoopback(server);
  verifier = createGooglePlayVerifier(
    { apiUrl, packageName: 'tw.moonread.app', pushServiceAccount: PUSH_ACCOUNT, pushAudience: 'moonread' },
    {
      apiAuth: { getAccessToken: async () => 'access-token' },
      idTokenVerifier: new OAuth2Client({
        endpoints: { oauth2FederatedSignonPemCertsUrl: `${apiUrl}/certs` },
        transporterOptions: { fetchImplementation: fetch, noProxy: ['127.0.0.1'] },
      }),
    },
  );
});
beforeEach(() => {
  storeChanges = {};
});
afterAll(() => void server.close());

describe('a purchase token', () => {
  it("yields the subscription's current state and account token", async () => {
    expect(await verifier.verifyReceipt('token-1')).toMatchObject({
      accountToken: 'account-1',
      purchase: { providerRef: 'googlePlay:token-1', plan: 'value', periodEndsAt: Date.parse(EXPIRY_TIME) },
    });
  });

  it.each([
    ['ACTIVE', lineItem, 'active'],
    ['ACTIVE', trialItem, 'trialing'],
    ['CANCELED', trialItem, 'canceled'],
    ['IN_GRACE_PERIOD', lineItem, 'past_due'],
    ['ON_HOLD', trialItem, 'past_due'],
  ])("in state %s (case %#) grants access until Play's expiry time", async (state, item, status) => {
    storeChanges = { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems: [item] };

    const { purchase } = await verifier.verifyReceipt('token-1');

    expect([purchase.status, getAccessEndsAt(purchase)]).toEqual([status, Date.parse(EXPIRY_TIME)]);
  });

  it.each(['EXPIRED', 'PAUSED'])('in state %s grants no access', async (state) => {
    storeChanges = { subscriptionState: `SUBSCRIPTION_STATE_${state}` };

    expect(getAccessEndsAt((await verifier.verifyReceipt('token-1')).purchase)).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  it('names the subscription that it replaced', async () => {
    storeChanges = { linkedPurchaseToken: 'token-0' };

    expect((await verifier.verifyReceipt('token-1')).purchase.replacedProviderRef).toBe('googlePlay:token-0');
  });

  it('keeps the current plan while a change is deferred', async () => {
    storeChanges = { lineItems: [{ productId: 'moonread.smart.monthly' }, lineItem] };

    expect((await verifier.verifyReceipt('token-1')).purchase.plan).toBe('value');
  });

  it.each([
    { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' },
    { lineItems: [{ ...lineItem, productId: 'other.product' }] },
  ])('is refused with %j', async (changes) => {
    storeChanges = changes;

    await expect(verifier.verifyReceipt('token-1')).rejects.toMatchObject({ code: 'purchaseRefused' });
  });

  it.each(['unknown', '..', 'x/../token-1', 'token-1?a'])('"%s" is refused', (token) =>
    expect(verifier.verifyReceipt(token)).rejects.toMatchObject({ code: 'purchaseRefused' }),
  );
});

describe('a notification', () => {
  const renewal = { subscriptionNotification: { notificationType: 2, purchaseToken: 'token-1' } };
  const refund = { voidedPurchaseNotification: { productType: 1, purchaseToken: 'token-1' } };

  it.each([renewal, refund])('yields the current state, whatever %j says', async (notification) => {
    storeChanges = { subscriptionState: 'SUBSCRIPTION_STATE_CANCELED' };

    expect((await verifyNotification(notification))?.purchase.status).toBe('canceled');
  });

  it.each([{ testNotification: { version: '1.0' } }, { ...renewal, packageName: 'other.app' }])(
    'concerns no subscription with %j',
    async (notification) => expect(await verifyNotification(notification)).toBeNull(),
  );

  it.each([
    ['no ID token', () => ''],
    ['another audience', () => createIdToken({ aud: 'other' })],
    ['another service account', () => createIdToken({ email: 'other@example.test' })],
    ['an unverified email', () => createIdToken({ email_verified: false })],
    ['an expired token', () => createIdToken({ iat: 1 })],
    ['another key', () => createIdToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey)],
  ])('is refused with %s', (_description, getIdToken) =>
    expect(verifyNotification(renewal, getIdToken())).rejects.toMatchObject({ code: 'purchaseRefused' }),
  );
});
