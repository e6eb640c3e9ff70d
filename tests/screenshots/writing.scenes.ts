import { commonDictionary } from '@/constants/i18n/common';
import { essayDictionary } from '@/constants/i18n/essay';
import { translationDictionary } from '@/constants/i18n/translation';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { createEssay, ESSAY_WITH_TENSE_ERROR } from '@/tests/support/writingFixtures';

const profile = { level: 'beginner' } as const;

test('translate, essay and the hub', { tag: '@content' }, async ({ page, signIn, language }) => {
  const translation = translationDictionary[language];
  const essay = essayDictionary[language];
  await signIn({ subscription: 'value', profile });
  await page.goto('/translate');
  await page.getByRole('button', { name: translation.showHint }).click();
  await page.getByLabel(translation.answer).fill('My brother ride a bike to school everyday.');
  await capture(page, 'translate');
  await page.getByRole('button', { name: translation.submit }).click();
  await page.getByRole('button', { name: translation.next }).waitFor();
  await capture(page, 'translate-result');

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

  await page.goto('/tutor');
  await expect(page.getByText('A Trip I Remember')).toBeVisible();
  await capture(page, 'tutor');
});

test('the tutor when locked', async ({ page, signIn, language }) => {
  await signIn({ profile });
  await page.goto('/tutor');
  await expect(page.getByText(tutorDictionary[language].emptyTitle)).toBeVisible();
  await capture(page, 'tutor-locked');
  await page.goto('/translate');
  await expect(page.getByText(tutorDictionary[language].lockedMessage)).toBeVisible();
  await capture(page, 'translate-locked');
});

test('the tutor when loading, offline, failed and at the limit', async ({
  page,
  signIn,
  backend,
  language,
}) => {
  const { uid } = await signIn({ subscription: 'value', profile });
  await backend.writeDocument(
    `users/${uid}/essays/essay`,
    createEssay({ status: 'failed', updatedAt: Date.now() }),
  );
  await page.goto('/essays/essay');
  await expect(page.getByText(essayDictionary[language].failed)).toBeVisible();
  await capture(page, 'essay-failed');

  await backend.writeDocument(getAiUsagePath(uid, getTaipeiDate(Date.now())), { count: 20 });
  await page.goto('/tutor');
  await expect(page.getByText(commonDictionary[language].errors.quotaExceeded)).toBeVisible();
  await capture(page, 'tutor-limit');

  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.getByRole('button', { name: tutorDictionary[language].entries.translation.summary }).click();
  await capture(page, 'translate-loading');
  await setOffline(page, true);
  await page.getByRole('button', { name: commonDictionary[language].retry }).waitFor();
  await capture(page, 'translate-offline');
});
