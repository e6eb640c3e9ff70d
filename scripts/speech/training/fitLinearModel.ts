import { Matrix, solve } from 'ml-matrix';

import type { LinearModel } from '@/functions/src/speaking/engine/scoring/regression';

/** Fits ridge regression with an unpenalized bias. `penalty` multiplies the squared norm of the weights. */
export function fitLinearModel(rows: number[][], targets: number[], penalty: number): LinearModel {
  const inputs = new Matrix(rows);
  const inputMeans = inputs.mean('column');
  const transposedInputs = inputs.subRowVector(inputMeans).transpose();
  const targetVector = Matrix.columnVector(targets);
  const gram = transposedInputs.mmul(inputs).add(Matrix.eye(inputs.columns, inputs.columns, penalty));
  const weights = solve(gram, transposedInputs.mmul(targetVector));
  return {
    bias: targetVector.mean() - Matrix.rowVector(inputMeans).dot(weights),
    weights: weights.to1DArray(),
  };
}
