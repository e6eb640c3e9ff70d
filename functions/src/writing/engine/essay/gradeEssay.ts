import { MAX_BAND, type EssayCriterion, type EssayGrade } from '@/domain/writing/essayGrade';

import type { EnglishModel } from '../model/loadEnglishModel';
import { analyzeEssay } from './analyzeEssay';
import { countPatterns } from './countPatterns';
import { measureEssay } from './essayFeatures';
import {
  createFeatureVector,
  MAX_SCORE,
  MIN_SCORE,
  predictScore,
  type EssayModel,
  type EssayTarget,
} from './EssayModel';
import { findBandCap } from './findBandCap';
import { writeStructureNotes } from './structureNotes';
import { suggestVocabulary } from './suggestVocabulary';

export interface EssayInput {
  text: string;
  /** Empty for a free topic. */
  prompt: string;
  /** English words that an answer to the prompt is likely to use. */
  topicKeywords?: readonly string[];
}

/** The corpus score that maps to band 2. */
const CAPPED_SCORE = 1.8;

/** Maps a corpus score of 1 to 5 linearly to the band scale of 1 to 6, without rounding. */
export function convertToBandScale(score: number): number {
  return 1 + ((score - MIN_SCORE) * (MAX_BAND - 1)) / (MAX_SCORE - MIN_SCORE);
}

export function gradeEssay(
  { text, prompt, topicKeywords = [] }: EssayInput,
  model: EnglishModel,
  essayModel: EssayModel,
): EssayGrade {
  const essay = analyzeEssay(text, model);
  const topic = { prompt, keywords: topicKeywords };
  const cap = findBandCap({ text, topic, essay, statistics: essayModel }, model);
  const vector = createFeatureVector(
    { measurements: measureEssay(essay, model), patterns: countPatterns(essay, model) },
    essayModel,
  );

  const computeScore = (target: EssayTarget) => {
    // The language of an off-topic essay is still what the criteria say it is.
    const isCapped = cap !== null && (target === 'overall' || cap.cause !== 'offTopic');
    return Math.min(
      predictScore(vector, essayModel.regressions[target]),
      isCapped ? CAPPED_SCORE : MAX_SCORE,
    );
  };
  const rateCriterion = (criterion: EssayCriterion) =>
    Math.round(convertToBandScale(computeScore(criterion)) * 10) / 10;
  const score = computeScore('overall');

  return {
    band: Math.round(convertToBandScale(score)),
    score,
    feedback: {
      errors: essay.errors,
      vocab: suggestVocabulary(text, essay, model),
      structure: writeStructureNotes(essay, cap !== null),
      criteria: {
        cohesion: rateCriterion('cohesion'),
        syntax: rateCriterion('syntax'),
        grammar: rateCriterion('grammar'),
        vocabulary: rateCriterion('vocabulary'),
      },
      cap,
    },
  };
}
