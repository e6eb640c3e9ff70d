import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { durationsMs, HAS_NATIVE_DRIVER } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface AnswerMotionProps {
  result: 'correct' | 'incorrect' | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PULSE = { inputRange: [0, 0.4, 1], outputRange: [1, 1.06, 1] };
const SHAKE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -8, 8, -5, 5, 0] };

/** Pulses when `result` becomes correct, and shakes when it becomes incorrect. */
export function AnswerMotion({ result, style, children }: AnswerMotionProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    progress.setValue(0);
    if (result === null || isMotionReduced) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationsMs.slow,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [result, isMotionReduced, progress]);

  const transform =
    result === 'incorrect'
      ? [{ translateX: progress.interpolate(SHAKE) }]
      : [{ scale: progress.interpolate(PULSE) }];
  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
