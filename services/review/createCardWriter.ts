import { createReviewCard } from '@/domain/review/createReviewCard';
import type { ReviewCard, ReviewCardDraft } from '@/domain/review/reviewCard';
import { getCardTiming } from '@/domain/review/scheduleCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import type { ServerClock } from '@/services/clock/loadServerClock';
import type { RecordWriter } from '@/services/sync/createRecordWriter';
import type { WriteQueue } from '@/services/sync/WriteQueue';

/** Changes the user's review cards through the write queue, so every method works offline. */
export interface CardWriter {
  /** Makes each draft's card due today. A card that exists keeps its history. */
  addCards(drafts: ReviewCardDraft[]): void;
  /** Saves the result of a rating, or of undoing one. */
  saveTiming(card: ReviewCard): void;
  removeCard(cardId: string): void;
}

interface CardWriterOptions {
  uid: string;
  clock: Pick<ServerClock, 'getTime'>;
  records: RecordWriter;
  writeQueue: Pick<WriteQueue, 'store'>;
}

export function createCardWriter({ uid, clock, records, writeQueue }: CardWriterOptions): CardWriter {
  function hasUnsentMerge(cardId: string): boolean {
    const path = getRecordPath(uid, 'reviewCards', cardId);
    return writeQueue.store.getState().writes.findLast((write) => write.path === path)?.operation === 'merge';
  }

  return {
    addCards(drafts) {
      for (const draft of drafts) {
        const { id, ...card } = createReviewCard(draft, clock.getTime());
        // A whole new card would coalesce with the unsent merge and replace its ratings.
        records.saveRecord('reviewCards', id, hasUnsentMerge(id) ? { dueAt: card.dueAt } : card);
      }
    },
    // With createdAt, the rules can tell whether the timing continues the stored card's history.
    saveTiming: (card) =>
      records.saveRecord('reviewCards', card.id, { ...getCardTiming(card), createdAt: card.createdAt }),
    removeCard: (cardId) => records.deleteRecord('reviewCards', cardId),
  };
}
