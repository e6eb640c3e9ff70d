import { useState } from 'react';

import type { ReviewCard, ReviewRating } from '@/domain/review/reviewCard';
import {
  type CardReview,
  countRecalledCards,
  createCardReview,
  listRemainingCards,
  SESSION_CARD_COUNT,
} from '@/domain/review/reviewSession';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useSession } from '@/hooks/useSession';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { SessionCard } from './SessionCard';
import { SessionSummary } from './SessionSummary';

interface SessionProps {
  title: string;
  /** The first SESSION_CARD_COUNT of these, as they are on mount, make up the session. */
  availableCards: ReviewCard[];
  /** Starts another session, without the cards of this one. */
  onContinue(reviewedCardIds: string[]): void;
}

/** Shows each card until it is recalled. Every rating is saved at once, so leaving loses nothing. */
export function Session({ title, availableCards, onContinue }: SessionProps) {
  const { clock } = useSession();
  const { saveTiming } = useReviewCards();
  const [cards] = useState(() => availableCards.slice(0, SESSION_CARD_COUNT));
  const [reviews, setReviews] = useState<CardReview[]>([]);
  const remainingCards = listRemainingCards(cards, reviews);
  const [currentCard] = remainingCards;
  const lastReview = reviews.at(-1);
  useStudyTimer({ isStudying: currentCard !== undefined });

  function rateCard(card: ReviewCard, rating: ReviewRating): void {
    const review = createCardReview(card, rating, clock.getTime());
    saveTiming(review.nextCard);
    setReviews([...reviews, review]);
  }

  function undoReview({ previousCard }: CardReview): void {
    saveTiming(previousCard);
    setReviews(reviews.slice(0, -1));
  }

  const undoLastReview = lastReview && (() => undoReview(lastReview));
  if (!currentCard) {
    const reviewedCards = new Map(reviews.map(({ nextCard }) => [nextCard.id, nextCard]));
    const hasMoreCards = availableCards.some(({ id }) => !reviewedCards.has(id));
    return (
      <SessionSummary
        title={title}
        cards={[...reviewedCards.values()]}
        recalledCount={countRecalledCards(cards, reviews)}
        onContinue={hasMoreCards ? () => onContinue([...reviewedCards.keys()]) : undefined}
        onUndo={undoLastReview}
      />
    );
  }
  return (
    <SessionCard
      title={title}
      card={currentCard}
      reviewIndex={reviews.length}
      doneCount={cards.length - remainingCards.length}
      totalCount={cards.length}
      onRate={(rating) => rateCard(currentCard, rating)}
      onUndo={undoLastReview}
    />
  );
}
