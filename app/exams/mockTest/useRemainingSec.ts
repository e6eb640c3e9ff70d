import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time/duration';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { createSteadyClock } from '@/services/clock/createSteadyClock';
import { logError } from '@/services/logError';

function getRemainingSec(deadlineAt: number, now: number): number {
  return Math.max(0, Math.ceil((deadlineAt - now) / SECOND_MS));
}

/** Returns the whole seconds until `deadlineAt` by the server's clock. Each tick reads the clock and counts nothing. */
export function useRemainingSec(deadlineAt: number): number {
  const session = useSession();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [clock] = useState(() => createSteadyClock(session.clock));
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(deadlineAt, clock.getTime()));

  useEffect(() => {
    if (isForeground) clock.addSleepTime();
  }, [clock, isForeground]);

  useEffect(() => {
    if (!isForeground) return;
    function synchronizeClock() {
      if (isOnline) clock.synchronize().catch((error) => logError('Synchronizing the test timer', error));
    }
    function updateRemainingSec() {
      if (clock.hasDrifted()) synchronizeClock();
      const now = clock.getTime();
      setRemainingSec(getRemainingSec(deadlineAt, now));
      // The next tick falls on the next change of the displayed second.
      timer = setTimeout(updateRemainingSec, Math.max(0, deadlineAt - now) % SECOND_MS || SECOND_MS);
    }
    synchronizeClock();
    let timer = setTimeout(updateRemainingSec, 0);
    return () => clearTimeout(timer);
  }, [clock, deadlineAt, isForeground, isOnline]);

  return remainingSec;
}
