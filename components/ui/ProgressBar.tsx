import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getPercentage, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label?: string;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, label, tone = 'accent', height = 6, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = getPercentage(value);
  const shape = { height, borderRadius: radii.pill };
  return (
    <View
      style={[shape, { backgroundColor: colors.surface }, style]}
      {...getProgressAccessibilityProps(percentage, label)}
    >
      <View style={[shape, { width: `${percentage}%`, backgroundColor: colors[toneColors[tone].fill] }]} />
    </View>
  );
}
