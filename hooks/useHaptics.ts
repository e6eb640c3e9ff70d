import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { useContext, useMemo } from 'react';
import { Platform } from 'react-native';

import { AppearanceContext } from './AppearanceContext';

/** Returns the haptic effects. They do nothing on the web or when turned off in Settings. */
export function useHaptics() {
  const isEnabled = useContext(AppearanceContext).isHapticsEnabled && Platform.OS !== 'web';

  return useMemo(() => {
    function play(startEffect: () => Promise<void>) {
      if (!isEnabled) return;
      startEffect().catch((error: unknown) => console.warn('Haptic feedback failed.', error));
    }
    return {
      playSelection: () => play(selectionAsync),
      playSuccess: () => play(() => notificationAsync(NotificationFeedbackType.Success)),
      playError: () => play(() => notificationAsync(NotificationFeedbackType.Error)),
    };
  }, [isEnabled]);
}
