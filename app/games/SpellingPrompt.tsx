import { StyleSheet } from 'react-native';

import { TermSentence } from '@/components/TermSentence';
import { Badge, Card, IconButton, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { spacing } from '@/constants/layout';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import { PART_OF_SPEECH_LABELS } from '@/domain/glossary/glossaryEntry';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { usePronunciation } from '@/hooks/usePronunciation';

import { AnswerMotion } from './AnswerMotion';
import { LetterSlots } from './LetterSlots';

interface SpellingPromptProps {
  entry: WordListEntry;
  result: 'correct' | 'incorrect' | null;
  isLarge: boolean;
}

export function SpellingPrompt({ entry, result, isLarge }: SpellingPromptProps) {
  const strings = useDictionary(gamesDictionary);
  const language = useLanguage();
  const pronounce = usePronunciation();
  const { word, zh, partOfSpeech, audioKey, example } = entry;
  useAnnouncement(zh);

  return (
    <Card variant="hero" style={[styles.card, isLarge && styles.largeCard]}>
      <Row>
        <Stack gap="xs" flex={1}>
          <Badge tone="gold" label={PART_OF_SPEECH_LABELS[partOfSpeech][language]} />
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            size={isLarge ? 36 : undefined}
            testID="spelling-meaning"
          >
            {zh}
          </Text>
        </Stack>
        <IconButton
          variant="filled"
          size={52}
          icon="volume-high"
          label={strings.listen}
          onPress={() => pronounce({ term: word, audioKey })}
        />
      </Row>
      <AnswerMotion result={result}>
        <LetterSlots word={word} result={result} isLarge={isLarge} />
      </AnswerMotion>
      {example && (
        <TermSentence
          sentence={example.en}
          term={word}
          partOfSpeech={partOfSpeech}
          isTermHidden={result === null}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20 },
  largeCard: { gap: spacing.xxl, padding: spacing.xxl },
});
