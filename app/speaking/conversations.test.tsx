import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { MAX_TALK_MS } from '@/domain/speaking/freeTalk';
import { createTutorTurn, getSessionPath, type SpeakingSession } from '@/domain/speaking/session';
import {
  confirmTranscriptCallable,
  scoreReplyCallable,
  transcribeTalkCallable,
} from '@/domain/speaking/speakingCallables';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { pressButton } from '@/tests/support/openLesson';
import { renderApp } from '@/tests/support/renderApp';
import { createLearnerTurn, scenario, SENTENCE, tenseError, topic } from '@/tests/support/speakingFixtures';
import {
  createScoredResult,
  createSpeakingServices,
  recordSpeech,
  resetMicrophone,
} from '@/tests/support/speakingScreens';

const SESSION_PATH = `users/${TEST_UID}/speakingSessions/session-1`;

beforeEach(resetMicrophone);

describe('role-play', () => {
  const started: Partial<SpeakingSession> = {
    mode: 'roleplay',
    sourceId: scenario.id,
    title: scenario.title,
    turns: [createTutorTurn('Line 0.'), createLearnerTurn(SENTENCE), createTutorTurn('Line 1.')],
    stepName: 'step-1',
    isFinished: false,
    overallScore: null,
  };
  const startedDocuments = { [SESSION_PATH]: createScoredResult(started).session };

  async function openScenario(services = createSpeakingServices()) {
    const rendered = await renderApp('/speaking/role-play', services);
    await pressButton(/Ordering Tea/);
    return rendered;
  }

  test('a scored reply brings the next line', async () => {
    const { services } = await openScenario();
    services.handleCallable(scoreReplyCallable, ({ sessionId }) =>
      createScoredResult({ ...started, id: sessionId }),
    );
    await recordSpeech();
    expect(await screen.findByText('Line 1.')).toBeVisible();
  });

  test('a reply that was stored needs no retry when its response is lost', async () => {
    const { services } = await openScenario();
    services.handleCallable(scoreReplyCallable, ({ sessionId, turnId }) => {
      const turns = [createLearnerTurn(SENTENCE, { id: turnId }), createTutorTurn('Line 1.')];
      const { session } = createScoredResult({ ...started, id: sessionId, turns });
      services.database.set(getSessionPath(TEST_UID, sessionId), session);
      throw new AppError('timeout', 'No response.');
    });
    await recordSpeech();
    await screen.findByText('Line 1.');
    await screen.findByText('Tap to speak');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('shows the hint on request', async () => {
    const { user } = await openScenario();
    await user.press(await screen.findByRole('checkbox', { name: 'Hint' }));
    expect(screen.getByText('點餐用 I would like。')).toBeVisible();
  });

  test('translates a line on request', async () => {
    await openScenario();
    await pressButton(/Show Chinese/);
    expect(screen.getByText('第 0 句。')).toBeVisible();
  });

  test('an unfinished session continues at its step, also at the daily limit', async () => {
    const usagePath = `users/${TEST_UID}/aiUsage/${getTaipeiDate(Date.now())}`;
    const services = createSpeakingServices({
      documents: { ...startedDocuments, [usagePath]: { count: DAILY_AI_LIMITS.smart } },
    });
    const scoreReply = services.handleCallable(scoreReplyCallable, () => createScoredResult(started));
    await renderApp('/speaking/sessions/session-1', services);
    await pressButton('Continue');
    await recordSpeech();
    expect(scoreReply).toHaveBeenCalledWith(
      expect.objectContaining({ sessionId: 'session-1', stepName: 'step-1' }),
    );
  });

  test('the ending leads to the summary', async () => {
    const services = createSpeakingServices({ documents: startedDocuments });
    services.handleCallable(scoreReplyCallable, () =>
      createScoredResult({ ...started, stepName: null, isFinished: true, overallScore: 93 }),
    );
    await renderApp('/speaking/role-play/scenario-1/session-1', services);
    await recordSpeech();
    await pressButton('See summary');
    expect(await screen.findByText('Excellent!')).toBeVisible();
  });
});

describe('free talk', () => {
  const opening = createTutorTurn(topic.opening);
  const heardTurn = createLearnerTurn('Yesterday eye go swimming.', { assessment: null });
  const unconfirmed: Partial<SpeakingSession> = {
    mode: 'free',
    sourceId: topic.id,
    title: topic.title,
    turns: [opening, heardTurn],
    isFinished: false,
  };
  const confirmedTurns = [
    opening,
    { ...heardTurn, text: 'Yesterday I go swimming.', errors: [tenseError] },
    createTutorTurn('How did you learn?'),
  ];

  async function openTalk(overrides: Partial<SpeakingSession> = {}) {
    const { session } = createScoredResult({ ...unconfirmed, ...overrides });
    const services = createSpeakingServices({ documents: { [SESSION_PATH]: session } });
    const confirmTranscript = services.handleCallable(confirmTranscriptCallable, () => ({
      ...session,
      turns: confirmedTurns,
    }));
    await renderApp('/speaking/free-talk/topic-1/session-1', services);
    return confirmTranscript;
  }

  async function typeTranscript(text: string) {
    fireEvent.changeText(await screen.findByLabelText('What we heard'), text);
  }

  test('a recording comes back as a transcript to confirm', async () => {
    const { services } = await renderApp('/speaking/free-talk', createSpeakingServices());
    services.handleCallable(transcribeTalkCallable, ({ sessionId }) =>
      createScoredResult({ ...unconfirmed, id: sessionId }),
    );
    await pressButton(/Sports/);
    await recordSpeech();
    expect(await screen.findByDisplayValue(heardTurn.text)).toBeVisible();
  });

  test('the corrected text gets grammar feedback and a reply', async () => {
    const confirmTranscript = await openTalk();
    await typeTranscript('Yesterday I go swimming.');
    await pressButton('Confirm');
    expect(await screen.findByText('How did you learn?')).toBeVisible();
    expect(screen.getByLabelText('Change go to went')).toBeVisible();
    expect(confirmTranscript).toHaveBeenCalledWith(
      expect.objectContaining({ text: 'Yesterday I go swimming.' }),
    );
  });

  test('text without English cannot be confirmed', async () => {
    await openTalk();
    await typeTranscript('我去游泳');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('a failed confirmation keeps the corrections', async () => {
    const confirmTranscript = await openTalk();
    confirmTranscript.mockImplementation(() =>
      Promise.reject(new AppError('unknown', 'The function failed.')),
    );
    await typeTranscript('I swam.');
    await pressButton('Confirm');
    await screen.findByText(/went wrong/);
    expect(screen.getByDisplayValue('I swam.')).toBeVisible();
  });

  test('a transcript can be recorded again', async () => {
    await openTalk();
    await pressButton('Record again');
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('the corrections outlast a cancelled new recording', async () => {
    await openTalk();
    await typeTranscript('I swam.');
    await pressButton('Record again');
    await pressButton('Cancel');
    expect(screen.getByDisplayValue('I swam.')).toBeVisible();
  });

  test('leaving with unconfirmed corrections asks first', async () => {
    await openTalk();
    await typeTranscript('I swam.');
    await pressButton('Back');
    expect(await screen.findByText('Discard your corrections?')).toBeVisible();
  });

  test('after 10 minutes the summary replaces the microphone', async () => {
    await openTalk({ turns: confirmedTurns, createdAt: Date.now() - 2 * MAX_TALK_MS });
    expect(await screen.findByRole('button', { name: 'See summary' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
  });
});
