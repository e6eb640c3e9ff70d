import { StyleSheet } from 'react-native';

import {
  Button,
  FadeIn,
  ListCard,
  Row,
  Screen,
  SectionHeader,
  Stack,
  StateView,
  Text,
  useAnnouncement,
  useGoBack,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import type { ReviewCard } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';

import { CardRow } from './CardRow';

interface SessionSummaryProps {
  title: string;
  /** The session's cards, with their new schedules. */
  cards: ReviewCard[];
  recalledCount: number;
  /** Undefined when no cards are left for another session. */
  onContinue: (() => void) | undefined;
}

function CountTile({ count, label, tone }: { count: number; label: string; tone: Tone }) {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    <Stack flex={1} gap="none" align="center" style={[styles.tile, { backgroundColor: colors[tint] }]}>
      <Text variant="numeral" size={32} color={text}>
        {count}
      </Text>
      <Text variant="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function SessionSummary({ title, cards, recalledCount, onContinue }: SessionSummaryProps) {
  const strings = useDictionary(reviewDictionary);
  const { done } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  const now = useNow();
  useAnnouncement(strings.sessionDone);

  return (
    <Screen
      header="close"
      title={title}
      width="narrow"
      footer={
        <Row gap="md">
          <Button
            variant={onContinue ? 'secondary' : 'primary'}
            label={done}
            onPress={goBack}
            style={styles.action}
          />
          {onContinue && (
            <Button label={strings.continueSession} onPress={onContinue} style={styles.action} />
          )}
        </Row>
      }
    >
      <FadeIn>
        <StateView isInline illustration="party-popper" title={strings.sessionDone}>
          <Row gap="md" align="stretch">
            <CountTile count={recalledCount} label={strings.recalledCount} tone="success" />
            <CountTile count={cards.length - recalledCount} label={strings.repeatedCount} tone="gold" />
          </Row>
        </StateView>
      </FadeIn>
      <SectionHeader title={strings.nextReviews} />
      <ListCard>
        {cards.map((card) => (
          <CardRow key={card.id} card={card} now={now} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, borderRadius: radii.card },
  action: { flex: 1 },
});
