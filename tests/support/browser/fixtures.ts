import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { deleteApp } from 'firebase-admin/app';

import { createAccount, writeSubscription, type Account } from '@/dev/accounts/createAccount';
import type { AccountOptions } from '@/dev/accounts/testLogins';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/stack/addresses';
import { connectAdminSdk } from '@/dev/stack/connectAdminSdk';
import { createFakeObjectStorage } from '@/dev/storage/fakeObjectStorage';
import type { SubscriptionPreset } from '@/dev/subscription/subscriptionPresets';
import type { Language } from '@/domain/language';
import type { DevicePreferences } from '@/services/preferences/devicePreferences';

import { createDocumentAccess } from '../createDocumentAccess';
import { reportOnline } from './network';
import { storeDeviceValue, storeSession } from './storedState';
import { TEST_MEDIA_DIRECTORY } from './testStack';

export { expect } from '@playwright/test';

function connectToBackend() {
  const { app, auth, firestore } = connectAdminSdk(DEV_PROJECT_ID, DEV_PORTS);
  const dependencies = { auth, firestore, getNow: Date.now };
  return {
    ...createDocumentAccess(firestore),
    app,
    auth,
    firestore,
    objectStorage: createFakeObjectStorage({
      directory: TEST_MEDIA_DIRECTORY,
      baseUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.media}`,
    }),
    createUser: (options?: AccountOptions) => createAccount(dependencies, options),
    setSubscription: (uid: string, preset: SubscriptionPreset) =>
      writeSubscription(dependencies, uid, preset),
  };
}

export type Backend = ReturnType<typeof connectToBackend>;

export interface DeviceOptions {
  devicePreferences: Partial<DevicePreferences>;
}

interface TestFixtures extends DeviceOptions {
  /** The interface language that follows from the browser's locale. */
  language: Language;
  /** Creates a user of this test's own, who is signed in at the next `page.goto`. */
  signIn: (options?: AccountOptions) => Promise<Account>;
  /** Returns a blank page on another device, where `account` is signed in. */
  openDevice: (account: Account) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    // Playwright reads a fixture's dependencies from this pattern, so it must be there even if empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const backend = connectToBackend();
      await provide(backend);
      await deleteApp(backend.app);
    },
    { scope: 'worker' },
  ],
  devicePreferences: [{}, { option: true }],
  context: async ({ context, devicePreferences }, provide) => {
    await reportOnline(context);
    await storeDeviceValue(context, 'preferences', devicePreferences);
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
  language: ({ locale }, provide) => provide(locale?.startsWith('zh') ? 'zh-TW' : 'en'),
  signIn: ({ backend, context, language }, provide) =>
    provide(async (options) => {
      const account = await backend.createUser({ ...options, profile: { language, ...options?.profile } });
      await storeSession(context, account);
      return account;
    }),
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await reportOnline(context);
      await storeSession(context, account);
      return context.newPage();
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },
});
