import { commonDictionary } from '@/constants/i18n/common';
import { progressDictionary } from '@/constants/i18n/progress';
import { sessionDictionary } from '@/constants/i18n/session';
import { settingsDictionary } from '@/constants/i18n/settings';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { LEGAL_DOCUMENT_NAMES } from '@/legal/legalDocuments';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { createStudyDayDocuments } from '@/tests/support/studyFixtures';

const profile = { level: 'intermediate', notifyReminder: true } as const;

test(
  'profile, settings and account deletion',
  { tag: '@content' },
  async ({ page, signIn, backend, language }) => {
    const strings = settingsDictionary[language];
    const { uid } = await signIn({ subscription: 'smart', profile });
    await backend.writeDocuments({
      ...createStudyDayDocuments(uid),
      [getAiUsagePath(uid, getTaipeiDate(Date.now()))]: { count: 17 },
    });

    await page.goto('/profile');
    await expect(page.getByText(progressDictionary[language].streak(12)).last()).toBeVisible();
    await page.getByLabel(tutorDictionary[language].remaining(83)).waitFor();
    await capture(page, 'profile');

    await page.goto('/settings');
    await page.getByRole('button', { name: strings.level }).waitFor();
    await capture(page, 'settings');
    await page.getByRole('button', { name: strings.level }).click();
    await capture(page, 'settings-level');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: strings.deleteAccount }).scrollIntoViewIfNeeded();
    await capture(page, 'settings-end');
    await page.getByRole('button', { name: strings.deleteAccount }).click();
    await capture(page, 'delete-account');
  },
);

test('legal documents', { tag: '@content' }, async ({ page }) => {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    await page.goto(`/legal/${name}`);
    await page.getByRole('heading', { level: 2 }).last().waitFor();
    await capture(page, `legal-${name}`);
  }
});

test('profile without a subscription', async ({ page, signIn, language }) => {
  await signIn({ profile });
  await page.goto('/profile');
  await page.getByText(settingsDictionary[language].notSubscribed).waitFor();
  await page.getByText(progressDictionary[language].thisWeek).waitFor();
  await capture(page, 'profile-locked');
});

test('account while loading and offline', async ({ page, signIn, language }) => {
  await signIn({ profile });
  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/profile');
  await page.getByText(sessionDictionary[language].preparing).waitFor();
  await capture(page, 'account-loading');

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('button', { name: sessionDictionary[language].signOut }).waitFor();
  await capture(page, 'account-offline');
});

test('sign-out, with and without unsent writes', async ({ page, signIn, language }) => {
  const strings = settingsDictionary[language];
  await signIn({ subscription: 'smart', profile });
  await page.goto('/settings');
  await page.getByRole('button', { name: strings.signOut }).click();
  await page.getByText(strings.signOutTitle).waitFor();
  await capture(page, 'sign-out');
  await page.getByRole('button', { name: commonDictionary[language].cancel }).click();

  await setOffline(page, true);
  await page.getByRole('switch', { name: strings.notifyNewIssue }).click();
  await page.getByRole('button', { name: strings.signOut }).click();
  await page.getByText(strings.unsyncedTitle).waitFor();
  await capture(page, 'sign-out-offline');
});

test('account deletion errors', async ({ page, signIn, language }) => {
  const strings = settingsDictionary[language].deletion;
  await signIn({ profile });
  await page.goto('/settings/delete-account');
  const passwordField = page.getByLabel(strings.password);
  const confirmButton = page.getByRole('button', { name: strings.confirm });

  await passwordField.fill('incorrect');
  await passwordField.press('Enter');
  await capture(page, 'delete-account-confirm');
  await confirmButton.click();
  await page.getByText(strings.wrongPassword).waitFor();
  await capture(page, 'delete-account-error');

  await setOffline(page, true);
  await passwordField.press('Enter');
  await confirmButton.click();
  await page.getByText(commonDictionary[language].errors.offline).last().waitFor();
  await capture(page, 'delete-account-offline');
});
