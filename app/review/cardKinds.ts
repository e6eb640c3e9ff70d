import type { IllustrationName } from '@/components/ui';
import type { ReviewCard, ReviewContent } from '@/domain/review/reviewCard';

type CardKind = ReviewContent['kind'];

export const CARD_KINDS: CardKind[] = ['word', 'examItem', 'correction', 'pronunciation'];

export const KIND_ILLUSTRATIONS: Record<CardKind, IllustrationName> = {
  word: 'bookmark',
  examItem: 'bullseye',
  correction: 'pencil',
  pronunciation: 'studio-microphone',
};

/** Returns the kinds that occur in `cards`, each with its number of cards. */
export function countCardsByKind(cards: ReviewCard[]): { kind: CardKind; count: number }[] {
  return CARD_KINDS.map((kind) => ({
    kind,
    count: cards.filter(({ content }) => content.kind === kind).length,
  })).filter(({ count }) => count > 0);
}
