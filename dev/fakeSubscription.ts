import { AppError } from '@/domain/AppError';
import { submitPurchaseCallable } from '@/domain/subscription/submitPurchaseCallable';
import {
  getEffectiveStatus,
  getSubscriptionPath,
  hasAccess,
  subscriptionSchema,
  type Subscription,
  type SubscriptionSnapshot,
} from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';
import type { CoreServices } from '@/services/Services';
import type {
  PlanPrices,
  SubscriptionEvent,
  SubscriptionEventType,
  SubscriptionService,
} from '@/services/subscription/SubscriptionService';

import { resetSubscriptionCallable } from './functions/devCallables';
import { openPanel } from './panel/panelStore';
import { getServiceBehavior, waitIfSlow } from './panel/serviceBehaviors';
import { applyStoreEvent, type StoreEventType } from './subscription/applyStoreEvent';
import { createPresetSnapshot, type SubscriptionPreset } from './subscription/subscriptionPresets';

const PRICES: PlanPrices = { value: 'NT$199', smart: 'NT$349' };

const EVENT_TYPE_BY_PRESET: Record<SubscriptionPreset, SubscriptionEventType> = {
  trial: 'trial_started',
  value: 'charged',
  smart: 'charged',
  pastDue: 'charge_failed',
  canceled: 'canceled',
  expired: 'period_ended',
};

export interface FakeSubscription extends SubscriptionService {
  /** Puts the signed-in user in any state. `none` and `trial` also give the trial back. */
  setSubscription(preset: SubscriptionPreset | 'none'): Promise<void>;
  /** Makes an event happen to the signed-in user's subscription. */
  emitEvent(type: StoreEventType): Promise<void>;
}

async function simulateConnection(): Promise<void> {
  await waitIfSlow('store');
  if (getServiceBehavior('store') === 'unreachable') {
    throw new AppError('storeUnavailable', 'The fake store is unreachable.');
  }
}

async function simulateCheckout(): Promise<void> {
  await simulateConnection();
  if (getServiceBehavior('store') === 'refusing')
    throw new AppError('purchaseRefused', 'The fake store refuses.');
}

/**
 * A store that keeps the signed-in user's subscription in memory. It posts each change to the real
 * `submitPurchase` function, so the app reads the status from Firestore as it does in production.
 */
export function createFakeSubscription({
  auth,
  database,
  functions,
}: Pick<CoreServices, 'auth' | 'database' | 'functions'>): FakeSubscription {
  const listeners = new Set<(event: SubscriptionEvent) => void>();
  let signedInUid: string | null = null;
  let subscription: Subscription | null = null;

  auth.watchUser((user) => {
    signedInUid = user?.uid ?? null;
    subscription = null;
  });

  function getUid(): string {
    if (signedInUid === null) throw new AppError('unauthenticated', 'No user is signed in.');
    return signedInUid;
  }

  /** A real store remembers a subscription across restarts and devices, so the memory follows the server. */
  async function loadSubscription(): Promise<Subscription | null> {
    subscription = subscriptionSchema
      .nullable()
      .parse(await database.getDocument(getSubscriptionPath(getUid())));
    return subscription;
  }

  /** Returns a time later than the last event's, since the server keeps only the newest snapshot. */
  function getEventTime(): number {
    return Math.max(Date.now(), (subscription?.occurredAt ?? 0) + 1);
  }

  function createSnapshot(preset: SubscriptionPreset): SubscriptionSnapshot {
    return createPresetSnapshot(preset, `fake:${getUid()}`, getEventTime());
  }

  async function postEvent(type: SubscriptionEventType, snapshot: SubscriptionSnapshot): Promise<void> {
    const token = JSON.stringify({
      purchase: { ...snapshot, replacedProviderRef: null },
      accountToken: null,
    });
    subscription = await functions.call(submitPurchaseCallable, { store: 'appStore', token });
    for (const listener of listeners) listener({ type });
  }

  return {
    async getStatus() {
      await simulateConnection();
      return getEffectiveStatus(await loadSubscription(), Date.now());
    },
    async getPrices() {
      await simulateConnection();
      return PRICES;
    },
    async startTrial(plan) {
      await simulateCheckout();
      const profile = await database.getDocument(getProfilePath(getUid()));
      if (profile?.trialUsed) throw new AppError('purchaseRefused', 'The trial has been used.');
      await postEvent('trial_started', { ...createSnapshot('trial'), plan });
    },
    async purchase(plan) {
      await simulateCheckout();
      const current = await loadSubscription();
      if (current && current.plan !== plan && hasAccess(current, Date.now())) {
        await postEvent('plan_changed', applyStoreEvent(current, 'plan_changed', getEventTime()));
      } else {
        await postEvent('charged', createSnapshot(plan));
      }
    },
    async restore() {
      await simulateCheckout();
      return hasAccess(await loadSubscription(), Date.now());
    },
    async manage() {
      openPanel('store');
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setSubscription(preset) {
      if (preset === 'none' || preset === 'trial') await functions.call(resetSubscriptionCallable, {});
      if (preset !== 'none') await postEvent(EVENT_TYPE_BY_PRESET[preset], createSnapshot(preset));
    },
    async emitEvent(type) {
      const current = await loadSubscription();
      if (!current) throw new AppError('notFound', 'The user has no subscription.');
      await postEvent(type, applyStoreEvent(current, type, getEventTime()));
    },
  };
}
