import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { gamesDictionary } from '@/constants/i18n/games';
import type { Language } from '@/domain/language';
import { capture } from '@/tests/support/browser/capture';
import { readSampleEbook } from '@/tests/support/browser/ebook';
import { type Backend, expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import {
  completeBoard,
  GAME_PATH,
  pressPair,
  readBoardWords,
  readGameWords,
} from '@/tests/support/browser/playGame';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function captureRounds(
  page: Page,
  backend: Backend,
  language: Language,
  prefix: string,
): Promise<void> {
  const strings = gamesDictionary[language];
  const wordList = await readGameWords(backend);
  await page.goto(GAME_PATH);
  await pressButton(page, strings.modeDescriptions.matching);
  const [firstWord, secondWord, thirdWord, fourthWord] = await readBoardWords(page, wordList);
  await pressPair(page, firstWord!);
  await pressPair(page, secondWord!);
  await page.getByTestId('word-tile').getByText(thirdWord!.word).click();
  await capture(page, `${prefix}-matching`);
  await page.getByTestId('meaning-tile').getByText(fourthWord!.zh, { exact: true }).click();
  await capture(page, `${prefix}-matching-miss`);
  await completeBoard(page, wordList);
  await completeBoard(page, wordList);
  await expect(page.getByText(strings.missedWords)).toBeVisible();
  await capture(page, `${prefix}-result`);

  await pressButton(page, strings.changeMode);
  await expect(page.getByText(strings.bestScore('9/10'))).toBeVisible();
  await capture(page, `${prefix}-menu`);
  await pressButton(page, strings.modeDescriptions.spelling);
  await page.getByRole('textbox').fill('lantren');
  await capture(page, `${prefix}-spelling`);
  await pressButton(page, strings.check);
  await capture(page, `${prefix}-spelling-miss`);
}

test('games: both rounds', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  test.slow();
  await signIn({ subscription: 'value' });
  await captureRounds(page, backend, language, 'game');
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('games: a phone on its side', async ({ page, signIn, backend, language }) => {
    test.slow();
    await signIn({ subscription: 'value' });
    await captureRounds(page, backend, language, 'game-landscape');
  });
});

test('games: states', async ({ page, signIn, backend, language }) => {
  const strings = gamesDictionary[language];
  const { uid } = await signIn();
  await page.goto(GAME_PATH);
  await expect(page.getByText(strings.lockedMessage)).toBeVisible();
  await capture(page, 'game-locked');

  await backend.setSubscription(uid, 'value');
  await page.goto('/issues/unknown/game');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'game-not-found');

  const issueId = `no-words-${uid}`;
  await backend.writeDocument(`ebookIssues/${issueId}`, {
    ...(await readSampleEbook(backend)),
    issueId,
    wordList: [],
  });
  await page.goto(`/issues/${issueId}/game`);
  await expect(page.getByText(strings.noWordsTitle)).toBeVisible();
  await capture(page, 'game-empty');

  const endDisruption = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto(GAME_PATH);
  await expect(page.getByRole('heading', { name: strings.title })).toBeVisible();
  await capture(page, 'game-loading');

  await endDisruption();
  await setOffline(page, true);
  await expect(page.getByText(strings.offlineMessage)).toBeVisible();
  await capture(page, 'game-offline');
});
