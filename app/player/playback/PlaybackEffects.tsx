import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';

import { usePreference } from '@/hooks/usePreference';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { addKeyboardShortcuts } from '../platform/keyboardShortcuts';
import { usePlayback, usePlayer } from '../PlayerContext';
import { selectIsRunning } from './createPlaybackStore';

function KeepAwake() {
  // A browser may refuse the wake lock, and releasing one that was never granted rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A component of its own, so that what these effects subscribe to renders nothing else. */
export function PlaybackEffects({ onToggleFullscreen }: { onToggleFullscreen: () => void }) {
  const { store } = usePlayer();
  const isRunning = usePlayback(selectIsRunning);
  const isFocused = useIsFocused();
  const [speed] = usePreference('playbackRate');
  const toggleFullscreen = useEffectEvent(onToggleFullscreen);

  useStudyTimer({ isListening: usePlayback((state) => state.isPlaying) });

  useEffect(() => store.getState().setSpeed(speed), [store, speed]);

  useEffect(() => {
    const { pause, stepCue, toggleLoop, togglePlay } = store.getState();
    if (!isFocused) return pause();
    return addKeyboardShortcuts({
      Space: togglePlay,
      ArrowLeft: () => stepCue(-1),
      ArrowRight: () => stepCue(1),
      KeyR: toggleLoop,
      KeyF: () => toggleFullscreen(),
    });
  }, [store, isFocused]);

  return isRunning ? <KeepAwake /> : null;
}
