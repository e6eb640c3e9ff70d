import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { SECOND_MS } from '@/domain/time/duration';

import { selectIsRunning } from '../playback/createPlaybackStore';
import { usePlayback } from '../PlayerContext';

const HIDE_DELAY_MS = 4 * SECOND_MS;

/** In fullscreen the controls hide during playback, a few seconds after the last touch or mouse movement. */
export function useControlVisibility(isFullscreen: boolean) {
  const isRunning = usePlayback(selectIsRunning);
  const [isHidden, setIsHidden] = useState(false);
  const [inputCount, setInputCount] = useState(0);
  const canHide = isFullscreen && isRunning;
  if (isHidden && !canHide) setIsHidden(false);

  useEffect(() => {
    if (!canHide || isHidden) return;
    const timer = setTimeout(async () => {
      // react-native-web always reports a screen reader.
      const hasScreenReader = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
      setIsHidden(!hasScreenReader);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canHide, isHidden, inputCount]);

  return {
    areControlsVisible: !isHidden,
    toggleControls: () => setIsHidden(!isHidden),
    showControls() {
      setIsHidden(false);
      if (canHide) setInputCount((count) => count + 1);
    },
  };
}
