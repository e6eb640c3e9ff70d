import {
  createFeatureVector,
  type EssayModel,
  type EssayTarget,
} from '@/functions/src/writing/engine/essay/EssayModel';

import { buildTopicStatistics } from './buildTopicStatistics';
import type { EssaySample } from './createEssaySample';
import { createFeatureSpace, fitRegression, getRating } from './essayRegression';

export function buildEssayModel(samples: EssaySample[]): EssayModel {
  const space = createFeatureSpace(samples);
  const rows = samples.map((sample) => createFeatureVector(sample, space));
  const fitTarget = (target: EssayTarget) =>
    fitRegression(
      rows,
      samples.map((sample) => getRating(sample, target)),
      space,
    );
  return {
    ...space,
    ...buildTopicStatistics(samples),
    regressions: {
      overall: fitTarget('overall'),
      cohesion: fitTarget('cohesion'),
      syntax: fitTarget('syntax'),
      grammar: fitTarget('grammar'),
      vocabulary: fitTarget('vocabulary'),
    },
  };
}
