import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useClipPlayer, type Clip } from './useClipPlayer';

interface Playback extends ReturnType<typeof useClipPlayer> {
  /** True while the microphone is open, which would record whatever played. */
  isSuspended: boolean;
  setIsSuspended(isSuspended: boolean): void;
}

const PlaybackContext = createContext<Playback | null>(null);

/** Gives a screen one player, which stops when the screen loses focus or records. */
export function PlaybackProvider({ children }: { children: ReactNode }) {
  const player = useClipPlayer();
  const [isSuspended, setIsSuspended] = useState(false);
  const isFocused = useIsFocused();
  const { stop } = player;

  useEffect(() => {
    if (isSuspended || !isFocused) stop();
  }, [isSuspended, isFocused, stop]);

  return <PlaybackContext value={{ ...player, isSuspended, setIsSuspended }}>{children}</PlaybackContext>;
}

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback must be called inside PlaybackProvider.');
  return playback;
}

/** Plays `clip` when it first appears. */
export function useAutoplay({ text, audioKey }: Clip): void {
  const { play, isSuspended } = usePlayback();
  const playClip = useEffectEvent((clip: Clip) => {
    if (!isSuspended) play(clip);
  });
  useEffect(() => playClip({ text, audioKey }), [text, audioKey]);
}
