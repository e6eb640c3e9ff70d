import type { Assessment } from '@/domain/speaking/assessment';

import { type Alignment, alignPrompt } from '../alignment/alignPrompt';
import type { PromptWord } from '../lexicon/parsePrompt';
import type { Posteriorgram } from '../Posteriorgram';
import type { AssessmentResult, ReplyResult } from '../SpeechEngine';
import { computeFraction, findMaxIndex } from '../statistics';
import {
  convertToScore,
  PHONE_RATING_RANGE,
  type RatingRange,
  SENTENCE_RATING_RANGE,
  WORD_MODE_PHONE_RATING_RANGE,
} from './calibration';
import { countSpeechFrames, type MeasuredUtterance, measureUtterance } from './measurements';
import { measureMinimalPairs } from './minimalPairs';
import { isScorable, type RatedUtterance, rateUtterance } from './rateUtterance';
import type { ScoringModel } from './ScoringModel';
import { createUnscoredWordAssessment, createWordAssessment } from './wordAssessment';
import { applyWordModeRules } from './wordMode';

/** The shortest words last about 150 ms; silence and noise yield fewer speech frames than that. */
const MIN_SPEECH_FRAME_COUNT = 5;

interface ModeSettings {
  minMatchRating: number;
  phoneRatingRange: RatingRange;
}

const SENTENCE_MODE: ModeSettings = { minMatchRating: 0.45, phoneRatingRange: PHONE_RATING_RANGE };
/** Rejects less, because one wrong phone is much of a word, and the learner should be told which it was. */
const WORD_MODE: ModeSettings = { minMatchRating: 0.2, phoneRatingRange: WORD_MODE_PHONE_RATING_RANGE };

export function hasSpeech(posteriorgram: Posteriorgram): boolean {
  return countSpeechFrames(posteriorgram) >= MIN_SPEECH_FRAME_COUNT;
}

export function scoreSentence(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  model: ScoringModel,
): AssessmentResult {
  return scoreAlignment(posteriorgram, alignPrompt(posteriorgram, prompt), model, SENTENCE_MODE);
}

/** Scores the reply whose alignment is the most probable. */
export function scoreReply(
  posteriorgram: Posteriorgram,
  replies: readonly PromptWord[][],
  model: ScoringModel,
): ReplyResult {
  const alignments = replies.map((reply) => alignPrompt(posteriorgram, reply));
  const replyIndex = findMaxIndex(alignments.map((alignment) => alignment.logScore));
  const result = scoreAlignment(posteriorgram, alignments[replyIndex] as Alignment, model, SENTENCE_MODE);
  return result.status === 'scored' ? { ...result, replyIndex } : result;
}

export function scoreWord(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  model: ScoringModel,
): AssessmentResult {
  const alignment = alignPrompt(posteriorgram, prompt);
  const result = scoreAlignment(posteriorgram, alignment, model, WORD_MODE);
  if (result.status === 'rejected') return result;
  const minimalPairs = measureMinimalPairs(posteriorgram, prompt, alignment);
  return { ...result, assessment: applyWordModeRules(result.assessment, minimalPairs) };
}

function scoreAlignment(
  posteriorgram: Posteriorgram,
  alignment: Alignment,
  model: ScoringModel,
  { minMatchRating, phoneRatingRange }: ModeSettings,
): AssessmentResult {
  if (!hasSpeech(posteriorgram)) return { status: 'rejected', reason: 'noSpeech' };
  const utterance = measureUtterance(posteriorgram, alignment);
  const ratings = rateUtterance(utterance, model);
  if (ratings.match < minMatchRating) return { status: 'rejected', reason: 'mismatch' };
  return { status: 'scored', assessment: createAssessment(utterance, ratings, phoneRatingRange) };
}

function createAssessment(
  utterance: MeasuredUtterance,
  ratings: RatedUtterance,
  phoneRatingRange: RatingRange,
): Assessment {
  const scoredWords = ratings.words.map((word) => createWordAssessment(word, phoneRatingRange));
  const completeness = Math.round(100 * computeFraction(scoredWords, (word) => word.status !== 'omitted'));
  const unusedWords = [...scoredWords];
  return {
    score: Math.min(convertToScore(ratings.total, SENTENCE_RATING_RANGE), completeness),
    accuracy: convertToScore(ratings.accuracy, SENTENCE_RATING_RANGE),
    fluency: convertToScore(ratings.fluency, SENTENCE_RATING_RANGE),
    completeness,
    words: utterance.words.flatMap((word) =>
      isScorable(word) ? unusedWords.splice(0, 1) : createUnscoredWordAssessment(word),
    ),
  };
}
