import type { z } from 'zod';

import type { DocumentData } from '@/domain/time/timestampFields';

import { getDueCutoff } from './dueDates';
import { type ReviewCard, reviewCardSchema } from './reviewCard';
import { type CardTiming, getCardTiming, scheduleCard } from './scheduleCard';

/** A write that adds or rates a card. Only one that adds it has the content. */
export const cardWriteSchema = reviewCardSchema
  .omit({ id: true })
  .partial({ content: true, sentence: true, source: true, sourceTitle: true, searchTokens: true });
type CardWrite = z.infer<typeof cardWriteSchema>;

function mergeTiming(storedCard: ReviewCard, { recentRatings, dueAt, updatedAt }: CardWrite): CardTiming {
  // The filter makes a repeated merge, as after a lost response, change nothing.
  const timing = recentRatings
    .map(({ rating, time }) => ({ rating, time: Math.min(time, updatedAt) }))
    .filter(({ time }) => time > (storedCard.lastReviewedAt ?? 0))
    .reduce((card, { rating, time }) => scheduleCard(card, rating, time), getCardTiming(storedCard));
  const isLeftDue = dueAt < getDueCutoff(updatedAt);
  return isLeftDue ? { ...timing, dueAt: Math.min(timing.dueAt, dueAt) } : timing;
}

/**
 * Returns the fields that give `storedCard` the effect of a write from a device that took the card for a new one.
 * The write's ratings continue the stored history, and a card that it left due becomes due.
 */
export function mergeCardWrite(storedCard: ReviewCard, write: CardWrite): DocumentData {
  const { content, source, sourceTitle, searchTokens, updatedAt } = write;
  // An editor may have corrected the item or its key since the card was made.
  const itemFields = content?.kind === 'examItem' && { content, source, sourceTitle, searchTokens };
  return { ...itemFields, ...mergeTiming(storedCard, write), updatedAt };
}
