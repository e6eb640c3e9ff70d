import fc from 'fast-check';

import { findCueIndex, findVisibleCue } from './cueLookup';

const cues = [
  { startSec: 28, endSec: 31.4 },
  { startSec: 31.4, endSec: 34 },
  { startSec: 36, endSec: 39 },
];

test('shows only the second cue where one cue ends and the next starts', () => {
  expect(findVisibleCue(cues, 31.4)).toBe(cues[1]);
});

test('shows no cue in a pause', () => {
  expect(findVisibleCue(cues, 35)).toBeNull();
});

test('keeps the index of the previous cue in a pause', () => {
  expect(findCueIndex(cues, 35)).toBe(1);
});

test('has no index before the first cue', () => {
  expect(findCueIndex(cues, 27.9)).toBe(-1);
});

test('agrees with a linear search', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100)), fc.nat(100), (startTimes, positionSec) => {
      const ranges = startTimes.sort((a, b) => a - b).map((startSec) => ({ startSec, endSec: startSec + 1 }));
      expect(findCueIndex(ranges, positionSec)).toBe(ranges.findLastIndex((r) => r.startSec <= positionSec));
    }),
    { seed: 1 },
  );
});
