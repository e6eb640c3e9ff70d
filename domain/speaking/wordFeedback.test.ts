import { createAssessment, createLearnerTurn, createSpeakingSession } from '@/tests/support/speakingFixtures';

import { SOUND_TIPS } from './soundTips';
import { createPronunciationCards, findWeakestWordIndex, rateWord } from './wordFeedback';

test('the weakest word is the mispronounced one', () => {
  expect(findWeakestWordIndex(createAssessment('I think so', 80).words)).toBe(1);
});

test('a sentence said correctly has no weakest word', () => {
  expect(findWeakestWordIndex(createAssessment('I hope so', 95).words)).toBeNull();
});

test('a word that passed with one wrong sound is close', () => {
  expect(rateWord({ ...createAssessment('think', 80).words[0]!, status: 'correct' })).toBe('close');
});

test('a mispronounced word becomes a card with its KK, its tip and its sentence', () => {
  const session = createSpeakingSession({ mode: 'repeat', turns: [createLearnerTurn('I think so')] });
  expect(createPronunciationCards(session)).toMatchObject([
    { content: { term: 'think', kk: 'θɪŋk', tip: SOUND_TIPS.TH }, sentence: { en: 'I think so' } },
  ]);
});
