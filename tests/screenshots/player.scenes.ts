import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline, setServiceBehaviors } from '@/tests/support/browser/network';
import { readSampleLesson, seekVideo, waitForPosition } from '@/tests/support/browser/video';
import { createWatchProgress } from '@/tests/support/videoFixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('player: studying', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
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

  await page.keyboard.press('Space');
  await page.getByRole('tab', { name: strings.tabs.explanations }).click();
  await capture(page, 'player-explanations');

  await page.getByRole('tab', { name: strings.tabs.article }).click();
  await page.getByRole('button', { name: strings.showTranslation }).first().click();
  await pressButton(page, strings.speed('1×'));
  await capture(page, 'player-article');

  await page.keyboard.press('r');
  await seekVideo(page, lesson.durationSec - 1.5);
  await expect(page.getByText(strings.upNext, { exact: true })).toBeVisible();
  await pressButton(page, strings.speed('1×'));
  await page.getByRole('tab', { name: strings.tabs.transcript }).click();
  await capture(page, 'player-end');
});

test('player: fullscreen', async ({ page, signIn, backend, language }) => {
  await signIn({ subscription: 'value' });
  await page.setViewportSize({ width: 844, height: 390 });
  const lesson = await readSampleLesson(backend);
  const startSec = lesson.cues[3]?.startSec ?? 0;
  await page.goto(`/lessons/${lesson.id}?startSec=${startSec}`);
  await waitForPosition(page, startSec);
  await pressButton(page, playerDictionary[language].pause);
  await capture(page, 'player-fullscreen');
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
