import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { radii, sizes, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import type { ExamItem } from '@/domain/exams/paper';
import type { Question } from '@/domain/exams/question';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

export interface CellAppearance {
  /** What the cell's colors and icon mean, for screen readers. */
  description: string;
  /** Without a tone the cell is an empty outline. */
  tone?: Tone;
  icon?: IconName;
}

interface QuestionGridProps {
  questions: Question[];
  flags: string[];
  currentItemId?: string;
  getAppearance: (item: ExamItem) => CellAppearance;
  onSelect: (itemId: string) => void;
}

export function QuestionGrid({
  questions,
  flags,
  currentItemId,
  getAppearance,
  onSelect,
}: QuestionGridProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const strings = useDictionary(mockTestDictionary);
  const { isNarrow, isMedium } = useLayout();
  const phoneColumnCount = isNarrow ? 5 : 6;
  const width = `${100 / (isMedium ? 8 : phoneColumnCount) - 0.01}%` as const;

  return (
    <View style={styles.grid}>
      {questions.map(({ item }) => {
        const { description, tone, icon } = getAppearance(item);
        const isFlagged = flags.includes(item.id);
        const color = tone ? toneColors[tone].text : 'mutedText';
        return (
          <View key={item.id} style={[styles.slot, { width }]}>
            <Touchable
              aria-label={[strings.formatQuestion(item.number), description, isFlagged && strings.flagged]
                .filter(Boolean)
                .join(', ')}
              onPress={() => onSelect(item.id)}
              style={[
                styles.cell,
                tone ? { backgroundColor: colors[toneColors[tone].tint] } : styles.empty,
                item.id === currentItemId && styles.current,
              ]}
            >
              <Text variant="secondary" font="bold" color={color}>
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
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: { padding: spacing.xs },
  cell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option - 2,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.mutedText },
  current: { boxShadow: `0 0 0 2px ${colors.accent}` },
  flag: { position: 'absolute', top: 3, right: 4 },
}));
