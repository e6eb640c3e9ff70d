import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlayableVideo } from './PlayableVideo';
import type { PlaybackState, PlaybackStore } from './playback/createPlaybackStore';

interface PlayerContextValue {
  video: PlayableVideo;
  store: PlaybackStore;
}

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayer(): PlayerContextValue {
  const value = use(PlayerContext);
  if (!value) throw new Error('usePlayer must be called inside Player.');
  return value;
}

/** The position changes ten times a second, so `selector` should return only what the caller draws. */
export function usePlayback<T>(selector: (state: PlaybackState) => T): T {
  return useStore(usePlayer().store, selector);
}
