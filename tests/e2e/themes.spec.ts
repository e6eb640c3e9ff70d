import { THEME_CATEGORY_LABELS, themeVideoSchema } from '@/domain/content/themeVideo';
import { expect, test } from '@/tests/support/browser/fixtures';
import { waitForPosition } from '@/tests/support/browser/video';

test('themes: a video is found by category, year and Chinese title, then watched', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value' });
  const video = themeVideoSchema.parse(
    (await backend.listDocuments('themeVideos')).find(({ isPublished }) => isPublished),
  );
  const row = page.getByRole('button', { name: `${video.title},` });
  await page.goto('/themes');
  await page.getByRole('button', { name: THEME_CATEGORY_LABELS[video.category].en, exact: true }).click();
  await page.getByRole('radio', { name: String(video.year) }).click();
  await page.getByRole('textbox', { name: 'Search videos' }).fill(video.titleZh);
  await expect(page.getByTestId('theme-list').getByRole('button')).toHaveCount(1);

  await row.click();
  await waitForPosition(page, 1);
  await expect(page.getByRole('tab', { name: 'Article' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Close player' }).click();
  await expect(row).toHaveAccessibleName(/, Started$/);
});
