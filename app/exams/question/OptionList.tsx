import { Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { type Answers, getSelectedIndexes } from '@/domain/exams/answer';
import { getItemOptions, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';

import { OptionGroup } from './OptionGroup';

interface OptionListProps {
  question: Question;
  answers: Answers;
  onToggle?: (optionIndex: number) => void;
  /** Marks the right options and the wrongly chosen ones. */
  answerIndexes?: number[];
}

/** A question's options. While it is being answered, an option of a bank names the other item that uses it. */
export function OptionList({ question: { item, group }, answers, onToggle, answerIndexes }: OptionListProps) {
  const strings = useDictionary(mockTestDictionary);
  const options = getItemOptions(item, group);

  function renderUsage(optionIndex: number) {
    const otherItem = group.items.find(
      (other) => other !== item && other.options.length === 0 && answers[other.id] === optionIndex,
    );
    if (!otherItem) return null;
    return (
      <Text
        variant="caption"
        font="bold"
        color="mutedText"
        aria-label={strings.formatUsedBy(otherItem.number)}
      >
        {otherItem.number}
      </Text>
    );
  }

  return (
    <OptionGroup
      options={options}
      isMultiple={item.type === 'multiple'}
      selectedIndexes={getSelectedIndexes(answers[item.id])}
      answerIndexes={answerIndexes}
      onToggle={onToggle}
      renderNote={options === group.optionBank && !answerIndexes ? renderUsage : undefined}
    />
  );
}
