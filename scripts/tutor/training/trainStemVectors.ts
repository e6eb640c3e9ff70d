import { mean, range, rollup, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import {
  STEM_VECTOR_NORM,
  STEM_VECTOR_SIZE,
  type StemVectors,
} from '@/functions/src/writing/engine/model/stemVectors';

const MIN_STEM_COUNT = 12;
/** The occurrences of a stem that an epoch uses grow only with the square root of its count above this. */
const SUBSAMPLING_COUNT = 400;
const EPOCH_COUNT = 4;
const WINDOW_SIZE = 5;
const NEGATIVE_SAMPLE_COUNT = 3;
const LEARNING_RATE = 0.05;

/** One step of logistic regression on the dot product of `vector` and `context`. */
function updatePair(vector: Float32Array, context: Float32Array, label: number, learningRate: number): void {
  let product = 0;
  for (let axis = 0; axis < STEM_VECTOR_SIZE; axis += 1)
    product += (vector[axis] ?? 0) * (context[axis] ?? 0);
  const step = learningRate * (label - 1 / (1 + Math.exp(-product)));
  for (let axis = 0; axis < STEM_VECTOR_SIZE; axis += 1) {
    const value = vector[axis] ?? 0;
    vector[axis] = value + step * (context[axis] ?? 0);
    context[axis] = (context[axis] ?? 0) + step * value;
  }
}

/** Skip-gram with negative sampling. Each of `sentences` is the stems of its content words. */
export function trainStemVectors(sentences: string[][]): StemVectors {
  const random = randomLcg(1);
  const counts = rollup(
    sentences.flat(),
    ({ length }) => length,
    (stem) => stem,
  );
  const entries = new Map(
    [...counts]
      .filter(([, count]) => count >= MIN_STEM_COUNT)
      .map(([stem, count]) => [
        stem,
        {
          keepProbability: Math.sqrt(SUBSAMPLING_COUNT / count),
          vector: Float32Array.from({ length: STEM_VECTOR_SIZE }, () => (random() - 0.5) / STEM_VECTOR_SIZE),
          context: new Float32Array(STEM_VECTOR_SIZE),
        },
      ]),
  );
  const rows = sentences.map((stems) => stems.flatMap((stem) => entries.get(stem) ?? []));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const sampledRows = shuffler(random)(
      rows.map((row) => row.filter(({ keepProbability }) => random() < keepProbability)),
    );
    const noise = sampledRows.flat();
    sampledRows.forEach((row, rowIndex) => {
      const learningRate = LEARNING_RATE * (1 - (epoch + rowIndex / rows.length) / EPOCH_COUNT);
      row.forEach((entry, index) => {
        for (const neighbor of row.slice(Math.max(0, index - WINDOW_SIZE), index + WINDOW_SIZE + 1)) {
          if (neighbor === entry) continue;
          updatePair(entry.vector, neighbor.context, 1, learningRate);
          for (let sample = 0; sample < NEGATIVE_SAMPLE_COUNT; sample += 1) {
            const negative = noise[Math.floor(random() * noise.length)] ?? neighbor;
            updatePair(entry.vector, negative.context, 0, learningRate);
          }
        }
      });
    });
  }

  // All vectors share a component, which would make any two of them look similar.
  const vectors = [...entries.values()].map(({ vector }) => vector);
  const center = range(STEM_VECTOR_SIZE).map((axis) => mean(vectors, (vector) => vector[axis]) ?? 0);
  return new Map(
    [...entries].map(([stem, { vector }]) => {
      const centered = center.map((value, axis) => (vector[axis] ?? 0) - value);
      const scale = STEM_VECTOR_NORM / Math.hypot(...centered);
      return [stem, centered.map((value) => Math.round(value * scale))];
    }),
  );
}
