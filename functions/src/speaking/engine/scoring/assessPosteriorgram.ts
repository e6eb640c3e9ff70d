import { type Assessment, PASSING_SCORE } from '@/domain/speaking/assessment';

import { type Alignment, alignPrompt } from '../alignment/alignPrompt';
import type { PromptWord } from '../lexicon/parsePrompt';
import type { Posteriorgram } from '../Posteriorgram';
import type { AssessmentResult, ReplyResult } from '../SpeechEngine';
import { computeFraction, computeMean, findMaxIndex } from '../statistics';
import { convertToScore, SENTENCE_RATING_RANGE } from './calibration';
import { countSpeechFrames, type MeasuredUtterance, measureUtterance } from './measurements';
import { isScorable, type RatedUtterance, rateUtterance } from './rateUtterance';
import type { ScoringModel } from './ScoringModel';
import { createUnscoredWordAssessment, createWordAssessment } from './wordAssessment';

/** The shortest words last about 150 ms; silence and noise yield fewer speech frames than that. */
const MIN_SPEECH_FRAME_COUNT = 5;
const MIN_MATCH_RATING = 0.45;

export function hasSpeech(posteriorgram: Posteriorgram): boolean {
  return countSpeechFrames(posteriorgram) >= MIN_SPEECH_FRAME_COUNT;
}

export function scoreSentence(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  model: ScoringModel,
): AssessmentResult {
  return scoreAlignment(posteriorgram, alignPrompt(posteriorgram, prompt), model);
}

/** Scores the reply whose alignment is the most probable. */
export function scoreReply(
  posteriorgram: Posteriorgram,
  replies: readonly PromptWord[][],
  model: ScoringModel,
): ReplyResult {
  const alignments = replies.map((reply) => alignPrompt(posteriorgram, reply));
  const replyIndex = findMaxIndex(alignments.map((alignment) => alignment.logScore));
  const result = scoreAlignment(posteriorgram, alignments[replyIndex] as Alignment, model);
  return result.status === 'scored' ? { ...result, replyIndex } : result;
}

/** Caps each word's score at that of its worst phone, because one wrong phone can make another word. */
export function scoreWord(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  model: ScoringModel,
): AssessmentResult {
  const result = scoreSentence(posteriorgram, prompt, model);
  if (result.status === 'rejected') return result;

  const words = result.assessment.words.map((word) => {
    if (word.score === null) return word;
    const score = Math.min(word.score, ...word.phones.map((phone) => phone.score));
    const status = word.status === 'correct' && score < PASSING_SCORE ? 'mispronounced' : word.status;
    return { ...word, score, status };
  });
  const scores = words.flatMap((word) => word.score ?? []);
  const accuracy = Math.round(computeMean(scores));
  return {
    status: 'scored',
    assessment: { ...result.assessment, score: Math.min(...scores), accuracy, words },
  };
}

function scoreAlignment(
  posteriorgram: Posteriorgram,
  alignment: Alignment,
  model: ScoringModel,
): AssessmentResult {
  if (!hasSpeech(posteriorgram)) return { status: 'rejected', reason: 'noSpeech' };
  const utterance = measureUtterance(posteriorgram, alignment);
  const ratings = rateUtterance(utterance, model);
  if (ratings.match < MIN_MATCH_RATING) return { status: 'rejected', reason: 'mismatch' };
  return { status: 'scored', assessment: createAssessment(utterance, ratings) };
}

function createAssessment(utterance: MeasuredUtterance, ratings: RatedUtterance): Assessment {
  const scoredWords = ratings.words.map(createWordAssessment);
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
