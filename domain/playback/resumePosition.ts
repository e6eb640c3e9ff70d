/** A position this close to the end has nothing left to resume. */
const END_MARGIN_SEC = 3;

/** Returns where playback starts: the position that a link asks for, else the saved one. */
export function getStartPositionSec(
  requestedSec: number | undefined,
  savedSec: number | undefined,
  durationSec: number,
): number {
  if (requestedSec !== undefined && requestedSec >= 0 && requestedSec < durationSec) return requestedSec;
  return savedSec !== undefined && savedSec < durationSec - END_MARGIN_SEC ? savedSec : 0;
}
