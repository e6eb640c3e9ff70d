import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces the current screen with the attempt's screen `routeName`. A null name stays. */
export function useRedirect(routeName: 'MockTest' | 'ExamResults' | null, attemptId: string): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (routeName !== null) navigation.dispatch(StackActions.replace(routeName, { attemptId }));
    }, [navigation, routeName, attemptId]),
  );
}
