import { computeSum } from '../statistics';
import { createMelFilterbank } from './melFilterbank';

const weights = createMelFilterbank();

test('divides a frequency inside the range entirely between overlapping filters', () => {
  for (const bin of [5, 50, 200]) expect(computeSum(weights[bin]!)).toBeCloseTo(1);
});

test('ignores frequencies below 20 Hz and above 7,600 Hz', () => {
  expect([computeSum(weights[0]!), computeSum(weights[244]!)]).toEqual([0, 0]);
});
