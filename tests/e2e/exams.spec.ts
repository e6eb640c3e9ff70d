import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time/duration';
import { expect, test } from '@/tests/support/browser/fixtures';
import { setOffline } from '@/tests/support/browser/network';
import { writeSampleAttempt } from '@/tests/support/browser/sampleAttempts';

function setVisibility(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('check 6: a 1-minute test left in the background for 2 minutes is submitted as expired', async ({
  page,
  signIn,
  backend,
}) => {
  test.setTimeout(5 * MINUTE_MS);
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto('/exams');
  await page.getByRole('button', { name: '一分鐘快測' }).click();
  await page.getByRole('button', { name: 'Start test' }).click();
  await page.getByRole('radio', { name: 'umbrella' }).click();

  await setVisibility(page, 'hidden');
  // The server's clock decides the deadline, so this time has to pass for real.
  await page.waitForTimeout(2 * MINUTE_MS);
  await setVisibility(page, 'visible');

  await expect(page.getByRole('listitem', { name: '字彙, 1 of 2 correct' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: '文法, 0 of 2 correct' })).toBeVisible();
  expect(await backend.listDocuments(`users/${uid}/testAttempts`)).toMatchObject([{ status: 'expired' }]);
});

test('exams: an answer given offline survives a restart and resumes on another device', async ({
  page,
  signIn,
  backend,
  openDevice,
}) => {
  const account = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, account.uid, { paperId: 'gsat-full-1' });
  await page.goto(`/tests/${attemptId}`);
  await expect(page.getByRole('radio', { name: 'scarce' })).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'scarce' }).click();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await setOffline(page, false);

  const tablet = await openDevice(account);
  await tablet.goto(`/tests/${attemptId}`);
  await tablet.getByRole('button', { name: 'Answer sheet' }).click();
  await expect(tablet.getByRole('button', { name: 'Question 1, Answered' })).toBeVisible();
});

test('exams: moving the device clock forward neither ends the test nor shortens it', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, uid, { paperId: 'gsat-full-1' });
  await page.clock.setSystemTime(Date.now() + 180 * MINUTE_MS);
  await page.goto(`/tests/${attemptId}`);

  await expect(page.getByRole('timer')).toHaveAccessibleName(/Time left 9\d:/);
  expect(await backend.readDocument(`users/${uid}/testAttempts/${attemptId}`)).toMatchObject({
    status: 'in_progress',
  });
});

test('exams: a section is practised from the keyboard and reviewed', async ({ page, signIn }) => {
  await signIn({ subscription: 'value' });
  await page.goto('/papers/one-minute');
  await page.getByRole('button', { name: 'Practice: 文法' }).click();
  await expect(page.getByRole('radio', { name: 'since' })).toBeVisible();
  for (const key of ['a', 'ArrowRight', 'b', 's']) await page.keyboard.press(key);
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByRole('button', { name: 'Submit now' }).click();

  await page.getByRole('button', { name: 'Question 4, Wrong' }).click();
  await expect(page.getByText('最高級')).toBeVisible();
});

test('exams: a clip plays to its end and then has no plays left', async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto(
    `/tests/${await writeSampleAttempt(backend, uid, { paperId: 'gept-intermediate-short-1', answeredCount: 1 })}`,
  );
  await page.getByRole('button', { name: 'Play audio' }).click();

  await expect(page.getByText('No plays left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play audio' })).toBeDisabled();
});

test('exams: browser back asks before leaving a test, and a reload keeps what was just typed', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value' });
  await writeSampleAttempt(backend, uid, { paperId: 'gsat-full-1', answeredCount: 46 });
  await page.goto('/exams');
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page).toHaveURL('/tests/gsat-full-1');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep working' }).click();
  await expect(page).toHaveURL('/tests/gsat-full-1');

  await page.getByRole('textbox').fill('concentration');
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('concentration');
});
