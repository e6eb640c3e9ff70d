import { commonDictionary } from '@/constants/i18n/common';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { createTutorTurn, getSessionPath, type SpeakingSession } from '@/domain/speaking/session';
import { capture } from '@/tests/support/browser/capture';
import { expect, test, type Backend } from '@/tests/support/browser/fixtures';
import { FAKE_MICROPHONE, recordFixture } from '@/tests/support/browser/microphone';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { SPEAKER, writeWordList } from '@/tests/support/browser/speakingPrompts';
import {
  createLearnerTurn,
  createSpeakingSession,
  SENTENCE,
  tenseError,
} from '@/tests/support/speakingFixtures';

const SCORING = { timeout: 60_000 };
const CONTENT = { tag: '@content' };
const NIGHT_MARKET = 'I think the night market opens at five.';
const TALK_OPENING = createTutorTurn('Which sports do you play or watch?');
const TALK_REPLY = createLearnerTurn('Yesterday I go swimming with my sister.', { assessment: null });

const talk = { mode: 'free', sourceId: 'topic-sports', title: 'Sports', isFinished: false } as const;
const SESSIONS: Record<string, Partial<SpeakingSession>> = {
  repeat: {
    mode: 'repeat',
    title: NIGHT_MARKET,
    turns: [createLearnerTurn(NIGHT_MARKET, { zh: '我想夜市五點開始營業。' })],
    overallScore: 82,
  },
  roleplay: {
    mode: 'roleplay',
    sourceId: 'scenario-tea-shop',
    title: 'At the Tea Shop',
    turns: [
      createTutorTurn('Hi there! What can I get you?', '你好！想喝點什麼？'),
      createLearnerTurn(SENTENCE),
      createTutorTurn('Good choice. What size would you like?', '選得好。要什麼大小？'),
    ],
    stepName: 'size',
    isFinished: false,
    overallScore: null,
  },
  transcript: { ...talk, turns: [TALK_OPENING, TALK_REPLY], overallScore: 82 },
  talk: {
    ...talk,
    turns: [
      TALK_OPENING,
      { ...TALK_REPLY, errors: [tenseError] },
      createTutorTurn('Swimming works the whole body. How did you learn?'),
    ],
    overallScore: 82,
    durationSec: 254,
  },
};

function writeSessions(backend: Backend, uid: string) {
  const entries = Object.entries(SESSIONS).map(([id, fields]) => [
    getSessionPath(uid, id),
    createSpeakingSession({ ...fields, id, userId: uid }),
  ]);
  return backend.writeDocuments(Object.fromEntries(entries));
}

test.use(FAKE_MICROPHONE);

test('speaking modes', CONTENT, async ({ page, signIn, language }) => {
  const strings = speakingDictionary[language];
  await signIn({ subscription: 'value', profile: { speakingPassCounts: { word: 3, repeat: 2 } } });
  await page.goto('/speaking');
  await expect(page.getByText(strings.headline)).toBeVisible();
  await capture(page, 'speaking-modes');
  await page.getByRole('button', { name: new RegExp(`^${strings.modes.repeat.title},`) }).click();
  await expect(page.getByText(strings.instructions.repeat)).toBeVisible();
  await capture(page, 'speaking-repeat');
});

test('speaking word', CONTENT, async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  await writeWordList(backend);
  await signIn({ subscription: 'value', profile: { speakingPassCounts: { word: 2 } } });
  await page.goto('/speaking/word');
  await recordFixture(page, 'word', {
    language,
    whileRecording: () => capture(page, 'speaking-word-recording'),
  });
  await expect(page.getByRole('button', { name: strings.myRecording })).toBeVisible(SCORING);
  await capture(page, 'speaking-word-result');
});

test('speaking conversations', CONTENT, async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  const { uid } = await signIn({ ...SPEAKER, profile: { ...SPEAKER.profile, level: 'beginner' } });
  await writeSessions(backend, uid);
  await page.goto('/speaking/role-play');
  await expect(page.getByText(strings.yourLevel)).toBeVisible();
  await capture(page, 'speaking-scenarios');
  await page.goto('/speaking/role-play/scenario-tea-shop/roleplay');
  await expect(page.getByText(/What size/)).toBeVisible();
  await page.getByRole('checkbox', { name: strings.hint }).click();
  await capture(page, 'speaking-role-play');
  await page.goto('/speaking/free-talk');
  await expect(page.getByText(strings.chooseTopic)).toBeVisible();
  await capture(page, 'speaking-topics');
  await page.goto('/speaking/free-talk/topic-sports/transcript');
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture(page, 'speaking-talk-transcript');
  await page.goto('/speaking/free-talk/topic-sports/talk');
  await expect(page.getByText(/How did you learn/)).toBeVisible();
  await capture(page, 'speaking-talk');
});

