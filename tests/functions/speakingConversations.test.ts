import type { Account } from '@/dev/accounts/createAccount';
import { CLOSING_LINES } from '@/domain/speaking/dialogue/tutorLines';
import { MAX_TALK_MS } from '@/domain/speaking/freeTalk';
import { listLearnerTurns } from '@/domain/speaking/session';
import {
  confirmTranscriptCallable,
  scoreReplyCallable,
  transcribeTalkCallable,
} from '@/domain/speaking/speakingCallables';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { MINUTE_MS } from '@/domain/time/duration';
import { scenario, SENTENCE, topic } from '@/tests/support/speakingFixtures';
import {
  createRecordingRequest,
  getSession,
  setUpSpeaking,
  SILENCE_BASE64,
} from '@/tests/support/speech/setUpSpeaking';

const backend = setUpSpeaking();
const sessionId = 'session-1';

// Noon in Taiwan, so that no talk runs into the next day's quota.
beforeEach(() => backend.setNow(Date.parse('2030-03-01T12:00:00+08:00')));

describe('role-play', () => {
  function reply(user: Account, stepName: string, overrides: object = {}) {
    const request = { ...createRecordingRequest('sentence', scenario.id), sessionId, stepName, ...overrides };
    return backend.call(scoreReplyCallable, request, user);
  }

  test("records the recognized reply between the character's lines", async () => {
    const { turns } = getSession(await reply(await backend.createSpeaker(), 'step-0'));
    expect(turns.map(({ text }) => text)).toEqual(['Line 0.', SENTENCE, 'Line 1.']);
  });

  test('counts toward Free talk only when it is finished', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { repeat: 3 } });
    await reply(user, 'step-0');
    expect(await backend.readPassCounts(user)).toEqual({ repeat: 3 });
    await reply(user, 'step-1');
    expect(await backend.readPassCounts(user)).toEqual({ repeat: 3, roleplay: 1 });
  });

  test("can be finished on the day's last unit", async () => {
    const user = await backend.createSpeaker();
    await backend.writeUsageCount(user, DAILY_AI_LIMITS.value - 1);
    await reply(user, 'step-0');
    expect(getSession(await reply(user, 'step-1')).isFinished).toBe(true);
    expect(await backend.readUsageCount(user)).toBe(DAILY_AI_LIMITS.value);
  });

  test('does not start on silence', async () => {
    const user = await backend.createSpeaker();
    await reply(user, 'step-0', { audioBase64: SILENCE_BASE64 });
    expect(await backend.readUsageCount(user)).toBe(0);
  });

  test('refuses to skip a step', async () => {
    await expect(reply(await backend.createSpeaker(), 'step-1')).rejects.toMatchObject({ code: 'conflict' });
  });

  test('refuses a reply after the ending', async () => {
    const user = await backend.createSpeaker();
    await reply(user, 'step-0');
    await reply(user, 'step-1');
    await expect(reply(user, 'step-0')).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('free talk', () => {
  async function speak(user: Account, turnId: string) {
    const request = { ...createRecordingRequest('freeTalk', topic.id), sessionId, turnId };
    return getSession(await backend.call(transcribeTalkCallable, request, user));
  }

  function confirm(user: Account, turnId: string, text: string) {
    return backend.call(confirmTranscriptCallable, { sessionId, turnId, text }, user);
  }

  async function startTalk(): Promise<Account> {
    const user = await backend.createSpeaker();
    await speak(user, 'first');
    return user;
  }

  test('is locked until three role-plays have passed', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { roleplay: 2 } });
    await expect(speak(user, 'first')).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('gives a transcript neither feedback nor a reply until it is confirmed', async () => {
    const { turns } = await speak(await backend.createSpeaker(), 'first');
    expect(turns).toMatchObject([
      { text: topic.opening },
      { text: expect.stringContaining('basketball'), errors: [] },
    ]);
  });

  test('replies to the corrected text', async () => {
    const { turns } = await confirm(await startTalk(), 'first', 'I love my old skates.');
    expect(turns.at(-1)?.text).toContain('What do you like most about your old skates?');
  });

  test('marks grammar, and not punctuation or capitals', async () => {
    const { turns } = await confirm(await startTalk(), 'first', 'yesterday i go to the park');
    expect(listLearnerTurns(turns)[0]?.errors).toMatchObject([{ original: 'go', fix: 'went' }]);
  });

  test('replies once to a repeated confirmation', async () => {
    const user = await startTalk();
    const session = await confirm(user, 'first', 'I play golf every day.');
    expect(await confirm(user, 'first', 'I play golf every day.')).toEqual(session);
  });

  test.each(['  ', '我喜歡籃球'])('refuses to confirm "%s"', async (text) => {
    await expect(confirm(await backend.createSpeaker(), 'first', text)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test("cannot confirm another user's turn", async () => {
    await startTalk();
    await expect(confirm(await backend.createSpeaker(), 'first', 'Hello.')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('replaces an unconfirmed turn and its audio with a new recording, on the same unit', async () => {
    const user = await startTalk();
    expect(listLearnerTurns((await speak(user, 'second')).turns)).toMatchObject([{ id: 'second' }]);
    expect(backend.countRecordings(user)).toBe(1);
    expect(await backend.readUsageCount(user)).toBe(1);
  });

  test('refuses a recording after 10 minutes', async () => {
    const user = await startTalk();
    backend.setNow(backend.getNow() + MAX_TALK_MS + MINUTE_MS);
    await expect(speak(user, 'second')).rejects.toMatchObject({ code: 'conflict' });
  });

  test('closes the talk when a transcript is confirmed after 10 minutes', async () => {
    const user = await startTalk();
    backend.setNow(backend.getNow() + MAX_TALK_MS);
    const { turns, isFinished } = await confirm(user, 'first', 'I play basketball.');
    expect([turns.at(-1)?.text, isFinished]).toEqual([CLOSING_LINES.limit, true]);
  });
});
