import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';
import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';
import { DEFAULT_TIMEOUT_MS } from '@/services/withTimeout';

/** A change of the device clock below this size does not invalidate the measured offset. */
const CLOCK_JUMP_TOLERANCE_MS = 2 * SECOND_MS;

export interface DeviceClock {
  /** The wall clock, which the user can set. */
  getTime(): number;
  /** A clock that the user cannot set. It may stand still while the device sleeps. */
  getMonotonicTime(): number;
}

const systemClock: DeviceClock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };

export interface ServerClock {
  /** Returns the device time corrected by the last known offset to the server. */
  getTime(): number;
  /** Measures the offset, unless it was measured in this run and the device clock has not jumped since. */
  synchronize(): Promise<void>;
}

export async function loadServerClock(
  functions: FunctionsClient,
  storage: ScopedStorage,
  deviceClock = systemClock,
): Promise<ServerClock> {
  const store = await loadPersistedStore(storage, 'clock', z.object({ offsetMs: z.number().default(0) }));
  const getClockDifference = () => deviceClock.getTime() - deviceClock.getMonotonicTime();
  let measuredClockDifference = Infinity;
  let measurement: Promise<void> | null = null;

  async function measureOffset(): Promise<void> {
    const requestedAt = deviceClock.getTime();
    const { now } = await functions.call(getServerTimeCallable, {});
    // A suspended app handles the response when it resumes, and would count the suspension as an offset.
    const elapsedMs = deviceClock.getTime() - requestedAt;
    if (elapsedMs > DEFAULT_TIMEOUT_MS) {
      throw new AppError('timeout', `The getServerTime response was handled after ${elapsedMs} ms.`);
    }
    // A cold start delays the request, not the response, so the arrival time is the closest match.
    store.setState({ offsetMs: now - deviceClock.getTime() });
    measuredClockDifference = getClockDifference();
  }

  return {
    getTime: () => deviceClock.getTime() + store.getState().offsetMs,
    async synchronize() {
      if (Math.abs(getClockDifference() - measuredClockDifference) < CLOCK_JUMP_TOLERANCE_MS) return;
      measurement ??= measureOffset().finally(() => (measurement = null));
      await measurement;
    },
  };
}
