import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time/duration';

import { useIsForeground } from './useIsForeground';
import { useSession } from './useSession';

/** Returns the server-corrected time. It updates every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useSession();
  const isForeground = useIsForeground();
  const [now, setNow] = useState(clock.getTime);
  const [wasForeground, setWasForeground] = useState(isForeground);
  if (wasForeground !== isForeground) {
    setWasForeground(isForeground);
    setNow(clock.getTime);
  }

  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(() => setNow(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs, isForeground]);

  return now;
}
