import { StyleSheet } from 'react-native';

import { Badge, Row, Text } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { type GlossaryEntry, PART_OF_SPEECH_LABELS } from '@/domain/glossary/glossaryEntry';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

interface WordSummaryProps {
  term: string;
  /** Null for a word that the glossary lacks. */
  entry: Pick<GlossaryEntry, 'kk' | 'partOfSpeech' | 'zh'> | null;
  isHeading?: boolean;
}

/** Two rows: the term with its KK phonetics, then its part of speech with its meaning. */
export function WordSummary({ term, entry, isHeading = false }: WordSummaryProps) {
  const strings = useDictionary(wordsDictionary);
  const language = useLanguage();
  return (
    <>
      <Row wrap align="baseline" style={styles.line}>
        {isHeading ? (
          <Text role="heading" aria-level={2} variant="heading" font="display">
            {term}
          </Text>
        ) : (
          <Text variant="subheading" font="display">
            {term}
          </Text>
        )}
        {entry?.kk ? (
          <Text variant="secondary" font="phonetic" color="mutedText">
            [{entry.kk}]
          </Text>
        ) : null}
      </Row>
      <Row wrap style={styles.line}>
        {entry && <Badge tone="gold" label={PART_OF_SPEECH_LABELS[entry.partOfSpeech][language]} />}
        <Text color={entry ? 'text' : 'mutedText'} style={styles.meaning}>
          {entry?.zh ?? strings.noMeaning}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, meaning: { flexShrink: 1 } });
