import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { EditModel } from './EditClassifier';
import type { NgramTable } from './LanguageModel';

export const MODEL_FILES = {
  lexicon: 'lexicon.json.gz',
  tagger: 'tagger.json.gz',
  ngrams: 'ngrams.bin.gz',
  edits: 'edits.json.gz',
  editWeights: 'editWeights.bin.gz',
  stemVectors: 'stemVectors.json.gz',
  essay: 'essay.json.gz',
} as const;

function readModelFile(modelDirectory: string, fileName: string): Buffer {
  return gunzipSync(readFileSync(path.join(modelDirectory, fileName)));
}

function writeModelFile(
  modelDirectory: string,
  fileName: string,
  content: string | Float64Array | Int8Array,
): void {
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

/** The input weights are stored as bytes, in multiples of this step. */
const EDIT_WEIGHT_STEP = 1 / 32;

type EditModelHeader = Pick<EditModel, 'features' | 'labels'> &
  Record<'outputWeights' | 'outputBiases', number[]>;

export function writeEditModel(modelDirectory: string, { inputWeights, ...model }: EditModel): void {
  const roundWeights = (weights: Float32Array) => Array.from(weights, (weight) => Number(weight.toFixed(4)));
  const header: EditModelHeader = {
    ...model,
    outputWeights: roundWeights(model.outputWeights),
    outputBiases: roundWeights(model.outputBiases),
  };
  writeJsonModel(modelDirectory, MODEL_FILES.edits, header);
  writeModelFile(
    modelDirectory,
    MODEL_FILES.editWeights,
    Int8Array.from(inputWeights, (weight) =>
      Math.max(-127, Math.min(127, Math.round(weight / EDIT_WEIGHT_STEP))),
    ),
  );
}

export function readEditModel(modelDirectory: string): EditModel {
  const header = readJsonModel<EditModelHeader>(modelDirectory, MODEL_FILES.edits);
  return {
    ...header,
    inputWeights: new Float32Array(new Int8Array(readModelFile(modelDirectory, MODEL_FILES.editWeights))),
    // The hidden layer is linear in the scale of its input, so the step is applied to the smaller matrix.
    outputWeights: Float32Array.from(header.outputWeights, (weight) => weight * EDIT_WEIGHT_STEP),
    outputBiases: Float32Array.from(header.outputBiases),
  };
}
