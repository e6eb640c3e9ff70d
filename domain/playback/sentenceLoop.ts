import type { TimeRange } from '@/domain/subtitles/cue';

/** Subtitles often end on the last sound, which an exact loop would clip. */
const LOOP_PADDING_SEC = 0.25;
/** Restarting this much before the next cue keeps its first sound out of the loop. */
const NEXT_CUE_MARGIN_SEC = 0.1;

/** Returns where to seek so that playback stays on `cues[loopIndex]`, or null while it is still playing. */
export function getLoopRestartSec(
  cues: readonly TimeRange[],
  loopIndex: number,
  positionSec: number,
): number | null {
  const cue = cues[loopIndex];
  if (!cue) return null;
  const nextStartSec = cues[loopIndex + 1]?.startSec ?? Infinity;
  const paddedEndSec = Math.min(cue.endSec + LOOP_PADDING_SEC, nextStartSec - NEXT_CUE_MARGIN_SEC);
  return positionSec >= Math.max(cue.endSec, paddedEndSec) ? cue.startSec : null;
}
