import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'accent', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    // The outer row keeps the pill at its own width inside a column.
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text variant="caption" font="bold" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.option,
  },
  label: { flexShrink: 1 },
});
