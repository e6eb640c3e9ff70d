import { commonDictionary } from '@/constants/i18n/common';
import { homeDictionary } from '@/constants/i18n/home';
import { progressDictionary } from '@/constants/i18n/progress';
import { DAY_MS } from '@/domain/time/duration';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';
import { createProgressDocuments } from '@/tests/support/magazineFixtures';
import { createStudyDayDocuments } from '@/tests/support/studyFixtures';

test('progress: history', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const strings = progressDictionary[language];
  const { uid } = await signIn({ subscription: 'smart' });
  await backend.writeDocuments(createStudyDayDocuments(uid));
  for (const [index, issue] of (await listIssues(backend, 'intermediate')).entries()) {
    const watchedAt = Date.now() - index * 6 * DAY_MS;
    await backend.writeDocuments(createProgressDocuments(uid, issue, [1, 1, 0.4, 0.7], watchedAt));
  }

  await page.goto('/progress');
  await expect(page.getByText(strings.streak(12))).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await capture(page, 'progress');

  await page.getByRole('button', { name: strings.manage }).click();
  await capture(page, 'progress-manage');
});

test('progress: states', async ({ page, signIn, language }) => {
  await signIn({ subscription: 'smart' });
  await page.goto('/');
  await expect(page.getByText(homeDictionary[language].firstLessonTitle)).toBeVisible();

  const endFault = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/progress');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture(page, 'progress-loading');

  await setOffline(page, true);
  await endFault();
  await page.reload();
  await expect(page.getByText(commonDictionary[language].errors.offline).last()).toBeVisible();
  await capture(page, 'progress-offline');

  await setOffline(page, false);
  await expect(page.getByText(progressDictionary[language].emptyMessage)).toBeVisible();
  await capture(page, 'progress-empty');
});
