import type { TimeRange } from '@/domain/subtitles/cue';

export const MAX_PLAYED_RANGE_COUNT = 100;
const COMPLETION_RATIO = 0.9;

/** Returns the union of `ranges` as ordered, disjoint ranges. Past the size limit the shortest are dropped. */
export function mergePlayedRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of [...ranges].sort(compareStart)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.startSec <= lastRange.endSec) {
      lastRange.endSec = Math.max(lastRange.endSec, range.endSec);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges
    .sort((first, second) => getLengthSec(second) - getLengthSec(first))
    .slice(0, MAX_PLAYED_RANGE_COUNT)
    .sort(compareStart);
}

/** Returns how much of the video has been played at least once. */
export function getPlayedSec(playedRanges: readonly TimeRange[]): number {
  return playedRanges.reduce((total, range) => total + getLengthSec(range), 0);
}

export function isWatchedEnough(playedRanges: readonly TimeRange[], durationSec: number): boolean {
  return getPlayedSec(playedRanges) >= durationSec * COMPLETION_RATIO;
}

function getLengthSec(range: TimeRange): number {
  return range.endSec - range.startSec;
}

function compareStart(first: TimeRange, second: TimeRange): number {
  return first.startSec - second.startSec;
}
