import { loadWritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { getDataDirectoryArgument, WRITING_MODEL_DIRECTORY } from './directories';
import { evaluateCaps } from './evaluation/evaluateCaps';
import { evaluateEssay } from './evaluation/evaluateEssay';
import { evaluateGrammar } from './evaluation/evaluateGrammar';
import { evaluateTense } from './evaluation/evaluateTense';
import { evaluateTranslation } from './evaluation/evaluateTranslation';

const EVALUATIONS = {
  grammar: evaluateGrammar,
  tense: evaluateTense,
  translation: evaluateTranslation,
  essay: evaluateEssay,
  caps: evaluateCaps,
};

const dataDirectory = getDataDirectoryArgument();
const selectedNames = process.argv.slice(3);
const unknownName = selectedNames.find((name) => !Object.hasOwn(EVALUATIONS, name));
if (unknownName)
  throw new Error(
    `Unknown evaluation "${unknownName}"; expected one of ${Object.keys(EVALUATIONS).join(', ')}.`,
  );

const engine = loadWritingEngine(WRITING_MODEL_DIRECTORY);
for (const [name, evaluate] of Object.entries(EVALUATIONS)) {
  if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
  console.log(`\n# ${name}`);
  evaluate(engine, dataDirectory);
}
