import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variantColors = {
  primary: { content: 'onAccent', background: 'accent' },
  secondary: { content: 'text', background: 'card', border: 'border' },
  tinted: { content: 'accent', background: 'accentTint' },
  destructive: { content: 'onAccent', background: 'error' },
  inverse: { content: 'card', background: 'text' },
  text: { content: 'accent' },
} satisfies Record<string, ButtonColors>;

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variantColors;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner beside the label and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border }: ButtonColors = variantColors[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'text' && styles.text,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && !isLoading && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 16 : 20} color={content} />}
      <Text variant="label" size={isSmall ? 14 : undefined} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.option },
  text: { paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
});
