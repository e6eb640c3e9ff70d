import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/support/browser/fixtures';
import { setOffline } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';

const profile = { level: 'intermediate' } as const;

function getFlashcardTile(page: Page, status: string) {
  return page.getByRole('button', { name: new RegExp(`^Flashcard PDF, ${status}`) });
}

/** Returns true once the canvas holds a dark pixel, which a blank page does not. */
function hasDrawnPixels(canvas: HTMLCanvasElement): boolean {
  const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
  return data.some((value, index) => index % 4 === 0 && value < 100 && data[index + 3] === 255);
}

test('check 4: a downloaded flashcard PDF opens in airplane mode', async ({ page, signIn, backend }) => {
  await signIn({ subscription: 'value', profile });
  const [issue] = await listIssues(backend, profile.level);
  await page.goto(`/issues/${issue.id}`);
  await getFlashcardTile(page, 'Download').click();
  await expect(getFlashcardTile(page, 'Open')).toBeVisible();

  await setOffline(page, true);
  await getFlashcardTile(page, 'Open').click();

  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible();
  await expect.poll(() => page.locator('canvas').first().evaluate(hasDrawnPixels)).toBe(true);
});

test('check 12: an expired subscription locks lessons and refuses downloads', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value', profile });
  const [issue] = await listIssues(backend, profile.level);
  await page.goto(`/issues/${issue.id}`);
  await expect(getFlashcardTile(page, 'Download')).toBeVisible();

  await page.keyboard.press('F2');
  await page.getByRole('button', { name: 'expired', exact: true }).last().click();

  await expect(page.getByRole('button', { name: /Preview/i })).toBeVisible();
  await expect(page.getByRole('button', { name: /Locked/i }).first()).toBeVisible();
  await getFlashcardTile(page, 'Subscribers only').click();
  await expect(page).toHaveURL(/subscription\?feature=download/);
});
