import { expect, test } from '@/tests/support/browser/fixtures';
import { setOffline } from '@/tests/support/browser/network';
import { listIssues } from '@/tests/support/browser/sampleIssues';
import { createProgressDocuments } from '@/tests/support/magazineFixtures';

const profile = { level: 'intermediate' } as const;

test('sync: a record deleted on one device disappears on a second', async ({
  page,
  signIn,
  openDevice,
  backend,
}) => {
  const account = await signIn({ subscription: 'value', profile });
  const [issue] = await listIssues(backend, profile.level);
  await backend.writeDocuments(createProgressDocuments(account.uid, issue, [0.5]));
  const deleteButtonName = `Delete ${issue.lessons[0]!.title}`;
  const tablet = await openDevice(account);
  await tablet.goto('/progress');
  await expect(tablet.getByRole('button', { name: deleteButtonName })).toBeVisible();

  await page.goto('/progress');
  await page.getByRole('button', { name: deleteButtonName }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => backend.listDocuments(`users/${account.uid}/watchProgress`)).toEqual([]);
  await tablet.reload();

  await expect(tablet.getByText('No lessons watched yet')).toBeVisible();
});

test('sync: a level changed offline survives a restart and reaches the server', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value', profile });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Level/ }).click();
  await setOffline(page, true);
  await page.getByRole('radio', { name: /^Beginner/ }).click();

  await page.reload();
  await expect(page.getByRole('button', { name: /^Level.*Beginner/ })).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => backend.readDocument(`users/${uid}`)).toMatchObject({ level: 'beginner' });
});

test('offline: a visited issue and its pictures render after a restart', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ subscription: 'value', profile });
  const [issue] = await listIssues(backend, profile.level);
  const lastPicture = page.locator('img[src^="blob:"]:visible').nth(issue.lessons.length);
  await page.goto(`/issues/${issue.id}`);
  await expect(lastPicture).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText(issue.lessons[0]!.title).last()).toBeVisible();
  await expect(lastPicture).toBeVisible();
});

test('account: deletion removes the user from the server and the browser', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid, password } = await signIn({ subscription: 'value', profile });
  await page.goto('/settings/delete-account');

  await page.getByLabel(/Enter your password/).fill(password);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(backend.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});

test('account: deletion while a device was closed removes its unsent writes', async ({
  page,
  signIn,
  backend,
}) => {
  const { uid } = await signIn({ subscription: 'value', profile });
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Level/ }).click();
  await setOffline(page, true);
  await page.getByRole('radio', { name: /^Beginner/ }).click();
  await page.goto('about:blank');
  await backend.deleteDocument(`users/${uid}`);
  await backend.auth.deleteUser(uid);

  await setOffline(page, false);
  await page.goto('/');

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(uid);
});
