import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that goes back, or to the stack's first route when a link opened the screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
      return;
    }
    navigation.dispatch((state) =>
      CommonActions.reset({ index: 0, routes: state.routeNames.slice(0, 1).map((name) => ({ name })) }),
    );
  }, [navigation]);
}
