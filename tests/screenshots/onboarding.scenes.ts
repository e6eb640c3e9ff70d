import { authDictionary } from '@/constants/i18n/auth';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';

test('welcome and email sign-in', { tag: '@content' }, async ({ page, language }) => {
  const strings = authDictionary[language];
  await page.goto('/');
  await expect(page.getByRole('button', { name: strings.continueWithEmail })).toBeVisible();
  await capture(page, 'welcome');

  await page.getByRole('button', { name: strings.continueWithEmail }).click();
  await page.getByLabel(strings.email, { exact: true }).fill('mei@example.com');
  await capture(page, 'sign-in');
});

test('sign-in errors and password reset', async ({ page, language }) => {
  const strings = authDictionary[language];
  await page.goto('/sign-in');
  await page.getByLabel(strings.email, { exact: true }).fill('mei@example.com');
  await page.getByLabel(strings.password, { exact: true }).fill('wrong');
  await page.getByRole('button', { name: strings.submit.signIn }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-refused');

  await page.getByRole('tab', { name: strings.modes.register }).click();
  await page.getByRole('button', { name: strings.submit.register }).click();
  await capture(page, 'register-invalid');

  await page.getByRole('tab', { name: strings.modes.signIn }).click();
  await page.getByRole('button', { name: strings.forgotPassword }).click();
  await capture(page, 'password-reset');
});

test('level pick', { tag: '@content' }, async ({ page, signIn }) => {
  await signIn({ profile: { level: null, goal: null } });
  await page.goto('/');
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'level-pick');
});
