import { fsrs, type Grade, Rating, State } from 'ts-fsrs';

import { getTaipeiDayStart } from '@/domain/time/taipeiTime';

import type { ReviewCard, ReviewRating } from './reviewCard';

/** The rules refuse more. */
const MAX_RECENT_RATING_COUNT = 10;

const FSRS_GRADES: Record<ReviewRating, Grade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

/** With a single step, a card leaves the session as soon as it is rated "good" or "easy". */
const scheduler = fsrs({ learning_steps: ['10m'], relearning_steps: ['10m'] });

/** The fields that a review changes. */
export type CardTiming = Pick<ReviewCard, 'schedule' | 'dueAt' | 'lastReviewedAt' | 'recentRatings'>;

export function getCardTiming({ schedule, dueAt, lastReviewedAt, recentRatings }: ReviewCard): CardTiming {
  return { schedule, dueAt, lastReviewedAt, recentRatings };
}

/** Returns the timing of `card` after a review with `rating` at `now`. */
export function scheduleCard(card: CardTiming, rating: ReviewRating, now: number): CardTiming {
  const { schedule, lastReviewedAt } = card;
  // ts-fsrs counts elapsed days by UTC date, so it is given the start of each day in Taiwan.
  const reviewDayStart = getTaipeiDayStart(now);
  const { card: nextCard } = scheduler.next(
    {
      state: schedule.state,
      stability: schedule.stability,
      difficulty: schedule.difficulty,
      scheduled_days: schedule.scheduledDayCount,
      learning_steps: schedule.learningStepIndex,
      reps: schedule.reviewCount,
      lapses: schedule.lapseCount,
      elapsed_days: 0,
      due: card.dueAt,
      // ts-fsrs throws on a negative interval, which another device's fast clock would cause.
      last_review: lastReviewedAt === null ? null : getTaipeiDayStart(Math.min(lastReviewedAt, now)),
    },
    reviewDayStart,
    FSRS_GRADES[rating],
  );

  return {
    schedule: {
      state: nextCard.state,
      stability: nextCard.stability,
      difficulty: nextCard.difficulty,
      scheduledDayCount: nextCard.scheduled_days,
      learningStepIndex: nextCard.learning_steps,
      reviewCount: nextCard.reps,
      lapseCount: nextCard.lapses,
    },
    dueAt: now + nextCard.due.getTime() - reviewDayStart,
    lastReviewedAt: now,
    recentRatings: [...card.recentRatings, { rating, time: now }].slice(-MAX_RECENT_RATING_COUNT),
  };
}

/** Returns true for a card that was rated but not recalled yet, and so repeats in the same session. */
export function isInLearningStep({ schedule }: CardTiming): boolean {
  return schedule.state === State.Learning || schedule.state === State.Relearning;
}
