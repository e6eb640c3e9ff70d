import type { Tree } from '@/functions/src/speaking/engine/scoring/regression';
import { createRange } from '@/functions/src/speaking/engine/statistics';

const BIN_COUNT = 24;

export interface BoostingOptions {
  treeCount: number;
  depth: number;
  learningRate: number;
  /** Added to each leaf's row count, which shrinks the values of small leaves. */
  leafPenalty: number;
}

/** One feature quantized at its quantiles. A row's bin is the number of thresholds below its value. */
interface BinnedFeature {
  featureIndex: number;
  thresholds: number[];
  bins: Uint8Array;
}

/** The state of one tree while it grows. */
interface Partition {
  leafCount: number;
  leafIndices: Uint16Array;
  residuals: Float64Array;
  leafPenalty: number;
}

/** Fits oblivious trees to `targets` by gradient boosting on the squared error. */
export function fitTrees(rows: number[][], targets: number[], options: BoostingOptions): Tree[] {
  const features = createRange(0, rows[0]?.length ?? 0).map((featureIndex) => binFeature(rows, featureIndex));
  const residuals = Float64Array.from(targets);
  return createRange(0, options.treeCount).map(() => growTree(features, residuals, options));
}

function binFeature(rows: number[][], featureIndex: number): BinnedFeature {
  const values = Float64Array.from(rows, (row) => row[featureIndex] ?? 0);
  const sortedValues = values.toSorted();
  const quantiles = createRange(1, BIN_COUNT).map(
    (bin) => sortedValues[Math.floor((bin * rows.length) / BIN_COUNT)] ?? 0,
  );
  // The margin keeps a value that equals a quantile below its threshold when the model is rounded.
  const thresholds = [...new Set(quantiles)].map((quantile) => quantile + 1e-3);
  const bins = Uint8Array.from(
    values,
    (value) => thresholds.findLastIndex((threshold) => value > threshold) + 1,
  );
  return { featureIndex, thresholds, bins };
}

/** Grows one tree and subtracts its predictions from `residuals`. */
function growTree(features: BinnedFeature[], residuals: Float64Array, options: BoostingOptions): Tree {
  const leafIndices = new Uint16Array(residuals.length);
  const partition = { leafCount: 1, leafIndices, residuals, leafPenalty: options.leafPenalty };
  const splits = createRange(0, options.depth).map(() => {
    const { feature, thresholdIndex } = features
      .map((candidate) => findBestSplit(candidate, partition))
      .reduce((best, split) => (split.gain > best.gain ? split : best));
    leafIndices.forEach((leafIndex, row) => {
      leafIndices[row] = 2 * leafIndex + Number((feature.bins[row] ?? 0) > thresholdIndex);
    });
    partition.leafCount *= 2;
    return { featureIndex: feature.featureIndex, threshold: feature.thresholds[thresholdIndex] ?? 0 };
  });

  const { sums, counts } = buildHistogram(partition, new Uint8Array(residuals.length), 1);
  const leafValues = Array.from(
    sums,
    (sum, leaf) => (options.learningRate * sum) / ((counts[leaf] ?? 0) + options.leafPenalty),
  );
  leafIndices.forEach((leafIndex, row) => {
    residuals[row] = (residuals[row] ?? 0) - (leafValues[leafIndex] ?? 0);
  });
  return { splits, leafValues };
}

/** Returns the residual sum and the row count of each [leaf, bin], accumulated over the leaf's lower bins. */
function buildHistogram(
  { leafCount, leafIndices, residuals }: Partition,
  bins: Uint8Array,
  binCount: number,
) {
  const sums = new Float64Array(leafCount * binCount);
  const counts = new Float64Array(leafCount * binCount);
  for (let row = 0; row < bins.length; row++) {
    const cell = (leafIndices[row] ?? 0) * binCount + (bins[row] ?? 0);
    sums[cell] = (sums[cell] ?? 0) + (residuals[row] ?? 0);
    counts[cell] = (counts[cell] ?? 0) + 1;
  }
  for (let cell = 0; cell < sums.length; cell++) {
    if (cell % binCount === 0) continue;
    sums[cell] = (sums[cell] ?? 0) + (sums[cell - 1] ?? 0);
    counts[cell] = (counts[cell] ?? 0) + (counts[cell - 1] ?? 0);
  }
  return { sums, counts };
}

function findBestSplit(feature: BinnedFeature, partition: Partition) {
  const { sums, counts } = buildHistogram(partition, feature.bins, BIN_COUNT);
  const computeGain = (sum: number, count: number) => sum ** 2 / (count + partition.leafPenalty);
  const gains = feature.thresholds.map((_, thresholdIndex) => {
    let gain = 0;
    for (let leaf = 0; leaf < partition.leafCount; leaf++) {
      const [leftCell, totalCell] = [leaf * BIN_COUNT + thresholdIndex, (leaf + 1) * BIN_COUNT - 1];
      const [leftSum, leftCount] = [sums[leftCell] ?? 0, counts[leftCell] ?? 0];
      gain += computeGain(leftSum, leftCount);
      gain += computeGain((sums[totalCell] ?? 0) - leftSum, (counts[totalCell] ?? 0) - leftCount);
    }
    return gain;
  });
  const gain = Math.max(...gains);
  return { feature, thresholdIndex: gains.indexOf(gain), gain };
}
