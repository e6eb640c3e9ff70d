import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useHaptics } from '@/hooks/useHaptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  icon?: IconName;
  /** Makes the chip a toggle. Without it the chip is an action. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress, style, ...touchableProps }: ChipProps) {
  const styles = useStyles();
  const { playSelection } = useHaptics();
  const isAction = isSelected === undefined;
  const toggleColor = isSelected ? 'onAccent' : 'text';
  const color = isAction ? 'accent' : toggleColor;

  return (
    <Touchable
      role={isAction ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[styles.target, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isAction ? styles.action : styles.toggle, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="secondary" font={isAction || isSelected ? 'bold' : 'regular'} color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill },
  pill: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  action: { backgroundColor: colors.accentTint, borderColor: 'transparent' },
  toggle: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.45 },
}));
