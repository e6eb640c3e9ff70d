import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, ProgressRing, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { ESSAY_CRITERIA, MAX_BAND, type EssayFeedback } from '@/domain/writing/essayGrade';
import { useDictionary } from '@/hooks/useDictionary';

export function BandCard({ band, criteria }: { band: number; criteria: EssayFeedback['criteria'] }) {
  const strings = useDictionary(essayDictionary);
  const result = strings.bandResult(band, MAX_BAND);
  useAnnouncement(result);

  return (
    <Card variant="hero">
      <Row gap="lg">
        <ProgressRing value={band / MAX_BAND} label={result} size={96}>
          <Text variant="numeral" size={34}>
            {band}
          </Text>
          <Text variant="caption" color="mutedText">
            {strings.bandScale(MAX_BAND)}
          </Text>
        </ProgressRing>
        <Row flex={1} align="stretch">
          <Stack gap="xs">
            {ESSAY_CRITERIA.map((criterion) => (
              <Text key={criterion} variant="secondary" color="mutedText" aria-hidden>
                {strings.criteria[criterion]}
              </Text>
            ))}
          </Stack>
          <Stack gap="xs" flex={1}>
            {ESSAY_CRITERIA.map((criterion) => (
              <View key={criterion} style={styles.bar}>
                <ProgressBar value={criteria[criterion] / MAX_BAND} label={strings.criteria[criterion]} />
              </View>
            ))}
          </Stack>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, justifyContent: 'center' } });
