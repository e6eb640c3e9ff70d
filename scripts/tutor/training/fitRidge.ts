import type { SparseVector } from '@/functions/src/writing/engine/essay/EssayModel';

const ITERATION_COUNT = 120;

function computeDotProduct(first: Float64Array, second: Float64Array): number {
  return first.reduce((total, value, index) => total + value * (second[index] ?? 0), 0);
}

export function multiplyRows(rows: SparseVector[], weights: Float64Array): Float64Array {
  return Float64Array.from(rows, (row) =>
    row.reduce((total, [index, value]) => total + value * (weights[index] ?? 0), 0),
  );
}

function multiplyColumns(
  rows: SparseVector[],
  coefficients: Float64Array,
  columnCount: number,
): Float64Array {
  const product = new Float64Array(columnCount);
  rows.forEach((row, rowIndex) => {
    const coefficient = coefficients[rowIndex] ?? 0;
    for (const [index, value] of row) product[index] = (product[index] ?? 0) + value * coefficient;
  });
  return product;
}

function center(values: Float64Array): Float64Array {
  const mean = values.reduce((total, value) => total + value, 0) / values.length;
  return values.map((value) => value - mean);
}

/**
 * Ridge regression with a free intercept and one penalty per column. The rows are too wide for a dense
 * solver, so this uses conjugate gradients with a diagonal preconditioner.
 */
export function fitRidge(rows: SparseVector[], targets: number[], penalties: Float64Array): Float64Array {
  const diagonal = Float64Array.from(penalties);
  for (const [index, value] of rows.flat()) diagonal[index] = (diagonal[index] ?? 0) + value * value;
  const precondition = (vector: Float64Array) => vector.map((value, index) => value / (diagonal[index] ?? 1));
  const addScaled = (base: Float64Array, scale: number, addend: Float64Array) =>
    base.map((value, index) => value + scale * (addend[index] ?? 0));

  let weights: Float64Array = new Float64Array(penalties.length);
  let residual = multiplyColumns(rows, center(Float64Array.from(targets)), penalties.length);
  let direction = precondition(residual);
  let residualNorm = computeDotProduct(residual, direction);
  for (let iteration = 0; iteration < ITERATION_COUNT && residualNorm > 1e-6; iteration += 1) {
    const penalized = direction.map((value, index) => value * (penalties[index] ?? 0));
    const product = addScaled(
      penalized,
      1,
      multiplyColumns(rows, center(multiplyRows(rows, direction)), penalties.length),
    );
    const step = residualNorm / computeDotProduct(direction, product);
    weights = addScaled(weights, step, direction);
    residual = addScaled(residual, -step, product);
    const nextNorm = computeDotProduct(residual, precondition(residual));
    direction = addScaled(precondition(residual), nextNorm / residualNorm, direction);
    residualNorm = nextNorm;
  }
  return weights;
}
