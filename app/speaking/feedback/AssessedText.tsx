import { Fragment, type ComponentProps } from 'react';
import type { TextStyle } from 'react-native';

import { Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { toneColors, type Tone } from '@/constants/theme';
import type { WordAssessment } from '@/domain/speaking/assessment';
import { rateWord, stripPunctuation, type WordRating } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

/** Each rating that needs attention has a line as well as a color. */
const APPEARANCES: Record<WordRating, { tone: Tone; style?: TextStyle }> = {
  correct: { tone: 'success' },
  close: { tone: 'gold', style: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' } },
  mispronounced: { tone: 'error', style: { textDecorationLine: 'underline' } },
  omitted: { tone: 'error', style: { textDecorationLine: 'line-through' } },
  unscored: { tone: 'neutral' },
};

interface AssessedTextProps extends ComponentProps<typeof Text> {
  words: WordAssessment[];
  selectedIndex: number | null;
  onSelectWord(wordIndex: number): void;
}

/** A sentence with each word marked by how it was said. */
export function AssessedText({ words, selectedIndex, onSelectWord, ...textProps }: AssessedTextProps) {
  const { wordRatings } = useDictionary(speakingDictionary);
  const { colors } = useTheme();

  return (
    <Text {...textProps}>
      {words.map((word, index) => {
        const rating = rateWord(word);
        const { tone, style } = APPEARANCES[rating];
        const isHighlighted = index === selectedIndex && words.length > 1;
        return (
          <Fragment key={index}>
            {index > 0 && ' '}
            <Text
              role="button"
              aria-label={`${stripPunctuation(word.text)}, ${wordRatings[rating]}`}
              color={toneColors[tone].text}
              style={[style, isHighlighted && { backgroundColor: colors[toneColors[tone].tint] }]}
              onPress={() => onSelectWord(index)}
            >
              {word.text}
            </Text>
          </Fragment>
        );
      })}
    </Text>
  );
}
