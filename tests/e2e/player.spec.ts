import type { Page } from '@playwright/test';

import { getOpenPage } from '@/tests/support/browser/ebook';
import { expect, test } from '@/tests/support/browser/fixtures';
import { setOffline } from '@/tests/support/browser/network';
import { readSampleLesson, readVideoState, seekVideo, waitForPosition } from '@/tests/support/browser/video';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Resolves to the position at which a video next starts to play. */
function readNextStartPosition(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) =>
        document.addEventListener(
          'playing',
          ({ target }) => resolve((target as HTMLVideoElement).currentTime),
          true,
        ),
      ),
  );
}

test('check 3: Chinese captions show, playback runs at 1.5x, and reopening resumes', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  const cue = lesson.cues[6]!;
  const openLesson = () => pressButton(page, new RegExp(`^${lesson.title},`));
  await page.goto(`/issues/${lesson.issueId}`);
  await openLesson();
  await waitForPosition(page, 0);

  await pressButton(page, 'Subtitles: Both');
  await pressButton(page, 'Speed: 1×');
  await page.getByRole('tab', { name: '1.5×' }).click();
  await seekVideo(page, cue.startSec);
  await expect(page.getByTestId('captions')).toHaveText(/^[^a-z]*\p{Script=Han}[^a-z]*$/u);
  await waitForPosition(page, cue.endSec);
  const state = await readVideoState(page);
  expect(state).toMatchObject({ paused: false, playbackRate: 1.5, preservesPitch: true });

  await pressButton(page, 'Pause');
  const { currentTime: lastSec } = await readVideoState(page);
  await pressButton(page, 'Close player');
  await expect(page.locator('video')).toHaveCount(0);
  const [resumedSec] = await Promise.all([readNextStartPosition(page), openLesson()]);
  expect(lastSec).toBeGreaterThan(10);
  expect(Math.abs(resumedSec - lastSec)).toBeLessThan(10);
});

test('check 5: offline, the player says so, and plays on reconnect', async ({ page, signIn, backend }) => {
  await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  const lessonRow = page.getByRole('button', { name: new RegExp(`^${lesson.title},`) });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto(`/issues/${lesson.issueId}`);
  await expect(lessonRow).toBeVisible();

  await setOffline(page, true);
  await lessonRow.click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  expect(pageErrors).toEqual([]);

  await setOffline(page, false);
  await waitForPosition(page, 0);
});

test('player: a rejected video URL is renewed and the lesson plays from its position', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  await page.route(/\.mp4/, (route) => route.fulfill({ status: 403 }), { times: 1 });
  await page.goto(`/lessons/${lesson.id}?startSec=40`);
  await waitForPosition(page, 40.5);
});

test('player: the preview ends on a subscribe card', async ({ page, signIn, backend }) => {
  await signIn();
  await page.goto(`/lessons/${(await readSampleLesson(backend)).id}?startSec=58`);
  await expect(page.getByText('Subscribe to watch the whole lesson.')).toBeVisible();
  await pressButton(page, 'See plans');
  await expect(page).toHaveURL(/subscription/);
});

test('player: the transcript follows a seek', async ({ page, signIn, backend }) => {
  await signIn({ subscription: 'value' });
  const lesson = await readSampleLesson(backend);
  await page.goto(`/lessons/${lesson.id}`);
  await waitForPosition(page, 0);
  await pressButton(page, 'Pause');
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.8, y: height / 2 } });
  await waitForPosition(page, lesson.durationSec * 0.7);
  await expect(page.getByTestId('active-sentence')).toBeInViewport({ ratio: 0.9 });
});

test('player: the word card does not cover the sentence that was tapped', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value' });
  await page.goto(`/lessons/${(await readSampleLesson(backend)).id}`);
  const sentence = page.getByTestId(/sentence$/).filter({ hasText: 'They come to watch' });

  await sentence.getByText('They', { exact: true }).click();

  await expect(page.getByTestId('word-card')).toBeVisible();
  await expect(sentence).toBeInViewport({ ratio: 0.95 });
});

test('player: fullscreen keeps the same video playing', async ({ page, signIn, backend }) => {
  await signIn({ subscription: 'value' });
  await page.goto(`/lessons/${(await readSampleLesson(backend)).id}`);
  await waitForPosition(page, 0);
  const video = await page.locator('video').elementHandle();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => video?.boundingBox()).toEqual({ x: 0, y: 0, width: 844, height: 390 });
  expect((await readVideoState(page)).paused).toBe(false);
});

test.describe('on a computer', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test('player: R loops the sentence and Space pauses', async ({ page, signIn, backend }) => {
    await signIn({ subscription: 'value' });
    const lesson = await readSampleLesson(backend);
    await page.goto(`/lessons/${lesson.id}`);
    await waitForPosition(page, 0);
    await page
      .getByRole('button', { name: /^Play from/ })
      .nth(1)
      .click();

    await page.keyboard.press('r');
    await expect(page.getByRole('checkbox', { name: 'Loop sentence' })).toBeChecked();
    await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
      for (let count = 0; count < 2; count++)
        await new Promise((resolve) => video.addEventListener('seeked', resolve, { once: true }));
    });
    await page.keyboard.press('Space');
    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
    expect((await readVideoState(page)).paused).toBe(true);
  });

  test('player: a word of the sentence is saved with the keyboard alone', async ({
    page,
    signIn,
    backend,
  }) => {
    const { uid } = await signIn({ subscription: 'value' });
    await page.goto(`/lessons/${(await readSampleLesson(backend)).id}`);
    await waitForPosition(page, 0);

    await page.keyboard.press('w');
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
    for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) await page.keyboard.press(key);

    await expect.poll(() => backend.listDocuments(`users/${uid}/reviewCards`)).toHaveLength(1);
  });

  test('player: shortcuts work with the focus in the article', async ({ page, signIn, backend }) => {
    await signIn({ subscription: 'value' });
    await page.goto(`/lessons/${(await readSampleLesson(backend)).id}`);
    await page.getByRole('tab', { name: 'Article' }).click();
    await getOpenPage(page).getByText('lanterns', { exact: true }).first().click();
    await expect(page.getByTestId('word-card')).toContainText('天燈');

    await page.keyboard.press('Escape');

    await expect(page.getByTestId('word-card')).toBeHidden();
  });
});
