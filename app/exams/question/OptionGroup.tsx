import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import { getOptionLetter } from '@/domain/exams/exam';
import type { ExamOption } from '@/domain/exams/paper';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { ExamPicture } from './ExamPicture';
import { useQuestionLayout } from './useQuestionLayout';

interface OptionGroupProps {
  options: ExamOption[];
  isMultiple: boolean;
  selectedIndexes: number[];
  /** Marks the right options and the wrongly chosen ones. */
  answerIndexes?: number[];
  onToggle?: (optionIndex: number) => void;
  /** Returns what follows the text of an option. */
  renderNote?: (optionIndex: number) => ReactNode;
}

/** More options than a single item has, which makes them a bank. */
const MIN_BANK_OPTION_COUNT = 6;
/** Options up to this length fit in two columns, which keeps all of them in view. */
const MAX_COMPACT_LENGTH = 12;

export function OptionGroup({
  options,
  isMultiple,
  selectedIndexes,
  answerIndexes,
  onToggle,
  renderNote,
}: OptionGroupProps) {
  const strings = useDictionary(mockTestDictionary);
  const { isNarrow } = useLayout();
  const { isLarge, isShort } = useQuestionLayout();
  const pictureHeight = isLarge ? 176 : 108;
  const hasPictures = options.some((option) => option.imageKey !== null);
  const hasOnlyWords = options.every(({ text }) => text.length <= MAX_COMPACT_LENGTH);
  const needsCompaction = options.length >= MIN_BANK_OPTION_COUNT || isShort;
  // The icon of a result leaves a phone's two columns too little room for a word.
  const hasTwoColumns = hasPictures || (hasOnlyWords && needsCompaction && !isNarrow && !answerIndexes);

  function getResult(optionIndex: number) {
    if (answerIndexes?.includes(optionIndex)) return 'correct';
    return answerIndexes && selectedIndexes.includes(optionIndex) ? 'incorrect' : undefined;
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} style={[styles.list, hasTwoColumns && styles.grid]}>
      {options.map(({ text, imageKey }, optionIndex) => (
        <OptionCard
          key={optionIndex}
          role={isMultiple ? 'checkbox' : 'radio'}
          marker={getOptionLetter(optionIndex)}
          label={text || (imageKey === null ? strings.spokenOption : strings.pictureOption)}
          isSelected={selectedIndexes.includes(optionIndex)}
          result={getResult(optionIndex)}
          trailing={
            imageKey === null ? (
              renderNote?.(optionIndex)
            ) : (
              <ExamPicture imageKey={imageKey} height={pictureHeight} style={styles.picture} />
            )
          }
          onPress={onToggle && (() => onToggle(optionIndex))}
          style={[
            hasTwoColumns && styles.cell,
            isLarge && !hasPictures && styles.largeOption,
            hasPictures && { justifyContent: 'center', paddingBottom: pictureHeight + spacing.lg },
          ]}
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
  largeOption: { minHeight: 64 },
  // The picture sits in the card's bottom padding, under the row of the letter and the result.
  picture: { position: 'absolute', bottom: spacing.sm, aspectRatio: 3 / 2, maxWidth: '92%' },
});
