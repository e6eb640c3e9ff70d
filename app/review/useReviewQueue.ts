import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { isConnectionError } from '@/domain/AppError';
import type { StoredDocument } from '@/domain/database/documentQuery';
import { getDueCountQuery, getQueueQuery } from '@/domain/review/cardQueries';
import { getDueCutoff } from '@/domain/review/dueDates';
import { type ReviewCard, reviewCardSchema } from '@/domain/review/reviewCard';
import { SESSION_CARD_COUNT } from '@/domain/review/reviewSession';
import { applyWritesToList } from '@/domain/sync/queuedWrite';
import { parseDocuments } from '@/hooks/data/parseDocuments';
import { getQueryError, type Resource } from '@/hooks/data/Resource';
import { useQueryWrites } from '@/hooks/data/useQueryWrites';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getCountOptions, getListOptions } from '@/services/cache/databaseQueries';

/** `data` holds the cards that are due soonest, whether or not they are due today. */
export interface ReviewQueue extends Resource<ReviewCard[]> {
  dueCards: ReviewCard[];
  /** Includes the due cards that are not loaded. Undefined until the count or the cards are known. */
  dueCount: number | undefined;
  isFetching: boolean;
}

interface ReviewQueueOptions {
  /**
   * `always` revalidates the cards on mount, and `whenOutdated` loads them only if the cache disagrees with the
   * count. `countOnly` reads only the count, and `never` only the cache.
   */
  fetchPolicy: 'always' | 'whenOutdated' | 'countOnly' | 'never';
}

/** Reads the head of the queue and the number due today, from the cache first and with unsent writes applied. */
export function useReviewQueue({ fetchPolicy }: ReviewQueueOptions): ReviewQueue {
  const { database } = useServices();
  const { uid } = useSession().user;
  const cutoff = getDueCutoff(useNow());
  const query = useMemo(() => getQueueQuery(uid), [uid]);
  // A covered screen follows only the count, so that a rating does not render the screens under the session.
  const isFocused = useIsFocused();
  const list = useQuery({
    ...getListOptions(database, query),
    enabled: fetchPolicy === 'always',
    subscribed: isFocused,
  });
  const count = useQuery({
    ...getCountOptions(database, getDueCountQuery(uid, cutoff)),
    enabled: fetchPolicy !== 'never',
  });
  const { writes } = useQueryWrites(isFocused ? query : null);
  const error = getQueryError(list);

  const cards = useMemo(
    () => parseDocuments(applyWritesToList(list.data ?? [], query, writes), reviewCardSchema),
    [list.data, query, writes],
  );
  const isDue = (card: StoredDocument) => Number(card.dueAt) < cutoff;
  const dueCards = cards.filter(isDue);
  const syncedDueCount = list.data?.filter(isDue).length ?? 0;
  const isListKnown = list.data !== undefined || (isConnectionError(error) && cards.length > 0);

  const refetchIfOutdated = useEffectEvent(() => {
    if (count.data === undefined || count.isFetching) return;
    const isMissingCards = syncedDueCount < Math.min(count.data, SESSION_CARD_COUNT);
    const hasCardsReviewedElsewhere = syncedDueCount > count.data;
    if (isMissingCards || hasCardsReviewedElsewhere) void list.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (fetchPolicy === 'always' || fetchPolicy === 'whenOutdated') refetchIfOutdated();
  }, [fetchPolicy, count.dataUpdatedAt]);

  function getDueCount(): number | undefined {
    if (count.data === undefined) return isListKnown || cards.length > 0 ? dueCards.length : undefined;
    // The server's count does not include unsent writes.
    return Math.max(0, count.data + dueCards.length - syncedDueCount);
  }

  return {
    data: isListKnown ? cards : undefined,
    error,
    refetch: list.refetch,
    dueCards,
    dueCount: getDueCount(),
    isFetching: list.isFetching && error === null,
  };
}
