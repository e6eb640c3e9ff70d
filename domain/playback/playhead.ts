import type { TimeRange } from '@/domain/subtitles/cue';

import { mergePlayedRanges } from './playedRanges';

/** A seek may land this far from its target. iOS lands up to 0.5 s early. */
const SEEK_TOLERANCE_SEC = 1;
/** After this many reports away from the target, the seek is taken to have been overridden. */
const MAX_STALE_REPORT_COUNT = 10;
/** A longer step between two reports is a seek from the lock screen, not playback. */
const MAX_PLAYBACK_STEP_SEC = 2;

/** The position that the app acts on, derived from the noisier positions that the video player reports. */
export interface Playhead {
  positionSec: number;
  /** True from a seek until playback has reached its target, `positionSec`. */
  isSeeking: boolean;
  staleReportCount: number;
  playedRanges: TimeRange[];
}

export function createPlayhead(positionSec: number, playedRanges: TimeRange[] = []): Playhead {
  return { positionSec, isSeeking: true, staleReportCount: 0, playedRanges };
}

export function seekPlayhead(playhead: Playhead, targetSec: number): Playhead {
  return createPlayhead(targetSec, playhead.playedRanges);
}

export function advancePlayhead(playhead: Playhead, reportedSec: number): Playhead {
  const stepSec = reportedSec - playhead.positionSec;
  if (stepSec === 0) return playhead;

  if (playhead.isSeeking) {
    const isStale = Math.abs(stepSec) > SEEK_TOLERANCE_SEC;
    if (isStale && playhead.staleReportCount < MAX_STALE_REPORT_COUNT) {
      return { ...playhead, staleReportCount: playhead.staleReportCount + 1 };
    }
    const hasLandedEarly = !isStale && stepSec < 0;
    if (hasLandedEarly) return playhead;
  }

  const isPlayback = stepSec > 0 && stepSec <= MAX_PLAYBACK_STEP_SEC;
  return {
    positionSec: reportedSec,
    isSeeking: false,
    staleReportCount: 0,
    playedRanges: isPlayback
      ? mergePlayedRanges([...playhead.playedRanges, { startSec: playhead.positionSec, endSec: reportedSec }])
      : playhead.playedRanges,
  };
}
