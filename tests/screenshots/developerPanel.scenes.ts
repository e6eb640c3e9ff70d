import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';

test('developer panel', async ({ page, signIn }) => {
  await signIn({ subscription: 'smart' });
  await page.goto('/');
  await expect(page.getByRole('tablist').first()).toBeVisible();
  await page.keyboard.press('F2');
  await capture(page, 'developer-panel');
});
