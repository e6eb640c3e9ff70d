import {
  createFeatureVector,
  ESSAY_TARGETS,
  predictScore,
  type EssayTarget,
} from '@/functions/src/writing/engine/essay/EssayModel';
import { convertToBandScale } from '@/functions/src/writing/engine/essay/gradeEssay';
import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';
import { loadEnglishModel } from '@/functions/src/writing/engine/model/loadEnglishModel';

import { WRITING_MODEL_DIRECTORY } from '../directories';
import { createEssaySample, type EssaySample } from '../training/createEssaySample';
import { createFeatureSpace, fitRegression, getRating, readRatedEssays } from '../training/essayRegression';
import { computeQuadraticWeightedKappa } from './quadraticWeightedKappa';

const FOLD_COUNT = 5;

function crossValidate(
  name: string,
  samples: EssaySample[],
  getGroup: (sample: EssaySample, index: number) => number,
  targets: readonly EssayTarget[],
): void {
  const results = targets.map((target) => ({ target, ratings: [] as number[], scores: [] as number[] }));
  for (let fold = 0; fold < FOLD_COUNT; fold += 1) {
    const training = samples.filter((sample, index) => getGroup(sample, index) % FOLD_COUNT !== fold);
    const test = samples.filter((sample, index) => getGroup(sample, index) % FOLD_COUNT === fold);
    const space = createFeatureSpace(training);
    const [trainingRows = [], testRows = []] = [training, test].map((part) =>
      part.map((sample) => createFeatureVector(sample, space)),
    );
    for (const { target, ratings, scores } of results) {
      const regression = fitRegression(
        trainingRows,
        training.map((sample) => getRating(sample, target)),
        space,
      );
      ratings.push(...test.map((sample) => getRating(sample, target)));
      scores.push(...testRows.map((row) => predictScore(row, regression)));
    }
  }
  for (const { target, ratings, scores } of results) {
    const computeKappa = (round: (score: number) => number) =>
      computeQuadraticWeightedKappa(ratings.map(round), scores.map(round)).toFixed(3);
    const [halfPoints, bands] = [
      computeKappa((score) => Math.round(score * 2)),
      computeKappa((score) => Math.round(convertToBandScale(score))),
    ];
    console.log(`${name}, ${target}: kappa ${halfPoints} on half points, ${bands} on bands`);
  }
}

export function evaluateEssay(_engine: WritingEngine, dataDirectory: string): void {
  const model = loadEnglishModel(WRITING_MODEL_DIRECTORY);
  const essays = readRatedEssays(dataDirectory);
  const samples = essays.map((essay) => createEssaySample(essay, model));
  const prompts = [...new Set(essays.map(({ prompt }) => prompt))];
  crossValidate('Folds by essay', samples, (_, index) => index, ESSAY_TARGETS);
  crossValidate('Folds by prompt', samples, ({ prompt }) => prompts.indexOf(prompt), ['overall']);
}
