import type { ReviewCard, ReviewRating } from './reviewCard';
import { isInLearningStep, scheduleCard } from './scheduleCard';

export const SESSION_CARD_COUNT = 20;

/** One rating, with the card as it was before and after. */
export interface CardReview {
  rating: ReviewRating;
  previousCard: ReviewCard;
  nextCard: ReviewCard;
}

export function createCardReview(card: ReviewCard, rating: ReviewRating, now: number): CardReview {
  return { rating, previousCard: card, nextCard: { ...card, ...scheduleCard(card, rating, now) } };
}

/** Returns the cards still to be shown after `reviews`. One that was not recalled goes to the end. */
export function listRemainingCards(cards: ReviewCard[], reviews: CardReview[]): ReviewCard[] {
  const repeatedCards = reviews.map(({ nextCard }) => nextCard).filter(isInLearningStep);
  return [...cards, ...repeatedCards].slice(reviews.length);
}

/** Returns how many of `cards` were recalled the first time that they were shown. */
export function countRecalledCards(cards: ReviewCard[], reviews: CardReview[]): number {
  return reviews.slice(0, cards.length).filter(({ rating }) => rating !== 'again').length;
}
