import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { BackHandler } from 'react-native';

import { AppError } from '@/domain/AppError';
import type { Attempt } from '@/domain/exams/attempt';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import { createExpiredSubscription } from '@/tests/support/accountFixtures';
import { ATTEMPT_PATH, createExamServices } from '@/tests/support/createExamServices';
import { buildAttempt, buildFinishedAttempt, correctAnswers } from '@/tests/support/examFixtures';
import { renderApp, restartApp, setAppState, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

const { activePlayers } = require('expo-audio') as typeof import('@/__mocks__/expo-audio');
const TEST_PATH = '/tests/attempt-1';
const PHONE_SIZE = { width: 390, height: 844 };
const DESKTOP_SIZE = { width: 1440, height: 900 };
const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

function shiftWallClock(offsetMs: number): void {
  Date.now = () => getRealTime() + offsetMs;
}

/** Opens an attempt whose items before `itemNumber` are answered, so that it resumes at that item. */
async function openTest(itemNumber = 1, overrides: Partial<Attempt> = {}, windowSize = PHONE_SIZE) {
  setWindowSize(windowSize.width, windowSize.height);
  const answers = Object.fromEntries(Object.entries(correctAnswers).slice(0, itemNumber - 1));
  const services = createExamServices({
    attempts: [buildAttempt({ startedAt: Date.now(), answers, ...overrides })],
  });
  await renderApp(TEST_PATH, services);
  await screen.findByRole('button', { name: 'Previous' });
  const press = async (name: string | RegExp, role = 'button') =>
    fireEventAsync.press(await screen.findByRole(role, { name }));
  const waitForAttempt = (fields: object) =>
    waitFor(() => expect(services.database.get(ATTEMPT_PATH)).toMatchObject(fields));
  return { services, press, waitForAttempt };
}

function listPlayingSources() {
  return [...activePlayers].filter((player) => player.currentStatus.playing).map((player) => player.source);
}

async function playClip(press: (name: string) => Promise<void>) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Play audio' })).toBeEnabled());
  await press('Play audio');
  const player = [...activePlayers].find((candidate) => candidate.currentStatus.playing)!;
  await act(async () => player.emitStatus({ currentTime: 1 }));
  return player;
}

describe('answering', () => {
  test('a chosen option is saved on the server', async () => {
    const { press, waitForAttempt } = await openTest();
    await press('B, umbrella', 'radio');
    await waitForAttempt({ answers: { q1: 1 } });
  });

  test('pressing the chosen option again clears the answer', async () => {
    const { press, waitForAttempt } = await openTest();
    await press('B, umbrella', 'radio');
    await press('B, umbrella', 'radio');
    await waitForAttempt({ answers: { q1: null } });
  });

  test('an option from the bank fills its blank in the passage', async () => {
    const { press } = await openTest(2);
    await press('B, make', 'radio');
    expect(await screen.findByRole('link', { name: 'Blank 2 make' })).toBeOnTheScreen();
  });

  test('a blank leads to its question', async () => {
    const { press } = await openTest(2);
    await press('Blank 3', 'link');
    expect(await screen.findByText('Question 3 of 7')).toBeOnTheScreen();
  });

  test('a multiple choice keeps several options', async () => {
    const { press, waitForAttempt } = await openTest(4);
    await press('C, guava', 'checkbox');
    await press('A, mango', 'checkbox');
    await waitForAttempt({ answers: { q4: [0, 2] } });
  });

  test('typed text is saved when the app goes to the background', async () => {
    const { waitForAttempt } = await openTest(5);
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'o’clock');
    await setAppState('background');
    await waitForAttempt({ answers: { q5: 'o’clock' } });
  });

  test('text that was typed on another device replaces the cached answer', async () => {
    const { services } = await openTest(5);
    const attempt = services.database.get(ATTEMPT_PATH);
    await act(async () => services.database.set(ATTEMPT_PATH, { ...attempt, answers: { q5: 'six' } }));
    expect(await screen.findByDisplayValue('six')).toBeOnTheScreen();
  });

  test('a flagged question is marked on the answer sheet', async () => {
    const { press } = await openTest();
    await press('Flag this question');
    await press('Answer sheet');
    expect(await screen.findByRole('button', { name: 'Question 1, Unanswered, Flagged' })).toBeOnTheScreen();
  });

  test('a restart returns to the same question', async () => {
    const { press, services } = await openTest();
    await press('Next');
    await restartApp(TEST_PATH, services);
    expect(await screen.findByText('Question 2 of 7')).toBeOnTheScreen();
  });

  test('a restart returns to a question that was answered without moving on', async () => {
    const { press, services } = await openTest();
    await press('B, umbrella', 'radio');
    await restartApp(TEST_PATH, services);
    expect(await screen.findByText('Question 1 of 7')).toBeOnTheScreen();
  });

  test('an answer given offline is sent after a restart and a reconnection', async () => {
    const { press, services, waitForAttempt } = await openTest();
    await setOnline(services, false);
    await press('B, umbrella', 'radio');
    await restartApp(TEST_PATH, services);
    await setOnline(services, true);
    await waitForAttempt({ answers: { q1: 1 } });
  });
});

