import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { capture } from '@/tests/support/browser/capture';
import { getOpenPage, getReaderFrame, SAMPLE_EBOOK_URL } from '@/tests/support/browser/ebook';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';

const FONT_COUNT = 4;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function capturePage(page: Page, name: string): Promise<void> {
  await expect(getOpenPage(page).locator('img:not([src])')).toHaveCount(0);
  const body = getReaderFrame(page).locator('body');
  await expect.poll(() => body.evaluate(async () => (await document.fonts.ready).size)).toBe(FONT_COUNT);
  await capture(page, name);
}

test('ebook: reading', { tag: '@content' }, async ({ page, signIn, language }) => {
  test.slow();
  const strings = ebookDictionary[language];
  const openPage = getOpenPage(page);
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(openPage.getByRole('button', { name: strings.startReading })).toBeVisible();
  await capturePage(page, 'ebook-cover');

  await openPage.getByRole('button', { name: strings.startReading }).click();
  await expect(openPage.getByText(strings.inThisIssue)).toBeVisible();
  await capturePage(page, 'ebook-contents');

  await openPage.getByRole('button').first().click();
  await expect(openPage.getByText(strings.tapHint)).toBeVisible();
  await capturePage(page, 'ebook-article');

  await openPage.getByText(strings.translation).last().click();
  await openPage.locator('.folio').scrollIntoViewIfNeeded();
  await capturePage(page, 'ebook-article-end');

  await openPage.locator('.key-word').last().click();
  await capturePage(page, 'ebook-word');

  await pressButton(page, strings.nextPage);
  await openPage.locator('.option').first().click();
  await capturePage(page, 'ebook-quiz');

  await openPage.locator('.option').last().click();
  await openPage.locator('.score').scrollIntoViewIfNeeded();
  await capturePage(page, 'ebook-quiz-score');

  await pressButton(page, strings.pageTitles.contents);
  await capture(page, 'ebook-contents-sheet');

  await page.getByRole('button', { name: strings.pageTitles.wordList }).click();
  await expect(openPage.getByText(strings.wordListHint)).toBeVisible();
  await capturePage(page, 'ebook-word-list');

  await pressButton(page, strings.nextPage);
  await expect(openPage.getByText(strings.closingTitle)).toBeVisible();
  await capturePage(page, 'ebook-closing');

  await pressButton(page, strings.readingOptions);
  // The pointer would otherwise rest on a control of the sheet and dim it.
  await page.mouse.move(0, 0);
  await capture(page, 'ebook-options');
});

test('ebook: states', async ({ page, signIn, backend, language }) => {
  const strings = ebookDictionary[language];
  const { uid } = await signIn();
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(page.getByText(strings.lockedMessage)).toBeVisible();
  await capture(page, 'ebook-locked');

  await backend.setSubscription(uid, 'value');
  await page.goto('/issues/unknown/ebook');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'ebook-not-found');

  const endDisruption = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(page.getByRole('heading', { name: strings.title })).toBeVisible();
  await capture(page, 'ebook-loading');

  await endDisruption();
  await setOffline(page, true);
  await expect(page.getByText(strings.offlineMessage)).toBeVisible();
  await capture(page, 'ebook-offline');
});
