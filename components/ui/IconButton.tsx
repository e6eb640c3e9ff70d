import { radii, sizes } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const iconColors = {
  outlined: 'text',
  plain: 'text',
  filled: 'onAccent',
  overlay: 'onMedia',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof iconColors;
  color?: ColorName;
  /** The diameter. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = iconColors[variant],
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  filled: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.backdrop },
  disabled: { opacity: 0.4 },
}));
