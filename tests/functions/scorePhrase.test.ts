import { readFileSync } from 'node:fs';

import type { Account } from '@/dev/accounts/createAccount';
import { speechFixtures } from '@/dev/speech/speechFixtures';
import { getMediaUrlCallable } from '@/domain/media/getMediaUrlCallable';
import { getSessionPath, listLearnerTurns } from '@/domain/speaking/session';
import { deleteSpeakingSessionCallable, scorePhraseCallable } from '@/domain/speaking/speakingCallables';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { SENTENCE, sentenceSet } from '@/tests/support/speakingFixtures';
import { createTone, createWave } from '@/tests/support/speech/createWave';
import {
  createRecordingRequest,
  getSession,
  setUpSpeaking,
  SILENCE_BASE64,
} from '@/tests/support/speech/setUpSpeaking';

const backend = setUpSpeaking();

function createRequest(overrides: object = {}) {
  return {
    ...createRecordingRequest('sentence', sentenceSet.id),
    sourceType: 'sentenceSet' as const,
    text: SENTENCE,
    ...overrides,
  };
}

function score(user: Account, request = createRequest()) {
  return backend.call(scorePhraseCallable, request, user);
}

describe('a scored recording', () => {
  test('is stored as a session with a score for each word', async () => {
    const user = await backend.createSpeaker();
    const session = getSession(await score(user));
    expect(await backend.readDocument(getSessionPath(user.uid, session.id))).toMatchObject(session);
    expect(listLearnerTurns(session.turns)[0]?.assessment?.words).toHaveLength(9);
  });

  test('takes one quota unit', async () => {
    const user = await backend.createSpeaker();
    await score(user);
    expect(await backend.readUsageCount(user)).toBe(1);
  });

  test('counts toward the next mode if it passes', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { word: 2 } });
    await score(
      user,
      createRequest({ ...createRecordingRequest('word', 'issue-1'), sourceType: 'issue', text: 'think' }),
    );
    expect(await backend.readPassCounts(user)).toEqual({ word: 3 });
  });

  test('can be played by its owner only', async () => {
    const [owner, otherUser] = await Promise.all([backend.createSpeaker(), backend.createSpeaker()]);
    const keys = listLearnerTurns(getSession(await score(owner)).turns).map(({ audioKey }) => audioKey);
    const [ownerResponse, otherResponse] = await Promise.all(
      [owner, otherUser].map((user) => backend.call(getMediaUrlCallable, { keys }, user)),
    );
    expect(ownerResponse?.grants[0]?.status).toBe('granted');
    expect(otherResponse?.grants[0]?.status).not.toBe('granted');
  });

  test('is charged, counted and stored once however often its request is sent', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { word: 3 } });
    const request = createRequest();
    const [firstResult] = await Promise.all([score(user, request), score(user, request)]);
    expect(await score(user, request)).toEqual(firstResult);
    expect(await backend.readUsageCount(user)).toBe(1);
    expect(await backend.readPassCounts(user)).toEqual({ word: 3, repeat: 1 });
    expect(backend.countRecordings(user)).toBe(1);
  });
});

test.each([
  ['silence', SILENCE_BASE64, 'noSpeech'],
  ['another sentence', createRecordingRequest('freeTalk', '').audioBase64, 'mismatch'],
])('%s is rejected, costs nothing and is not stored', async (_description, audioBase64, reason) => {
  const user = await backend.createSpeaker();
  expect(await score(user, createRequest({ audioBase64 }))).toEqual({ status: 'rejected', reason });
  expect(await backend.readUsageCount(user)).toBe(0);
  expect(backend.countRecordings(user)).toBe(0);
});

test.each([
  ['an empty file', Buffer.alloc(0), /empty/],
  ['a file that is not WAV', Buffer.from('ID3 this is an MP3 file'), /not a WAV/],
  ['a truncated file', readFileSync(speechFixtures.sentence.audioPath).subarray(0, 50_000), /truncated/],
  ['a recording of 62 s', Buffer.from(createWave([createTone(220, 62)])), /expected 1 to 60 s/],
])('refuses %s with the cause', async (_description, bytes, expectedMessage) => {
  const request = createRequest({ audioBase64: bytes.toString('base64') });
  await expect(score(await backend.createSpeaker(), request)).rejects.toMatchObject({
    code: 'invalidInput',
    message: expect.stringMatching(expectedMessage),
  });
});

describe('access', () => {
  test('needs a subscription', async () => {
    const user = await backend.createUser({
      subscription: 'expired',
      profile: { speakingPassCounts: { word: 3 } },
    });
    await expect(score(user)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('needs the mode to be unlocked', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { word: 2 } });
    await expect(score(user)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('gives the last unit to one of two recordings, and keeps no audio of the other', async () => {
    const user = await backend.createSpeaker();
    await backend.writeUsageCount(user, DAILY_AI_LIMITS.value - 1);
    const results = await Promise.allSettled([score(user), score(user)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'quotaExceeded' } },
    ]);
    expect(backend.countRecordings(user)).toBe(1);
  });
});

describe('the sentence lookup', () => {
  const cues = [{ startSec: 0, endSec: 3, en: SENTENCE, zh: '請給我一杯綠茶。' }];
  beforeAll(() =>
    backend.writeDocuments({
      'lessonContents/published': { isPublished: true, cues },
      'lessonContents/withdrawn': { isPublished: false, cues },
    }),
  );

  test("finds a lesson's sentence and its translation", async () => {
    const result = await score(
      await backend.createSpeaker(),
      createRequest({ sourceType: 'lesson', sourceId: 'published' }),
    );
    expect(getSession(result)).toMatchObject({ mode: 'repeat', turns: [{ zh: '請給我一杯綠茶。' }] });
  });

  test.each([
    ['text that the lesson lacks', { sourceType: 'lesson', sourceId: 'published', text: 'Yes.' }],
    ['a withdrawn lesson', { sourceType: 'lesson', sourceId: 'withdrawn' }],
    ['a prompt of another kind', { sourceId: 'topic-1' }],
  ])('refuses %s', async (_description, overrides) => {
    await expect(score(await backend.createSpeaker(), createRequest(overrides))).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('deleteSpeakingSession', () => {
  test('deletes that session and its audio, also after the subscription has ended', async () => {
    const user = await backend.createSpeaker();
    const session = getSession(await score(user));
    await score(user);
    await backend.setSubscription(user.uid, 'expired');
    await backend.call(deleteSpeakingSessionCallable, { sessionId: session.id }, user);
    expect(await backend.listDocuments(`users/${user.uid}/speakingSessions`)).toHaveLength(1);
    expect(backend.countRecordings(user)).toBe(1);
  });

  test('deletes the reports that quote that session', async () => {
    const user = await backend.createSpeaker();
    const sessionId = getSession(await score(user)).id;
    const target = { type: 'tutorFeedback', feature: 'speaking', recordId: sessionId };
    await backend.writeDocument(`errorReports/${sessionId}`, { userId: user.uid, target });
    await backend.call(deleteSpeakingSessionCallable, { sessionId }, user);
    expect(await backend.listDocuments('errorReports')).not.toContainEqual(
      expect.objectContaining({ target }),
    );
  });

  test('neither refunds quota nor lowers the unlock count', async () => {
    const user = await backend.createSpeaker({ speakingPassCounts: { word: 3 } });
    await backend.call(deleteSpeakingSessionCallable, { sessionId: getSession(await score(user)).id }, user);
    expect(await backend.readUsageCount(user)).toBe(1);
    expect(await backend.readPassCounts(user)).toEqual({ word: 3, repeat: 1 });
  });
});
