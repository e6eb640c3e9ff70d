import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { wordsDictionary } from '@/constants/i18n/words';
import { buildArticle } from '@/functions/src/content/kinds/buildArticle';
import { capture } from '@/tests/support/browser/capture';
import { getOpenPage, waitForFrameAssets } from '@/tests/support/browser/ebook';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline, setServiceBehaviors } from '@/tests/support/browser/network';
import { readSampleLesson, seekVideo, waitForPosition } from '@/tests/support/browser/video';
import { createWatchProgress } from '@/tests/support/videoFixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('player: studying', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  test.slow();
  const strings = playerDictionary[language];
  await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  const phrase = lesson.explanations.find(({ type, startSec }) => type === 'phrase' && startSec !== null);
  const startSec = phrase?.startSec ?? 0;
  await page.goto(`/lessons/${lesson.id}?startSec=${startSec}`);
  await waitForPosition(page, startSec);
  await page.keyboard.press('r');
  await capture(page, 'player');

  const words = page
    .getByTestId('active-sentence')
    .locator('span')
    .filter({ hasText: /^[a-z]+ [a-z ]+$|^[a-z]{5,}$/ });
  await words.first().click();
  await capture(page, 'player-word');

  await page.keyboard.press('w');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^end up/ })
    .click();
  await capture(page, 'player-sentence-words');

  await pressButton(page, commonDictionary[language].close);
  await page.getByRole('tab', { name: strings.tabs.explanations }).click();
  await capture(page, 'player-explanations');

  await page.getByRole('tab', { name: strings.tabs.article }).click();
  await getOpenPage(page).getByText(wordsDictionary[language].translation).first().click();
  await waitForFrameAssets(page);
  await pressButton(page, strings.speed('1×'));
  await capture(page, 'player-article');

  await page.keyboard.press('r');
  await seekVideo(page, lesson.durationSec - 1.5);
  await expect(page.getByText(strings.upNext, { exact: true })).toBeVisible();
  await pressButton(page, strings.speed('1×'));
  await page.getByRole('tab', { name: strings.tabs.transcript }).click();
  await capture(page, 'player-end');
});

test('player: a formatted article', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  const article = buildArticle({
    article: [
      {
        en: '<h2>Three steps</h2><ol><li>Write a <b>wish</b>.<li>Light the flame.<li>Let go <i>slowly</i>.</ol>',
        zh: '三個步驟：寫下願望、點火、慢慢放手。',
        pictureKey: null,
      },
      {
        en: '<blockquote>Everything that goes up must come down.</blockquote><table><tr><th>Lantern<th>Reward<tr><td>Paper<td>NT$1<tr><td>Bamboo<td>NT$7</table>',
        zh: '升上去的東西終究會掉下來。紙可換 1 元，竹框可換 7 元。',
        pictureKey: lesson.thumbnailKey,
      },
    ],
  });
  await backend.writeDocument(`lessonContents/formatted-${uid}`, { ...lesson, article });
  await page.goto(`/lessons/formatted-${uid}`);
  await page.getByRole('tab', { name: playerDictionary[language].tabs.article }).click();
  await getOpenPage(page).getByText('wish', { exact: true }).click();
  await waitForFrameAssets(page);
  await capture(page, 'player-article-formatted');

  await getOpenPage(page).getByRole('table').scrollIntoViewIfNeeded();
  await capture(page, 'player-article-table');
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('player: fullscreen', async ({ page, signIn, backend, language }) => {
    await signIn({ subscription: 'value' });
    const lesson = await readSampleLesson(backend);
    const startSec = lesson.cues[3]?.startSec ?? 0;
    await page.goto(`/lessons/${lesson.id}?startSec=${startSec}`);
    await waitForPosition(page, startSec);
    await page.keyboard.press('Space');
    await capture(page, 'player-fullscreen');

    await pressButton(page, playerDictionary[language].exitFullscreen);
    await expect(page.getByTestId('active-sentence')).toBeInViewport({ ratio: 1 });
    await page.getByTestId('active-sentence').getByText('lanterns', { exact: true }).dispatchEvent('click');
    await capture(page, 'player-landscape');
  });
});

test('player: without access', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const strings = playerDictionary[language];
  await signIn();
  await page.goto(`/lessons/${(await readSampleLesson(backend)).id}`);
  await waitForPosition(page, 1);
  await capture(page, 'player-preview');

  await seekVideo(page, 58.5);
  await page.getByRole('tab', { name: strings.tabs.explanations }).click();
  await expect(page.getByText(strings.previewEnded)).toBeVisible();
  await capture(page, 'player-preview-end');

  await page.goto(`/lessons/${(await readSampleLesson(backend, 1)).id}`);
  await expect(page.getByText(strings.lockedTitle)).toBeVisible();
  await capture(page, 'player-locked');
});

test('player: a video without subtitles or notes', async ({ page, signIn, backend, language }) => {
  const strings = playerDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  await backend.writeDocument(`lessonContents/empty-${uid}`, { ...lesson, cues: [], explanations: [] });
  await page.goto(`/lessons/empty-${uid}`);
  await expect(page.getByText(strings.noTranscript)).toBeVisible();
  await capture(page, 'player-no-transcript');

  await page.getByRole('tab', { name: strings.tabs.explanations }).click();
  await capture(page, 'player-no-explanations');
});

test('player: failures', async ({ page, signIn, backend, language }) => {
  const strings = playerDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  await backend.writeDocument(`users/${uid}/watchProgress/${lesson.id}`, createWatchProgress(lesson, 48));
  await page.goto('/lessons/unknown');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'player-not-found');

  await setServiceBehaviors(page, { media: 'refusing' });
  await page.goto(`/lessons/${lesson.id}`);
  await expect(page.getByText(strings.playbackFailed)).toBeVisible();
  await capture(page, 'player-error');

  const endDisruption = await disruptServers(page, 'unresponsive', ['firestore']);
  await page.reload();
  await expect(page.getByRole('button', { name: strings.close })).toBeVisible();
  await capture(page, 'player-loading');

  await endDisruption();
  await setOffline(page, true);
  await expect(page.getByText(strings.offlineMessage)).toBeVisible();
  await capture(page, 'player-offline');
});
