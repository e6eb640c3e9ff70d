import { StyleSheet } from 'react-native';

import { ExamPicture } from '@/app/exams/question/ExamPicture';
import { OptionCard, Stack } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { getOptionLetter } from '@/domain/exams/exam';
import { useDictionary } from '@/hooks/useDictionary';

import type { FaceProps } from './FaceProps';

export function ExamOptions({ content, isRevealed, input }: Omit<FaceProps<'examItem'>, 'sentence'>) {
  const strings = useDictionary(mockTestDictionary);
  const { options, answerIndexes } = content;
  const selectedIndexes = input?.response.optionIndexes ?? [];
  const isMultipleChoice = answerIndexes.length > 1;

  function toggleOption(index: number): void {
    const keptIndexes = isMultipleChoice ? selectedIndexes.filter((other) => other !== index) : [];
    const isDeselection = isMultipleChoice && selectedIndexes.includes(index);
    input?.onChange({ text: '', optionIndexes: isDeselection ? keptIndexes : [...keptIndexes, index] });
  }

  function getResult(index: number) {
    if (!isRevealed) return undefined;
    if (answerIndexes.includes(index)) return 'correct';
    return selectedIndexes.includes(index) ? 'incorrect' : undefined;
  }

  return (
    <Stack gap="sm" role={isMultipleChoice ? 'group' : 'radiogroup'}>
      {options.map(({ text, imageKey }, index) => (
        <OptionCard
          key={index}
          role={isMultipleChoice ? 'checkbox' : 'radio'}
          marker={getOptionLetter(index)}
          label={text || (imageKey === null ? strings.spokenOption : strings.pictureOption)}
          isSelected={selectedIndexes.includes(index)}
          result={getResult(index)}
          trailing={imageKey !== null && <ExamPicture imageKey={imageKey} style={styles.picture} />}
          onPress={isRevealed ? undefined : () => toggleOption(index)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ picture: { width: 132 } });
