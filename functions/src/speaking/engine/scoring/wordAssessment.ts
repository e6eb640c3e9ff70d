import { PASSING_SCORE, type PhoneAssessment, type WordAssessment } from '@/domain/speaking/assessment';

import { FRAME_DURATION_MS, getUnitPhone } from '../Posteriorgram';
import { findMaxIndex } from '../statistics';
import { convertToScore, type RatingRange, WORD_RATING_RANGE } from './calibration';
import type { MeasuredPhone, MeasuredWord } from './measurements';
import type { RatedWord } from './sentenceFeatures';

/** A competing phone is reported to the learner only from this mean posterior upward. */
const MIN_HEARD_POSTERIOR = 0.35;

function describeWord({ text, startFrame, endFrame }: MeasuredWord) {
  return { text, startMs: startFrame * FRAME_DURATION_MS, endMs: endFrame * FRAME_DURATION_MS };
}

export function createUnscoredWordAssessment(word: MeasuredWord): WordAssessment {
  return { ...describeWord(word), score: null, status: 'unscored', phones: [] };
}

export function createWordAssessment(word: RatedWord, phoneRatingRange: RatingRange): WordAssessment {
  const score = convertToScore(word.rating, WORD_RATING_RANGE);
  const phones = word.phones.map((phone, index) =>
    createPhoneAssessment(phone, convertToScore(word.phoneRatings[index] ?? 0, phoneRatingRange), [
      word.phones[index - 1],
      word.phones[index + 1],
    ]),
  );
  const isOmitted = phones.every((phone) => phone.status === 'omitted');
  const failedStatus = isOmitted ? 'omitted' : 'mispronounced';
  return { ...describeWord(word), score, status: score >= PASSING_SCORE ? 'correct' : failedStatus, phones };
}

function createPhoneAssessment(
  { phone, stress, frameCount, unitPosteriors }: MeasuredPhone,
  score: number,
  neighbors: (MeasuredPhone | undefined)[],
): PhoneAssessment {
  const assessment = { phone, stress, score, heardPhone: null };
  if (frameCount === 0) return { ...assessment, score: 0, status: 'omitted' };
  if (score >= PASSING_SCORE) return { ...assessment, status: 'correct' };

  const heardPhone = getUnitPhone(findMaxIndex(unitPosteriors));
  // The alignment gives even a dropped phone one frame, which it takes from silence or from a neighbor.
  const isNeighbor = frameCount === 1 && neighbors.some((neighbor) => neighbor?.phone === heardPhone);
  if (heardPhone === null || isNeighbor) return { ...assessment, status: 'omitted' };

  const isSubstituted = heardPhone !== phone && Math.max(...unitPosteriors) >= MIN_HEARD_POSTERIOR;
  return isSubstituted
    ? { ...assessment, status: 'substituted', heardPhone }
    : { ...assessment, status: 'unclear' };
}
