import { speakingDictionary } from '@/constants/i18n/speaking';
import { createTutorTurn } from '@/domain/speaking/session';
import { capture } from '@/tests/support/browser/capture';
import { expect, test } from '@/tests/support/browser/fixtures';
import { FAKE_MICROPHONE, recordFixture } from '@/tests/support/browser/microphone';
import { disruptServers, setOffline } from '@/tests/support/browser/network';
import { SPEAKER, writeWordList } from '@/tests/support/browser/speakingPrompts';
import { createLearnerTurn, createSpeakingSession, tenseError } from '@/tests/support/speakingFixtures';

const SCORING = { timeout: 60_000 };

test.use(FAKE_MICROPHONE);

test('speaking modes', { tag: '@content' }, async ({ page, signIn, language }) => {
  const strings = speakingDictionary[language];
  await signIn({ subscription: 'value', profile: { speakingPassCounts: { word: 3, repeat: 2 } } });
  await page.goto('/speaking');
  await expect(page.getByText(strings.headline)).toBeVisible();
  await capture(page, 'speaking-modes');
  await page.getByRole('button', { name: new RegExp(`^${strings.modes.repeat.title},`) }).click();
  await expect(page.getByText(strings.instructions.repeat)).toBeVisible();
  await capture(page, 'speaking-repeat');
});

test('speaking word', async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  await writeWordList(backend);
  await signIn({ subscription: 'value', profile: { speakingPassCounts: { word: 2 } } });
  await page.goto('/speaking/word');
  await recordFixture(page, 'silence', { language });
  await expect(page.getByText(strings.rejection)).toBeVisible(SCORING);
  await capture(page, 'speaking-word-unheard');
  await recordFixture(page, 'word', { language });
  await expect(page.getByRole('button', { name: strings.myRecording })).toBeVisible(SCORING);
  await capture(page, 'speaking-word-result');
  await disruptServers(page, 'unreachable', ['functions']);
  await recordFixture(page, 'word', {
    language,
    whileRecording: () => capture(page, 'speaking-word-recording'),
  });
  await expect(page.getByRole('button', { name: strings.resend })).toBeVisible(SCORING);
  await capture(page, 'speaking-word-retry');
  await setOffline(page, true);
  await capture(page, 'speaking-word-offline');
});

test('speaking states', async ({ page, context, signIn, language }) => {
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
});

test('speaking role-play', async ({ page, signIn, language }) => {
  await signIn({ ...SPEAKER, profile: { ...SPEAKER.profile, level: 'beginner' } });
  await page.goto('/speaking/role-play');
  const row = page.getByRole('button', { name: /At the Tea Shop/ });
  await expect(row).toBeVisible();
  await capture(page, 'speaking-scenarios');
  await row.click();
  await page.getByRole('checkbox', { name: speakingDictionary[language].hint }).click();
  await capture(page, 'speaking-role-play-start');
  await recordFixture(page, 'sentence', { language });
  await expect(page.getByText(/What size/)).toBeVisible(SCORING);
  await capture(page, 'speaking-role-play');
});

test('speaking free talk', async ({ page, signIn, language }) => {
  const strings = speakingDictionary[language];
  await signIn(SPEAKER);
  await page.goto('/speaking/free-talk');
  const card = page.getByRole('button', { name: /Sports/ });
  await expect(card).toBeVisible();
  await capture(page, 'speaking-topics');
  await card.click();
  await recordFixture(page, 'freeTalk', { language });
  await expect(page.getByRole('textbox')).toBeVisible(SCORING);
  await capture(page, 'speaking-talk-transcript');
  await page.getByRole('textbox').fill('Yesterday I play basketball with my friends.');
  await page.getByRole('button', { name: strings.confirmTranscript }).click();
  await expect(page.getByText(/fast game/)).toBeVisible(SCORING);
  await capture(page, 'speaking-talk');
});

test('speaking sessions', { tag: '@content' }, async ({ page, signIn, backend, language }) => {
  const strings = speakingDictionary[language];
  const { uid } = await signIn(SPEAKER);
  const sentenceTurn = createLearnerTurn('I think the night market opens at five.', {
    zh: '我想夜市五點開始營業。',
  });
  const talkTurns = [
    createTutorTurn('Which sports do you play or watch?'),
    createLearnerTurn('Yesterday I go swimming with my sister.', { assessment: null, errors: [tenseError] }),
    createTutorTurn('Swimming works the whole body. How did you learn?'),
  ];
  await backend.writeDocuments({
    [`users/${uid}/speakingSessions/repeat`]: createSpeakingSession({
      mode: 'repeat',
      turns: [sentenceTurn],
    }),
    [`users/${uid}/speakingSessions/talk`]: createSpeakingSession({
      mode: 'free',
      title: 'Sports',
      turns: talkTurns,
      overallScore: 82,
      durationSec: 254,
    }),
  });
  await page.goto('/speaking/sessions/repeat');
  await expect(page.getByRole('button', { name: strings.myRecording })).toBeVisible();
  await capture(page, 'speaking-repeat-result');
  await page.goto('/speaking/sessions/talk');
  await expect(page.getByText(strings.conversation, { exact: true })).toBeVisible();
  await capture(page, 'speaking-summary');
});
