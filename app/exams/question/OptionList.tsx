import { StyleSheet, View } from 'react-native';

import { OptionCard, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import { type Answers, getSelectedIndexes } from '@/domain/exams/answer';
import { getOptionLetter } from '@/domain/exams/exam';
import type { ExamOption } from '@/domain/exams/paper';
import { getItemOptions, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { ExamPicture } from './ExamPicture';

interface OptionListProps {
  question: Question;
  answers: Answers;
  onToggle?: (optionIndex: number) => void;
  /** Marks the right options and the wrongly chosen ones. */
  answerIndexes?: number[];
}

/** A bank of words up to this length fits in two columns, which keeps all of it in view. */
const MAX_COMPACT_LENGTH = 12;

export function OptionList({ question: { item, group }, answers, onToggle, answerIndexes }: OptionListProps) {
  const strings = useDictionary(mockTestDictionary);
  const { isNarrow, isMedium } = useLayout();
  const pictureHeight = isMedium ? 200 : 104;
  const options = getItemOptions(item, group);
  const selectedIndexes = getSelectedIndexes(answers[item.id]);
  const isBank = options === group.optionBank;
  const hasPictures = options.some((option) => option.imageKey !== null);
  const isCompactBank =
    isBank && !isNarrow && !answerIndexes && options.every(({ text }) => text.length <= MAX_COMPACT_LENGTH);
  const hasTwoColumns = hasPictures || isCompactBank;

  function getLabel({ text, imageKey }: ExamOption): string {
    return text || (imageKey === null ? strings.spokenOption : strings.pictureOption);
  }

  function getResult(optionIndex: number) {
    if (answerIndexes?.includes(optionIndex)) return 'correct';
    return answerIndexes && selectedIndexes.includes(optionIndex) ? 'incorrect' : undefined;
  }

  function renderTrailing({ imageKey }: ExamOption, optionIndex: number) {
    if (imageKey !== null)
      return <ExamPicture imageKey={imageKey} height={pictureHeight} style={styles.picture} />;
    if (!isBank || answerIndexes) return null;
    const otherItem = group.items.find((other) => other !== item && answers[other.id] === optionIndex);
    return (
      otherItem && (
        <Text
          variant="caption"
          font="bold"
          color="mutedText"
          aria-label={strings.formatUsedBy(otherItem.number)}
        >
          {otherItem.number}
        </Text>
      )
    );
  }

  return (
    <View
      role={item.type === 'single' ? 'radiogroup' : 'group'}
      style={[styles.list, hasTwoColumns && styles.grid]}
    >
      {options.map((option, optionIndex) => (
        <OptionCard
          key={optionIndex}
          role={item.type === 'single' ? 'radio' : 'checkbox'}
          marker={getOptionLetter(optionIndex)}
          label={getLabel(option)}
          isSelected={selectedIndexes.includes(optionIndex)}
          result={getResult(optionIndex)}
          trailing={renderTrailing(option, optionIndex)}
          onPress={onToggle && (() => onToggle(optionIndex))}
          style={[hasTwoColumns && styles.cell, hasPictures && { paddingBottom: pictureHeight + spacing.lg }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: 0,
  },
  cell: { width: '49%', minHeight: 46, gap: spacing.sm, padding: spacing.sm },
  // The picture sits in the card's bottom padding, under the row of the letter and the result.
  picture: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
