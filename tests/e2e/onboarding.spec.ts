import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers } from '@/tests/support/browser/network';

const HOME_HEADING = { name: "Let's read" };

async function fillEmailForm(page: Page, { email, password }: { email: string; password: string }) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

test('onboarding: a new user registers, picks a level, starts the trial and studies a lesson', async ({
  page,
}) => {
  await fillEmailForm(page, { email: `${crypto.randomUUID()}@moonread.test`, password: 'long enough' });
  await page.getByRole('tab', { name: 'Register' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('radio', { name: /^Intermediate/ }).click();
  await page.getByRole('button', { name: 'Start learning' }).click();
  await expect(page.getByText('Start your first lesson')).toBeVisible();

  await page.getByRole('button', { name: /Try everything free/ }).click();
  await page.getByRole('button', { name: 'Start 30-day free trial' }).click();
  await page.getByRole('button', { name: 'Continue learning' }).click();

  await page.getByRole('button', { name: 'Start lesson 1' }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(3);
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Resume lesson 1' })).toBeVisible();
});

test('onboarding: the session survives a restart', async ({ page, backend }) => {
  await fillEmailForm(page, await backend.createUser());
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', HOME_HEADING)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', HOME_HEADING)).toBeVisible();
});

test('onboarding: a wrong password is refused in plain words', async ({ page, backend }) => {
  await fillEmailForm(page, { ...(await backend.createUser()), password: 'not the password' });

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('alert')).toHaveText('The email or password is incorrect.');
});

test('onboarding: the spinner gives way to an error when sign-in never answers', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await disruptServers(page, 'unresponsive', ['auth']);
  const googleButton = page.getByRole('button', { name: 'Continue with Google' });
  const request = page.waitForRequest(/signInWithIdp/);

  await googleButton.click();
  await request;
  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText("We couldn't reach the sign-in service");
  await expect(googleButton).toBeEnabled();
});
