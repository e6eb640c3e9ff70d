import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import {
  createFeatureVector,
  ESSAY_TARGETS,
  predictScore,
  type EssayTarget,
} from '@/functions/src/writing/engine/essay/EssayModel';
import { convertToBandScale, type EssayInput } from '@/functions/src/writing/engine/essay/gradeEssay';
import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';
import { loadEnglishModel } from '@/functions/src/writing/engine/model/loadEnglishModel';

import { WRITING_MODEL_DIRECTORY } from '../directories';
import { createEssaySample, type EssaySample } from '../training/createEssaySample';
import {
  createFeatureSpace,
  fitRegression,
  getRating,
  readRatedEssays,
  type RatedEssay,
} from '../training/essayRegression';
import { formatPercent } from './formatPercent';
import { computeQuadraticWeightedKappa } from './quadraticWeightedKappa';

const FOLD_COUNT = 5;
const CAP_SAMPLE_INTERVAL = 20;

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

function evaluateCaps(engine: WritingEngine, essays: RatedEssay[]): void {
  const shuffle = shuffler(randomLcg(1));
  const variants: Record<string, (essay: RatedEssay, index: number) => EssayInput> = {
    Unchanged: (essay) => essay,
    'First half written twice': ({ text, prompt }) => ({
      text: `${text.slice(0, text.length / 2)} `.repeat(2),
      prompt,
    }),
    'Words shuffled': ({ text, prompt }) => ({ text: shuffle(text.split(/\s+/)).join(' '), prompt }),
    'Another title': ({ text, prompt }, index) => ({
      text,
      prompt: [...essays.slice(index), ...essays].find((other) => other.prompt !== prompt)?.prompt ?? '',
    }),
  };
  for (const [name, createInput] of Object.entries(variants)) {
    const capped = essays.map(createInput).filter((input) => engine.gradeEssay(input).feedback.cap);
    console.log(`${name}: capped ${formatPercent(capped.length, essays.length)}`);
  }
}

export function evaluateEssay(engine: WritingEngine, dataDirectory: string): void {
  const model = loadEnglishModel(WRITING_MODEL_DIRECTORY);
  const essays = readRatedEssays(dataDirectory);
  const samples = essays.map((essay) => createEssaySample(essay, model));
  const prompts = [...new Set(essays.map(({ prompt }) => prompt))];
  crossValidate('Folds by essay', samples, (_, index) => index, ESSAY_TARGETS);
  crossValidate('Folds by prompt', samples, ({ prompt }) => prompts.indexOf(prompt), ['overall']);
  evaluateCaps(
    engine,
    essays.filter((_, index) => index % CAP_SAMPLE_INTERVAL === 0),
  );
}
