import fc from 'fast-check';

import type { Account } from '@/dev/accounts/createAccount';
import { applyStoreEvent, type StoreEventType } from '@/dev/subscription/applyStoreEvent';
import { createPresetSnapshot, type SubscriptionPreset } from '@/dev/subscription/subscriptionPresets';
import { AppError } from '@/domain/AppError';
import type { Purchase } from '@/domain/subscription/purchases';
import {
  getStoreAccountTokenCallable,
  submitPurchaseCallable,
} from '@/domain/subscription/submitPurchaseCallable';
import { DAY_MS } from '@/domain/time/duration';
import { handleStoreNotification } from '@/functions/src/subscription/handleStoreNotification';
import { setUpBackend } from '@/tests/support/setUpBackend';
import { purchaseHistoryArbitrary } from '@/tests/support/stores/purchaseHistory';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
let user: Account;

beforeEach(async () => {
  user = await backend.createUser();
});
afterEach(() => jest.restoreAllMocks());

function createPurchase(preset: SubscriptionPreset, providerRef = `appStore:${user.uid}`): Purchase {
  return { ...createPresetSnapshot(preset, providerRef, backend.getNow()), replacedProviderRef: null };
}

function createLaterEvent(purchase: Purchase, type: StoreEventType, delayDays = 1): Purchase {
  return { ...purchase, ...applyStoreEvent(purchase, type, purchase.occurredAt + delayDays * DAY_MS) };
}

async function getAccountToken(account: Account): Promise<string> {
  return (await backend.call(getStoreAccountTokenCallable, {}, account)).accountToken;
}

function submit(purchase: Purchase, caller = user, accountToken: string | null = null) {
  const token = JSON.stringify({ purchase, accountToken });
  return backend.call(submitPurchaseCallable, { store: 'appStore', token }, caller);
}

function notify(body: unknown): Promise<number> {
  return handleStoreNotification(backend.dependencies, 'appStore', { body, authorizationHeader: undefined });
}

const readSubscription = ({ uid } = user) => backend.readDocument(`subscriptions/${uid}`);
const readTrialUsed = async ({ uid } = user) => (await backend.readDocument(`users/${uid}`))?.trialUsed;

describe('a trial', () => {
  it('grants access for 30 days', async () => {
    await submit(createPurchase('trial'));

    expect(await readSubscription()).toMatchObject({
      status: 'trialing',
      accessEndsAt: backend.getNow() + 30 * DAY_MS,
    });
  });

  it('sets trialUsed', async () => {
    await submit(createPurchase('trial'));

    expect(await readTrialUsed()).toBe(true);
  });

  it('is left unused by a purchase at the full price', async () => {
    await submit(createPurchase('value'));

    expect(await readTrialUsed()).toBe(false);
  });

  it('is refused once trialUsed is true', async () => {
    user = await backend.createUser({ profile: { trialUsed: true } });

    await expect(submit(createPurchase('trial'))).rejects.toMatchObject({ code: 'purchaseRefused' });
    expect(await readSubscription()).toBeNull();
  });

  it('carries over to the subscription that replaces it in a plan change', async () => {
    const trial = createPurchase('trial');
    await submit(trial);

    await submit({
      ...trial,
      providerRef: `new:${user.uid}`,
      replacedProviderRef: trial.providerRef,
      plan: 'value',
    });

    expect(await readSubscription()).toMatchObject({ status: 'trialing', plan: 'value' });
  });
});

