import {
  type Assessment,
  PASSING_SCORE,
  type PhoneAssessment,
  type WordAssessment,
} from '@/domain/speaking/assessment';

import { computeMean, findMaxIndex } from '../statistics';
import type { MinimalPair } from './minimalPairs';

/** The log ratio above which the other word of a minimal pair counts as the one that was spoken. */
const LOG_RATIO_MARGINS: Record<MinimalPair['kind'], number> = {
  // The model heard exactly the other word, so any advantage decides.
  recognized: 0,
  omission: 3,
  confusion: 6,
  innerInsertion: 6,
  // A breath, or the release of a stop, resembles a phone.
  edgeInsertion: 12,
};
/** A phone's score halves when a minimal pair exceeds its margin by this log ratio. */
const HALF_SCORE_LOG_RATIO = 6;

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
  const excesses = pairs.map(({ kind, logRatio }) => logRatio - LOG_RATIO_MARGINS[kind]);
  const bestPair = pairs[findMaxIndex(excesses)];
  const excess = Math.max(...excesses);
  if (phone.status !== 'correct' || !bestPair || excess <= 0) return phone;
  const score = Math.round((PASSING_SCORE - 1) / (1 + excess / HALF_SCORE_LOG_RATIO));
  return { ...phone, score, ...describeEdit(bestPair) };
}

function describeEdit({ kind, otherPhone }: MinimalPair): Partial<PhoneAssessment> {
  switch (kind) {
    case 'omission':
      return { status: 'omitted' };
    case 'recognized':
    case 'confusion':
      return { status: 'substituted', heardPhone: otherPhone };
    case 'innerInsertion':
    case 'edgeInsertion':
      return { status: 'unclear', addedPhone: otherPhone };
  }
}

function capAtWorstPhone(word: WordAssessment): WordAssessment {
  if (word.score === null) return word;
  const score = Math.min(word.score, ...word.phones.map((phone) => phone.score));
  const status = word.status === 'correct' && score < PASSING_SCORE ? 'mispronounced' : word.status;
  return { ...word, score, status };
}
