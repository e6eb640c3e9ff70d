import { act, screen } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import type { Subscription } from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';
import { createSubscription } from '@/tests/support/accountFixtures';
import { createPendingResult } from '@/tests/support/createPendingResult';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServicesOptions } from '@/tests/support/createTestServices';
import { renderApp } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

const NOW = Date.parse('2027-01-10T12:00:00+08:00');
const SUBSCRIPTION_PATH = `subscriptions/${TEST_UID}`;
const TRIAL_BUTTON = 'Start 30-day free trial';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function createSubscriptionEndingIn(dayCount: number, status: Subscription['status']): Subscription {
  return createSubscription({ status, periodEndsAt: NOW + dayCount * DAY_MS });
}

function openSubscription(options: TestServicesOptions = { subscription: null }, query = '') {
  return renderApp(`/subscription${query}`, createTestServices(options));
}

// Only the date is moved. Timers stay real, because faking them makes each test several times slower.
const getRealTime = Date.now;
beforeEach(() => {
  const offsetMs = NOW - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
});
afterEach(() => {
  Date.now = getRealTime;
});

describe('paywall', () => {
  it('compares both plans', async () => {
    await openSubscription();

    expect(await screen.findByRole('radio', { name: /NT\$199/ })).toHaveTextContent(/Value.*20 AI requests/);
    expect(screen.getByRole('radio', { name: /NT\$299/ })).toHaveTextContent(/Smart.*100 AI requests/);
  });

  it('states the first charge, the renewal and how to cancel', async () => {
    await openSubscription();

    expect(
      await screen.findByText(/First charge of NT\$299 on Feb 9, then renews monthly.\sCancel in your store/),
    ).toBeOnTheScreen();
  });

  it('starts the trial of the selected plan', async () => {
    const { user, services } = await openSubscription();

    await user.press(await screen.findByRole('radio', { name: /Value/ }));
    await user.press(await findButton(TRIAL_BUTTON));

    expect(services.subscriptionService.startTrial).toHaveBeenCalledWith('value');
  });

  it.each([
    ['a phone on its side', 844, 390],
    ['an upright tablet', 820, 1180],
    ['a tablet on its side', 1180, 820],
  ])('offers the trial on %s', async (_device, width, height) => {
    setWindowSize(width, height);
    await openSubscription();

    expect(await findButton(TRIAL_BUTTON)).toBeOnTheScreen();
  });

  it('shows the status once the server has written it', async () => {
    const { services } = await openSubscription();
    await findButton(TRIAL_BUTTON);

    await act(async () =>
      services.database.set(SUBSCRIPTION_PATH, createSubscriptionEndingIn(30, 'trialing')),
    );

    expect(await screen.findByText('Trial ends Feb 9, 2027')).toBeOnTheScreen();
  });

  it('sells at the full price once the trial is used', async () => {
    const { user, services } = await openSubscription({ subscription: null, profile: { trialUsed: true } });

    await user.press(await findButton('Subscribe for NT$299 a month'));

    expect(services.subscriptionService.purchase).toHaveBeenCalledWith('smart');
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('shows progress while the store is slow', async () => {
    const { user, services } = await openSubscription();
    services.subscriptionService.startTrial.mockReturnValue(createPendingResult());

    await user.press(await findButton(TRIAL_BUTTON));

    expect(await findButton('Waiting for the store…')).toBeBusy();
  });

  it.each([
    ['purchaseRefused', /store didn't complete the purchase/],
    ['storeUnavailable', /couldn't reach the store/],
    ['conflict', /belongs to another Moonread account/],
  ] as const)('explains %s and keeps the offer', async (code, message) => {
    const { user, services } = await openSubscription();
    services.subscriptionService.startTrial.mockRejectedValue(new AppError(code, 'Refused.'));

    await user.press(await findButton(TRIAL_BUTTON));

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(await findButton(TRIAL_BUTTON)).toBeEnabled();
  });

  it('offers no checkout until the prices have loaded', async () => {
    const services = createTestServices({ subscription: null });
    services.subscriptionService.getPrices.mockRejectedValueOnce(
      new AppError('storeUnavailable', 'No store.'),
    );
    const { user } = await renderApp('/subscription', services);
    const retryButton = await findButton('Retry');
    expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();

    await user.press(retryButton);

    expect(await findButton(TRIAL_BUTTON)).toBeEnabled();
  });

  it.each([
    ['exam', 'Take the mock tests'],
    ['toString', 'Read free for 30 days'],
  ])('for the feature "%s" has the headline "%s"', async (feature, headline) => {
    await openSubscription({ subscription: null }, `?feature=${feature}`);

    expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen();
  });

  it.each([
    [true, 'Your subscription has been restored.'],
    [false, 'This store account has no active subscription.'],
  ])('reports a restore that resolves to %s', async (isRestored, message) => {
    const { user, services } = await openSubscription();
    services.subscriptionService.restore.mockResolvedValue(isRestored);

    await user.press(await findButton('Restore purchases'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe.each([
  { status: 'trialing', date: 'Trial ends Jan 13, 2027', action: 'Manage or cancel', banner: /3 days left/ },
  { status: 'active', date: 'Renews Jan 13, 2027', action: 'Manage or cancel', banner: /renews Jan 13/ },
  {
    status: 'past_due',
    date: 'Grace period ends Jan 13, 2027',
    action: 'Update payment',
    banner: /Payment failed.*Jan 13/,
  },
  {
    status: 'canceled',
    date: 'Access ends Jan 13, 2027',
    action: 'Resume renewal',
    banner: /Canceled.*Jan 13/,
  },
] as const)('status $status', ({ status, date, action, banner }) => {
  const subscription = createSubscriptionEndingIn(3, status);

  it("leads from Home's banner to its date", async () => {
    const { user } = await renderApp('/', createTestServices({ subscription }));

    await user.press(await findButton(banner));

    expect(await screen.findByText(date)).toBeOnTheScreen();
  });

  it(`opens the store with "${action}"`, async () => {
    const { user, services } = await openSubscription({ subscription });

    await user.press(await findButton(action));

    expect(services.subscriptionService.manage).toHaveBeenCalledTimes(1);
  });
});

it('changes the plan after a confirmation', async () => {
  const { user, services } = await openSubscription({
    subscription: createSubscriptionEndingIn(3, 'active'),
  });

  await user.press(await findButton(/Switch to Value/));
  expect(services.subscriptionService.purchase).not.toHaveBeenCalled();
  await user.press(await findButton('Continue'));

  expect(services.subscriptionService.purchase).toHaveBeenCalledWith('value');
});

it('shows the expiry on Home when access ends with the app open', async () => {
  const { services } = await renderApp('/', createTestServices());
  await findButton(/Smart plan/);

  const subscription = createSubscription({ status: 'canceled', periodEndsAt: Date.now() + 500 });
  await act(async () => services.database.set(SUBSCRIPTION_PATH, subscription));

  expect(await findButton(/Your subscription has expired/)).toBeOnTheScreen();
});

it('offers to update the payment after the grace period', async () => {
  await openSubscription({ subscription: createSubscriptionEndingIn(-1, 'past_due') });

  expect(await findButton('Update payment')).toBeOnTheScreen();
});
