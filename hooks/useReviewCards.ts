import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getQueueQuery } from '@/domain/review/cardQueries';
import { createReviewCard, getReviewCardId } from '@/domain/review/createReviewCard';
import {
  type ReviewCard,
  type ReviewCardDraft,
  reviewCardSchema,
  type ReviewContent,
} from '@/domain/review/reviewCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { getDocumentKey, getListOptions } from '@/services/cache/databaseQueries';

import { useDocument } from './data/useDocument';
import { useServices } from './useRuntime';
import { useSession } from './useSession';

interface ReviewCardActions {
  /** Adds a card for each draft that has none. An existing card keeps its schedule. Works offline. */
  addCards(drafts: ReviewCardDraft[]): void;
  removeCard(cardId: string): void;
}

export function useReviewCards(): ReviewCardActions {
  const { user, clock, records, writeQueue } = useSession();
  const { connectivity, database } = useServices();
  const queryClient = useQueryClient();

  return useMemo(() => {
    /** Online the cache may be out of date, so the write is sent and the rules refuse it if the card exists. */
    function isKnownToExist(cardId: string): boolean {
      const path = getRecordPath(user.uid, 'reviewCards', cardId);
      const unsentWrite = writeQueue.store.getState().writes.findLast((write) => write.path === path);
      if (unsentWrite) return unsentWrite.operation === 'merge';
      if (connectivity.getState().isOnline) return false;
      const queuedCards = queryClient.getQueryData(
        getListOptions(database, getQueueQuery(user.uid)).queryKey,
      );
      return Boolean(
        queryClient.getQueryData(getDocumentKey(path)) ?? queuedCards?.find(({ id }) => id === cardId),
      );
    }

    return {
      addCards(drafts) {
        for (const draft of drafts) {
          const { id, ...card } = createReviewCard(draft, clock.getTime());
          if (!isKnownToExist(id)) records.saveRecord('reviewCards', id, card);
        }
      },
      removeCard: (cardId) => records.deleteRecord('reviewCards', cardId),
    };
  }, [user.uid, clock, records, writeQueue, connectivity, database, queryClient]);
}

/** Returns the user's card for `content`, or null while there is none or it is not known yet. */
export function useSavedReviewCard(content: ReviewContent): ReviewCard | null {
  const path = getRecordPath(useSession().user.uid, 'reviewCards', getReviewCardId(content));
  return useDocument(path, reviewCardSchema).data ?? null;
}