test('speaking sessions', CONTENT, async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  const { uid } = await signIn(SPEAKER);
  await writeSessions(backend, uid);
  await page.goto('/speaking');
  await expect(page.getByText(strings.recentSessions)).toBeVisible();
  await capture(page, 'speaking-modes-unlocked');
  await page.getByRole('button', { name: NIGHT_MARKET }).click();
  await expect(page.getByRole('button', { name: strings.myRecording })).toBeVisible();
  await capture(page, 'speaking-repeat-result');
  await page.goto('/speaking/sessions/talk');
  await expect(page.getByText(strings.conversation, { exact: true })).toBeVisible();
  await capture(page, 'speaking-summary');
});

test('speaking failed recordings', async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  await writeWordList(backend);
  await signIn({ subscription: 'value' });
  await page.goto('/speaking/word');
  await recordFixture(page, 'silence', { language });
  await expect(page.getByText(strings.rejection)).toBeVisible(SCORING);
  await capture(page, 'speaking-word-unheard');
  await disruptServers(page, 'unreachable', ['functions']);
  await recordFixture(page, 'word', { language });
  await expect(page.getByRole('button', { name: strings.resend })).toBeVisible(SCORING);
  await capture(page, 'speaking-word-retry');
  await setOffline(page, true);
  await capture(page, 'speaking-word-offline');
  await page.getByRole('button', { name: strings.skip }).click();
  await capture(page, 'speaking-word-discard');
});

test('speaking in landscape', async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  const { uid } = await signIn(SPEAKER);
  await writeSessions(backend, uid);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/speaking/repeat');
  await expect(page.getByText(strings.instructions.repeat)).toBeVisible();
  await capture(page, 'speaking-repeat-landscape');
  await page.goto('/speaking/role-play/scenario-tea-shop/roleplay');
  await expect(page.getByText(/What size/)).toBeVisible();
  await capture(page, 'speaking-role-play-landscape');
});

test('speaking blocked', async ({ page, context, signIn, language }) => {
  const strings = speakingDictionary[language];
  await context.clearPermissions();
  await context.grantPermissions([]);
  await signIn({ subscription: 'value' });
  await page.goto('/speaking/word');
  await expect(page.getByText(strings.microphoneTitle)).toBeVisible();
  await capture(page, 'speaking-denied');
  await page.goto('/speaking/repeat');
  await expect(page.getByText(strings.lockedTitle(strings.modes.repeat.title))).toBeVisible();
  await capture(page, 'speaking-locked');
  await page.goto('/speaking/sessions/deleted');
  await expect(page.getByText(commonDictionary[language].errors.notFound)).toBeVisible();
  await capture(page, 'speaking-session-missing');
});

test('speaking without sentences', async ({ page, signIn, backend, language }) => {
  await backend.writeDocument('lessonContents/speaking-silent', { isPublished: true, cues: [] });
  await signIn(SPEAKER);
  await page.goto('/speaking/repeat?sourceType=lesson&sourceId=speaking-silent&cueIndex=0');
  await expect(page.getByText(speakingDictionary[language].emptyTitle)).toBeVisible();
  await capture(page, 'speaking-empty');
});

test('speaking without a subscription', async ({ page, signIn, language }) => {
  await signIn({});
  await page.goto('/speaking');
  await expect(page.getByText(tutorDictionary[language].lockedMessage)).toBeVisible();
  await capture(page, 'speaking-unsubscribed');
});

test('speaking without the server', async ({ page, signIn, language }) => {
  const strings = speakingDictionary[language];
  await signIn(SPEAKER);
  await page.goto('/speaking');
  await expect(page.getByText(strings.headline)).toBeVisible();
  await disruptServers(page, 'unresponsive', ['firestore']);
  await page.getByRole('button', { name: new RegExp(`^${strings.modes.roleplay.title},`) }).click();
  await capture(page, 'speaking-scenarios-loading');
  await setOffline(page, true);
  await page.getByRole('button', { name: commonDictionary[language].retry }).waitFor();
  await capture(page, 'speaking-scenarios-offline');
});