describe('submitting', () => {
  test('the confirmation counts unanswered items, but not text that was just typed', async () => {
    const { press } = await openTest(5);
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'six');
    await press('Answer sheet');
    await press('Submit');
    expect(await screen.findByText('2 unanswered questions will count as wrong.')).toBeOnTheScreen();
  });

  test('confirming shows the result', async () => {
    const { press } = await openTest(2);
    for (const name of ['Answer sheet', 'Submit', 'Submit now']) await press(name);
    expect(await screen.findByLabelText('Vocabulary, 1 of 1 correct, 2/2 pts')).toBeOnTheScreen();
  });

  test('wrong answers, and no skipped ones, go to the review queue', async () => {
    const { press, services } = await openTest(1, { answers: { q1: 0, q2: 1 } });
    for (const name of ['Answer sheet', 'Submit', 'Submit now']) await press(name);
    const cardsPath = ATTEMPT_PATH.replace(/testAttempts.*/, 'reviewCards');
    await waitFor(() =>
      expect(services.database.list(cardsPath)).toMatchObject([{ content: { itemId: 'q1' } }]),
    );
  });

  test('a failed submission says so and keeps the test open', async () => {
    const { press, services } = await openTest();
    await setOnline(services, false);
    for (const name of ['Answer sheet', 'Submit', 'Submit now']) await press(name);
    expect(await screen.findByText(/Not submitted yet, and your answers are safe/)).toBeOnTheScreen();
  });

  test('submitting on another device shows the result here', async () => {
    const { services } = await openTest();
    await act(async () => services.database.set(ATTEMPT_PATH, buildFinishedAttempt()));
    expect(await screen.findByText('Results')).toBeOnTheScreen();
  });

  test('a test can still be submitted after the subscription has ended', async () => {
    const attempts = [buildAttempt({ startedAt: Date.now() })];
    await renderApp(TEST_PATH, createExamServices({ attempts, subscription: createExpiredSubscription() }));
    expect(await screen.findByRole('button', { name: 'Submit my answers so far' })).toBeOnTheScreen();
  });
});

