import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

const LETTER_PATTERN = /[a-z\u00c0-\u024f]/i;

interface LetterSlotsProps {
  word: string;
  /** Null shows only the first letter and the punctuation. */
  result: 'correct' | 'incorrect' | null;
  isLarge: boolean;
}

/** One slot for each letter of `word`. */
export function LetterSlots({ word, result, isLarge }: LetterSlotsProps) {
  const styles = useStyles();
  const strings = useDictionary(gamesDictionary);
  const letterCount = [...word].filter((character) => LETTER_PATTERN.test(character)).length;

  function renderSlot(character: string, index: number, isFirstWord: boolean) {
    const isShown = result !== null || (isFirstWord && index === 0) || !LETTER_PATTERN.test(character);
    return (
      <View key={index} style={[styles.slot, isLarge && styles.largeSlot, result && styles[result]]}>
        <Text
          variant="heading"
          size={isLarge ? 32 : undefined}
          font="display"
          align="center"
          maxFontSizeMultiplier={1}
        >
          {isShown ? character : '\u00A0'}
        </Text>
      </View>
    );
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={result ? word : strings.letterHint(letterCount, word.charAt(0))}
      gap="md"
      justify="center"
      wrap
    >
      {word.split(' ').map((part, partIndex) => (
        <Row key={partIndex} style={styles.word}>
          {[...part].map((character, index) => renderSlot(character, index, partIndex === 0))}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  word: { maxWidth: '100%', gap: 3 },
  slot: {
    width: 32,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    backgroundColor: colors.neutralTint,
    borderRadius: spacing.sm,
  },
  largeSlot: { width: 48 },
  correct: { backgroundColor: colors.successTint },
  incorrect: { backgroundColor: colors.errorTint },
}));
