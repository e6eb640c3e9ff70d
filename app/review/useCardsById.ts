import { useQueries } from '@tanstack/react-query';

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

/** Reads the current version of each card that exists. Without a connection, it returns those on the device. */
export function useCardsById(cardIds: string[]): Resource<ReviewCard[]> {
  const { database } = useServices();
  const { uid } = useSession().user;
  const paths = cardIds.map((cardId) => getRecordPath(uid, 'reviewCards', cardId));
  const results = useQueries({ queries: paths.map((path) => getDocumentOptions(database, path)) });
  const queuedCards = useReviewQueue({ fetchPolicy: 'never' }).data ?? [];
  const writes = usePendingWrites((path) => paths.includes(path));
  const error = results.map(getQueryError).find((resultError) => resultError !== null) ?? null;
  const refetch = () => Promise.all(results.map((result) => result.refetch()));

  const storedDocuments = results.flatMap(({ data }, index) => {
    const syncedCard = data ?? queuedCards.find(({ id }) => id === cardIds[index]) ?? null;
    const cardWrites = writes.filter((write) => {
      // The rules refuse a write that adds an existing card again.
      const isRefused = syncedCard && write.operation === 'merge' && 'createdAt' in write.data;
      return write.path === paths[index] && !isRefused;
    });
    return cardWrites.reduce(applyWrite, syncedCard) ?? [];
  });
  const cards = parseDocuments(storedDocuments, reviewCardSchema);
  const isLoaded = results.every((result) => result.isSuccess && !result.isFetching);
  const isUsable = isLoaded || (isConnectionError(error) && cards.length > 0);
  return { data: isUsable ? cards : undefined, error, refetch };
}
