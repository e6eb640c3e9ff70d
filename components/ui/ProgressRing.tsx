import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, toneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getPercentage, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps {
  /** From 0 to 1. */
  value: number;
  label?: string;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
  /** Shown in the center. */
  children?: ReactNode;
}

export function ProgressRing({
  value,
  label,
  tone = 'accent',
  size = 112,
  strokeWidth = Math.max(3, Math.round(size / 13)),
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const percentage = getPercentage(value);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      style={[styles.ring, { width: size, height: size }]}
      {...getProgressAccessibilityProps(percentage, label)}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surface} />
          {percentage > 0 && (
            <Circle
              {...circle}
              stroke={colors[toneColors[tone].fill]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percentage) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
