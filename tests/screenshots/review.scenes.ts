import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import { reviewDictionary } from '@/constants/i18n/review';
import { DAY_MS } from '@/domain/time/duration';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import {
  CORRECTION_CONTENT,
  createCard,
  createCardDocuments,
  createWordContent,
  EXAM_ITEM_CONTENT,
  PRONUNCIATION_CONTENT,
} from '@/tests/support/reviewFixtures';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const LEARNED_WORDS = {
  harvest: '收成',
  tradition: '傳統',
  volunteer: '志工',
  railway: '鐵路',
  souvenir: '紀念品',
  flame: '火焰',
};

function createSampleCards() {
  const now = Date.now();
  return [
    createCard(createWordContent('lantern', '天燈；燈籠', 'ˈlæntɚn'), {
      sentence: { en: 'Hundreds of lanterns rise into the night sky.', zh: '數百盞天燈升上夜空。' },
      dueAt: now - 4,
    }),
    createCard(EXAM_ITEM_CONTENT, {
      source: { type: 'testAttempt', attemptId: 'attempt-1' },
      sourceTitle: '一分鐘快測',
      dueAt: now - 3,
    }),
    createCard(CORRECTION_CONTENT, {
      sentence: { en: 'He goes to school by bus.', zh: '他搭公車上學。' },
      source: { type: 'translationAttempt', attemptId: 'attempt-1' },
      sourceTitle: '他搭公車上學。',
      dueAt: now - 2,
    }),
    createCard(PRONUNCIATION_CONTENT, { dueAt: now - 1 }),
    ...Object.entries(LEARNED_WORDS).map(([term, zh], index) =>
      createCard(createWordContent(term, zh), { dueAt: now + (index + 3) * DAY_MS, createdAt: now - DAY_MS }),
    ),
  ];
}

test('review: a session', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  test.slow();
  const strings = reviewDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  await backend.writeDocuments(createCardDocuments(uid, createSampleCards()));
  await page.goto('/');
  await expect(page.getByText(strings.dueBadge('4'))).toBeVisible();
  await capture(page, 'review-home-row');
  await pressButton(page, strings.today);
  await expect(page.getByText(strings.upNext)).toBeVisible();
  await capture(page, 'review');

  await pressButton(page, strings.start(4));
  await expect(page.getByText(strings.instructions.word)).toBeVisible();
  await capture(page, 'review-word');
  await pressButton(page, strings.showAnswer);
  await capture(page, 'review-word-answer');
  await pressButton(page, `${strings.ratings.good},`);

  await page.getByRole('radio', { name: 'onion' }).click();
  await pressButton(page, strings.check);
  await capture(page, 'review-exam-item');
  await pressButton(page, commonDictionary[language].continue);

  await page.getByRole('textbox').fill('He goes to school by bus.');
  await pressButton(page, strings.check);
  await capture(page, 'review-correction');
  await pressButton(page, `${strings.ratings.easy},`);

  await pressButton(page, strings.showAnswer);
  await capture(page, 'review-pronunciation');
  await pressButton(page, `${strings.ratings.good},`);
  await page.getByRole('radio', { name: 'umbrella' }).click();
  await pressButton(page, strings.check);
  await pressButton(page, `${strings.ratings.good},`);
  await capture(page, 'review-summary');

  await pressButton(page, commonDictionary[language].done);
  await expect(page.getByText(strings.doneTitle)).toBeVisible();
  await capture(page, 'review-done');
  await pressButton(page, strings.allCards);
  await expect(page.getByRole('button', { name: strings.deleteCard('lantern') })).toBeVisible();
  await capture(page, 'review-cards');
  await page.getByRole('button', { name: /^lantern/ }).click();
  await capture(page, 'review-card-sheet');
});

test('review: states', async ({ page, signIn, language }) => {
  const strings = reviewDictionary[language];
  await signIn();
  // The app needs a cached profile to get past its start while Firestore does not answer.
  await page.goto('/exams');
  await expect(page.getByRole('heading', { name: examsDictionary[language].title })).toBeVisible();
  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/review');
  await expect(page.getByRole('heading', { name: strings.title })).toBeVisible();
  await capture(page, 'review-loading');
  await page.goto('/review/session');
  await expect(page.getByRole('heading', { name: strings.today })).toBeVisible();
  await capture(page, 'review-session-loading');
  await setOffline(page, true);
  await page.goto('/review');
  await expect(page.getByRole('heading', { name: commonDictionary[language].errors.offline })).toBeVisible();
  await capture(page, 'review-offline');
});

test('review: no cards', async ({ page, signIn, language }) => {
  await signIn();
  await page.goto('/review');
  await expect(page.getByText(reviewDictionary[language].emptyTitle)).toBeVisible();
  await capture(page, 'review-empty');
});

test('review: searching the cards', async ({ page, signIn, backend, language }) => {
  const strings = reviewDictionary[language];
  const { uid } = await signIn();
  await backend.writeDocuments(createCardDocuments(uid, createSampleCards()));
  await page.goto('/review/cards');
  await expect(page.getByTestId('review-card-row').first()).toBeVisible();
  await page.getByRole('textbox').fill('zebra');
  await expect(page.getByText(strings.noMatches)).toBeVisible();
  await capture(page, 'review-cards-no-match');
  await setOffline(page, true);
  await page.getByRole('textbox').fill('lan');
  await expect(page.getByText(strings.offlineCards)).toBeVisible();
  await capture(page, 'review-cards-offline');
});

test('review: a phone on its side', async ({ page, signIn, backend, language }) => {
  const strings = reviewDictionary[language];
  await page.setViewportSize({ width: 844, height: 390 });
  const { uid } = await signIn();
  await backend.writeDocuments(createCardDocuments(uid, createSampleCards()));
  await page.goto('/review/session');
  await expect(page.getByRole('heading', { name: 'lantern' })).toBeVisible();
  await capture(page, 'review-landscape-word');
  await pressButton(page, strings.showAnswer);
  await capture(page, 'review-landscape-word-answer');
});
