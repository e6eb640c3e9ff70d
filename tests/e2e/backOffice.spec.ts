import path from 'node:path';

import type { Page } from '@playwright/test';

import { formatTaipeiDateTime } from '@/admin/content/taipeiDateTime';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { DAY_MS } from '@/domain/time/duration';
import { publishDueContent } from '@/functions/src/content/publishDueContent';
import {
  chooseFile,
  confirmDialog,
  createTextFile,
  DESKTOP,
  getButton,
  getGroup,
  uploadFile,
} from '@/tests/support/browser/backOffice';
import { expect, test } from '@/tests/support/browser/fixtures';
import { BACK_OFFICE_URL } from '@/tests/support/browser/testStack';

test.use(DESKTOP);

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../dev/content/samples/issues/intermediate-current');
const getSamplePath = (fileName: string) => path.join(SAMPLE_DIRECTORY, fileName);

const ENGLISH_SRT = '\uFEFF1\r\n00:00:00,000 --> 00:00:30,000\r\n<i>A lantern rises over the river.</i>\r\n';
const CHINESE_SRT = '1\r\n00:00:00,000 --> 00:00:30,000\r\n一盞天燈在河上升起。\r\n';
/** "單字,詞性,中文" and "lantern,n.,燈籠", as Excel in Taiwan saves them. */
const BIG5_WORD_CSV = Buffer.from(
  'b3e6a6722cb5fca9ca2ca4a4a4e50d0a6c616e7465726e2c6e2e2cbf4fc5a20d0a',
  'hex',
);

/** Fills a new issue's form, and returns the issue's id. Old months keep it off other tests' Home. */
async function fillIssue(page: Page, title: string, month: string): Promise<string> {
  // Uploading nine files takes long on a busy machine.
  test.slow();
  await page.goto(BACK_OFFICE_URL);
  await getButton(page, 'New').click();
  await page.getByLabel('English title').fill(title);
  await page.getByLabel('Chinese title').fill('河上的燈');
  await page.getByRole('combobox', { name: 'Level' }).selectOption('upper');
  await getGroup(page, 'Month').locator('input').fill(month);
  await uploadFile(page, 'Cover (3:4)', getSamplePath('cover.webp'));
  await uploadFile(page, 'Textbook PDF', getSamplePath('textbook.pdf'));
  await uploadFile(page, 'Flashcard PDF', getSamplePath('flashcards.pdf'));

  await getButton(page, 'Add lesson').click();
  const lesson = getGroup(page, 'Lesson 1');
  await lesson.getByLabel('English title').fill('One Lantern');
  await lesson.getByLabel('Chinese title').fill('一盞天燈');
  await uploadFile(lesson, 'Video', getSamplePath('preview.mp4'));
  await uploadFile(lesson, 'Thumbnail (16:9)', getSamplePath('cover.webp'));
  await uploadFile(lesson, 'English subtitles', createTextFile('lesson.en.srt', ENGLISH_SRT));
  await uploadFile(lesson, 'Chinese subtitles', createTextFile('lesson.zh.srt', CHINESE_SRT));
  await getButton(lesson, 'Add paragraph').click();
  await lesson.getByLabel('English', { exact: true }).fill('A lantern rises.');
  await lesson.getByLabel('Chinese translation').fill('一盞天燈升起。');

  await page.getByRole('combobox', { name: 'Preview lesson' }).selectOption({ label: '1. One Lantern' });
  await uploadFile(page, 'Preview video', getSamplePath('preview.mp4'));
  await getButton(getGroup(page, 'Word list'), 'Import CSV').click();
  await chooseFile(
    getButton(page.getByRole('dialog'), 'Choose file'),
    createTextFile('words.csv', BIG5_WORD_CSV),
  );
  await getButton(page, 'Add 1 row').click();
  return path.basename(page.url());
}

async function fillPaper(page: Page, title: string): Promise<void> {
  await page.goto(`${BACK_OFFICE_URL}/content/examPapers`);
  await getButton(page, 'New').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByRole('combobox', { name: 'Exam' }).selectOption('other');
  await page.getByLabel('Time limit (minutes)').fill('５');
  await getButton(page, 'Add section').click();
  await page.getByLabel('Section name').fill('文法');
  await getButton(page, 'Import CSV').click();
  const csv =
    '\uFEFF題目,A,B,C,答案,解析\r\nShe ___ tea.,like,likes,liking,B,第三人稱單數。\r\nWe ___ here.,is,am,are,C,複數。\r\n';
  await chooseFile(getButton(page.getByRole('dialog'), 'Choose file'), createTextFile('questions.csv', csv));
  await getButton(page, 'Add 2 rows').click();
}