describe('the timer', () => {
  test('returning from the background after the deadline submits the test as expired', async () => {
    const { waitForAttempt } = await openTest();
    await setAppState('background');
    shiftWallClock(12 * MINUTE_MS);
    await setAppState('active');
    expect(await screen.findByText(/Time ran out, so your test was submitted/)).toBeOnTheScreen();
    await waitForAttempt({ status: 'expired' });
  });

  test('setting the device clock back gains no time', async () => {
    const { services } = await openTest(1, { deadlineAt: Date.now() + 100 * MINUTE_MS });
    services.handleCallable(getServerTimeCallable, () => ({ now: getRealTime() }));
    await setAppState('background');
    shiftWallClock(-HOUR_MS);
    await setAppState('active');
    await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
    expect(screen.getByRole('timer', { name: /Time left (100|9\d):/ })).toBeOnTheScreen();
  });

  test('an answer that stayed offline past the deadline is shown as not counted', async () => {
    const { press, services } = await openTest();
    await setOnline(services, false);
    await press('B, umbrella', 'radio');
    await setAppState('background');
    shiftWallClock(HOUR_MS);
    await setAppState('active');
    await screen.findByText('Time is up');
    jest
      .spyOn(services.database, 'sendWrite')
      .mockRejectedValueOnce(new AppError('accessDenied', 'Too late.'));
    await setOnline(services, true);
    await press('Question 1, Wrong');
    expect(
      await screen.findByText('Your answer “umbrella” arrived too late and was not counted.'),
    ).toBeOnTheScreen();
  });

  test('practice has none', async () => {
    await openTest(1, { sectionIndex: 0 });
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('listening', () => {
  test('skipping an item while it plays leaves only the new item’s audio playing', async () => {
    const { press } = await openTest(6);
    await playClip(press);
    await press('Next');
    await playClip(press);
    expect(listPlayingSources()).toEqual([expect.stringContaining('second.m4a')]);
  });

  test('clips are audible with the silent switch on', async () => {
    await openTest(6);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  });

  test('the play limit survives a restart', async () => {
    const { press, services } = await openTest(6);
    await playClip(press);
    await restartApp(TEST_PATH, services);
    expect(await screen.findByText('No plays left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play audio' })).toBeDisabled();
  });

  test('a paused clip resumes without using another play', async () => {
    const { press } = await openTest(6);
    await playClip(press);
    await press('Pause');
    await press('Play audio');
    expect(listPlayingSources()).toHaveLength(1);
  });

  test('a clip that fails gives its play back', async () => {
    const { press } = await openTest(6);
    const player = await playClip(press);
    await act(async () => player.emitStatus({ playing: false, error: 'Network lost' }));
    await press('Retry');
    expect(await screen.findByText('1 play left')).toBeOnTheScreen();
  });

  test('practice has no play limit', async () => {
    await openTest(1, { sectionIndex: 2 });
    expect(screen.getByText('Replay as often as you like')).toBeOnTheScreen();
  });
});

describe('the window', () => {
  test('a large one keeps the answer sheet beside the question', async () => {
    const { press } = await openTest(1, {}, DESKTOP_SIZE);
    await press('Question 4, Unanswered');
    expect(await screen.findByText('Question 4 of 7')).toBeOnTheScreen();
  });

  test('submitting from the side panel counts text that was just typed', async () => {
    const { press } = await openTest(5, {}, DESKTOP_SIZE);
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'six');
    await press('Submit');
    expect(await screen.findByText('2 unanswered questions will count as wrong.')).toBeOnTheScreen();
  });

  test('turning a phone keeps a clip playing', async () => {
    const { press } = await openTest(6);
    await playClip(press);
    setWindowSize(844, 390);
    expect(listPlayingSources()).toHaveLength(1);
  });

  test('turning a phone keeps typed text', async () => {
    await openTest(5);
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'six');
    setWindowSize(844, 390);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('six');
  });
});

describe('leaving', () => {
  async function pressHardwareBackInTest() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    addListener.mockClear();
    const { user } = await renderApp('/papers/paper-1', createExamServices());
    await user.press(await screen.findByRole('button', { name: 'Start test' }));
    await screen.findByRole('button', { name: 'Previous' });
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({} as never)));
    await screen.findByText('Leave the test?');
    return user;
  }

  test('Android’s back button asks first, and cancelling stays in the test', async () => {
    const user = await pressHardwareBackInTest();
    await user.press(screen.getByRole('button', { name: 'Keep working' }));
    expect(screen.getByText('Question 1 of 7')).toBeOnTheScreen();
  });

  test('confirming returns to the paper, which offers to resume', async () => {
    const user = await pressHardwareBackInTest();
    await user.press(screen.getByRole('button', { name: 'Leave' }));
    expect(await screen.findByRole('button', { name: 'Discard this attempt' })).toBeOnTheScreen();
  });
});
