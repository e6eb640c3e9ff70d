import type { Page } from '@playwright/test';

import { downloadsDictionary } from '@/constants/i18n/downloads';
import type { DownloadKind } from '@/domain/downloads/download';
import type { Language } from '@/domain/language';
import { DAY_MS } from '@/domain/time/duration';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { setOffline, setServiceBehaviors } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';

/** Downloads a PDF of the open issue, and returns its Open button. */
async function downloadPdf(page: Page, language: Language, kind: DownloadKind) {
  const { kinds, open } = downloadsDictionary[language];
  await page.getByRole('button', { name: kinds[kind] }).click();
  const openButton = page.getByRole('button', { name: `${kinds[kind]}, ${open}` });
  await expect(openButton).toBeVisible();
  return openButton;
}

test('downloads: list and viewer', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  await signIn({ subscription: 'smart' });
  for (const issue of (await listIssues(backend, 'intermediate')).reverse()) {
    await page.goto(`/issues/${issue.id}`);
    await downloadPdf(page, language, 'flashcard');
    await downloadPdf(page, language, 'textbook');
  }

  await page.goto('/downloads');
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
  await capture(page, 'downloads');

  await page.getByRole('button', { name: downloadsDictionary[language].kinds.textbook }).first().click();
  await expect(page.locator('canvas').nth(1)).toContainText('In This Issue');
  await capture(page, 'pdf');
});

test('downloads: states', async ({ page, signIn, backend, language }) => {
  const strings = downloadsDictionary[language];
  const { uid } = await signIn({ subscription: 'smart' });
  const [issue] = await listIssues(backend, 'intermediate');
  await page.goto('/downloads');
  await expect(page.getByText(strings.emptyTitle)).toBeVisible();
  await capture(page, 'downloads-empty');

  await page.goto(`/issues/${issue.id}`);
  const openButton = await downloadPdf(page, language, 'textbook');
  const flashcardButton = page.getByRole('button', { name: strings.kinds.flashcard });
  await setServiceBehaviors(page, { media: 'unreachable' });
  await flashcardButton.click();
  await expect(page.getByText(strings.failed)).toBeVisible();
  await capture(page, 'issue-download-failed');
  await setServiceBehaviors(page, { media: 'slow' });
  await flashcardButton.click();
  await capture(page, 'issue-downloading');

  await openButton.click();
  await backend.setSubscription(uid, 'expired');
  await expect(page.getByText(strings.expiredMessage)).toBeVisible();
  await capture(page, 'pdf-locked');

  await page.goto('/downloads/missing');
  await expect(page.getByText(strings.missingTitle)).toBeVisible();
  await capture(page, 'pdf-missing');
});

test('downloads: viewer states', async ({ page, signIn, backend, language }) => {
  const strings = downloadsDictionary[language];
  await signIn({ subscription: 'smart' });
  const [issue] = await listIssues(backend, 'intermediate');
  await page.goto(`/issues/${issue.id}`);
  await page
    .context()
    .route(/\.pdf\?/, (route) =>
      route.fulfill({ body: 'Not a PDF', headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  await (await downloadPdf(page, language, 'textbook')).click();
  await expect(page.getByText(strings.unreadableTitle)).toBeVisible();
  await capture(page, 'pdf-unreadable');

  // The viewer reads the file from its object URL, and this keeps that read pending.
  await page.addInitScript(() => {
    const { fetch } = window;
    window.fetch = (input, options) =>
      String(input).startsWith('blob:') ? new Promise(() => undefined) : fetch(input, options);
  });
  await page.reload();
  await expect(page.getByRole('document', { name: strings.pages })).toBeAttached();
  await capture(page, 'pdf-loading');

  await setOffline(page, true);
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(page.getByText(strings.verifyTitle)).toBeVisible();
  await capture(page, 'pdf-offline');
});
