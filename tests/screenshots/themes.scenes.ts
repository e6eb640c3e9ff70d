import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { themeVideoSchema } from '@/domain/content/themeVideo';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { createWatchProgress } from '@/tests/support/videoFixtures';

test('themes: browsing', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const videos = themeVideoSchema.array().parse(await backend.listDocuments('themeVideos'));
  const newestVideos = videos.sort((left, right) => right.publishAt - left.publishAt).slice(0, 2);
  for (const [index, video] of newestVideos.entries()) {
    const positionSec = Math.round(video.durationSec / (2 - index));
    await backend.writeDocument(
      `users/${uid}/watchProgress/${video.id}`,
      createWatchProgress(video, positionSec),
    );
  }
  await page.goto('/themes');
  await expect(page.getByTestId('theme-video').first()).toBeVisible();
  await capture(page, 'themes');

  await page.getByRole('button', { name: commonDictionary[language].seeAll }).click();
  await expect(page.getByTestId('theme-list')).toBeVisible();
  await capture(page, 'themes-list');
});

test('themes: states', async ({ page, signIn, language }) => {
  const strings = themesDictionary[language];
  await signIn();
  await page.goto('/themes/food');
  await expect(page.getByTestId('theme-list').getByTestId('theme-video').first()).toBeVisible();
  await capture(page, 'themes-locked');

  await page.getByRole('textbox', { name: strings.search }).fill('火山');
  await expect(page.getByText(strings.noMatches)).toBeVisible();
  await capture(page, 'themes-no-matches');

  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/themes/travel');
  await expect(page.getByTestId('theme-list').getByRole('progressbar')).toBeVisible();
  await capture(page, 'themes-loading');

  await setOffline(page, true);
  await page.getByRole('radio', { name: '2023' }).click();
  await expect(page.getByRole('heading', { name: commonDictionary[language].errors.offline })).toBeVisible();
  await capture(page, 'themes-offline');
});
