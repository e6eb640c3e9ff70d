import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { NgramTable } from './LanguageModel';

export const MODEL_FILES = {
  lexicon: 'lexicon.json.gz',
  tagger: 'tagger.json.gz',
  ngrams: 'ngrams.bin.gz',
  essay: 'essay.json.gz',
} as const;

function readModelFile(modelDirectory: string, fileName: string): Buffer {
  return gunzipSync(readFileSync(path.join(modelDirectory, fileName)));
}

function writeModelFile(modelDirectory: string, fileName: string, content: string | Float64Array): void {
  writeFileSync(path.join(modelDirectory, fileName), gzipSync(content, { level: 9 }));
}

export function readJsonModel<Model>(modelDirectory: string, fileName: string): Model {
  return JSON.parse(readModelFile(modelDirectory, fileName).toString()) as Model;
}

export function writeJsonModel(modelDirectory: string, fileName: string, model: unknown): void {
  writeModelFile(modelDirectory, fileName, JSON.stringify(model));
}

/** The file holds three columns of 64-bit floats. Keys are stored as differences, which compress better. */
export function writeNgramTable(modelDirectory: string, { keys, counts, extensionCounts }: NgramTable): void {
  const columns = new Float64Array(keys.length * 3);
  columns.set(keys.map((key, row) => key - (keys[row - 1] ?? 0)));
  columns.set(counts, keys.length);
  columns.set(extensionCounts, keys.length * 2);
  writeModelFile(modelDirectory, MODEL_FILES.ngrams, columns);
}

export function readNgramTable(modelDirectory: string): NgramTable {
  const columns = new Float64Array(new Uint8Array(readModelFile(modelDirectory, MODEL_FILES.ngrams)).buffer);
  const rowCount = columns.length / 3;
  const keys = columns.subarray(0, rowCount);
  for (let row = 1; row < rowCount; row += 1) keys[row] = (keys[row] ?? 0) + (keys[row - 1] ?? 0);
  return {
    keys,
    counts: columns.subarray(rowCount, rowCount * 2),
    extensionCounts: columns.subarray(rowCount * 2),
  };
}
