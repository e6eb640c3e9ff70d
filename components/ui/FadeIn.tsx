import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { durationsMs, HAS_NATIVE_DRIVER, SECTION_DELAY_MS } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface FadeInProps {
  /** The section's position on the screen. Each one starts a little after the one before. */
  index?: number;
  /** How far the content rises as it appears. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({ index = 0, offset = spacing.md, style, children }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const entrance = Animated.timing(progress, {
      toValue: 1,
      delay: index * SECTION_DELAY_MS,
      duration: durationsMs.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    entrance.start();
    return () => entrance.stop();
  }, [index, isMotionReduced, progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.2, 1] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  return (
    <Animated.View style={[!isMotionReduced && { opacity, transform: [{ translateY }] }, style]}>
      {children}
    </Animated.View>
  );
}
