import { expect, test } from '@/tests/support/browser/fixtures';
import { createGradedEssay } from '@/tests/support/writingFixtures';

test('accessibility: Space selects a focused tab', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');

  await page.getByRole('tab', { name: 'Exams' }).press('Space');

  await expect(page.getByRole('tab', { name: 'Exams', selected: true })).toBeVisible();
});

test("accessibility: an essay's band is announced", async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'value' });
  await backend.writeDocument(`users/${uid}/essays/essay`, createGradedEssay({ band: 4 }));
  const announcements: string[] = [];
  await page.exposeFunction('recordAnnouncement', (message: string) => announcements.push(message));
  await page.addInitScript('document.ariaNotify = (message) => recordAnnouncement(message)');

  await page.goto('/essays/essay');

  await expect.poll(() => announcements).toContainEqual(expect.stringMatching(/band 4/i));
});
