import { act, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { DAY_MS } from '@/domain/time/duration';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { createSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp } from '@/tests/support/renderApp';

jest.mock('@/services/logError');
afterEach(() => jest.restoreAllMocks());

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
  services.setServerReachable(false);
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

  await act(async () => services.database.set(`users/${TEST_UID}`, null));

  await screen.findByRole('button', { name: /Google/ });
  await waitFor(() => expect([...services.keyValueStore.values].join()).not.toContain(TEST_UID));
});

test('an account deleted while the app was closed leaves none of its data on this device', async () => {
  const services = await visitHome();
  services.auth.watchUser.mockImplementation((onChange) => {
    onChange(null);
    return () => undefined;
  });

  await restartApp('/', services);

  await screen.findByRole('button', { name: /Google/ });
  await waitFor(() => expect([...services.keyValueStore.values].join()).not.toContain(TEST_UID));
});