describe("a store's notification", () => {
  it.each<[StoreEventType, object, number]>([
    ['charged', { status: 'active' }, 40],
    ['charge_failed', { status: 'past_due' }, 13],
    ['canceled', { status: 'canceled' }, 30],
    ['renewal_resumed', { status: 'trialing' }, 30],
    ['plan_changed', { plan: 'value' }, 30],
    ['period_ended', { status: 'expired' }, 10],
    ['refunded', { status: 'expired' }, 10],
  ])('of %s on day 10 of a trial leads to %j, with access until day %d', async (type, expected, dayCount) => {
    const trial = createPurchase('trial');
    await submit(trial);

    await notify({ purchase: createLaterEvent(trial, type, 10), accountToken: null });

    expect(await readSubscription()).toMatchObject({
      ...expected,
      accessEndsAt: backend.getNow() + dayCount * DAY_MS,
    });
  });

  it('finds the account by its token when the app never sent the receipt', async () => {
    const accountToken = (await getAccountToken(user)).toUpperCase();

    await notify({ purchase: createPurchase('value'), accountToken });

    expect(await readSubscription()).toMatchObject({ status: 'active' });
  });

  it('is acknowledged and dropped if its account does not exist', async () => {
    const purchase = createPurchase('value');

    expect(await notify({ purchase, accountToken: crypto.randomUUID() })).toBe(200);
    expect(await backend.listDocuments('purchases')).not.toContainEqual(expect.objectContaining(purchase));
  });

  it('is answered 403 if the verifier refuses it', async () => {
    expect(await notify({ forged: true })).toBe(403);
  });

  it('is answered 503, for redelivery, if the store cannot be asked', async () => {
    const { appStore } = backend.dependencies.purchaseVerifiers;
    jest
      .spyOn(appStore, 'verifyNotification')
      .mockRejectedValue(new AppError('storeUnavailable', 'No response.'));

    expect(await notify({})).toBe(503);
  });
});

describe('a receipt', () => {
  it('is refused if the verifier refuses it', () =>
    expect(
      backend.call(submitPurchaseCallable, { store: 'appStore', token: 'forged' }, user),
    ).rejects.toMatchObject({
      code: 'purchaseRefused',
    }));

  it('does not restore access when it is replayed after a refund', async () => {
    const purchase = createPurchase('smart');
    await submit(purchase);
    await submit(createLaterEvent(purchase, 'refunded'));

    expect(await submit(purchase)).toMatchObject({ status: 'expired' });
  });

  it('is refused if another account has recorded it', async () => {
    const purchase = createPurchase('smart');
    await submit(purchase);

    await expect(submit(purchase, await backend.createUser())).rejects.toMatchObject({ code: 'conflict' });
  });

  it('is refused if another account made the checkout', async () => {
    const submission = submit(
      createPurchase('smart'),
      await backend.createUser(),
      await getAccountToken(user),
    );

    await expect(submission).rejects.toMatchObject({ code: 'conflict' });
  });

  it('goes to only one of two accounts that send it at once', async () => {
    const purchase = createPurchase('smart');
    const otherUser = await backend.createUser();

    const results = await Promise.allSettled([submit(purchase), submit(purchase, otherUser)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('is restored to a new account once its buyer has been deleted', async () => {
    expect(await submit(createPurchase('smart'), user, crypto.randomUUID())).toMatchObject({
      userId: user.uid,
    });
  });

  it('passes to the account that subscribes again after it lapsed', async () => {
    const lapsed = createPurchase('expired');
    await submit(lapsed);
    const buyer = await backend.createUser();

    await submit(createLaterEvent(lapsed, 'charged'), buyer, await getAccountToken(buyer));

    expect([await readSubscription(buyer), await readSubscription()]).toMatchObject([
      { status: 'active' },
      { status: 'expired' },
    ]);
  });
});

it("keeps the longer of an account's two subscriptions that arrive at once", async () => {
  const longer = createPurchase('smart', `longer:${user.uid}`);

  await Promise.all([submit(longer), submit(createPurchase('canceled', `shorter:${user.uid}`))]);

  expect(await readSubscription()).toMatchObject({ providerRef: longer.providerRef });
});

it('gives an account the same store token each time', async () => {
  expect(await getAccountToken(user)).toBe(await getAccountToken(user));
});

it('stores the same access and trialUsed however the events are duplicated and reordered', async () => {
  async function deliverToNewAccount(events: Purchase[]) {
    const account = await backend.createUser();
    const accountToken = await getAccountToken(account);
    for (const event of events) {
      const providerRef = `${account.uid}:${event.providerRef}`;
      const replacedProviderRef = event.replacedProviderRef && `${account.uid}:${event.replacedProviderRef}`;
      await notify({ purchase: { ...event, providerRef, replacedProviderRef }, accountToken });
    }
    const { plan, status, accessEndsAt } = (await readSubscription(account))!;
    return { plan, status, accessEndsAt, trialUsed: await readTrialUsed(account) };
  }

  await fc.assert(
    fc.asyncProperty(purchaseHistoryArbitrary, async ({ events, deliveries }) => {
      expect(await deliverToNewAccount(deliveries)).toEqual(await deliverToNewAccount(events));
    }),
    { seed: 8, numRuns: 12 },
  );
}, 180_000);
