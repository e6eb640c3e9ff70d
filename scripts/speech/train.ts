import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { loadCorpusFromArguments } from './loadCorpusFromArguments';
import { trainScoringModel } from './training/trainScoringModel';

const OUTPUT_PATH = path.resolve(__dirname, '../../functions/src/speaking/engine/vosk/scoringModel.json');
const DECIMAL_COUNT = 5;

async function trainAndSave(): Promise<void> {
  const { clips } = await loadCorpusFromArguments();
  const json = JSON.stringify(trainScoringModel(clips), (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value,
  );
  await writeFile(OUTPUT_PATH, `${json}\n`);
  console.info(`Trained on ${clips.length} clips and wrote ${path.relative('.', OUTPUT_PATH)}.`);
}

void trainAndSave();
