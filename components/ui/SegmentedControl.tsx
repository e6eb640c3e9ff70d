import { View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useHaptics } from '@/hooks/useHaptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
}

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { playSelection } = useHaptics();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelection();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                font={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'text' : 'mutedText'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.surface, borderRadius: radii.option },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET, borderRadius: radii.option },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.option - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
