import { useQueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { getReviewCardId } from '@/domain/review/createReviewCard';
import { getDueCutoff } from '@/domain/review/dueDates';
import { type ReviewCardDraft, reviewCardSchema } from '@/domain/review/reviewCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getDocumentOptions } from '@/services/cache/databaseQueries';
import type { WriteQueueState } from '@/services/sync/WriteQueue';

/** Resolves once the server has accepted or refused every write to `path`. */
function waitUntilAnswered(store: StoreApi<WriteQueueState>, path: string): Promise<void> {
  const isAnswered = () => store.getState().writes.every((write) => write.path !== path);
  return new Promise((resolve) => {
    if (isAnswered()) return resolve();
    const unsubscribe = store.subscribe(() => {
      if (!isAnswered()) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns a function that makes a missed word due today, by adding its card or advancing the existing one. */
export function useMissedWordCards(): (draft: ReviewCardDraft) => void {
  const { database } = useServices();
  const { user, clock, records, writeQueue } = useSession();
  const { addCards } = useReviewCards();
  const queryClient = useQueryClient();

  async function advanceExistingCard(cardId: string, missedAt: number): Promise<void> {
    const path = getRecordPath(user.uid, 'reviewCards', cardId);
    const options = getDocumentOptions(database, path);
    // The Firestore SDK applies a write in flight to its reads, even one that the rules go on to refuse.
    await waitUntilAnswered(writeQueue.store, path);
    await queryClient.prefetchQuery({ ...options, staleTime: 0 });
    const card = reviewCardSchema.safeParse(queryClient.getQueryData(options.queryKey)).data;
    if (card && card.updatedAt <= missedAt && card.dueAt >= getDueCutoff(missedAt))
      records.saveRecord('reviewCards', cardId, { dueAt: missedAt });
  }

  return (draft) => {
    addCards([draft]);
    void advanceExistingCard(getReviewCardId(draft.content), clock.getTime());
  };
}
