import path from 'node:path';

import { loadAnalysisModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import {
  MODEL_FILES,
  writeEditModel,
  writeJsonModel,
  writeNgramTable,
} from '@/functions/src/writing/engine/model/modelFiles';

import { getDataDirectoryArgument, WRITING_MODEL_DIRECTORY } from './directories';
import { readLines } from './readDataFile';
import { buildLexicon } from './training/buildLexicon';
import { countNgrams } from './training/countNgrams';
import { listContentStems } from './training/listContentStems';
import { removeTagNoise } from './training/removeTagNoise';
import { tagCorpus } from './training/tagCorpus';
import { trainEditModel } from './training/trainEditModel';
import { trainStemVectors } from './training/trainStemVectors';
import { trainTagger } from './training/trainTagger';

const lines = readLines(path.join(getDataDirectoryArgument(), 'training-text.txt.gz'));
const noisyCorpus = tagCorpus(lines);
const corpus = removeTagNoise(noisyCorpus, buildLexicon(noisyCorpus));

const lexicon = buildLexicon(corpus);
writeJsonModel(WRITING_MODEL_DIRECTORY, MODEL_FILES.lexicon, [...lexicon.entries]);
console.log(`Lexicon: ${lexicon.entries.size} words`);

const ngramTable = countNgrams(corpus, lexicon.entries.keys());
writeNgramTable(WRITING_MODEL_DIRECTORY, ngramTable);
console.log(`Language model: ${ngramTable.keys.length} n-grams`);

const taggerWeights = trainTagger(corpus, lexicon);
writeJsonModel(WRITING_MODEL_DIRECTORY, MODEL_FILES.tagger, [...taggerWeights]);
console.log(`Tagger: ${taggerWeights.size} features`);

const analysisModel = loadAnalysisModel(WRITING_MODEL_DIRECTORY);

const stemVectors = trainStemVectors(listContentStems(lines, analysisModel));
writeJsonModel(WRITING_MODEL_DIRECTORY, MODEL_FILES.stemVectors, [...stemVectors]);
console.log(`Stem vectors: ${stemVectors.size} stems`);

const editModel = trainEditModel(lines, analysisModel);
writeEditModel(WRITING_MODEL_DIRECTORY, editModel);
console.log(`Edit classifier: ${editModel.features.length} features, ${editModel.labels.length} labels`);
