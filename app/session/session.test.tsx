import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { AppError } from '@/domain/AppError';
import { DAY_MS } from '@/domain/time/duration';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { createExpiredSubscription, createSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServices } from '@/tests/support/createTestServices';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';

jest.mock('@/services/logError');
afterEach(() => jest.restoreAllMocks());

const PROFILE_PATH = `users/${TEST_UID}`;
const issue = createIssue();

async function visitHome(subscription = createSubscription()) {
  const services = createTestServices({ subscription, documents: { [`issues/${issue.id}`]: issue } });
  await renderApp('/', services);
  await screen.findByText(issue.title);
  return services;
}

test('a failed profile creation offers Retry', async () => {
  const services = createTestServices({ profile: null });
  services.handleCallable(createUserProfileCallable, () =>
    Promise.reject(new AppError('unknown', 'Failed.')),
  );

  await renderApp('/', services);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a returning user sees Home while neither Auth nor the database has answered', async () => {
  const services = await visitHome();
  services.auth.watchUser.mockImplementation(() => () => undefined);
  services.database.beforeRequest = () => new Promise(() => undefined);

  await restartApp('/', services);

  expect(await screen.findByText(issue.title)).toBeOnTheScreen();
});

test('a cold start with the server unreachable shows no paywall after the cached period has ended', async () => {
  const services = await visitHome(createSubscription({ periodEndsAt: Date.now() + DAY_MS }));
  await act(async () => services.setServerReachable(false));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * DAY_MS);

  await restartApp('/', services);

  await screen.findByText(issue.title);
  expect(screen.queryByText(/subscri|trial/i)).toBeNull();
});

test('a link that was opened while signed out leads to its screen after sign-in', async () => {
  const { user } = await renderApp('/settings', createTestServices({ isSignedIn: false }));

  await user.press(await screen.findByRole('button', { name: /Google/ }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an account deleted on another device leaves none of its data on this one', async () => {
  const services = await visitHome();

  await act(async () => services.database.set(PROFILE_PATH, null));

  await screen.findByRole('button', { name: /Google/ });
  await waitFor(() => expect([...services.keyValueStore.values].join()).not.toContain(TEST_UID));
});

describe('when Auth has ended the session while the app was closed', () => {
  async function restartWithUnsentWrite(changeServer: (services: TestServices) => void) {
    const { user, services } = await renderApp('/settings');
    await user.press(await screen.findByRole('button', { name: /^Level/ }));
    await setOnline(services, false);
    await user.press(screen.getByRole('radio', { name: /^Beginner/ }));
    await screen.unmountAsync();

    services.auth.setUser(null);
    changeServer(services);
    services.setOnline(true);
    await renderApp('/', services);
    await screen.findByRole('button', { name: /Google/ });
    return services;
  }

  test('a deleted account leaves nothing on this device', async () => {
    const services = await restartWithUnsentWrite(({ database }) => database.set(PROFILE_PATH, null));

    await waitFor(() => expect(services.keyValueStore.listUserKeys()).toEqual([]));
  });

  test('an account that still exists keeps only its unsent writes', async () => {
    const refuseRequest = jest.fn(() => Promise.reject(new AppError('accessDenied', 'Refused.')));
    const services = await restartWithUnsentWrite(({ database }) => (database.beforeRequest = refuseRequest));

    await waitFor(() => expect(refuseRequest).toHaveBeenCalledWith(PROFILE_PATH));

    expect(services.keyValueStore.listUserKeys()).toEqual([expect.stringContaining('/queue/')]);
  });
});

describe('the image cache', () => {
  let clearDiskCache: jest.SpyInstance;
  beforeEach(() => {
    clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  });

  test('is kept at a restart with access', async () => {
    await restartApp('/', await visitHome());

    await screen.findByText(issue.title);
    expect(clearDiskCache).not.toHaveBeenCalled();
  });

  test('is cleared when access has ended while the app was closed', async () => {
    const services = await visitHome();
    await screen.unmountAsync();
    services.database.set(`subscriptions/${TEST_UID}`, createExpiredSubscription());

    await renderApp('/', services);

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  });

  test('is cleared at sign-out', async () => {
    const services = await visitHome();

    await act(() => services.auth.signOut());

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  });
});
