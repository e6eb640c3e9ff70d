import path from 'node:path';

import {
  MODEL_FILES,
  writeJsonModel,
  writeNgramTable,
} from '@/functions/src/writing/engine/model/modelFiles';

import { getDataDirectoryArgument, WRITING_MODEL_DIRECTORY } from './directories';
import { readLines } from './readDataFile';
import { buildLexicon } from './training/buildLexicon';
import { countNgrams } from './training/countNgrams';
import { removeTagNoise } from './training/removeTagNoise';
import { tagCorpus } from './training/tagCorpus';
import { trainTagger } from './training/trainTagger';

const noisyCorpus = tagCorpus(readLines(path.join(getDataDirectoryArgument(), 'training-text.txt.gz')));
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
