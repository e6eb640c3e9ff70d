import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time/duration';
import { useHiddenSidebar } from '@/hooks/useHiddenSidebar';
import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';

import { enterSystemFullscreen } from './platform/enterSystemFullscreen';
import { useBackButton } from '@/hooks/useBackButton';

/** Time to turn the phone upright after leaving fullscreen, before rotation takes effect again. */
const PORTRAIT_LOCK_MS = 3 * SECOND_MS;

const ORIENTATIONS = { followRotation: 'default', fullscreen: 'landscape', inline: 'portrait_up' } as const;

/**
 * The app lays out fullscreen itself, because the native one hides the subtitles and, on Android, pauses
 * JavaScript. Turning a phone sideways enters it, and so does the button, which also turns the screen.
 */
export function useFullscreen() {
  const navigation = useNavigation();
  const [mode, setMode] = useState<keyof typeof ORIENTATIONS>('followRotation');
  const isPhoneLandscape = useIsPhoneLandscape();
  const isFullscreen = mode === 'fullscreen' || (mode === 'followRotation' && isPhoneLandscape);
  const toggleFullscreen = () => {
    if (!isFullscreen) setMode('fullscreen');
    else setMode(isPhoneLandscape ? 'inline' : 'followRotation');
  };

  useBackButton(isFullscreen, toggleFullscreen);
  useHiddenSidebar(isFullscreen);

  useEffect(() => {
    const setOptions = (orientation: NativeStackNavigationOptions['orientation'], isImmersive: boolean) =>
      navigation.setOptions({
        orientation,
        autoHideHomeIndicator: isImmersive,
        navigationBarHidden: isImmersive,
        gestureEnabled: !isImmersive,
      } satisfies NativeStackNavigationOptions);
    setOptions(ORIENTATIONS[mode], isFullscreen);
    // The screen outlives the player when access ends during playback.
    return () => setOptions('default', false);
  }, [navigation, mode, isFullscreen]);

  useEffect(() => {
    if (mode === 'fullscreen') return enterSystemFullscreen(() => setMode('followRotation'));
  }, [mode]);

  useEffect(() => {
    if (mode !== 'inline' || isPhoneLandscape) return;
    const timer = setTimeout(() => setMode('followRotation'), PORTRAIT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [mode, isPhoneLandscape]);

  return { isFullscreen, toggleFullscreen };
}
