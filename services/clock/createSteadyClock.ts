import { SECOND_MS } from '@/domain/time/duration';

import type { ServerClock } from './loadServerClock';

const DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

/**
 * Returns the server's time for a countdown. It advances with the monotonic clock, so changing the device
 * clock moves it only once the server has confirmed the new time.
 */
export function createSteadyClock(serverClock: ServerClock, getMonotonicTime = () => performance.now()) {
  let offsetMs = serverClock.getTime() - getMonotonicTime();
  const getTime = () => getMonotonicTime() + offsetMs;

  return {
    getTime,
    hasDrifted: () => Math.abs(serverClock.getTime() - getTime()) > DRIFT_TOLERANCE_MS,
    /** Adds the time that the device slept, during which the monotonic clock may stand still. */
    addSleepTime(): void {
      offsetMs += Math.max(0, serverClock.getTime() - getTime());
    },
    async synchronize(): Promise<void> {
      await serverClock.synchronize();
      offsetMs = serverClock.getTime() - getMonotonicTime();
    },
  };
}