test('back office: a learner plays an issue that an editor published with SRT files', async ({
  page,
  signIn,
  backend,
  openDevice,
}) => {
  await signIn({ isEditor: true });
  const issueId = await fillIssue(page, 'River Lights', '2020-01');
  await getButton(page, 'Publish').click();
  await confirmDialog(page, 'Publish');
  await expect(page.getByRole('button', { name: /River Lights.*Published/ })).toBeVisible();

  const learnerPage = await openDevice(await backend.createUser({ subscription: 'value' }));
  await learnerPage.goto(`/issues/${issueId}`);
  await learnerPage.getByRole('button', { name: /One Lantern/ }).click();
  await expect(learnerPage.getByText('A lantern rises over the river.').first()).toBeVisible();
  await expect
    .poll(() => learnerPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('back office: a scheduled issue is readable only from its time until it is withdrawn', async ({
  page,
  signIn,
  backend,
  openDevice,
}) => {
  await signIn({ isEditor: true });
  const issueId = await fillIssue(page, 'Tomorrow Lights', '2020-02');
  const publishAt = Date.now() + DAY_MS;
  await page.locator('input[type=datetime-local]').fill(formatTaipeiDateTime(publishAt).replace(' ', 'T'));
  await getButton(page, 'Publish').click();
  await confirmDialog(page, 'Schedule');
  await expect(page.getByRole('button', { name: /Tomorrow Lights.*Scheduled/ })).toBeVisible();

  async function openIssueAsLearner() {
    const learnerPage = await openDevice(await backend.createUser({ subscription: 'value' }));
    await learnerPage.goto(`/issues/${issueId}`);
    return learnerPage;
  }
  await expect(getButton(await openIssueAsLearner(), magazineDictionary.en.browseLibrary)).toBeVisible();

  await publishDueContent(backend.firestore, publishAt);
  await expect((await openIssueAsLearner()).getByRole('heading', { name: 'Tomorrow Lights' })).toBeVisible();

  await page.getByRole('button', { name: /Tomorrow Lights/ }).click();
  await getButton(page, 'Withdraw').click();
  await confirmDialog(page, 'Withdraw');
  await expect(page.getByRole('button', { name: /Tomorrow Lights.*Withdrawn/ })).toBeVisible();
  await expect(getButton(await openIssueAsLearner(), magazineDictionary.en.browseLibrary)).toBeVisible();
});

test('back office: a problem that the server finds appears beside its field until the file is replaced', async ({
  page,
  signIn,
}) => {
  await signIn({ isEditor: true });
  await fillIssue(page, 'Never Published', '2020-03');
  await uploadFile(
    page,
    'English subtitles',
    createTextFile('utf16.srt', Buffer.from(ENGLISH_SRT, 'utf16le')),
  );
  await getButton(page, 'Preview').click();
  const problem = getGroup(page, 'English subtitles').getByRole('alert');
  await expect(problem).toContainText('UTF-16');

  await uploadFile(page, 'English subtitles', createTextFile('utf8.srt', ENGLISH_SRT));
  await expect(problem).toBeHidden();
});

test('back office: questions from a CSV file appear in the preview', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await fillPaper(page, 'Imported quiz');
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('radio', { name: 'B, likes, Correct' })).toBeVisible();
});

test('back office: moving and removing items keeps the values of the others', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await fillPaper(page, 'Reordered quiz');
  await page.getByRole('button', { name: /^Group 2/ }).click();
  await getGroup(page, 'Group 2')
    .getByRole('button', { name: /^Question 1/ })
    .click();
  await getButton(page, 'Move group 2 up').click();
  await getButton(page, 'Remove group 2').click();
  await confirmDialog(page, 'Remove');
  await getButton(page, 'Preview').click();
  await expect(page.getByText('1 / 1')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'C, are, Correct' })).toBeVisible();
});

test('back office: unpublished work survives a reload and is listed as a draft', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await fillPaper(page, 'Unfinished quiz');
  await page.reload();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Unfinished quiz.*Draft/ }).click();
  await expect(page.getByRole('button', { name: /^Section 1.*2 questions/ })).toBeVisible();
});

test('back office: an editor resolves a mistake that a learner reported', async ({
  page,
  signIn,
  backend,
  openDevice,
}) => {
  const comment = `<b>Wrong</b> ${crypto.randomUUID()}`;
  const learnerPage = await openDevice(await backend.createUser({ subscription: 'value' }));
  await learnerPage.goto('/lessons/intermediate-current_a-wish-in-the-sky');
  await getButton(learnerPage, 'Report a mistake').click();
  await learnerPage.getByRole('radio', { name: /A wrong translation/ }).click();
  await learnerPage.getByLabel('Details (optional)').fill(comment);
  await getButton(learnerPage, 'Send report').click();
  await expect(learnerPage.getByText('Thank you!')).toBeVisible();

  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/reports`);
  const report = page.getByRole('article').filter({ hasText: comment });
  await getButton(report, 'Resolve').click();
  await expect(report).toBeHidden();
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(report).toContainText('A Wish in the Sky');
});

test('back office: a learner who signs in is told that the role is missing', async ({ page, backend }) => {
  const { email, password } = await backend.createUser({ subscription: 'smart' });
  await page.goto(BACK_OFFICE_URL);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('This account is not an editor')).toBeVisible();
});
