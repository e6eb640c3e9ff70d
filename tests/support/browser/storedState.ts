import type { BrowserContext } from '@playwright/test';

import type { Account } from '@/dev/accounts/createAccount';
import { DEV_API_KEY, DEV_PORTS, LOOPBACK_HOST } from '@/dev/stack/addresses';
import { HOUR_MS } from '@/domain/time/duration';

/** Sets a localStorage item before the next page load. Later loads see what the app has made of it. */
async function storeItemOnce(context: BrowserContext, key: string, value: unknown): Promise<void> {
  await context.addInitScript(
    ({ key, text, markerKey }) => {
      if (window !== window.top || !location.protocol.startsWith('http')) return;
      if (localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'stored');
      localStorage.setItem(key, text);
    },
    { key, text: JSON.stringify(value), markerKey: `test/${crypto.randomUUID()}` },
  );
}

/** Stores a value as the app's device storage does. */
export function storeDeviceValue(context: BrowserContext, key: string, value: unknown): Promise<void> {
  return storeItemOnce(context, `moonread/device/${key}`, { version: 1, value });
}

/** Stores what the app and Firebase Auth keep after a sign-in, so that a test can skip the Welcome screen. */
export async function storeSession(
  context: BrowserContext,
  { uid, email, password }: Account,
): Promise<void> {
  const authUrl = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${authUrl}/accounts:signInWithPassword?key=${DEV_API_KEY}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`Signing in as ${email} failed: ${await response.text()}`);
  const { idToken, refreshToken } = await response.json();

  await storeDeviceValue(context, 'lastUser', { uid, email, signInMethod: 'password' });
  await storeItemOnce(context, `firebase:authUser:${DEV_API_KEY}:[DEFAULT]`, {
    uid,
    email,
    emailVerified: false,
    isAnonymous: false,
    providerData: [{ providerId: 'password', uid: email, email }],
    stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + HOUR_MS },
  });
}
