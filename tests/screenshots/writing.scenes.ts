import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { translationDictionary } from '@/constants/i18n/translation';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { MINUTE_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import {
  createEssay,
  createTranslationAttempt,
  ESSAY_WITH_TENSE_ERROR,
} from '@/tests/support/writingFixtures';

const profile = { level: 'beginner' } as const;

test('translate, essay and the hub', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const translation = translationDictionary[language];
  const essay = essayDictionary[language];
  const { uid } = await signIn({ subscription: 'value', profile });
  await backend.writeDocument(
    `users/${uid}/translationAttempts/attempt`,
    createTranslationAttempt({ createdAt: Date.now() - MINUTE_MS }),
  );
  await page.goto('/translate');
  await page.getByRole('button', { name: translation.showHint }).click();
  await page.getByLabel(translation.answer).fill('My brother ride a bike to school everyday.');
  await capture(page, 'translate');
  await page.getByRole('button', { name: translation.submit }).click();
  await page.getByRole('button', { name: translation.next }).waitFor();
  await capture(page, 'translate-result');
  await page.goto('/translations/attempt');
  await page.getByTestId('word-card').scrollIntoViewIfNeeded();
  await capture(page, 'translate-attempt');

  await page.goto('/essays');
  await page.getByRole('button', { name: /A Trip I Remember/ }).waitFor();
  await capture(page, 'essay-prompts');
  await page.getByRole('button', { name: /A Trip I Remember/ }).click();
  await page
    .getByLabel(essay.text)
    .fill(ESSAY_WITH_TENSE_ERROR.replace('many photos', 'many photo').replace('she was', 'she were'));
  await capture(page, 'essay-editor');
  await page.getByRole('button', { name: essay.submit }).click();
  await page.getByRole('button', { name: essay.revise }).waitFor();
  await capture(page, 'essay-result');
  await page.getByRole('tablist', { name: essay.feedbackTabs }).getByRole('tab').nth(1).click();
  await capture(page, 'essay-upgrades');
  await page.getByRole('tab', { name: essay.structureTab }).click();
  await capture(page, 'essay-structure');
  await page.getByRole('button', { name: essay.revise }).click();
  await page.getByLabel(essay.text).waitFor();
  await capture(page, 'essay-revision');

  await page.goto('/tutor');
  await expect(page.getByText('A Trip I Remember').first()).toBeVisible();
  await capture(page, 'tutor');
});

test('the tutor before any practice', { tag: '@content' }, async ({ page, signIn, language }) => {
  await signIn({ subscription: 'value', profile });
  await page.goto('/tutor');
  await page.getByRole('button', { name: tutorDictionary[language].emptyAction }).waitFor();
  await capture(page, 'tutor-empty');
  await page.getByRole('button', { name: tutorDictionary[language].emptyAction }).click();
  await page.getByLabel(translationDictionary[language].answer).waitFor();
  await capture(page, 'translate-first');
});

test('the tutor when locked', async ({ page, signIn, language }) => {
  await signIn({ profile });
  for (const [path, name] of [
    ['/tutor', 'tutor-locked'],
    ['/translate', 'translate-locked'],
    ['/essays', 'essay-prompts-locked'],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(tutorDictionary[language].lockedMessage)).toBeVisible();
    await capture(page, name);
  }
});

test('an essay when blank, grading, failed, offline and missing', async ({
  page,
  signIn,
  backend,
  language,
}) => {
  const { uid } = await signIn({ subscription: 'value', profile });
  const strings = essayDictionary[language];
  const writeEssay = (fields: Parameters<typeof createEssay>[0]) =>
    backend.writeDocument(`users/${uid}/essays/essay`, createEssay({ ...fields, updatedAt: Date.now() }));
  await page.goto('/essays/essay');
  await expect(page.getByText(commonDictionary[language].notFoundTitle)).toBeVisible();
  await capture(page, 'essay-missing');

  await writeEssay({ title: '', text: '' });
  await page.getByLabel(strings.text).waitFor();
  await capture(page, 'essay-blank');
  await writeEssay({ status: 'grading', gradingDeadlineAt: Date.now() + MINUTE_MS });
  await page.getByRole('button', { name: strings.grading }).waitFor();
  await capture(page, 'essay-grading');
  await writeEssay({ status: 'failed' });
  await expect(page.getByText(strings.failed)).toBeVisible();
  await capture(page, 'essay-failed');
  await setOffline(page, true);
  await capture(page, 'essay-offline');
});

test('a translation that fails, and the daily limit', async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value', profile });
  const strings = translationDictionary[language];
  await page.goto('/translate');
  await page.getByLabel(strings.answer).fill('My brother rides a bike to school.');
  await disruptServers(page, 'unreachable', ['functions']);
  await page.getByRole('button', { name: strings.submit }).click();
  await capture(page, 'translate-error');

  await backend.writeDocument(getAiUsagePath(uid, getTaipeiDate(Date.now())), { count: 20 });
  await expect(page.getByText(commonDictionary[language].errors.quotaExceeded)).toBeVisible();
  await capture(page, 'translate-limit');
  await page.goto('/tutor');
  await expect(page.getByText(commonDictionary[language].errors.quotaExceeded)).toBeVisible();
  await capture(page, 'tutor-limit');
});

for (const [practice, name] of [
  ['translation', 'translate'],
  ['essay', 'essay-prompts'],
] as const) {
  test(`${name} when loading and offline`, async ({ page, signIn, language }) => {
    const strings = tutorDictionary[language];
    await signIn({ subscription: 'value', profile });
    await page.goto('/tutor');
    await expect(page.getByText(strings.remaining(20))).toBeVisible();
    await disruptServers(page, 'unresponsive', ['firestore']);
    await page.getByRole('button', { name: strings.entries[practice].summary }).click();
    await capture(page, `${name}-loading`);
    await setOffline(page, true);
    await page.getByRole('button', { name: commonDictionary[language].retry }).waitFor();
    await capture(page, `${name}-offline`);
  });
}
