import { contentDictionary } from '@/admin/i18n/content';
import { formDictionary } from '@/admin/i18n/form';
import { magazineFormDictionary } from '@/admin/i18n/magazine';
import { paperFormDictionary } from '@/admin/i18n/paper';
import { shellDictionary } from '@/admin/i18n/shell';
import { commonDictionary } from '@/constants/i18n/common';
import { reportsDictionary } from '@/constants/i18n/reports';
import { DEV_PORTS } from '@/dev/stack/addresses';
import { chooseFile, createTextFile, DESKTOP, getButton, getGroup } from '@/tests/support/browser/backOffice';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { BACK_OFFICE_URL } from '@/tests/support/browser/testStack';

test('report a mistake', async ({ page, signIn, language }) => {
  await signIn({ subscription: 'value' });
  await page.goto('/lessons/intermediate-current_a-wish-in-the-sky');
  await getButton(page, reportsDictionary[language].title).click();
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'report-mistake');
});

test('back office in a narrow window', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await page.goto(`${BACK_OFFICE_URL}/content/issues/intermediate-current`);
  await expect(page.getByRole('combobox').first()).toBeVisible();
  await capture(page, 'back-office-narrow');
});

test.describe('on a computer', () => {
  test.use({ ...DESKTOP, deviceScaleFactor: 1 });

  test('back office sign-in', async ({ page, language }) => {
    await page.goto(BACK_OFFICE_URL);
    await getButton(page, shellDictionary[language].signIn).click();
    await capture(page, 'back-office-sign-in');
  });

  test('back office issue', { tag: '@content' }, async ({ page, signIn, language }) => {
    const strings = magazineFormDictionary[language];
    await signIn({ isEditor: true });
    await page.goto(BACK_OFFICE_URL);
    const issueRow = page.getByRole('button', { name: /Lights Over Pingxi/ });
    await expect(issueRow).toBeVisible();
    await capture(page, 'back-office-list');
    await issueRow.click();
    const lessonToggle = page.getByRole('button', { name: new RegExp(`^${strings.lesson} 1`) });
    await expect(lessonToggle).toBeVisible();
    await capture(page, 'back-office-issue');
    await lessonToggle.click();
    await getGroup(page, `${strings.lesson} 1`).evaluate((element) => element.scrollIntoView());
    await capture(page, 'back-office-lesson');
    await page.getByRole('button', { name: new RegExp(`^${strings.paragraph} 1`) }).click();
    await page.getByRole('button', { name: new RegExp(`^${strings.question} 1`) }).click();
    await getGroup(page, `${strings.paragraph} 1`).evaluate((element) => element.scrollIntoView());
    await capture(page, 'back-office-article');

    await getButton(page, contentDictionary[language].preview).click();
    await expect(page.locator('video')).toBeVisible();
    await capture(page, 'back-office-preview');
    await page.getByRole('checkbox', { name: strings.ebook }).click();
    await capture(page, 'back-office-preview-ebook');
  });

  test('back office problems and CSV import', async ({ page, signIn, language }) => {
    const strings = formDictionary[language];
    await signIn({ isEditor: true });
    await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/blank`);
    await getButton(page, contentDictionary[language].publish).click();
    await capture(page, 'back-office-problems');
    await getButton(page, strings.importCsv).click();
    const csv = '\uFEFF單字,詞性,中文\nlantern,n.,燈籠\ncatch on,phr.,流行起來';
    await chooseFile(
      getButton(page.getByRole('dialog'), strings.chooseFile),
      createTextFile('words.csv', csv),
    );
    await expect(getButton(page, strings.csvAppend(2))).toBeVisible();
    await capture(page, 'back-office-csv');
    await getButton(page, strings.csvAppend(2)).click();
    await page.getByRole('button', { name: /lantern/ }).click();
    await getGroup(page, magazineFormDictionary[language].glossary).evaluate((element) =>
      element.scrollIntoView(),
    );
    await capture(page, 'back-office-glossary');
    await page.goto(`${BACK_OFFICE_URL}/content/themeVideos`);
    await expect(page.getByText(contentDictionary[language].drafts)).toBeVisible();
    await capture(page, 'back-office-drafts');
  });

  test('back office when missing, empty, loading and offline', async ({ page, signIn, language }) => {
    const strings = contentDictionary[language];
    await signIn({ isEditor: true });
    await page.goto(`${BACK_OFFICE_URL}/content/unknown`);
    await expect(page.getByText(strings.notFoundTitle)).toBeVisible();
    await capture(page, 'back-office-missing');
    await page.goto(`${BACK_OFFICE_URL}/content/issues`);
    await page.getByRole('tab', { name: strings.statuses.withdrawn }).click();
    await expect(page.getByText(strings.noMatchTitle)).toBeVisible();
    await capture(page, 'back-office-empty');

    await disruptServers(page, 'unresponsive', ['firestore']);
    await getButton(page, shellDictionary[language].reports).click();
    await capture(page, 'back-office-loading');
    await setOffline(page, true);
    await getButton(page, commonDictionary[language].retry).waitFor();
    await capture(page, 'back-office-offline');
  });

  test('back office upload', async ({ page, signIn, language }) => {
    await signIn({ isEditor: true });
    await page.route(
      (url) => url.port === String(DEV_PORTS.media),
      () => undefined,
    );
    await page.goto(`${BACK_OFFICE_URL}/content/themeVideos/blank`);
    const field = getGroup(page, magazineFormDictionary[language].englishSubtitles);
    await chooseFile(field.getByRole('button'), createTextFile('lesson.srt', 'subtitles'));
    await expect(page.getByText(contentDictionary[language].uploadsPending)).toBeVisible();
    await capture(page, 'back-office-upload');
  });

  test('back office without the role', async ({ page, signIn, language }) => {
    await signIn();
    await page.goto(BACK_OFFICE_URL);
    await expect(page.getByText(shellDictionary[language].noRoleTitle)).toBeVisible();
    await capture(page, 'back-office-no-role');
  });

  test('back office paper', async ({ page, signIn, language }) => {
    const strings = paperFormDictionary[language];
    await signIn({ isEditor: true });
    await page.goto(`${BACK_OFFICE_URL}/content/examPapers/toeic-short-1`);
    await page.getByRole('button', { name: new RegExp(`^${strings.section} 3`) }).click();
    await capture(page, 'back-office-paper');
    await page.getByRole('button', { name: new RegExp(`^${strings.group} 1`) }).click();
    await page.getByRole('button', { name: new RegExp(`^${strings.question} 1`) }).click();
    await getGroup(page, `${strings.question} 1`).evaluate((element) => element.scrollIntoView());
    await capture(page, 'back-office-question');
    await getButton(page, contentDictionary[language].preview).click();
    await expect(getButton(page, strings.next)).toBeVisible();
    await capture(page, 'back-office-paper-preview');
  });

  for (const kind of [
    'themeVideos',
    'translationPrompts',
    'essayPrompts',
    'speakingSentences',
    'speakingScenarios',
    'speakingTopics',
  ]) {
    test(`back office ${kind}`, async ({ page, signIn, language }) => {
      const strings = contentDictionary[language];
      await signIn({ isEditor: true });
      await page.goto(`${BACK_OFFICE_URL}/content/${kind}`);
      const row = page.getByRole('button', { name: strings.statuses.published }).first();
      await expect(row).toBeVisible();
      await capture(page, `back-office-${kind}-list`);
      await row.click();
      await expect(getButton(page, strings.preview)).toBeVisible();
      await capture(page, `back-office-${kind}-form`);
      await getButton(page, strings.preview).click();
      await expect(getButton(page, strings.edit)).toBeVisible();
      await capture(page, `back-office-${kind}-preview`);
    });
  }

  test('back office reports', async ({ page, signIn, backend }) => {
    const { uid } = await signIn({ isEditor: true });
    const fields = { userId: uid, status: 'open', createdAt: Date.now() };
    await backend.writeDocuments({
      'errorReports/scene-lesson': {
        ...fields,
        target: { type: 'lesson', lessonId: 'intermediate-current_bubble-tea-goes-global', positionSec: 42 },
        reason: 'translation',
        excerpt: 'The drink quickly caught on overseas.\n這種飲料很快就在海外流行起來。',
        comment: '這句的中文字幕好像慢了一秒才出現。',
      },
      'errorReports/scene-question': {
        ...fields,
        target: { type: 'question', paperId: 'gsat-short-1', itemId: 'q3' },
        reason: 'answer',
        excerpt: 'The typhoon caused serious ___ to the crops.',
        comment: '',
      },
    });
    await page.goto(`${BACK_OFFICE_URL}/reports`);
    await expect(page.getByText('Bubble Tea Goes Global')).toBeVisible();
    await capture(page, 'back-office-reports');
  });
});
