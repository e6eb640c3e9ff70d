import { StyleSheet } from 'react-native';

import { Badge, Card, IconButton, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { spacing } from '@/constants/layout';
import { type GlossaryEntry, PART_OF_SPEECH_LABELS } from '@/domain/glossary/glossaryEntry';
import type { ReviewCardDraft } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { usePronunciation } from '@/hooks/usePronunciation';

import { SaveWordButton } from './SaveWordButton';

interface WordCardProps {
  /** The word or phrase as it stands in the text. */
  text: string;
  /** Null for a word that the glossary lacks. It can be heard but not saved. */
  entry: GlossaryEntry | null;
  /** Where the learner met the word, which its review card keeps. */
  origin: Omit<ReviewCardDraft, 'content'>;
  onClose?: () => void;
}

/** A word's KK phonetics, sound and meaning, with a button that saves it for review. */
export function WordCard({ text, entry, origin, onClose }: WordCardProps) {
  const strings = useDictionary(wordsDictionary);
  const language = useLanguage();
  const { isNarrow } = useLayout();
  const pronounce = usePronunciation();
  const term = entry?.term ?? text;
  const meaning = entry?.zh ?? strings.noMeaning;
  useAnnouncement(`${term}, ${meaning}`);

  return (
    <Card testID="word-card" style={[styles.card, !isNarrow && styles.horizontal]}>
      <Stack gap="xs" flex={isNarrow ? undefined : 1}>
        <Row wrap align="baseline" style={styles.line}>
          <Text role="heading" aria-level={2} variant="heading" font="display">
            {term}
          </Text>
          {entry?.kk ? (
            <Text variant="secondary" font="phonetic" color="mutedText">
              [{entry.kk}]
            </Text>
          ) : null}
        </Row>
        <Row wrap style={styles.line}>
          {entry && <Badge tone="gold" label={PART_OF_SPEECH_LABELS[entry.partOfSpeech][language]} />}
          <Text color={entry ? 'text' : 'mutedText'} style={styles.meaning}>
            {meaning}
          </Text>
        </Row>
      </Stack>
      <Row>
        <IconButton
          icon="volume-high"
          color="accent"
          label={strings.pronounce(term)}
          onPress={() => pronounce({ term, audioKey: entry?.audioKey ?? null })}
        />
        {entry && <SaveWordButton draft={{ ...origin, content: createWordContent(entry) }} />}
        {onClose && (
          <IconButton
            variant="plain"
            icon="close"
            color="mutedText"
            label={strings.closeCard}
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </Row>
    </Card>
  );
}

function createWordContent({ term, kk, partOfSpeech, zh, audioKey }: GlossaryEntry) {
  return { kind: 'word', term, kk, partOfSpeech, zh, audioKey } as const;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  line: { rowGap: 0 },
  meaning: { flexShrink: 1 },
  closeButton: { marginLeft: 'auto', marginRight: -spacing.md },
});
