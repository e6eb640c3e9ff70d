import { Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { radii } from '@/constants/layout';
import type { Answers } from '@/domain/exams/answer';
import { BLANK_TEXT, parsePassage } from '@/domain/exams/passage';
import { formatAnswer, type Question } from '@/domain/exams/question';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { useQuestionLayout } from './useQuestionLayout';

interface PassageProps {
  question: Question;
  answers: Answers;
  onSelectItem: (itemId: string) => void;
}

/** Nested text takes no padding on a phone, and an ordinary space would let a blank wrap at its edge. */
const PADDING = '\u00A0\u00A0';
/** An answer up to this length stays on one line. */
const MAX_UNBROKEN_LENGTH = 16;

/** A passage whose blanks show their number and answer, and lead to their question. */
export function Passage({ question: { group, item: currentItem }, answers, onSelectItem }: PassageProps) {
  const styles = useStyles();
  const strings = useDictionary(mockTestDictionary);
  const textSize = useQuestionLayout().isLarge ? 19 : 17;

  function renderBlank(itemIndex: number, key: number) {
    const item = group.items[itemIndex];
    if (!item) return null;
    const answerText = formatAnswer(item, group, answers[item.id]);
    const isCurrent = item === currentItem;
    const shownText = answerText || (isCurrent ? BLANK_TEXT : '');
    const content = shownText.length <= MAX_UNBROKEN_LENGTH ? shownText.replaceAll(' ', '\u00A0') : shownText;
    return (
      <Text
        key={key}
        role="link"
        aria-label={`${strings.formatBlank(item.number)} ${answerText}`.trim()}
        font="bold"
        size={textSize - 2}
        color={isCurrent ? 'onAccent' : 'mutedText'}
        style={[styles.blank, isCurrent && styles.currentBlank]}
        onPress={() => onSelectItem(item.id)}
      >
        {`${PADDING}${item.number}${content && `\u00A0${content}`}${PADDING}`}
      </Text>
    );
  }

  return group.passage.split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
    <Text key={paragraphIndex} variant="reading" size={textSize}>
      {parsePassage(paragraph).map((segment, index) =>
        segment.type === 'text' ? segment.text : renderBlank(segment.itemIndex, index),
      )}
    </Text>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  blank: { backgroundColor: colors.neutralTint, borderRadius: radii.small },
  currentBlank: { backgroundColor: colors.accent },
}));
