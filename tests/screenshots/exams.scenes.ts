import type { Page } from '@playwright/test';

import { commonDictionary } from '@/constants/i18n/common';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { examsDictionary } from '@/constants/i18n/exams';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { reportsDictionary } from '@/constants/i18n/reports';
import type { Language } from '@/domain/language';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { writeSampleAttempt } from '@/tests/support/browser/sampleAttempts';

const paperId = 'gsat-full-1';
const CONTENT = { tag: '@content' };

const PHONE_LANDSCAPE = { width: 844, height: 390 };

/** Uses the shortcut, because a large screen has no button for the answer sheet. */
async function openQuestion(page: Page, language: Language, number: number): Promise<void> {
  const name = `${mockTestDictionary[language].formatQuestion(number)},`;
  await page.keyboard.press('s');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.mouse.move(0, 0);
}

test('exams: bank and paper', CONTENT, async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value' });
  await writeSampleAttempt(backend, uid, { paperId: 'toeic-short-1', answeredCount: 8 });
  await writeSampleAttempt(backend, uid, {
    paperId,
    isFinished: true,
    answeredCount: 50,
    mistakeInterval: 5,
  });
  await page.goto('/exams');
  await expect(page.getByRole('button', { name: examsDictionary[language].resume })).toBeVisible();
  await expect(page.getByText(examsDictionary[language].formatBest('58/100'))).toBeVisible();
  await capture(page, 'exams-bank');
  await page.getByRole('button', { name: '學測英文 模擬卷 1' }).click();
  await expect(page.getByText(examsDictionary[language].historyTitle)).toBeVisible();
  await capture(page, 'exams-paper');
  await page
    .getByRole('button', { name: examsDictionary[language].formatPractice('英文作文') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'exams-paper-practice');
});

test('exams: mock test', CONTENT, async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const startedAt = Date.now() - 21 * MINUTE_MS;
  const answers = { q21: 4, q22: 9, q23: 5 };
  await page.goto(
    `/tests/${await writeSampleAttempt(backend, uid, { paperId, startedAt, answeredCount: 11, answers, flags: ['q4', 'q9'] })}`,
  );
  await page.getByRole('radio').nth(2).click();
  await capture(page, 'exams-cloze');
  await page.keyboard.press('s');
  await capture(page, 'exams-answer-sheet');
  await page.keyboard.press('Escape');
  const numbersByName = { vocabulary: 4, 'option-bank': 24, reading: 36, 'fill-in': 47, essay: 53 };
  for (const [name, number] of Object.entries(numbersByName)) {
    await openQuestion(page, language, number);
    await capture(page, `exams-${name}`);
  }
});

test('exams: listening', CONTENT, async ({ page, signIn, backend, language }) => {
  const strings = mockTestDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto(`/tests/${await writeSampleAttempt(backend, uid, { paperId: 'listening-short-1' })}`);
  await expect(page.getByRole('button', { name: strings.play })).toBeEnabled();
  await expect(page.getByRole('radio').locator('img')).toHaveCount(4);
  await capture(page, 'exams-picture-options');
  await page.getByRole('button', { name: strings.next }).click();
  await page.getByRole('button', { name: strings.play }).click();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'exams-spoken-options');
});

test('exams: results and review', CONTENT, async ({ page, signIn, backend, language }) => {
  const { formatQuestion } = mockTestDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  const finished = { paperId, isFinished: true, answeredCount: 50 };
  await writeSampleAttempt(backend, uid, {
    ...finished,
    id: 'earlier',
    startedAt: Date.now() - DAY_MS,
    mistakeInterval: 4,
  });
  const attemptId = await writeSampleAttempt(backend, uid, {
    ...finished,
    mistakeInterval: 7,
    flags: ['q4', 'q14'],
  });
  await page.goto(`/tests/${attemptId}/results`);
  await expect(
    page.getByRole('heading', { name: examResultsDictionary[language].reviewTitle }),
  ).toBeVisible();
  await capture(page, 'exams-results');
  await page.getByRole('button', { name: examResultsDictionary[language].retake }).scrollIntoViewIfNeeded();
  await capture(page, 'exams-results-grid');
  await page.getByRole('button', { name: `${formatQuestion(14)},` }).click();
  await capture(page, 'exams-review');
});

test('exams: listening results', CONTENT, async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, uid, {
    paperId: 'gept-intermediate-short-1',
    isFinished: true,
    answeredCount: 14,
    mistakeInterval: 4,
    status: 'expired',
    lateAnswers: { q15: 0 },
  });
  await page.goto(`/tests/${attemptId}/results`);
  await expect(
    page.getByRole('heading', { name: examResultsDictionary[language].reviewTitle }),
  ).toBeVisible();
  await capture(page, 'exams-results-expired');
  await page.getByRole('button', { name: `${mockTestDictionary[language].formatQuestion(4)},` }).click();
  await capture(page, 'exams-review-transcript');
  await page.getByRole('button', { name: reportsDictionary[language].title }).click();
  await capture(page, 'exams-report-mistake');
});

