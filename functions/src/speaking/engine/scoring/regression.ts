import { computeSum } from '../statistics';

/** A model reads the values in insertion order, so adding or moving a feature requires retraining. */
export type Features = Record<string, number>;

export interface LinearModel {
  bias: number;
  weights: number[];
}

/** An oblivious decision tree: all nodes of one depth share a split, and the outcomes index the leaves. */
export interface Tree {
  splits: { featureIndex: number; threshold: number }[];
  leafValues: number[];
}

/** A linear model plus gradient-boosted trees that are fitted to its residuals. */
export interface Regressor {
  featureNames: string[];
  linear: LinearModel;
  trees: Tree[];
}

export function predictLinear({ bias, weights }: LinearModel, values: readonly number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * (values[index] ?? 0), bias);
}

function predictTree({ splits, leafValues }: Tree, values: readonly number[]): number {
  let leafIndex = 0;
  for (const { featureIndex, threshold } of splits) {
    leafIndex = 2 * leafIndex + Number((values[featureIndex] ?? 0) > threshold);
  }
  return leafValues[leafIndex] ?? 0;
}

export function predictValue({ linear, trees }: Regressor, features: Features): number {
  const values = Object.values(features);
  return predictLinear(linear, values) + computeSum(trees.map((tree) => predictTree(tree, values)));
}
