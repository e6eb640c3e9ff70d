import {
  type Assessment,
  PASSING_SCORE,
  type PhoneAssessment,
  type WordAssessment,
} from '@/domain/speaking/assessment';

import { computeMean, findMaxIndex } from '../statistics';
import type { MinimalPair } from './minimalPairs';

/** From this log ratio upward, the other word of a minimal pair counts as the one that was spoken. */
const MIN_LOG_RATIO = 4;

/**
 * The experts tolerate an accent in a sentence, but alone, one wrong phone can make another word.
 * So a phone fails when it loses to a minimal pair, and the worst phone caps the score.
 */
export function applyWordModeRules(assessment: Assessment, minimalPairs: MinimalPair[]): Assessment {
  const words = assessment.words.map((word, wordIndex) => {
    const phones = word.phones.map((phone, phoneIndex) =>
      applyMinimalPairs(
        phone,
        minimalPairs.filter((pair) => pair.wordIndex === wordIndex && pair.phoneIndex === phoneIndex),
      ),
    );
    return capAtWorstPhone({ ...word, phones });
  });
  const scores = words.flatMap((word) => word.score ?? []);
  return { ...assessment, score: Math.min(...scores), accuracy: Math.round(computeMean(scores)), words };
}

function applyMinimalPairs(phone: PhoneAssessment, pairs: MinimalPair[]): PhoneAssessment {
  const bestPair = pairs[findMaxIndex(pairs.map((pair) => pair.logRatio))];
  if (phone.status !== 'correct' || !bestPair || bestPair.logRatio < MIN_LOG_RATIO) return phone;
  const score = Math.round(((PASSING_SCORE - 1) * MIN_LOG_RATIO) / bestPair.logRatio);
  return { ...phone, score, status: 'substituted', heardPhone: bestPair.otherPhone };
}

function capAtWorstPhone(word: WordAssessment): WordAssessment {
  if (word.score === null) return word;
  const score = Math.min(word.score, ...word.phones.map((phone) => phone.score));
  const status = word.status === 'correct' && score < PASSING_SCORE ? 'mispronounced' : word.status;
  return { ...word, score, status };
}
