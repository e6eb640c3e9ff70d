import path from 'node:path';

import { deviation, mean } from 'd3-array';

import type { EssayCriterion } from '@/domain/writing/essayGrade';
import {
  createProfile,
  type EssayFeatures,
  type EssayTarget,
  type FeatureSpace,
  type Regression,
  type SparseVector,
} from '@/functions/src/writing/engine/essay/EssayModel';

import { readJsonLines } from '../readDataFile';
import { fitRidge, multiplyRows } from './fitRidge';

export interface RatedEssay {
  text: string;
  prompt: string;
  score: number;
  traits: Record<EssayCriterion, number>;
}

const MIN_PATTERN_SHARE = 0.01;
const LANDMARK_COUNT = 300;
const MEASUREMENT_PENALTY = 1000;
const LANDMARK_PENALTY = 2.5;
const PATTERN_PENALTY = 8;
/** Predictions for unseen essays spread less than those for the training essays. */
const UNSEEN_SPREAD_RATIO = 1.08;

export function readRatedEssays(dataDirectory: string): RatedEssay[] {
  return readJsonLines(path.join(dataDirectory, 'essays.jsonl.gz'));
}

export function getRating({ score, traits }: RatedEssay, target: EssayTarget): number {
  return target === 'overall' ? score : traits[target];
}

/** For each key, the share of `documents` that contain it, if that is at least `minShare`. */
export function computeDocumentShares(documents: Iterable<string>[], minShare: number): [string, number][] {
  const counts = new Map<string, number>();
  for (const keys of documents) for (const key of new Set(keys)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts]
    .map(([key, count]): [string, number] => [key, count / documents.length])
    .filter(([, share]) => share >= minShare);
}

export function createFeatureSpace(samples: EssayFeatures[]): FeatureSpace {
  const measurements = Object.keys(samples[0]?.measurements ?? {}).map((name) => {
    const values = samples.map((sample) => sample.measurements[name]);
    return { name, mean: mean(values) ?? 0, deviation: deviation(values) ?? 0 };
  });
  const varyingMeasurements = measurements.filter((measurement) => measurement.deviation > 0);
  const landmarkInterval = Math.ceil(samples.length / LANDMARK_COUNT);
  return {
    measurements: varyingMeasurements,
    landmarks: samples
      .filter((_, index) => index % landmarkInterval === 0)
      .map((sample) => createProfile(sample, varyingMeasurements).map((value) => Number(value.toFixed(2)))),
    patterns: computeDocumentShares(
      samples.map(({ patterns }) => patterns.keys()),
      MIN_PATTERN_SHARE,
    ).map(([pattern]) => pattern),
  };
}

/** Fits `targets`, then stretches the predictions to their spread: a plain regression would never give a 1 or a 5. */
export function fitRegression(rows: SparseVector[], targets: number[], space: FeatureSpace): Regression {
  const penalties = Float64Array.from([
    ...space.measurements.map(() => MEASUREMENT_PENALTY),
    ...space.landmarks.map(() => LANDMARK_PENALTY),
    ...space.patterns.map(() => PATTERN_PENALTY),
  ]);
  const weights = fitRidge(rows, targets, penalties);
  const predictions = multiplyRows(rows, weights);
  const stretch = (UNSEEN_SPREAD_RATIO * (deviation(targets) ?? 1)) / (deviation(predictions) ?? 1);
  return {
    intercept: (mean(targets) ?? 0) - stretch * (mean(predictions) ?? 0),
    weights: Array.from(weights, (weight) => Number((weight * stretch).toFixed(5))),
  };
}
