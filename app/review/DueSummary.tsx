import { StyleSheet } from 'react-native';

import { Badge, Card, Illustration, Row, Stack, Text } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { formatDueCount } from '@/domain/review/cardQueries';
import type { ReviewCard } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';

import { countCardsByKind } from './cardKinds';

export function DueSummary({ dueCount, dueCards }: { dueCount: number; dueCards: ReviewCard[] }) {
  const strings = useDictionary(reviewDictionary);
  const kindCounts = dueCards.length === dueCount ? countCardsByKind(dueCards) : [];
  return (
    <Card variant="hero" style={styles.card}>
      <Row gap="lg">
        <Illustration name="card-index-dividers" size={88} />
        <Stack gap="xs" flex={1}>
          <Row align="baseline" wrap>
            <Text variant="numeral" testID="due-count">
              {formatDueCount(dueCount)}
            </Text>
            <Text variant="label">{strings.dueCaption}</Text>
          </Row>
          <Text variant="secondary" color="mutedText">
            {strings.dueSubtitle}
          </Text>
        </Stack>
      </Row>
      {kindCounts.length > 0 && (
        <Row wrap gap="xs">
          {kindCounts.map(({ kind, count }) => (
            <Badge key={kind} label={`${strings.kinds[kind]} ${count}`} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: 20 } });
