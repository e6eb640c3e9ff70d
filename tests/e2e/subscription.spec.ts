import { DAY_MS } from '@/domain/time/duration';
import { expect, test } from '@/tests/support/browser/fixtures';
import { setServiceBehaviors } from '@/tests/support/browser/network';

const TRIAL_BUTTON = { name: 'Start 30-day free trial' };

test('check 1: a new account starts the trial, which ends in 30 days and unlocks Home', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Free preview' })).toBeVisible();
  await page.getByRole('button', { name: /Try everything free/ }).click();

  await page.getByRole('button', TRIAL_BUTTON).click();

  await expect(page.getByText('Free trial', { exact: true })).toBeVisible();
  const subscription = await backend.readDocument(`subscriptions/${uid}`);
  const trialEndsAt = Number(subscription?.trialEndsAt);
  expect(subscription?.status).toBe('trialing');
  expect((trialEndsAt - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
  const endDate = new Date(trialEndsAt).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'Asia/Taipei',
  });
  await expect(page.getByText(`Trial ends ${endDate}`)).toBeVisible();

  await page.getByRole('button', { name: 'Continue learning' }).click();
  await expect(page.getByRole('button', { name: 'Start lesson 1' })).toBeVisible();
});

test('check 2: a user who has used the trial sees the full price and no trial', async ({ page, signIn }) => {
  await signIn({ profile: { trialUsed: true } });

  await page.goto('/subscription');

  await expect(page.getByRole('button', { name: 'Subscribe for NT$349 a month' })).toBeVisible();
  await expect(page.getByText(/trial/i)).toHaveCount(0);
});

test('subscription: a refusal by the store changes nothing', async ({ page, signIn, backend }) => {
  const { uid } = await signIn();
  await page.goto('/subscription');
  await expect(page.getByRole('button', TRIAL_BUTTON)).toBeVisible();
  await setServiceBehaviors(page, { store: 'refusing' });

  await page.getByRole('button', TRIAL_BUTTON).click();

  await expect(page.getByRole('alert')).toContainText("Your subscription hasn't changed");
  expect(await backend.readDocument(`subscriptions/${uid}`)).toBeNull();
});

test('subscription: a subscriber changes plan', async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto('/subscription');

  await page.getByRole('button', { name: /Switch to Smart/ }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Smart', exact: true })).toBeVisible();
});
