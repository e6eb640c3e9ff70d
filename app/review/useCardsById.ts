import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { isConnectionError } from '@/domain/AppError';
import { type ReviewCard, reviewCardSchema } from '@/domain/review/reviewCard';
import { applyWrite } from '@/domain/sync/queuedWrite';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { parseDocuments } from '@/hooks/data/parseDocuments';
import { getQueryError, type Resource } from '@/hooks/data/Resource';
import { usePendingWrites } from '@/hooks/data/usePendingWrites';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getDocumentOptions } from '@/services/cache/databaseQueries';

import { useReviewQueue } from './useReviewQueue';

/** Returns true once the writes that were pending on mount have been sent, or could not be. */
function useIsQueueFlushed(): boolean {
  const { writeQueue } = useSession();
  const [isFlushed, setIsFlushed] = useState(false);
  useEffect(() => {
    void writeQueue.flush().then(() => setIsFlushed(true));
  }, [writeQueue]);
  return isFlushed;
}

/** Reads the current version of each card that exists. Without a connection, it returns those on the device. */
export function useCardsById(cardIds: string[]): Resource<ReviewCard[]> {
  const { database } = useServices();
  const { uid } = useSession().user;
  const paths = cardIds.map((cardId) => getRecordPath(uid, 'reviewCards', cardId));
  // A card that was just added again reads as new until its write has been merged into the stored card.
  const isFlushed = useIsQueueFlushed();
  const results = useQueries({
    queries: paths.map((path) => ({ ...getDocumentOptions(database, path), enabled: isFlushed })),
  });
  const queuedCards = useReviewQueue({ fetchPolicy: 'never' }).data ?? [];
  const writes = usePendingWrites((path) => paths.includes(path));
  const error = results.map(getQueryError).find((resultError) => resultError !== null) ?? null;
  const refetch = () => Promise.all(results.map((result) => result.refetch()));

  const storedDocuments = results.flatMap(({ data }, index) => {
    const syncedCard = data ?? queuedCards.find(({ id }) => id === cardIds[index]) ?? null;
    return writes.filter(({ path }) => path === paths[index]).reduce(applyWrite, syncedCard) ?? [];
  });
  const cards = parseDocuments(storedDocuments, reviewCardSchema);
  const isLoaded = isFlushed && results.every((result) => result.isSuccess && !result.isFetching);
  const isUsable = isLoaded || (isConnectionError(error) && cards.length > 0);
  return { data: isUsable ? cards : undefined, error, refetch };
}
