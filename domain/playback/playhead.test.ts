import { getPlayedSec } from './playedRanges';
import { advancePlayhead, createPlayhead, type Playhead, seekPlayhead } from './playhead';

const reportPositions = (playhead: Playhead, positions: number[]) =>
  positions.reduce(advancePlayhead, playhead);

test('counts steady playback as played', () => {
  expect(reportPositions(createPlayhead(0), [0.5, 1, 1.5]).playedRanges).toEqual([
    { startSec: 0, endSec: 1.5 },
  ]);
});

test('does not count a seek as played', () => {
  const playhead = seekPlayhead(reportPositions(createPlayhead(0), [1]), 95);
  expect(getPlayedSec(reportPositions(playhead, [95, 96]).playedRanges)).toBe(2);
});

test('follows a jump made outside the app without counting it', () => {
  const playhead = reportPositions(createPlayhead(0), [1, 60]);
  expect([playhead.positionSec, getPlayedSec(playhead.playedRanges)]).toEqual([60, 1]);
});

test('stays on the target when a seek lands 0.5 s early', () => {
  expect(reportPositions(createPlayhead(31.4), [30.9, 31.2]).positionSec).toBe(31.4);
});

test('ignores a report from before the seek', () => {
  expect(reportPositions(createPlayhead(300), [0]).positionSec).toBe(300);
});

test('follows the player when a seek never lands', () => {
  expect(reportPositions(createPlayhead(300), Array(11).fill(40)).positionSec).toBe(40);
});
