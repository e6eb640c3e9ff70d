import type { Page } from '@playwright/test';

import {
  getOpenPage,
  getReaderFrame,
  readSampleEbook,
  SAMPLE_EBOOK_URL,
} from '@/tests/support/browser/ebook';
import { expect, test } from '@/tests/support/browser/fixtures';

const getHeading = (page: Page) => getOpenPage(page).getByRole('heading', { level: 1 });

async function swipeLeft(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 360, y: 300 }] });
  for (const x of [320, 240, 160, 80, 30]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: 300 }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('ebook: a learner saves a word, answers a quiz and returns to the same page', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value' });
  const openPage = getOpenPage(page);
  await page.goto(SAMPLE_EBOOK_URL);
  await openPage.getByRole('button', { name: 'Start reading' }).click();
  await openPage.getByRole('button', { name: 'A Wish in the Sky' }).click();

  await openPage.getByText('lanterns', { exact: true }).first().click();
  await expect(page.getByTestId('word-card')).toContainText('天燈');
  await page.getByRole('button', { name: 'Save to review' }).click();
  await expect
    .poll(() => backend.listDocuments(`users/${uid}/reviewCards`))
    .toMatchObject([{ content: { term: 'lantern' }, source: { type: 'ebook' } }]);

  await page.getByRole('button', { name: 'Next page' }).click();
  await openPage.getByRole('button', { name: 'Robbers were coming.' }).click();
  await expect(openPage.getByText('The answer is B')).toBeVisible();

  await page.reload();
  await expect(openPage.getByText('The answer is B')).toBeInViewport();
});

test('ebook: the closing page is still open on return from the game', async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await page.getByRole('button', { name: 'Contents' }).click();
  await page.getByRole('button', { name: 'Wrap-up' }).click();
  const gameButton = getOpenPage(page).getByRole('button', { name: 'Play the vocabulary game' });
  await gameButton.press('Enter');
  await expect(page).toHaveURL(/\/game$/);

  await page.goBack();

  await expect(gameButton).toBeInViewport();
});

test('ebook: a swipe turns the page', async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(getHeading(page)).toContainText('Lights Over Pingxi');

  // Raw touch events wait for nothing, and a frame that has not been painted yet does not receive them.
  await expect(async () => {
    await swipeLeft(page);
    await expect(page.getByRole('button', { name: 'Previous page' })).toBeEnabled({ timeout: 3000 });
  }).toPass();

  await expect(getReaderFrame(page).getByText('Start reading')).not.toBeInViewport();
});

test('ebook: arrow keys turn the page with the focus outside or inside the frame', async ({
  page,
  signIn,
}) => {
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(getHeading(page)).toContainText('Lights Over Pingxi');

  await page.keyboard.press('ArrowRight');
  await getOpenPage(page).getByRole('heading', { name: 'In this issue' }).click();
  await page.keyboard.press('ArrowRight');

  await expect(getHeading(page)).toContainText('A Wish in the Sky');
  await expect(getHeading(page)).toBeInViewport();
});

test("ebook: the keyboard opens a paragraph's words and continues from there", async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await getOpenPage(page).getByRole('button', { name: 'Start reading' }).press('Enter');
  await getOpenPage(page).getByRole('button', { name: 'A Wish in the Sky' }).press('Enter');
  await getOpenPage(page).getByRole('button', { name: 'Words' }).nth(1).press('Enter');
  await expect(page.getByRole('dialog')).toContainText('villager');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('Tab');

  await expect(getOpenPage(page).locator('summary').nth(2)).toBeFocused();
});

test('ebook: markup in a title is shown as text', async ({ page, signIn, backend }) => {
  const title = '<i>Fish</i> & "Chips"';
  const { uid } = await signIn({ subscription: 'value' });
  const issueId = `markup-${uid}`;
  await backend.writeDocument(`ebookIssues/${issueId}`, {
    ...(await readSampleEbook(backend)),
    issueId,
    title,
  });

  await page.goto(`/issues/${issueId}/ebook`);

  await expect(getHeading(page)).toContainText(title);
});

test("ebook: the frame does not share the app's origin", async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto(SAMPLE_EBOOK_URL);
  await expect(getHeading(page)).toContainText('Lights Over Pingxi');

  const body = getReaderFrame(page).locator('body');
  expect(await body.evaluate(() => window.origin)).toBe('null');
  await expect(body.evaluate(() => localStorage.length)).rejects.toThrow(/sandboxed/);
});
