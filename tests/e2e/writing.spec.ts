import type { Page } from '@playwright/test';

import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { GRADING_TIMEOUT_MS } from '@/domain/writing/essay';
import { expect, test } from '@/tests/support/browser/fixtures';
import { ESSAY_WITH_TENSE_ERROR } from '@/tests/support/writingFixtures';

const subscriber = { subscription: 'value', profile: { level: 'beginner' } } as const;
const FIRST_SENTENCE = '我哥哥每天騎腳踏車上學。';

async function writeEssay(page: Page, text: string): Promise<void> {
  await page.goto('/essays');
  await page.getByRole('button', { name: /A Trip I Remember/ }).click();
  await page.getByLabel('Your essay').fill(text);
}

async function translateFirstSentence(page: Page): Promise<void> {
  await page.goto('/translate');
  await expect(page.getByText(FIRST_SENTENCE)).toBeVisible();
  await page.getByLabel('Your translation').fill('My brother ride a bike to school every day.');
  await page.getByRole('button', { name: 'Check' }).click();
  await expect(page.getByRole('heading', { name: 'Change ride to rides' })).toBeVisible({
    timeout: GRADING_TIMEOUT_MS,
  });
}

test('check 7: an essay of 80 words shows 80/120 and cannot be submitted', async ({ page, signIn }) => {
  await signIn(subscriber);

  await writeEssay(page, ESSAY_WITH_TENSE_ERROR.split(/\s+/).slice(0, 80).join(' '));

  await expect(page.getByText('80/120')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('check 8: a 200-word essay gets a band and its tense error is marked', async ({ page, signIn }) => {
  await signIn(subscriber);
  await writeEssay(page, ESSAY_WITH_TENSE_ERROR);
  await expect(page.getByText('200/600')).toBeVisible();

  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByLabel(/^Band [1-6] of 6$/)).toBeVisible({ timeout: GRADING_TIMEOUT_MS });
  await page.getByRole('button', { name: 'visit', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Change visit to visited' })).toBeVisible();
});

test("check 10: the Value plan's 21st request shows the limit and is not sent", async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn(subscriber);
  await backend.writeDocument(getAiUsagePath(uid, getTaipeiDate(Date.now())), { count: 19 });
  await translateFirstSentence(page);
  const gradingUrls: string[] = [];
  page.on('request', (request) => request.url().includes('/grade') && gradingUrls.push(request.url()));

  await page.getByRole('button', { name: 'Next sentence' }).click();
  await page.getByLabel('Your translation').fill('We went to the night market yesterday.');
  await expect(page.getByText('Daily AI limit reached, resets at midnight')).toBeVisible();
  await page.getByRole('button', { name: 'Check' }).click({ force: true });

  await expect(page.getByRole('button', { name: 'Check' })).toBeDisabled();
  expect(gradingUrls).toEqual([]);
});

test('check 11: a deleted translation disappears on both devices', async ({
  page,
  signIn,
  openDevice,
  backend,
}) => {
  const account = await signIn(subscriber);
  await translateFirstSentence(page);
  const tablet = await openDevice(account);
  const deleteButtonName = `Delete ${FIRST_SENTENCE}`;
  await tablet.goto('/progress?collection=translationAttempts');
  await expect(tablet.getByRole('button', { name: deleteButtonName })).toBeVisible();

  await page.goto('/progress');
  await page.getByRole('tab', { name: 'AI', exact: true }).click();
  await page.getByRole('button', { name: deleteButtonName }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No translations yet')).toBeVisible();
  await expect.poll(() => backend.listDocuments(`users/${account.uid}/translationAttempts`)).toEqual([]);
  await tablet.reload();
  await expect(tablet.getByText('No translations yet')).toBeVisible();
});

test('writing: a deletion marker clears the error history', async ({ signIn, backend }) => {
  const { uid } = await signIn(subscriber);
  await backend.firestore.doc(`users/${uid}`).update({ recentErrorCategories: ['tense'] });

  await backend.writeDocument(`users/${uid}/deletions/essays_first`, { deletedAt: Date.now() });

  await expect
    .poll(() => backend.readDocument(`users/${uid}`), { timeout: GRADING_TIMEOUT_MS })
    .toMatchObject({ recentErrorCategories: [] });
});

test('writing: a Zhuyin composition across the length limit ends whole', async ({ page, signIn }) => {
  await signIn(subscriber);
  await page.goto('/translate');
  const field = page.getByLabel('Your translation');
  await field.fill('a'.repeat(299));
  const session = await page.context().newCDPSession(page);

  for (const text of ['ㄋ', 'ㄋㄧ', 'ㄋㄧˇ']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '你' });

  await expect(field).toHaveValue(`${'a'.repeat(299)}你`);
});
