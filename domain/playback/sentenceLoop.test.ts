import { getLoopRestartSec } from './sentenceLoop';

const cues = [
  { startSec: 28, endSec: 31.4 },
  { startSec: 31.4, endSec: 34 },
  { startSec: 36, endSec: 39 },
];

test('stays on its cue when the seek lands 0.5 s early, inside the previous cue', () => {
  expect(getLoopRestartSec(cues, 1, 30.9)).toBeNull();
});

test('restarts at the end of a cue that the next one follows at once', () => {
  expect(getLoopRestartSec(cues, 0, 31.4)).toBe(28);
});

test('lets the last sound finish when a pause follows', () => {
  expect([34.2, 34.3].map((positionSec) => getLoopRestartSec(cues, 1, positionSec))).toEqual([null, 31.4]);
});
