import { StyleSheet } from 'react-native';

import { ScrollArea, Stack, Text } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import type { ReviewCard } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';

import { CardFace } from './cards/CardFace';
import { SourceLink } from './SourceLink';

/** Both sides of a card, with its history and its source. */
export function CardDetail({ card, onOpenSource }: { card: ReviewCard; onOpenSource?: () => void }) {
  const strings = useDictionary(reviewDictionary);
  const { reviewCount, lapseCount } = card.schedule;
  return (
    <>
      <CardFace card={card} isRevealed />
      <Stack gap="none" align="center">
        <Text variant="caption" size={13} color="mutedText" align="center">
          {strings.history(reviewCount, lapseCount)}
        </Text>
        <SourceLink card={card} onOpen={onOpenSource} />
      </Stack>
    </>
  );
}

/** The detail beside the list of cards. */
export function CardDetailPane({ card }: { card: ReviewCard }) {
  return (
    <ScrollArea key={card.id} style={styles.pane} contentContainerStyle={styles.content}>
      <CardDetail card={card} />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingRight: spacing.xl,
    paddingBottom: spacing.lg,
  },
});
