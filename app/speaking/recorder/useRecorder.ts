import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createRecorder, type RecorderState } from './createRecorder';
import { useMicrophone } from './microphone';

/** Returns a recorder that stops when its screen or the app stops being active. */
export function useRecorder(): RecorderState {
  const microphone = useMicrophone();
  const recorder = useStore(useMemo(() => createRecorder(microphone), [microphone]));
  const isFocused = useIsFocused();
  const { phase, interrupt } = recorder;

  // The permission prompt also makes the app inactive, but before the recording has started.
  useEffect(() => {
    if (phase !== 'recording') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') interrupt();
    });
    return () => subscription.remove();
  }, [phase, interrupt]);

  // A layout effect is cleaned up before expo-audio releases the native stream.
  useLayoutEffect(() => (isFocused ? interrupt : undefined), [isFocused, interrupt]);

  return recorder;
}
