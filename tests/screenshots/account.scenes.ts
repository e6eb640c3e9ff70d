import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { progressDictionary } from '@/constants/i18n/progress';
import { settingsDictionary } from '@/constants/i18n/settings';
import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline, setServiceBehaviors } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';
import { createProgressDocuments } from '@/tests/support/magazineFixtures';

const profile = { level: 'intermediate', notifyReminder: true } as const;

function createStudyDays(uid: string) {
  const entries = [18, 24, 15, 32, 9, 26, 18].map((minutes, dayIndex) => {
    const date = getTaipeiDate(Date.now() - dayIndex * DAY_MS);
    const studyDay = {
      date,
      deviceId: 'phone',
      studySec: minutes * 60,
      streakDayCount: 12 - dayIndex,
      updatedAt: Date.now(),
    };
    return [`users/${uid}/studyDays/${date}_phone`, studyDay] as const;
  });
  return Object.fromEntries(entries);
}

test('profile, progress and settings', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const strings = settingsDictionary[language];
  const { uid } = await signIn({ subscription: 'smart', profile });
  const [issue] = await listIssues(backend, profile.level);
  await backend.writeDocuments({
    ...createStudyDays(uid),
    ...createProgressDocuments(uid, issue, [1, 1, 0.4]),
  });

  await page.goto('/profile');
  await expect(page.getByText(progressDictionary[language].streak(12)).last()).toBeVisible();
  await capture(page, 'profile');

  await page.getByRole('button', { name: strings.progress }).click();
  await page
    .getByRole('button', { name: progressDictionary[language].deleteRecord(issue.lessons[2]!.title) })
    .waitFor();
  await capture(page, 'progress');
  await page.getByRole('button', { name: progressDictionary[language].manage }).click();
  await capture(page, 'progress-manage');

  await page.goto('/settings');
  await page.getByRole('button', { name: strings.level }).waitFor();
  await capture(page, 'settings');
  await page.getByRole('button', { name: strings.deleteAccount }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
  await page.getByRole('button', { name: strings.deleteAccount }).click();
  await capture(page, 'delete-account');

  await page.goto('/legal/terms');
  await page.getByRole('heading', { level: 2 }).last().waitFor();
  await capture(page, 'legal');
});

test('progress when empty, loading and offline', async ({ page, signIn, language }) => {
  await signIn({ subscription: 'smart', profile });
  await page.goto('/profile');
  await expect(page.getByText(progressDictionary[language].thisWeek)).toBeVisible();

  const endFault = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.getByRole('button', { name: settingsDictionary[language].progress }).click();
  await capture(page, 'progress-loading');
  await endFault();
  await setOffline(page, true);
  await expect(page.getByText(commonDictionary[language].errors.offline).last()).toBeVisible();
  await capture(page, 'progress-offline');
  await setOffline(page, false);
  await expect(page.getByText(progressDictionary[language].emptyMessage)).toBeVisible();
  await capture(page, 'progress-empty');
});

test('downloads and the viewer', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const strings = downloadsDictionary[language];
  const { uid } = await signIn({ subscription: 'smart', profile });
  const [issue] = await listIssues(backend, profile.level);
  await page.goto('/downloads');
  await expect(page.getByText(strings.emptyTitle)).toBeVisible();
  await capture(page, 'downloads-empty');

  await page.goto(`/issues/${issue.id}`);
  await page.getByRole('button', { name: strings.kinds.textbook }).click();
  const openButton = page.getByRole('button', { name: `${strings.kinds.textbook}, ${strings.open}` });
  await expect(openButton).toBeVisible();
  await setServiceBehaviors(page, { media: 'slow' });
  await page.getByRole('button', { name: strings.kinds.flashcard }).click();
  await capture(page, 'issue-downloading');

  await openButton.click();
  await page.locator('canvas').first().waitFor();
  await capture(page, 'pdf');
  await backend.setSubscription(uid, 'expired');
  await expect(page.getByText(strings.expiredMessage)).toBeVisible();
  await capture(page, 'pdf-locked');

  await page.goto('/downloads');
  await page.getByRole('button', { name: strings.deleteAll }).waitFor();
  await capture(page, 'downloads');
});
