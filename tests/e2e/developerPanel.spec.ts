import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/support/browser/fixtures';

async function choosePanelAction(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('tablist').first()).toBeVisible();
  await page.keyboard.press('F2');
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Developer panel')).toBeHidden();
}

test('developer panel: a store event reaches the subscription', async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'smart' });
  await page.goto('/');

  await choosePanelAction(page, 'Charge fails');

  expect(await backend.readDocument(`subscriptions/${uid}`)).toMatchObject({ status: 'past_due' });
});

test("developer panel: it sets the day's AI usage", async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto('/');

  await choosePanelAction(page, '20');

  expect(await backend.listDocuments(`users/${uid}/aiUsage`)).toMatchObject([{ count: 20 }]);
});
