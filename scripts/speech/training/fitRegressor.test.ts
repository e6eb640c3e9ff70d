import { predictValue } from '@/functions/src/speaking/engine/scoring/regression';
import { createRange } from '@/functions/src/speaking/engine/statistics';

import { fitRegressor } from './fitRegressor';

const options = { linearPenalty: 1e-6, treeCount: 40, depth: 2, learningRate: 0.5, leafPenalty: 1 };

function fitOnGrid(getTarget: (x: number, y: number) => number, treeCount = options.treeCount) {
  const examples = createRange(0, 10).flatMap((x) =>
    createRange(0, 10).map((y) => ({ features: { x, y }, target: getTarget(x, y) })),
  );
  return fitRegressor(examples, { ...options, treeCount });
}

test('recovers a linear function', () => {
  const regressor = fitOnGrid((x, y) => 2 * x - y + 3, 0);
  expect(predictValue(regressor, { x: 20, y: 1 })).toBeCloseTo(42);
});

test('learns an interaction that no linear function fits', () => {
  const regressor = fitOnGrid((x, y) => Number(x > 4 && y > 4));
  expect(predictValue(regressor, { x: 5, y: 5 })).toBeGreaterThan(0.85);
  expect(predictValue(regressor, { x: 9, y: 4 })).toBeLessThan(0.15);
});
