import { ESSAY_CRITERIA } from '@/domain/writing/essayGrade';

import type { Features } from './essayFeatures';
import type { TopicStatistics } from './topicRelevance';

export const ESSAY_TARGETS = ['overall', ...ESSAY_CRITERIA] as const;
export type EssayTarget = (typeof ESSAY_TARGETS)[number];

export const MIN_SCORE = 1;
export const MAX_SCORE = 5;
const MAX_STANDARD_SCORE = 3.5;
/** How fast the similarity to a landmark falls with the mean squared difference of the standard scores. */
const LANDMARK_DECAY = 0.6;

export interface Measurement {
  name: string;
  mean: number;
  deviation: number;
}

export interface FeatureSpace {
  measurements: Measurement[];
  /** The profiles of some training essays. Similarities to them let a linear model combine measurements. */
  landmarks: number[][];
  patterns: string[];
}

export interface Regression {
  intercept: number;
  /** One weight for each measurement, then for each landmark, then for each pattern. */
  weights: number[];
}

export interface EssayModel extends FeatureSpace, TopicStatistics {
  regressions: Record<EssayTarget, Regression>;
}

export interface EssayFeatures {
  measurements: Features;
  patterns: ReadonlyMap<string, number>;
}

export interface SparseVector {
  indexes: number[];
  values: number[];
}

function listStandardScores(features: EssayFeatures, measurements: Measurement[]): number[] {
  return measurements.map(({ name, mean, deviation }) => {
    const standardScore = ((features.measurements[name] ?? mean) - mean) / deviation;
    // Clamping keeps one unusual measurement from deciding the score.
    return Math.max(-MAX_STANDARD_SCORE, Math.min(MAX_STANDARD_SCORE, standardScore));
  });
}

/** The standard scores without those of single rules, which are too sparse to measure a distance. */
export function createProfile(features: EssayFeatures, measurements: Measurement[]): number[] {
  return listStandardScores(
    features,
    measurements.filter(({ name }) => !name.startsWith('rule:')),
  );
}

function computeSimilarity(profile: number[], landmark: number[]): number {
  const squaredDistance = profile.reduce(
    (total, value, axis) => total + (value - (landmark[axis] ?? 0)) ** 2,
    0,
  );
  return Math.exp((-LANDMARK_DECAY * squaredDistance) / profile.length);
}

export function createFeatureVector(
  features: EssayFeatures,
  { measurements, landmarks, patterns }: FeatureSpace,
): SparseVector {
  const profile = createProfile(features, measurements);
  const values = [
    ...listStandardScores(features, measurements),
    ...landmarks.map((landmark) => computeSimilarity(profile, landmark)),
  ];
  const indexes = [...values.keys()];
  patterns.forEach((pattern, index) => {
    const value = features.patterns.get(pattern);
    if (value === undefined) return;
    indexes.push(measurements.length + landmarks.length + index);
    values.push(value);
  });
  return { indexes, values };
}

export function computeWeightedSum({ indexes, values }: SparseVector, weights: ArrayLike<number>): number {
  let total = 0;
  for (let entry = 0; entry < indexes.length; entry += 1) {
    total += (values[entry] ?? 0) * (weights[indexes[entry] ?? 0] ?? 0);
  }
  return total;
}

export function predictScore(vector: SparseVector, { intercept, weights }: Regression): number {
  return Math.max(MIN_SCORE, Math.min(MAX_SCORE, intercept + computeWeightedSum(vector, weights)));
}
