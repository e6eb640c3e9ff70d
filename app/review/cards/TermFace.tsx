import { StyleSheet } from 'react-native';

import { useQuestionLayout } from '@/app/exams/question/useQuestionLayout';
import { PronounceButton } from '@/components/PronounceButton';
import { TermSentence } from '@/components/TermSentence';
import { Badge, Card, Divider, FadeIn, Stack, Text, useAnnouncement } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { PART_OF_SPEECH_LABELS, partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { usePronunciation } from '@/hooks/usePronunciation';

import type { FaceProps } from './FaceProps';

/** Longer terms get a smaller size, so that a single word does not break on a narrow phone. */
const MAX_LARGE_TERM_LENGTH = 11;
/** Below this window height, both sides of the card fit only with less padding. */
const MIN_SPACIOUS_HEIGHT = 640;

/** A word card asks for the meaning. A pronunciation card asks for the sound, and so hides it at first. */
export function TermFace({ content, sentence, isRevealed }: FaceProps<'word' | 'pronunciation'>) {
  const language = useLanguage();
  const { isLarge, isShort } = useQuestionLayout();
  const isCompact = useLayout().height < MIN_SPACIOUS_HEIGHT;
  const pronounce = usePronunciation();
  const { term, kk } = content;
  const word = content.kind === 'word' ? content : null;
  const answer = content.kind === 'word' ? content.zh : content.tip?.[language];
  const partOfSpeech = partOfSpeechSchema.safeParse(word?.partOfSpeech).data ?? null;
  const phoneTermSize = term.length > MAX_LARGE_TERM_LENGTH ? 28 : 38;
  useAnnouncement(isRevealed ? answer : term);

  return (
    <Card variant="hero" style={[styles.card, isCompact && styles.compactCard, isShort && styles.sideBySide]}>
      <Stack gap={isCompact ? 'sm' : 'lg'} flex={isShort ? 3 : undefined}>
        <Stack align="center" gap="sm" style={isShort && styles.shortHeading}>
          <Text
            role="heading"
            aria-level={2}
            variant="numeral"
            size={isLarge ? 48 : phoneTermSize}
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
      </Stack>
      {isRevealed && Boolean(answer ?? sentence?.zh) && (
        <FadeIn style={isShort ? styles.sideAnswer : styles.answer}>
          {!isShort && <Divider />}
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
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  compactCard: { gap: spacing.sm, paddingVertical: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  sideAnswer: { flex: 2 },
  shortHeading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  answer: { gap: spacing.lg },
});
