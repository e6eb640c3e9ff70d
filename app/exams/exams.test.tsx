import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import type { Attempt } from '@/domain/exams/attempt';
import { gradeAttemptWritingCallable } from '@/domain/exams/examCallables';
import { HOUR_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { ATTEMPT_PATH, createExamServices } from '@/tests/support/createExamServices';
import { TEST_UID } from '@/tests/support/createTestAuth';
import {
  buildAttempt,
  buildFinishedAttempt,
  buildPaper,
  correctAnswers,
  writingSection,
} from '@/tests/support/examFixtures';
import { renderApp, setOnline } from '@/tests/support/renderApp';

const RESULTS_PATH = '/tests/attempt-1/results';

async function openScreen(path: string, options: Parameters<typeof createExamServices>[0] = {}) {
  const services = createExamServices(options);
  await renderApp(path, services);
  const press = async (name: string | RegExp, role = 'button') =>
    fireEventAsync.press(await screen.findByRole(role, { name }));
  return { services, press };
}

/** Opens the results of an attempt that got only q1 and q6 wrong, for 9 of 12 points. */
function openResults(overrides: Partial<Attempt> = {}, otherAttempts: Attempt[] = []) {
  const attempt = buildFinishedAttempt({
    answers: { ...correctAnswers, q1: 0, q6: 1 },
    startedAt: HOUR_MS,
    ...overrides,
  });
  return openScreen(RESULTS_PATH, { attempts: [attempt, ...otherAttempts] });
}

describe('the Exam Bank', () => {
  test('shows a paper’s best mock test, ignoring practice', async () => {
    const attempts = [
      buildFinishedAttempt({ id: 'best', answers: { q1: 1 } }),
      buildFinishedAttempt({ id: 'worst' }),
      buildFinishedAttempt({ id: 'practice', sectionIndex: 1, answers: correctAnswers }),
    ];
    await openScreen('/exams', { attempts });
    expect(await screen.findByText('Best 2/12')).toBeOnTheScreen();
  });

  test('resumes an attempt in progress', async () => {
    const { press } = await openScreen('/exams', {
      attempts: [buildAttempt({ startedAt: Date.now(), answers: { q1: 1 } })],
    });
    await press('Resume');
    expect(await screen.findByText('Question 2 of 7')).toBeOnTheScreen();
  });

  test('submits an overdue attempt that it finds', async () => {
    const { services } = await openScreen('/exams', {
      attempts: [buildAttempt({ startedAt: Date.now() - HOUR_MS })],
    });
    await waitFor(() => expect(services.database.get(ATTEMPT_PATH)).toMatchObject({ status: 'expired' }));
  });

  test('tells a non-subscriber that the papers are locked', async () => {
    await openScreen('/exams', { subscription: null });
    expect(await screen.findByText(/Subscribe to take every paper/)).toBeOnTheScreen();
  });
});

describe('a paper', () => {
  test('starts practice of one section', async () => {
    const { press } = await openScreen('/papers/paper-1');
    await press('Practice: Reading');
    expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  });

  test('discards a running test before practice only after a confirmation', async () => {
    const { press, services } = await openScreen('/papers/paper-1', {
      attempts: [buildAttempt({ startedAt: Date.now() })],
    });
    await screen.findByRole('button', { name: 'Resume' });
    await press('Practice: Reading');
    await press('Discard');
    await screen.findByText('1 of 4');
    expect(services.database.get(ATTEMPT_PATH)).toBeNull();
  });

  test('sends a non-subscriber to the plans without starting', async () => {
    const { press, services } = await openScreen('/papers/paper-1', { subscription: null });
    await press('See plans');
    await screen.findByRole('button', { name: 'Close' });
    expect(services.startAttempt).not.toHaveBeenCalled();
  });

  test('cannot be started offline', async () => {
    const { services } = await openScreen('/papers/paper-1');
    await screen.findByRole('button', { name: 'Start test' });
    await setOnline(services, false);
    expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
  });

  test('shows why starting failed', async () => {
    const { press, services } = await openScreen('/papers/paper-1');
    services.startAttempt.mockRejectedValue(new AppError('offline', 'Unreachable.') as never);
    await press('Start test');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test.each(['/papers/missing', '/tests/missing', '/tests/a%2Fb/results'])(
    '%s is not found',
    async (path) => {
      await openScreen(path);
      expect(await screen.findByText("We couldn't find this test")).toBeOnTheScreen();
    },
  );
});

describe('Results', () => {
  test('shows the estimated exam score', async () => {
    await openResults();
    expect(await screen.findByText('Estimated level 13')).toBeOnTheScreen();
  });

  test('shows the change since the last attempt', async () => {
    await openResults({}, [buildFinishedAttempt({ id: 'earlier', answers: { q1: 1 } })]);
    expect(await screen.findByText('Up 7 points from last time')).toBeOnTheScreen();
  });

  test('filters the grid by flag', async () => {
    const { press } = await openResults({ flags: ['q3'] });
    await press('Flagged 1', 'tab');
    expect(screen.getAllByRole('button', { name: /^Question/ })).toHaveLength(1);
  });

  test('a large screen lists the first mistakes, each of which opens its explanation', async () => {
    const { press } = await openResults();
    await press(/^Vocabulary · Question 1/);
    expect(await screen.findByText('下雨要帶雨傘。')).toBeOnTheScreen();
  });

  test('keeps the scores but locks the review after the subscription has ended', async () => {
    await openScreen(RESULTS_PATH, {
      attempts: [buildFinishedAttempt()],
      subscription: createExpiredSubscription(),
    });
    expect(await screen.findByText(/Subscribe to see the questions and explanations/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Reading, 0 of 4 correct/)).toBeOnTheScreen();
  });

  test('deletes the attempt after a confirmation', async () => {
    const { press, services } = await openResults();
    await press('Delete this attempt');
    await press('Delete');
    await waitFor(() => expect(services.database.get(ATTEMPT_PATH)).toBeNull());
  });

  test('“Practise my mistakes” opens a review session of the wrong items', async () => {
    const { press } = await openResults();
    await press('Practise my mistakes');
    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'B, umbrella' })).toBeOnTheScreen();
  });

  test('“Practise my mistakes” also queues skipped items, with the other blanks solved', async () => {
    const { press, services } = await openResults({ answers: { ...correctAnswers, q3: null } });
    await press('Practise my mistakes');
    const cardsPath = ATTEMPT_PATH.replace(/testAttempts.*/, 'reviewCards');
    const expectedCard = { content: { passage: 'Bees make honey. Cows ______ grass.' } };
    await waitFor(() => expect(services.database.list(cardsPath)).toMatchObject([expectedCard]));
  });
});

