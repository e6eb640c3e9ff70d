import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { wordsDictionary } from '@/constants/i18n/words';
import type { Language } from '@/domain/language';
import { capture } from '@/tests/support/browser/capture';
import { getOpenPage, SAMPLE_EBOOK_URL, waitForFrameAssets } from '@/tests/support/browser/ebook';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function capturePage(page: Page, name: string): Promise<void> {
  await waitForFrameAssets(page);
  await capture(page, name);
}

async function captureReading(page: Page, language: Language, prefix: string): Promise<void> {
  const strings = { ...ebookDictionary[language], ...wordsDictionary[language] };
  const openPage = getOpenPage(page);
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(openPage.getByRole('button', { name: strings.startReading })).toBeVisible();
  await capturePage(page, `${prefix}-cover`);

  await openPage.getByRole('button', { name: strings.startReading }).click();
  await expect(openPage.getByText(strings.inThisIssue)).toBeVisible();
  await capturePage(page, `${prefix}-contents`);

  await openPage.getByRole('button').first().click();
  await expect(openPage.getByText(strings.tapHint)).toBeVisible();
  await capturePage(page, `${prefix}-article`);

  await openPage.getByText(strings.translation).last().click();
  await openPage.locator('.folio').scrollIntoViewIfNeeded();
  await capturePage(page, `${prefix}-article-end`);

  await openPage.locator('.key-word').last().click();
  await capturePage(page, `${prefix}-word`);

  await pressButton(page, strings.closeCard);
  await openPage.getByRole('button', { name: strings.lookUpWords }).last().click();
  await page.getByRole('button', { name: /^wildlife/ }).click();
  await capture(page, `${prefix}-paragraph-words`);
  await pressButton(page, commonDictionary[language].close);

  await pressButton(page, strings.nextPage);
  await openPage.locator('.option').first().click();
  await capturePage(page, `${prefix}-quiz`);

  await openPage.locator('.option').last().click();
  await openPage.locator('.score').scrollIntoViewIfNeeded();
  await capturePage(page, `${prefix}-quiz-score`);

  await pressButton(page, strings.pageTitles.contents);
  await capture(page, `${prefix}-contents-sheet`);

  await page.getByRole('button', { name: strings.pageTitles.wordList }).click();
  await expect(openPage.getByText(strings.wordListHint)).toBeVisible();
  await capturePage(page, `${prefix}-word-list`);

  await pressButton(page, strings.nextPage);
  await expect(openPage.getByText(strings.closingTitle)).toBeVisible();
  await capturePage(page, `${prefix}-closing`);

  await pressButton(page, strings.readingOptions);
  // The pointer would otherwise rest on a control of the sheet and dim it.
  await page.mouse.move(0, 0);
  await capture(page, `${prefix}-options`);
}

test('ebook: reading', { tag: '@content' }, async ({ page, signIn, language }) => {
  test.slow();
  await signIn({ subscription: 'value' });
  await captureReading(page, language, 'ebook');
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('ebook: a phone on its side', async ({ page, signIn, language }) => {
    test.slow();
    await signIn({ subscription: 'value' });
    await captureReading(page, language, 'ebook-landscape');
  });
});

test('ebook: states', async ({ page, signIn, backend, language }) => {
  const strings = ebookDictionary[language];
  const { uid } = await signIn();
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(page.getByText(strings.lockedMessage)).toBeVisible();
  await capture(page, 'ebook-locked');

  await backend.setSubscription(uid, 'value');
  await expect(getOpenPage(page).locator('.cover-art img[src]')).toBeVisible();
  await page.goto('/issues/unknown/ebook');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'ebook-not-found');

  const endDisruption = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(page.getByTestId('opening-cover')).toBeVisible();
  await capture(page, 'ebook-loading');

  await endDisruption();
  await setOffline(page, true);
  await expect(page.getByText(strings.offlineMessage)).toBeVisible();
  await capture(page, 'ebook-offline');
});
