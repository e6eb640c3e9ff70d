import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { type Backend, expect, test } from '@/tests/support/browser/fixtures';
import { writeSampleAttempt } from '@/tests/support/browser/sampleAttempts';
import { SPEAKER } from '@/tests/support/browser/speakingPrompts';
import { createSpeakingSession } from '@/tests/support/speakingFixtures';
import { createGradedEssay, createTranslationAttempt } from '@/tests/support/writingFixtures';

const strings = commonDictionary.en;
const ISSUE_PATH = '/issues/intermediate-current';

/** The paths of the detail screens, under the tab that the sidebar marks for them. */
const PATHS_BY_TAB = {
  Home: [
    '/review',
    '/review/cards',
    '/profile',
    '/progress',
    '/subscription',
    '/settings',
    '/settings/delete-account',
  ],
  Magazines: [
    ISSUE_PATH,
    `${ISSUE_PATH}/ebook`,
    `${ISSUE_PATH}/game`,
    '/lessons/intermediate-current_a-wish-in-the-sky',
    '/downloads',
  ],
  Themes: ['/themes/food', '/videos/breakfast-in-taiwan'],
  Exams: ['/papers/gsat-short-1', '/tests/gsat-short-1/results', '/tests/gsat-short-1/review'],
  'AI Tutor': [
    '/translate',
    '/translations/attempt',
    '/essays',
    '/essays/essay',
    '/speaking',
    '/speaking/word',
    '/speaking/repeat',
    '/speaking/role-play',
    '/speaking/free-talk',
    '/speaking/sessions/session',
  ],
};

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

async function writeRecords(backend: Backend, uid: string): Promise<void> {
  await writeSampleAttempt(backend, uid, { paperId: 'gsat-short-1', isFinished: true });
  await backend.writeDocuments({
    [`users/${uid}/translationAttempts/attempt`]: createTranslationAttempt(),
    [`users/${uid}/essays/essay`]: createGradedEssay(),
    [`users/${uid}/speakingSessions/session`]: createSpeakingSession(),
  });
}

async function expectScreen(page: Page, path: string, tabName: string): Promise<void> {
  await expect(page.getByRole('tab', { name: tabName, exact: true, selected: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: strings.loading, exact: true })).toHaveCount(0);
  for (const name of [strings.notFoundTitle, strings.errorTitle, strings.crashTitle]) {
    await expect(page.getByRole('heading', { name, exact: true })).toHaveCount(0);
  }
  await expect(page).toHaveURL(({ pathname }) => pathname === path);
}

for (const [tabName, paths] of Object.entries(PATHS_BY_TAB)) {
  test(`navigation: each screen of ${tabName} opens from its link and survives a reload`, async ({
    page,
    signIn,
    backend,
  }) => {
    await writeRecords(backend, (await signIn(SPEAKER)).uid);
    for (const path of paths) {
      await test.step(path, async () => {
        await page.goto(path);
        await expectScreen(page, path, tabName);
        await page.reload();
        await expectScreen(page, path, tabName);
      });
    }
  });
}

test("navigation: the browser's Back and Forward retrace tabs and detail screens", async ({
  page,
  signIn,
}) => {
  await signIn(SPEAKER);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Exams' }).click();
  await page.getByRole('tab', { name: 'AI Tutor' }).click();
  await page
    .getByRole('button', { name: /^Speaking/ })
    .first()
    .click();
  await expectScreen(page, '/speaking', 'AI Tutor');

  await page.goBack();
  await expectScreen(page, '/tutor', 'AI Tutor');
  await page.goBack();
  await expectScreen(page, '/exams', 'Exams');
  await page.goForward();
  await expectScreen(page, '/tutor', 'AI Tutor');
  await page.goForward();
  await expectScreen(page, '/speaking', 'AI Tutor');
});

test('navigation: Back on a screen that a link opened leads to Home', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');

  await page.getByRole('button', { name: strings.back }).click();

  await expectScreen(page, '/', 'Home');
});

test("navigation: a reload keeps the library's level", async ({ page, signIn }) => {
  await signIn({ profile: { level: 'intermediate' } });
  await page.goto('/magazines');
  await page.getByRole('tab', { name: 'Beginner' }).click();
  await expect(page).toHaveURL(/level=beginner/);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Beginner', selected: true })).toBeVisible();
});

test('navigation: an unknown path opens Home', async ({ page, signIn }) => {
  await signIn();

  await page.goto('/no/such/screen');

  await expectScreen(page, '/', 'Home');
});

test("navigation: the page's title follows the screen", async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await expect(page).toHaveTitle('Settings | Moonread');

  await page.getByRole('tab', { name: 'Exams' }).click();

  await expect(page).toHaveTitle(/^Exam.* \| Moonread$/);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('navigation: a visited site starts without a connection', async ({ page, context, signIn }) => {
    await signIn({ profile: { level: 'intermediate' } });
    await page.goto(ISSUE_PATH);
    await expect(page.getByText('A Wish in the Sky').last()).toBeVisible();
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));

    await context.setOffline(true);
    await page.goto(ISSUE_PATH);

    await expect(page.getByText('A Wish in the Sky').last()).toBeVisible();
  });
});