describe('the review', () => {
  test('marks the chosen and the right option, and explains', async () => {
    const { press } = await openResults();
    await press('Question 1, Wrong');
    expect(await screen.findByRole('radio', { name: 'A, onion, Incorrect' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'B, umbrella, Correct' })).not.toBeChecked();
    expect(screen.getByText('下雨要帶雨傘。')).toBeOnTheScreen();
  });

  test('steps through wrong items only, and shows a transcript', async () => {
    const { press } = await openResults();
    await press('Wrong 2', 'tab');
    await press('Question 1, Wrong');
    await press('Next');
    expect(await screen.findByText('W: This is the first clip.')).toBeOnTheScreen();
  });

  test('a link restores its filter and its question', async () => {
    const attempts = [buildFinishedAttempt({ answers: { ...correctAnswers, q1: 0, q6: 1 } })];
    await openScreen('/tests/attempt-1/review?filter=wrong&itemId=q6', { attempts });
    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('opened from a link, its last question leads to Results', async () => {
    const { press } = await openScreen('/tests/attempt-1/review?itemId=q7', {
      attempts: [buildFinishedAttempt()],
    });
    await press('Back to results');
    expect(await screen.findByRole('button', { name: 'Take it again' })).toBeOnTheScreen();
  });

  test('offers to report a mistake in the question', async () => {
    const { press } = await openResults();
    await press('Question 5, Correct');
    expect(await screen.findByRole('button', { name: 'Report a mistake' })).toBeOnTheScreen();
  });
});

describe('written items', () => {
  const paperDocuments = buildPaper({ sections: [writingSection] });
  const answers = { q1: 'I take the bus to school every day.' };
  const ungradedAttempt = buildFinishedAttempt({ answers }, paperDocuments);
  const gradedAttempt: Attempt = {
    ...ungradedAttempt,
    itemPoints: { q1: 4, q2: 0 },
    writingGrades: {
      q1: {
        type: 'translation',
        verdict: 'correct',
        correctedEn: answers.q1,
        errors: [],
        modelAnswer: answers.q1,
      },
    },
  };

  async function openWriting(path: string, attempt: Attempt, usedUnitCount: number) {
    const documents = { [getAiUsagePath(TEST_UID, getTaipeiDate(Date.now()))]: { count: usedUnitCount } };
    const { services, press } = await openScreen(path, { attempts: [attempt], paperDocuments, documents });
    return {
      press,
      gradeWriting: services.handleCallable(gradeAttemptWritingCallable, () => {
        services.database.set(ATTEMPT_PATH, gradedAttempt);
        return gradedAttempt;
      }),
    };
  }

  async function submitWriting(usedUnitCount: number) {
    const attempt = buildAttempt({ answers, startedAt: Date.now() }, paperDocuments);
    const { press, gradeWriting } = await openWriting('/tests/attempt-1', attempt, usedUnitCount);
    for (const name of ['Submit', 'Submit now']) await press(name);
    return gradeWriting;
  }

  test('are graded on submission', async () => {
    await submitWriting(0);
    expect(await screen.findByRole('button', { name: 'Question 1, Correct' })).toBeOnTheScreen();
  });

  test('stay ungraded at the daily limit, with no request sent', async () => {
    const gradeWriting = await submitWriting(100);
    expect(await screen.findByText('Daily AI limit reached, resets at midnight')).toBeOnTheScreen();
    expect(gradeWriting).not.toHaveBeenCalled();
  });

  test('are graded later from Results', async () => {
    const { press } = await openWriting(RESULTS_PATH, ungradedAttempt, 0);
    await screen.findByRole('button', { name: 'Question 1, Not graded yet' });
    await press('Grade now');
    await press('Question 1, Correct');
    expect(await screen.findByText('Feedback from the AI tutor')).toBeOnTheScreen();
  });
});
