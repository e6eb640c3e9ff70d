import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';

import { Icon } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  description?: string;
  /** A letter such as "A", shown in a circle in place of the radio or checkbox icon. */
  marker?: string;
  illustration?: IllustrationName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  result?: 'correct' | 'incorrect';
  onPress?: () => void;
  disabled?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const indicatorIcons = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function OptionCard(props: OptionCardProps) {
  const { label, description, marker, illustration, role = 'radio', isSelected, result, onPress } = props;
  const styles = useStyles();
  const strings = useDictionary(commonDictionary);
  const { playSelection } = useHaptics();
  const selection = isSelected ? 'selected' : 'unselected';

  return (
    <Touchable
      role={role}
      aria-label={[marker, label, description, result && strings[result]].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={props.disabled || !onPress}
      onPress={() => {
        playSelection();
        onPress?.();
      }}
      style={[styles.card, styles[result ?? selection], props.style]}
    >
      {illustration && <Illustration name={illustration} size={40} />}
      {marker !== undefined && (
        <View style={[styles.marker, isSelected && styles.selectedMarker]}>
          <Text variant="secondary" font="bold" color={isSelected ? 'onAccent' : 'mutedText'}>
            {marker}
          </Text>
        </View>
      )}
      <View style={styles.labels}>
        <Text variant={description ? 'label' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" size={13} color="mutedText">
            {description}
          </Text>
        ) : null}
      </View>
      {props.trailing}
      {result === 'correct' && <Icon name="checkmark-circle" size={24} color="success" />}
      {result === 'incorrect' && <Icon name="close-circle" size={24} color="error" />}
      {!result && marker === undefined && (
        <Icon name={indicatorIcons[role][selection]} size={24} color={isSelected ? 'accent' : 'mutedText'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: radii.option,
  },
  unselected: { borderColor: colors.border, boxShadow: shadows.card },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  correct: { borderColor: colors.success, backgroundColor: colors.successTint },
  incorrect: { borderColor: colors.error, backgroundColor: colors.errorTint },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedMarker: { backgroundColor: colors.accent },
  labels: { flex: 1 },
}));