test('exams: locked', async ({ page, signIn, backend, language }) => {
  const { uid } = await signIn({ subscription: 'expired' });
  const attemptId = await writeSampleAttempt(backend, uid, {
    paperId: 'one-minute',
    isFinished: true,
    answeredCount: 3,
  });
  await page.goto('/exams');
  await expect(page.getByText(examsDictionary[language].lockedNotice)).toBeVisible();
  await capture(page, 'exams-bank-locked');
  await page.getByRole('button', { name: '學測英文 精簡卷 1' }).click();
  await capture(page, 'exams-paper-locked');
  await page.goto(`/tests/${attemptId}/results`);
  await expect(page.getByText(examResultsDictionary[language].lockedReview)).toBeVisible();
  await capture(page, 'exams-results-locked');
});

test('exams: offline and out of time', async ({ page, signIn, backend, language }) => {
  const strings = mockTestDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, uid, { paperId: 'unified-short-1' });
  await page.goto(`/tests/${attemptId}`);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await setOffline(page, true);
  await capture(page, 'exams-test-offline');
  await page.getByRole('button', { name: strings.answerSheet }).click();
  await page.getByRole('button', { name: strings.submit, exact: true }).click();
  await capture(page, 'exams-submit-confirmation');
  await page.getByRole('button', { name: strings.confirmSubmit }).click();
  await expect(page.getByText(strings.formatSubmitFailed(''))).toBeVisible();
  await capture(page, 'exams-submit-failed');
  await page.reload();
  await expect(page.getByRole('heading', { name: commonDictionary[language].errors.offline })).toBeVisible();
  await capture(page, 'exams-test-offline-restart');
  await page.clock.install();
  await page.clock.fastForward(40 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText(strings.timeUpTitle)).toBeVisible();
  await capture(page, 'exams-time-up');
});

test('exams: loading and missing', async ({ page, signIn, language }) => {
  await signIn({ subscription: 'value' });
  await page.goto('/tests/deleted');
  await expect(page.getByText(mockTestDictionary[language].missingTitle)).toBeVisible();
  await capture(page, 'exams-missing');
  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.goto('/exams');
  await expect(page.getByText(examsDictionary[language].subtitle)).toBeVisible();
  await capture(page, 'exams-bank-loading');
  await page.goto(`/papers/${paperId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'exams-paper-loading');
  await page.goto('/tests/uncached');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'exams-test-loading');
  await setOffline(page, true);
  await page.goto('/exams');
  await expect(page.getByRole('heading', { name: commonDictionary[language].errors.offline })).toBeVisible();
  await capture(page, 'exams-bank-offline');
});

test('exams: written items', CONTENT, async ({ page, signIn, backend, language }) => {
  const strings = examResultsDictionary[language];
  const { uid } = await signIn({ subscription: 'value' });
  const answers = {
    q51: 'In recent years, more and more young people has chosen to return to their hometowns to start a business.',
    q53: 'Smartphones is very common in my school. Yesterday my classmate play games in class, so the teacher was angry.',
  };
  const attemptId = await writeSampleAttempt(backend, uid, {
    paperId,
    isFinished: true,
    answeredCount: 50,
    mistakeInterval: 7,
    answers,
  });
  await page.goto(`/tests/${attemptId}/results`);
  await expect(page.getByRole('button', { name: strings.grade })).toBeEnabled();
  await capture(page, 'exams-results-ungraded');
  await page.getByRole('button', { name: strings.grade }).click();
  await expect(page.getByRole('button', { name: strings.grade })).toBeHidden();
  for (const [name, itemId] of Object.entries({ translation: 'q51', essay: 'q53' })) {
    await page.goto(`/tests/${attemptId}/review?itemId=${itemId}`);
    await page
      .getByText(strings.feedbackTitle)
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(page, `exams-review-${name}`);
  }
});

test('exams: picture review', CONTENT, async ({ page, signIn, backend }) => {
  const { uid } = await signIn({ subscription: 'value' });
  const attemptId = await writeSampleAttempt(backend, uid, {
    paperId: 'listening-short-1',
    isFinished: true,
    answers: { q1: 2 },
  });
  await page.goto(`/tests/${attemptId}/review`);
  await expect(page.getByRole('radio').locator('img')).toHaveCount(4);
  await capture(page, 'exams-review-pictures');
});

test('exams: a phone on its side', async ({ page, signIn, backend, language }) => {
  await page.setViewportSize(PHONE_LANDSCAPE);
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto(`/tests/${await writeSampleAttempt(backend, uid, { paperId, answeredCount: 11 })}`);
  await page.getByRole('radio').nth(2).click();
  await capture(page, 'exams-landscape-cloze');
  await page.keyboard.press('s');
  await capture(page, 'exams-landscape-answer-sheet');
  await page.keyboard.press('Escape');
  for (const [name, number] of Object.entries({ vocabulary: 4, essay: 53 })) {
    await openQuestion(page, language, number);
    await capture(page, `exams-landscape-${name}`);
  }

  const listening = { paperId: 'listening-short-1', answeredCount: 1 };
  await page.goto(`/tests/${await writeSampleAttempt(backend, uid, listening)}`);
  await expect(page.getByRole('button', { name: mockTestDictionary[language].play })).toBeEnabled();
  await capture(page, 'exams-landscape-listening');

  const finished = { paperId, id: 'finished', isFinished: true, answeredCount: 50, mistakeInterval: 7 };
  await page.goto(`/tests/${await writeSampleAttempt(backend, uid, finished)}/review?itemId=q14`);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'exams-landscape-review');
});
