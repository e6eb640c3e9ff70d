import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const isFocused = useIsFocused();

  // Not useEffectEvent: in React 19.2 it keeps its first closure inside a memoized component.
  useEffect(() => {
    if (!isActive || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, isFocused, onPress]);
}
