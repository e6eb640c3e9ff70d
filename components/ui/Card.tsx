import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `list` has no vertical padding, for rows with their own. */
  variant?: 'regular' | 'hero' | 'list';
  /** Colors the border. */
  tone?: Tone;
  onPress?: () => void;
  disabled?: boolean;
}

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function Card({ variant = 'regular', tone, onPress, disabled, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const borderRadius = variant === 'hero' ? radii.hero : radii.card;
  const cardStyle = [
    styles.card,
    variant === 'list' && styles.list,
    { borderRadius },
    tone && { borderColor: colors[toneColors[tone].text] },
    style,
  ];
  const content = (
    <>
      <LinearGradient
        colors={gradients.card}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius: borderRadius - 1 }]}
      />
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    // On phones a view is no stacking context by default, so the gradient would be drawn behind the background.
    isolation: 'isolate',
  },
  list: { paddingVertical: 0 },
  gradient: { zIndex: -1, pointerEvents: 'none' },
}));
