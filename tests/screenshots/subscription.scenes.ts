import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { TRIAL_DAY_COUNT } from '@/domain/subscription/subscription';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { setServiceBehaviors } from '@/tests/support/browser/network';

test('paywall and trial', { tag: '@content' }, async ({ page, signIn, language }) => {
  const strings = subscriptionDictionary[language];
  await signIn();
  await page.goto('/subscription');
  const trialButton = page.getByRole('button', { name: strings.startTrial(TRIAL_DAY_COUNT) });
  await expect(trialButton).toBeVisible();
  await capture(page, 'paywall');

  await trialButton.click();
  await expect(page.getByRole('button', { name: strings.continueLearning })).toBeVisible();
  await capture(page, 'subscription-trial');
});

test('paywall after a refusal', async ({ page, signIn, language }) => {
  await signIn();
  await page.goto('/subscription?feature=exam');
  const trialButton = page.getByRole('button', {
    name: subscriptionDictionary[language].startTrial(TRIAL_DAY_COUNT),
  });
  await expect(trialButton).toBeVisible();
  await setServiceBehaviors(page, { store: 'refusing' });
  await trialButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'paywall-refused');
});

test('paywall while the store is slow or unreachable', async ({ page, signIn, language }) => {
  await signIn();
  await setServiceBehaviors(page, { store: 'slow' });
  await page.goto('/subscription');
  await expect(page.getByText(subscriptionDictionary[language].waitingForStore)).toBeVisible();
  await capture(page, 'paywall-loading');

  await setServiceBehaviors(page, { store: 'unreachable' });
  await page.reload();
  await expect(page.getByText(subscriptionDictionary[language].subscribeOnPhone)).toBeVisible();
  await capture(page, 'paywall-no-store');
});

test('change of plan', async ({ page, signIn, language }) => {
  await signIn({ subscription: 'value' });
  await page.goto('/subscription');
  const name = subscriptionDictionary[language].changePlan(commonDictionary[language].plans.smart);
  await page.getByRole('button', { name }).click();
  await capture(page, 'subscription-change-plan');
});

for (const preset of ['smart', 'pastDue', 'canceled', 'expired'] as const) {
  test(`subscription and banner: ${preset}`, async ({ page, signIn, language }) => {
    await signIn({ subscription: preset });
    await page.goto('/subscription');
    await expect(page.getByText('NT$').first()).toBeVisible();
    await capture(page, `subscription-${preset}`);

    await page.getByRole('button', { name: commonDictionary[language].close }).click();
    await capture(page, `home-${preset}`);
  });
}
