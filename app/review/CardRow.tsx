import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Illustration, Row, Stack, Text, Touchable } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { radii, spacing } from '@/constants/layout';
import { getCardAnswer, getCardTitle } from '@/domain/review/cardText';
import { countDaysUntilDue } from '@/domain/review/dueDates';
import type { ReviewCard } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { KIND_ILLUSTRATIONS } from './cardKinds';

interface CardRowProps {
  card: ReviewCard;
  now: number;
  /** Shows the card's source in place of its answer. */
  isAnswerHidden?: boolean;
  onPress?: () => void;
  /** A button of its own, beside the row. */
  action?: ReactNode;
}

export function CardRow({ card, now, isAnswerHidden, onPress, action }: CardRowProps) {
  const strings = useDictionary(reviewDictionary);
  const { isNarrow } = useLayout();
  const { content, sourceTitle } = card;
  const dayCount = countDaysUntilDue(card.dueAt, now);
  const answer = isAnswerHidden ? '' : getCardAnswer(content);
  const Container = onPress ? Touchable : Row;

  return (
    <Row gap="xs" testID="review-card-row">
      <Container style={styles.row} {...(onPress && { onPress })}>
        {!(isNarrow && action) && <Illustration name={KIND_ILLUSTRATIONS[content.kind]} size={32} />}
        <Stack flex={1} gap="none">
          <Text variant="label" numberOfLines={2}>
            {getCardTitle(content) || sourceTitle}
          </Text>
          <Text
            variant="caption"
            size={13}
            color="mutedText"
            font={answer && content.kind === 'pronunciation' ? 'phonetic' : 'regular'}
            numberOfLines={1}
          >
            {answer || sourceTitle}
          </Text>
        </Stack>
        <Badge tone={dayCount === 0 ? 'gold' : 'neutral'} label={strings.dueIn(dayCount)} />
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.small,
  },
});
