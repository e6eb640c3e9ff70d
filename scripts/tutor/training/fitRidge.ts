import { computeWeightedSum, type SparseVector } from '@/functions/src/writing/engine/essay/EssayModel';

const ITERATION_COUNT = 160;

function computeDotProduct(first: Float64Array, second: Float64Array): number {
  return first.reduce((total, value, index) => total + value * (second[index] ?? 0), 0);
}

export function multiplyRows(rows: SparseVector[], weights: Float64Array): Float64Array {
  return Float64Array.from(rows, (row) => computeWeightedSum(row, weights));
}

function multiplyColumns(
  rows: SparseVector[],
  coefficients: Float64Array,
  columnCount: number,
): Float64Array {
  const product = new Float64Array(columnCount);
  rows.forEach(({ indexes, values }, rowIndex) => {
    const coefficient = coefficients[rowIndex] ?? 0;
    for (let entry = 0; entry < indexes.length; entry += 1) {
      const index = indexes[entry] ?? 0;
      product[index] = (product[index] ?? 0) + (values[entry] ?? 0) * coefficient;
    }
  });
  return product;
}

function addScaled(base: Float64Array, scale: number, addend: Float64Array): Float64Array {
  return base.map((value, index) => value + scale * (addend[index] ?? 0));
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
  const squaredRows = rows.map(({ indexes, values }) => ({
    indexes,
    values: values.map((value) => value ** 2),
  }));
  const diagonal = addScaled(
    penalties,
    1,
    multiplyColumns(squaredRows, new Float64Array(rows.length).fill(1), penalties.length),
  );
  const precondition = (vector: Float64Array) => vector.map((value, index) => value / (diagonal[index] ?? 1));

  let weights: Float64Array = new Float64Array(penalties.length);
  let residual = multiplyColumns(rows, center(Float64Array.from(targets)), penalties.length);
  let direction: Float64Array = precondition(residual);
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
