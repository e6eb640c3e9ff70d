import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, Row, Sheet, Stack, Text, Touchable } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { radii, spacing } from '@/constants/layout';
import { selectDistinctTerms } from '@/domain/glossary/wordOccurrence';
import { useDictionary } from '@/hooks/useDictionary';
import { usePronunciation } from '@/hooks/usePronunciation';

import { SaveWordButton } from './SaveWordButton';
import { type CardWord, createWordDraft } from './WordCard';
import { WordSummary } from './WordSummary';

/**
 * The words of a sentence or a paragraph, which is how a keyboard or a screen reader reaches them.
 * Only the chosen word has a save button, because each such button costs a read.
 */
export function WordListSheet({ words, onClose }: { words: CardWord[]; onClose: () => void }) {
  const strings = useDictionary(wordsDictionary);
  const pronounce = usePronunciation();
  const [chosenTerm, setChosenTerm] = useState<string | null>(null);

  function renderRow({ text, entry, origin }: CardWord) {
    const term = entry?.term ?? text;
    function chooseWord() {
      setChosenTerm(term);
      pronounce({ term, audioKey: entry?.audioKey ?? null });
    }
    return (
      <View key={term}>
        <Divider />
        <Row gap="md">
          <Touchable onPress={chooseWord} style={styles.word}>
            <Stack gap="none" flex={1}>
              <WordSummary term={term} entry={entry} />
            </Stack>
            <Icon name="volume-high" size={22} color="accent" />
          </Touchable>
          {entry && term === chosenTerm && <SaveWordButton draft={createWordDraft(entry, origin)} />}
        </Row>
      </View>
    );
  }

  return (
    <Sheet isVisible title={strings.lookUpWords} onClose={onClose}>
      <Text variant="secondary" color="mutedText">
        {strings.wordListHint}
      </Text>
      <View>{selectDistinctTerms(words).map(renderRow)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  word: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
});
