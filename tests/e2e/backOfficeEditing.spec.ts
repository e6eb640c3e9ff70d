import type { Page } from '@playwright/test';

import { DEV_PORTS } from '@/dev/stack/addresses';
import { publishContentDirectory } from '@/functions/src/content/directory/publishContentDirectory';
import { readContentDirectory } from '@/functions/src/content/directory/readContentDirectory';
import {
  chooseFile,
  confirmDialog,
  createTextFile,
  DESKTOP,
  getButton,
  getGroup,
} from '@/tests/support/browser/backOffice';
import { expect, test, type Backend } from '@/tests/support/browser/fixtures';
import { BACK_OFFICE_URL } from '@/tests/support/browser/testStack';
import {
  createItemFiles,
  createThemeVideoJson,
  writeContentDirectory,
} from '@/tests/support/contentFixtures';

test.use(DESKTOP);

const isMediaUrl = (url: URL) => url.port === String(DEV_PORTS.media);

/** The video is scheduled, which keeps it out of the catalog that other tests read. */
async function scheduleVideo(backend: Backend, videoId: string, title: string): Promise<void> {
  const files = createItemFiles(
    `themeVideos/${videoId}`,
    createThemeVideoJson({ title, publishAt: '2099-01-01T00:00:00+08:00' }),
  );
  const directory = await readContentDirectory(writeContentDirectory(test.info().outputPath(), files));
  await publishContentDirectory(directory, { ...backend, now: Date.now() });
}

async function startUpload(page: Page) {
  await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/uploading`);
  const field = getGroup(page, 'English subtitles');
  await chooseFile(getButton(field, 'Choose file'), createTextFile('lesson.srt', 'subtitles'));
  return field;
}

test('back office: leaving during an upload asks first', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await page.route(isMediaUrl, () => undefined);
  const field = await startUpload(page);
  await expect(field.getByRole('progressbar', { name: /Uploading/ })).toBeVisible();
  await getButton(page, 'Exam papers').click();
  await confirmDialog(page, 'Stay');
  await expect(field).toBeVisible();
});

test('back office: a failed upload is shown in its field', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await page.route(isMediaUrl, (route) => route.abort());
  await expect((await startUpload(page)).getByRole('alert')).toContainText('The upload failed');
});

test("back office: an editor is asked before replacing a colleague's version", async ({
  page,
  signIn,
  backend,
}) => {
  await scheduleVideo(backend, 'conflict', 'Original');
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/conflict`);
  await page.getByLabel('English title').fill('Mine');
  await scheduleVideo(backend, 'conflict', 'Theirs');

  await getButton(page, 'Publish').click();
  await confirmDialog(page, 'Schedule');
  await expect(page.getByText('Someone else changed this item')).toBeVisible();
  expect(await backend.readDocument('themeVideos/conflict')).toMatchObject({ title: 'Theirs' });
  await confirmDialog(page, 'Overwrite');
  await expect.poll(() => backend.readDocument('themeVideos/conflict')).toMatchObject({ title: 'Mine' });
});

test('back office: discarding changes returns to the published version', async ({
  page,
  signIn,
  backend,
}) => {
  await scheduleVideo(backend, 'discard', 'Kept Title');
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/discard`);
  await page.getByLabel('English title').fill('Discarded');
  await getButton(page, 'Discard changes').click();
  await confirmDialog(page, 'Discard');
  await page.getByRole('button', { name: /Kept Title/ }).click();
  await expect(page.getByLabel('English title')).toHaveValue('Kept Title');
});

test('back office: words without a meaning can be added to the glossary', async ({
  page,
  signIn,
  backend,
}) => {
  await scheduleVideo(backend, 'missing-words', 'Missing Words');
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/missing-words`);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add missing words').click();
  await expect(page.getByRole('button', { name: /^Entry 7 rise/ })).toBeVisible();
});

test('back office: a new translation prompt keeps its references in the answer key', async ({
  page,
  signIn,
  backend,
}) => {
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/translationPrompts/typed-prompt`);
  await page.getByLabel('Chinese sentence').fill('我喜歡茶。');
  await page.getByRole('combobox', { name: 'Level' }).selectOption('beginner');
  await page.getByRole('combobox', { name: 'Focus' }).selectOption('tense');
  await page.getByLabel('Hint').fill('用現在式。');
  await page.getByLabel('Reference translations').pressSequentially('I like tea.\n\nI love tea.\n');
  await getButton(page, 'Add tip').click();
  await page.getByLabel('Dictionary form').fill('tea');
  await page.getByRole('combobox', { name: 'Part of speech' }).selectOption('noun');
  await page.getByLabel('Meaning').fill('茶');
  await page.locator('input[type=datetime-local]').fill('2099-01-01T00:00');
  await getButton(page, 'Publish').click();
  await confirmDialog(page, 'Schedule');
  await expect
    .poll(() => backend.readDocument('answerKeys/typed-prompt'))
    .toMatchObject({ references: ['I like tea.', 'I love tea.'] });
});

test('back office: a date without a time stops publication', async ({ page, signIn, backend }) => {
  await scheduleVideo(backend, 'half-typed', 'Half Typed');
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/half-typed`);
  const field = page.locator('input[type=datetime-local]');
  await field.fill('');
  await field.pressSequentially('03012099');

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('alert')).toHaveText('Enter both a date and a time, or clear the field.');
});
