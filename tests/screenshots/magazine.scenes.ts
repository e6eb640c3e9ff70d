import { commonDictionary } from '@/constants/i18n/common';
import { homeDictionary } from '@/constants/i18n/home';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';
import { createProgressDocuments } from '@/tests/support/magazineFixtures';
import { createStudyDayDocuments } from '@/tests/support/studyFixtures';

const profile = { level: 'intermediate' } as const;

test(
  'home, library and issue of a subscriber',
  { tag: '@content' },
  async ({ page, signIn, backend, language }) => {
    const { uid } = await signIn({ subscription: 'trial', profile });
    const [issue, ...olderIssues] = await listIssues(backend, profile.level);
    for (const [index, olderIssue] of olderIssues.entries()) {
      const fractions = index === 0 ? [1, 1] : [1, 0.3];
      await backend.writeDocuments(createProgressDocuments(uid, olderIssue, fractions, Date.now() - 1000));
    }
    await backend.writeDocuments(createProgressDocuments(uid, issue, [1, 0.25, 0.6]));
    await backend.writeDocuments(createStudyDayDocuments(uid));
    await page.goto('/');
    await expect(
      page.getByRole('button', { name: magazineDictionary[language].resumeLesson(3) }),
    ).toBeVisible();
    await expect(page.locator('img[src^="blob:"]').nth(2)).toBeAttached();
    await capture(page, 'home');

    await page.getByRole('tab', { name: commonDictionary[language].tabs.Magazines }).click();
    await expect(page.getByRole('button', { name: `${olderIssues[0]?.title},` })).toBeVisible();
    await capture(page, 'library');

    await page.getByRole('button', { name: issue.title }).click();
    await capture(page, 'issue');
  },
);

test('home and issue of a new user', { tag: '@content' }, async ({ page, signIn, language }) => {
  await signIn({ profile });
  await page.goto('/');
  await expect(page.getByText(homeDictionary[language].firstLessonTitle)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await capture(page, 'home-new-user');

  await page.getByRole('button', { name: magazineDictionary[language].openIssue }).click();
  await capture(page, 'issue-locked');
});

test('library while loading and offline', async ({ page, signIn, language }) => {
  const { startLesson } = magazineDictionary[language];
  await signIn({ subscription: 'smart', profile });
  await page.goto('/');
  await expect(page.getByRole('button', { name: startLesson(1) })).toBeVisible();

  const endFault = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.getByRole('tab', { name: commonDictionary[language].tabs.Magazines }).click();
  await capture(page, 'library-loading');

  await endFault();
  await setOffline(page, true);
  await page.getByRole('tab', { name: commonDictionary[language].shortLevels.upper }).click();
  await capture(page, 'library-offline');

  await page.getByRole('tab', { name: commonDictionary[language].tabs.Home }).click();
  await capture(page, 'home-offline');
});

test('missing issue', async ({ page, signIn, language }) => {
  await signIn({ profile });
  await page.goto('/issues/missing');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'issue-not-found');
});

test('home and issue before anything has loaded', async ({ page, signIn, backend, language }) => {
  await signIn({ subscription: 'smart', profile });
  const [issue] = await listIssues(backend, profile.level);
  await page.goto('/');
  await expect(page.getByRole('button', { name: magazineDictionary[language].startLesson(1) })).toBeVisible();
  await page.evaluate(() => {
    const issueKeys = Object.keys(localStorage).filter((key) => /issues|watchProgress/.test(key));
    issueKeys.forEach((key) => localStorage.removeItem(key));
  });

  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture(page, 'home-loading');
  await page.goto(`/issues/${issue.id}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(page, 'issue-loading');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('heading', { name: commonDictionary[language].errors.offline })).toBeVisible();
  await capture(page, 'issue-offline');
});
