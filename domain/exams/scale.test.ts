import fc from 'fast-check';

import type { Scale } from './exam';
import { estimateScaleScore, isGeptPass } from './scale';

function estimateFromPercents(scale: Scale, readingPercent: number, listeningPercent = readingPercent) {
  return estimateScaleScore(scale, [
    { skill: 'reading', points: readingPercent, maxPoints: 100 },
    { skill: 'listening', points: listeningPercent, maxPoints: 100 },
  ]);
}

test.each([
  [0, 0],
  [1, 1],
  [18.3, 3],
  [18.31, 4],
  [76, 13],
  [100, 15],
])('%d points are GSAT level %d', (points, value) => {
  expect(estimateFromPercents('gsat', points)).toEqual({ scale: 'gsat', value });
});

test.each([
  [100, 50, 'A'],
  [50, 100, 'B'],
  [20, 100, 'C'],
])('reading %d and listening %d are junior grade %s', (reading, listening, grade) => {
  expect(estimateFromPercents('juniorGrade', reading, listening)).toMatchObject({ grade });
});

test.each([
  [90, 'A'],
  [89, 'B'],
  [40, 'C'],
  [39, 'F'],
])('%d percent is listening grade %s', (percent, grade) => {
  expect(estimateFromPercents('listeningGrade', percent)).toMatchObject({ grade });
});

test('TOEIC scores span 5 to 495', () => {
  expect(estimateFromPercents('toeic', 0, 100)).toMatchObject({ reading: 5, listening: 495 });
});

test('a TOEIC score is a multiple of 5 that never falls as the points rise', () => {
  const getReading = (percent: number) =>
    (estimateFromPercents('toeic', percent) as { reading: number }).reading;
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99 }),
      (percent) => getReading(percent) % 5 === 0 && getReading(percent + 1) >= getReading(percent),
    ),
    { seed: 1 },
  );
});

test('a skill that the paper does not test has no score', () => {
  const score = estimateScaleScore('gept', [{ skill: 'reading', points: 5, maxPoints: 10 }]);
  expect(score).toEqual({ scale: 'gept', reading: 60, listening: null });
});

test.each([
  [72, 88, true],
  [71, 120, false],
  [79, 80, false],
])('GEPT %d and %d pass: %s', (listening, reading, isPass) => {
  expect(isGeptPass(listening, reading)).toBe(isPass);
});
