import type { Page } from '@playwright/test';

import { getDueCutoff } from '@/domain/review/dueDates';
import { reviewCardSchema } from '@/domain/review/reviewCard';
import { scheduleCard } from '@/domain/review/scheduleCard';
import { type Backend, expect, test } from '@/tests/support/browser/fixtures';
import { setOffline } from '@/tests/support/browser/network';
import {
  completeBoard,
  GAME_PATH,
  pressPair,
  readBoardWords,
  readGameWords,
} from '@/tests/support/browser/playGame';
import { writeSampleAttempt } from '@/tests/support/browser/sampleAttempts';
import { readSampleLesson, waitForPosition } from '@/tests/support/browser/video';
import {
  createCard,
  createCardDocuments,
  createNumberedCards,
  createWordContent,
} from '@/tests/support/reviewFixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function readCards(backend: Backend, uid: string) {
  return reviewCardSchema.array().parse(await backend.listDocuments(`users/${uid}/reviewCards`));
}

async function rateWordAsGood(page: Page): Promise<void> {
  await pressButton(page, 'Show answer');
  await pressButton(page, /^Good,/);
}

/** Saves a word that is not in the game's list, so that the two never share a card. */
async function saveLessonWord(page: Page, backend: Backend): Promise<void> {
  const lesson = await readSampleLesson(backend);
  const gameWords = (await readGameWords(backend)).map(({ word }) => word);
  const terms = lesson.glossary.map(({ term }) => term).filter((term) => !gameWords.includes(term));
  const findTerm = (sentence: string) => sentence.split(' ').find((word) => terms.includes(word));
  const cue = lesson.cues.find(({ en }) => findTerm(en))!;
  await page.goto(`/lessons/${lesson.id}?startSec=${cue.startSec}`);
  await waitForPosition(page, cue.startSec);
  await pressButton(page, 'Pause');
  await page.getByText(findTerm(cue.en)!, { exact: true }).first().click();
  await pressButton(page, 'Save to review');
}

async function missGameWord(page: Page, backend: Backend): Promise<void> {
  await page.goto(GAME_PATH);
  await pressButton(page, /^Matching/);
  const [word, otherWord] = await readBoardWords(page, await readGameWords(backend));
  await pressPair(page, word!, otherWord);
}

async function missExamItem(page: Page): Promise<void> {
  await page.goto('/papers/one-minute');
  await pressButton(page, 'Start test');
  await page.getByRole('radio', { name: 'onion' }).click();
  await pressButton(page, 'Answer sheet');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit now');
}

test('review: a saved word, a missed word and a wrong item are rescheduled on a second device', async ({
  page,
  signIn,
  backend,
  openDevice,
}) => {
  test.slow();
  const account = await signIn({ subscription: 'value' });
  const waitForCardCount = (count: number) =>
    expect.poll(() => readCards(backend, account.uid)).toHaveLength(count);
  await saveLessonWord(page, backend);
  await waitForCardCount(1);
  await missGameWord(page, backend);
  await waitForCardCount(2);
  await missExamItem(page);
  await waitForCardCount(3);

  await page.goto('/');
  await pressButton(page, /^Today's review.*3 due/);
  await pressButton(page, 'Review 3 cards');
  await rateWordAsGood(page);
  await rateWordAsGood(page);
  await page.getByRole('radio', { name: 'umbrella' }).click();
  await pressButton(page, 'Check');
  await pressButton(page, /^Good,/);
  await expect(page.getByText('Review complete!')).toBeVisible();
  await expect
    .poll(async () =>
      (await readCards(backend, account.uid)).filter(({ dueAt }) => dueAt >= getDueCutoff(Date.now())),
    )
    .toHaveLength(3);

  const tablet = await openDevice(account);
  await tablet.goto('/review');
  await expect(tablet.getByText("You're done for today")).toBeVisible();
  await expect(tablet.getByTestId('review-card-row')).toHaveText([/In \d days/, /In \d days/, /In \d days/]);
});

test('review: due cards are reviewed after an offline restart, and sync', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn();
  await backend.writeDocuments(createCardDocuments(uid, createNumberedCards(1)));
  await page.goto('/review');
  await expect(page.getByRole('button', { name: 'Review 1 card' })).toBeVisible();
  await setOffline(page, true);
  await page.reload();
  await pressButton(page, 'Review 1 card');
  await rateWordAsGood(page);
  await setOffline(page, false);

  await expect.poll(() => readCards(backend, uid)).toMatchObject([{ schedule: { reviewCount: 1 } }]);
});

test('games: a round finished offline survives a restart and syncs', async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const wordList = await readGameWords(backend);
  await page.goto(GAME_PATH);
  await pressButton(page, /^Matching/);
  await setOffline(page, true);
  await completeBoard(page, wordList);
  await completeBoard(page, wordList);
  await expect(page.getByText('Perfect round!')).toBeVisible();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => backend.listDocuments(`users/${uid}/gameResults`)).toMatchObject([{ score: 10 }]);
  await expect(page.getByText('Best 10/10')).toBeVisible();
});

test('games: missing a word that has a card makes it due today and keeps its history', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value' });
  const now = Date.now();
  const learnedCards = (await readGameWords(backend)).map(({ word, zh }) => {
    const card = createCard(createWordContent(word, zh));
    return { ...card, ...scheduleCard(card, 'easy', now) };
  });
  await backend.writeDocuments(createCardDocuments(uid, learnedCards));
  await missGameWord(page, backend);

  await expect
    .poll(async () => (await readCards(backend, uid)).filter(({ dueAt }) => dueAt < getDueCutoff(Date.now())))
    .toMatchObject([{ schedule: { reviewCount: 1 } }]);
});

test('review: practising a mistake that has a card continues its history', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, uid, {
    paperId: 'one-minute',
    isFinished: true,
    answeredCount: 4,
    mistakeInterval: 4,
  });
  for (const reviewCount of [1, 2]) {
    await page.goto(`/tests/${attemptId}/results`);
    await pressButton(page, 'Practise my mistakes');
    await page.getByRole('radio', { name: 'best' }).click();
    await pressButton(page, 'Check');
    await pressButton(page, /^Good,/);
    await expect.poll(() => readCards(backend, uid)).toMatchObject([{ schedule: { reviewCount } }]);
  }
});

test('games: Enter that confirms a Zhuyin composition submits nothing', async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto(GAME_PATH);
  await pressButton(page, /^Spelling/);
  const field = page.getByRole('textbox', { name: 'Type the word' });
  await field.fill('abc');
  await field.dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: true });
  await expect(page.getByText('0 of 10 done')).toBeVisible();

  await field.press('Enter');
  await expect(page.getByText('1 of 10 done')).toBeVisible();
});
