import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorCode } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';
import { useMediaUrl } from '@/hooks/data/useMediaUrl';
import { useIsOnline } from '@/hooks/useIsOnline';

import { usePlayback, usePlayer } from '../PlayerContext';

const STALL_TIMEOUT_MS = 20 * SECOND_MS;
const OFFLINE_STALL_TIMEOUT_MS = 2 * SECOND_MS;

export type PlaybackFailure = 'offline' | 'failed';

/**
 * Returns the video's signed URL. When playback fails, as it does once the URL has expired, the URL is
 * renewed. A second failure at the same position is shown, and reconnecting renews the URL again.
 */
export function useVideoSource() {
  const { video, store } = usePlayer();
  const { data: url, error: urlError, refetch } = useMediaUrl(video.videoKey);
  const status = usePlayback((state) => state.status);
  const isBuffering = usePlayback((state) => state.status === 'loading' && state.shouldPlay);
  const isOnline = useIsOnline();
  const [loadCount, setLoadCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const renewedAtSec = useRef<number | null>(null);

  async function reload(): Promise<void> {
    renewedAtSec.current = store.getState().playhead.positionSec;
    setHasFailed(false);
    store.setState({ status: 'loading' });
    await refetch();
    setLoadCount((count) => count + 1);
  }

  const recover = useEffectEvent(() => {
    if (renewedAtSec.current === store.getState().playhead.positionSec) setHasFailed(true);
    else void reload();
  });

  useEffect(() => {
    if (!isOnline) renewedAtSec.current = null;
    else if (status === 'error') recover();
  }, [status, isOnline]);

  // iOS waits indefinitely for data that a lost connection or an expired URL will never deliver.
  useEffect(() => {
    if (!isBuffering) return;
    const timeoutMs = isOnline ? STALL_TIMEOUT_MS : OFFLINE_STALL_TIMEOUT_MS;
    const timer = setTimeout(() => store.setState({ status: 'error' }), timeoutMs);
    return () => clearTimeout(timer);
  }, [store, isBuffering, isOnline]);

  function getFailure(): PlaybackFailure | null {
    if (status === 'ready') return null;
    if (urlError) return getErrorCode(urlError) === 'offline' ? 'offline' : 'failed';
    if (status === 'loading') return null;
    if (!isOnline) return 'offline';
    return hasFailed ? 'failed' : null;
  }

  return { url, loadCount, failure: getFailure(), reload };
}
