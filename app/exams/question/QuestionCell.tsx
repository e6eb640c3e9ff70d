import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { radii, sizes, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import type { ExamItem } from '@/domain/exams/paper';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

export interface CellAppearance {
  /** What the cell's colors and icon mean, for screen readers. */
  description: string;
  /** Without a tone the cell is an empty outline. */
  tone?: Tone;
  icon?: IconName;
  isFlagged: boolean;
}

interface QuestionCellProps extends CellAppearance {
  item: ExamItem;
  columnCount: number;
  isCurrent: boolean;
  onSelect: (itemId: string) => void;
}

/** The largest system font scale at which three digits and an icon fit the cell. */
export const MAX_CELL_FONT_SCALE = 1.3;

/** A question's number in a row of equal cells. With a stable `onSelect`, an answer renders only its own cell. */
export const QuestionCell = memo(function QuestionCell(props: QuestionCellProps) {
  const { item, columnCount, description, tone, icon, isFlagged, isCurrent, onSelect } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const strings = useDictionary(mockTestDictionary);
  const color = tone ? toneColors[tone].text : 'mutedText';
  const labels = [strings.formatQuestion(item.number), description, ...(isFlagged ? [strings.flagged] : [])];
  // Widths that sum to exactly 100% can wrap early by a rounding error.
  const width = `${100 / columnCount - 0.01}%` as const;

  return (
    <View style={[styles.slot, { width }]}>
      <Touchable
        aria-label={labels.join(', ')}
        onPress={() => onSelect(item.id)}
        style={[
          styles.cell,
          tone ? { backgroundColor: colors[toneColors[tone].tint] } : styles.empty,
          isCurrent && styles.current,
        ]}
      >
        <Text variant="secondary" font="bold" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {item.number}
        </Text>
        {icon && <Icon name={icon} size={13} color={color} />}
        {isFlagged && (
          <View style={styles.flag}>
            <Icon name="flag" size={11} color="goldText" />
          </View>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { padding: spacing.xs },
  cell: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option - 2,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.mutedText },
  current: { boxShadow: `0 0 0 2px ${colors.accent}` },
  flag: { position: 'absolute', top: 3, right: 4 },
}));
