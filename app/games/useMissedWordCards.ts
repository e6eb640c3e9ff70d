import { useQueryClient } from '@tanstack/react-query';

import { getReviewCardId } from '@/domain/review/createReviewCard';
import { getDueCutoff } from '@/domain/review/dueDates';
import { type ReviewCardDraft, reviewCardSchema } from '@/domain/review/reviewCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getDocumentOptions } from '@/services/cache/databaseQueries';

/** Returns a function that makes a missed word due today, by adding its card or advancing the existing one. */
export function useMissedWordCards(): (draft: ReviewCardDraft) => void {
  const { database } = useServices();
  const { user, clock, records, writeQueue } = useSession();
  const { addCards } = useReviewCards();
  const queryClient = useQueryClient();

  async function advanceExistingCard(cardId: string, missedAt: number): Promise<void> {
    const options = getDocumentOptions(database, getRecordPath(user.uid, 'reviewCards', cardId));
    await queryClient.prefetchQuery(options);
    // A write that coalesced with the pending `addCards` write would be refused with it.
    await writeQueue.flush();
    const card = reviewCardSchema.safeParse(queryClient.getQueryData(options.queryKey)).data;
    if (card && card.updatedAt <= missedAt && card.dueAt >= getDueCutoff(missedAt))
      records.saveRecord('reviewCards', cardId, { dueAt: missedAt });
  }

  return (draft) => {
    addCards([draft]);
    void advanceExistingCard(getReviewCardId(draft.content), clock.getTime());
  };
}
