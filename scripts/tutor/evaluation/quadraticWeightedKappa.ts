import { mean } from 'd3-array';

/** Cohen's kappa with quadratic weights, for two equally long lists of ratings on one evenly spaced scale. */
export function computeQuadraticWeightedKappa(first: number[], second: number[]): number {
  const computeMean = (values: number[]) => mean(values) ?? 0;
  const computeMeanSquare = (values: number[]) => computeMean(values.map((value) => value ** 2));
  const observed = computeMeanSquare(first.map((value, index) => value - (second[index] ?? 0)));
  const expected =
    computeMeanSquare(first) + computeMeanSquare(second) - 2 * computeMean(first) * computeMean(second);
  return 1 - observed / expected;
}
