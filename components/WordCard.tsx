import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Row, Stack, useNativeAnnouncement } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { spacing } from '@/constants/layout';
import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import type { ReviewCardDraft } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { usePronunciation } from '@/hooks/usePronunciation';

import { PronounceButton } from './PronounceButton';
import { SaveWordButton } from './SaveWordButton';
import { WordSummary } from './WordSummary';

export interface CardWord {
  /** The word or phrase as it stands in the text. */
  text: string;
  /** Null for a word that the glossary lacks. It can be heard but not saved. */
  entry: GlossaryEntry | null;
  /** Where the learner met the word, which its review card keeps. */
  origin: Omit<ReviewCardDraft, 'content'>;
}

interface WordCardProps extends CardWord {
  /** Given for a card that the learner opened, which is also announced. */
  onClose?: () => void;
  /** Shown under the meaning. */
  children?: ReactNode;
}

/** A word's KK phonetics, sound and meaning, with a button that saves it for review. */
export function WordCard({ text, entry, origin, onClose, children }: WordCardProps) {
  const strings = useDictionary(wordsDictionary);
  const { isNarrow } = useLayout();
  const pronounce = usePronunciation();
  const term = entry?.term ?? text;
  useNativeAnnouncement(onClose && `${term}, ${entry?.zh ?? strings.noMeaning}`);

  return (
    <Card testID="word-card" style={styles.card}>
      <View style={[styles.word, !isNarrow && styles.horizontal]}>
        <Stack role={onClose && 'status'} gap="xs" flex={isNarrow ? undefined : 1}>
          <WordSummary isHeading term={term} entry={entry} />
        </Stack>
        <Row>
          <PronounceButton
            term={term}
            onPress={() => pronounce({ term, audioKey: entry?.audioKey ?? null })}
          />
          {entry && <SaveWordButton draft={createWordDraft(entry, origin)} />}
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
      </View>
      {children}
    </Card>
  );
}

export function createWordDraft(entry: GlossaryEntry, origin: CardWord['origin']) {
  const { term, kk, partOfSpeech, zh, audioKey } = entry;
  return { ...origin, content: { kind: 'word', term, kk, partOfSpeech, zh, audioKey } } as const;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  word: { gap: spacing.sm },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  closeButton: { marginLeft: 'auto', marginRight: -spacing.md },
});
