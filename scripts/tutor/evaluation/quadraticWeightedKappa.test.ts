import { computeQuadraticWeightedKappa } from './quadraticWeightedKappa';

it.each([
  ['1 for identical ratings', [1, 2, 3], 1],
  ['0 for a constant rating', [2, 2, 2], 0],
  ['-1 for reversed ratings', [3, 2, 1], -1],
])('is %s', (_description, ratings, expected) => {
  expect(computeQuadraticWeightedKappa([1, 2, 3], ratings)).toBeCloseTo(expected);
});
