import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { usePreference } from '@/hooks/usePreference';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { usePlayback, usePlayer } from '../PlayerContext';
import { selectIsRunning } from './createPlaybackStore';

function KeepAwake() {
  // A browser may refuse the wake lock, and releasing one that was never granted rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A component of its own, so that what these effects subscribe to renders nothing else. */
export function PlaybackEffects({ shortcuts }: { shortcuts: Record<string, () => void> }) {
  const { pause, setSpeed } = usePlayer().store.getState();
  const isRunning = usePlayback(selectIsRunning);
  const isFocused = useIsFocused();
  const [speed] = usePreference('playbackRate');

  useStudyTimer({ isListening: usePlayback((state) => state.isPlaying) });

  useEffect(() => setSpeed(speed), [setSpeed, speed]);

  useEffect(() => {
    if (!isFocused) pause();
  }, [isFocused, pause]);

  useKeyboardShortcuts(shortcuts);

  return isRunning ? <KeepAwake /> : null;
}
