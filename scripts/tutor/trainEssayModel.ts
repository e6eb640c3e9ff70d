import { loadEnglishModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import { MODEL_FILES, writeJsonModel } from '@/functions/src/writing/engine/model/modelFiles';

import { getDataDirectoryArgument, WRITING_MODEL_DIRECTORY } from './directories';
import { buildEssayModel } from './training/buildEssayModel';
import { createEssaySample } from './training/createEssaySample';
import { readRatedEssays } from './training/essayRegression';

const model = loadEnglishModel(WRITING_MODEL_DIRECTORY);
const samples = readRatedEssays(getDataDirectoryArgument()).map((essay) => createEssaySample(essay, model));
const essayModel = buildEssayModel(samples);
writeJsonModel(WRITING_MODEL_DIRECTORY, MODEL_FILES.essay, essayModel);
console.log(
  `Essay model: ${essayModel.measurements.length} measurements, ${essayModel.patterns.length} patterns`,
);
