import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { radii, spacing } from '@/constants/layout';
import { HAS_NATIVE_DRIVER } from '@/constants/motion';
import { useDictionary } from '@/hooks/useDictionary';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 1400;

/** A placeholder block. Arrange several like the real layout, inside a SkeletonGroup. */
export function Skeleton({ width, height = 16, radius = radii.small, style }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.surface }, style]} />;
}

/** Pulses its placeholders together, and tells screen readers that content is loading. */
export function SkeletonGroup({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const strings = useDictionary(commonDictionary);
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: HAS_NATIVE_DRIVER }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.loading}
      style={[{ gap: spacing.md, opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}
