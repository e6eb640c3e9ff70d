import { analyzeEssay } from '@/functions/src/writing/engine/essay/analyzeEssay';
import { countPatterns, measureEssay } from '@/functions/src/writing/engine/essay/essayFeatures';
import {
  createFeatureVector,
  type EssayModel,
  type EssayTarget,
} from '@/functions/src/writing/engine/essay/EssayModel';
import { listTopicWords } from '@/functions/src/writing/engine/essay/topicRelevance';
import { loadEnglishModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import { MODEL_FILES, writeJsonModel } from '@/functions/src/writing/engine/model/modelFiles';
import { stemWord } from '@/functions/src/writing/engine/text/stemWord';

import { getDataDirectoryArgument, WRITING_MODEL_DIRECTORY } from './directories';
import { buildTopicStatistics } from './training/buildTopicStatistics';
import { createFeatureSpace, fitRegression, getRating, readRatedEssays } from './training/essayRegression';

const model = loadEnglishModel(WRITING_MODEL_DIRECTORY);
const ratedEssays = readRatedEssays(getDataDirectoryArgument());
const samples = ratedEssays.map(({ text, prompt }) => {
  const essay = analyzeEssay(text, model);
  return {
    measurements: measureEssay(essay, model),
    patterns: countPatterns(essay, model),
    stems: essay.words.map(stemWord),
    titleStems: listTopicWords(prompt, model).map(stemWord),
  };
});

const space = createFeatureSpace(samples);
const rows = samples.map((sample) => createFeatureVector(sample, space));
const fitTarget = (target: EssayTarget) =>
  fitRegression(
    rows,
    ratedEssays.map((essay) => getRating(essay, target)),
    space,
  );

const essayModel: EssayModel = {
  ...space,
  regressions: {
    overall: fitTarget('overall'),
    cohesion: fitTarget('cohesion'),
    syntax: fitTarget('syntax'),
    grammar: fitTarget('grammar'),
    vocabulary: fitTarget('vocabulary'),
  },
  ...buildTopicStatistics(samples),
};
writeJsonModel(WRITING_MODEL_DIRECTORY, MODEL_FILES.essay, essayModel);
console.log(`Essay model: ${space.measurements.length} measurements, ${space.patterns.length} patterns`);
