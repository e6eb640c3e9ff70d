import type { TimeRange } from './cue';

/**
 * Returns the index of the last cue that starts at or before `positionSec`, or -1 before the first cue.
 * The pause after a cue belongs to it. `cues` must be ordered by start time.
 */
export function findCueIndex(cues: readonly TimeRange[], positionSec: number): number {
  let low = 0;
  let high = cues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const cue = cues[middle];
    if (cue && cue.startSec <= positionSec) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Returns the cue to draw over the video at `positionSec`, or null between cues. */
export function findVisibleCue<T extends TimeRange>(cues: readonly T[], positionSec: number): T | null {
  const cue = cues[findCueIndex(cues, positionSec)];
  return cue && positionSec < cue.endSec ? cue : null;
}
