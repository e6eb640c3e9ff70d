import { StyleSheet } from 'react-native';

import { PronounceButton } from '@/components/PronounceButton';
import { TermSentence } from '@/components/TermSentence';
import { Badge, Card, Divider, FadeIn, Stack, Text, useAnnouncement } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { PART_OF_SPEECH_LABELS, partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';
import { useLanguage } from '@/hooks/useLanguage';
import { usePronunciation } from '@/hooks/usePronunciation';

import type { FaceProps } from './FaceProps';

/** Longer terms get a smaller size, so that a single word does not break on a narrow phone. */
const MAX_LARGE_TERM_LENGTH = 11;

/** A word card asks for the meaning. A pronunciation card asks for the sound, and so hides it at first. */
export function TermFace({ content, sentence, isRevealed, input }: FaceProps<'word' | 'pronunciation'>) {
  const language = useLanguage();
  const pronounce = usePronunciation();
  const { term, kk } = content;
  const word = content.kind === 'word' ? content : null;
  const answer = content.kind === 'word' ? content.zh : content.tip?.[language];
  const partOfSpeech = partOfSpeechSchema.safeParse(word?.partOfSpeech).data ?? null;
  useAnnouncement(isRevealed ? answer : term);

  return (
    <Card variant="hero" style={[styles.card, input && styles.sessionCard]}>
      <Stack align="center" gap="sm">
        <Text
          role="heading"
          aria-level={2}
          variant="numeral"
          size={term.length > MAX_LARGE_TERM_LENGTH ? 28 : 38}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {term}
        </Text>
        {(word || isRevealed) && (
          <>
            {kk !== null && (
              <Text font="phonetic" color="mutedText">
                [{kk}]
              </Text>
            )}
            <PronounceButton
              term={term}
              onPress={() => pronounce({ term, audioKey: word?.audioKey ?? null })}
            />
          </>
        )}
      </Stack>
      {sentence && sentence.en !== term && (
        <TermSentence sentence={sentence.en} term={term} partOfSpeech={partOfSpeech} />
      )}
      {isRevealed && Boolean(answer ?? sentence?.zh) && (
        <FadeIn style={styles.answer}>
          <Divider />
          <Stack align="center" gap="sm">
            {partOfSpeech && <Badge tone="gold" label={PART_OF_SPEECH_LABELS[partOfSpeech][language]} />}
            <Text variant={word ? 'title' : 'body'} align="center">
              {answer}
            </Text>
            {sentence?.zh ? (
              <Text variant="secondary" color="mutedText" align="center">
                {sentence.zh}
              </Text>
            ) : null}
          </Stack>
        </FadeIn>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  sessionCard: { flexGrow: 1 },
  answer: { gap: spacing.lg },
});
