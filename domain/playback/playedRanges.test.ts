import fc from 'fast-check';

import { getPlayedSec, isWatchedEnough, MAX_PLAYED_RANGE_COUNT, mergePlayedRanges } from './playedRanges';

const createRange = (startSec: number, endSec: number) => ({ startSec, endSec });

test('merges ranges that touch or overlap', () => {
  const ranges = [createRange(20, 30), createRange(0, 5), createRange(5, 10), createRange(25, 28)];
  expect(mergePlayedRanges(ranges)).toEqual([createRange(0, 10), createRange(20, 30)]);
});

test('drops the shortest range past the size limit', () => {
  const ranges = Array.from({ length: MAX_PLAYED_RANGE_COUNT }, (_, i) => createRange(i * 10, i * 10 + 5));
  expect(mergePlayedRanges([...ranges, createRange(6, 7)])).toEqual(ranges);
});

test.each([
  [89.9, false],
  [90, true],
])('%d s of 100 s is watched enough: %s', (endSec, expected) => {
  expect(isWatchedEnough([createRange(0, endSec)], 100)).toBe(expected);
});

test('counts each second once, however often it is played', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(60), fc.nat(10))), (plays) => {
      const playedSeconds = new Set(
        plays.flatMap(([start, length]) => Array.from({ length }, (_, i) => start + i)),
      );
      const ranges = plays.map(([start, length]) => createRange(start, start + length));
      expect(getPlayedSec(mergePlayedRanges(ranges))).toBe(playedSeconds.size);
    }),
    { seed: 1 },
  );
});
