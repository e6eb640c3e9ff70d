import { useState } from 'react';

import { usePlayback } from '../PlayerContext';

/** Returns true from the first time, during the caller's life, that the video is ready to play. */
export function useHasVideoLoaded(): boolean {
  const [hasLoaded, setHasLoaded] = useState(false);
  const isLoaded = usePlayback((state) => hasLoaded || state.status === 'ready');
  if (isLoaded && !hasLoaded) setHasLoaded(true);
  return isLoaded;
}
