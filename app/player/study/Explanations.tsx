import { View } from 'react-native';

import { Badge, Card, Chip, EmptyState, Row, Stack, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { spacing } from '@/constants/layout';
import type { Explanation } from '@/domain/content/lesson';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';

import { usePlayback } from '../PlayerContext';

const TONES = { vocab: 'accent', phrase: 'gold', grammar: 'success' } as const;

/** The instructor's points, numbered in teaching order. */
export function Explanations({ explanations }: { explanations: Explanation[] }) {
  const strings = useDictionary(playerDictionary);
  if (explanations.length === 0) {
    return (
      <EmptyState
        isInline
        illustration="light-bulb"
        title={strings.noExplanations}
        message={strings.noExplanationsMessage}
      />
    );
  }
  return explanations.map((explanation, index) => (
    <ExplanationCard
      key={index}
      explanation={explanation}
      stepLabel={strings.explanationStep(index + 1, explanations.length)}
    />
  ));
}

function ExplanationCard({ explanation, stepLabel }: { explanation: Explanation; stepLabel: string }) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const playFrom = usePlayback((state) => state.playFrom);
  const { type, term, note, example, startSec } = explanation;

  return (
    <Card>
      <Stack gap="sm">
        <Row wrap justify="space-between">
          <Badge tone={TONES[type]} label={strings.explanationTypes[type]} />
          <Text variant="caption" color="mutedText">
            {stepLabel}
          </Text>
        </Row>
        <Text role="heading" aria-level={2} variant="heading" font="display">
          {term}
        </Text>
        <Text>{note}</Text>
        {example && (
          <View style={styles.example}>
            <Text font="bold">{example.en}</Text>
            <Text variant="secondary" color="mutedText">
              {example.zh}
            </Text>
          </View>
        )}
        {startSec !== null && (
          <Chip
            icon="play"
            label={strings.hearInVideo(formatClock(startSec))}
            onPress={() => playFrom(startSec)}
            style={styles.playChip}
          />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  example: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.goldFill },
  playChip: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
}));
