import { StyleSheet } from 'react-native';

import {
  Button,
  Columns,
  FadeIn,
  IconButton,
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
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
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
  onUndo: (() => void) | undefined;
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

export function SessionSummary({ title, cards, recalledCount, onContinue, onUndo }: SessionSummaryProps) {
  const strings = useDictionary(reviewDictionary);
  const { done } = useDictionary(commonDictionary);
  const goBack = useGoBack();
  const now = useNow();
  const { isMedium } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  useAnnouncement(strings.sessionDone);

  const actions = (
    <Row gap="md">
      <Button
        variant={onContinue ? 'secondary' : 'primary'}
        label={done}
        onPress={goBack}
        style={styles.action}
      />
      {onContinue && <Button label={strings.continueSession} onPress={onContinue} style={styles.action} />}
    </Row>
  );
  const result = (
    <>
      <FadeIn>
        <StateView isInline illustration="party-popper" title={strings.sessionDone}>
          <Row gap="md" align="stretch">
            <CountTile count={recalledCount} label={strings.recalledCount} tone="success" />
            <CountTile count={cards.length - recalledCount} label={strings.repeatedCount} tone="gold" />
          </Row>
        </StateView>
      </FadeIn>
      {hasTwoColumns && actions}
    </>
  );
  const schedule = (
    <>
      <SectionHeader title={strings.nextReviews} />
      <ListCard>
        {[...cards]
          .sort((left, right) => left.dueAt - right.dueAt)
          .map((card) => (
            <CardRow key={card.id} card={card} now={now} />
          ))}
      </ListCard>
    </>
  );
  return (
    <Screen
      header="close"
      title={title}
      width={hasTwoColumns ? 'full' : 'narrow'}
      headerTrailing={onUndo && <IconButton icon="arrow-undo" label={strings.undo} onPress={onUndo} />}
      footer={!hasTwoColumns && actions}
      contentStyle={isMedium && styles.centered}
    >
      <Columns first={result} second={schedule} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  tile: { padding: spacing.md, borderRadius: radii.card },
  action: { flex: 1 },
});
