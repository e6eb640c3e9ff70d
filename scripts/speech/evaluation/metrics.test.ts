import { summarizeObservations } from './metrics';

test('summarizes pairs as their Pearson correlation', () => {
  const pairs: [number, number][] = [
    [1, 1],
    [2, 3],
    [3, 2],
  ];
  expect(summarizeObservations(pairs.map((pair) => ({ name: 'r', pair })))).toEqual([
    { name: 'r', value: '0.500', count: 3 },
  ]);
});

test('summarizes outcomes as a percentage', () => {
  const observations = [true, false, false, false].map((isTrue) => ({ name: 'passed', isTrue }));
  expect(summarizeObservations(observations)).toEqual([{ name: 'passed', value: '25.0%', count: 4 }]);
});
