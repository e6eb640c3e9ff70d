import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';

import { isConnectionError } from '@/domain/AppError';
import { applyWritesToList } from '@/domain/sync/queuedWrite';
import { useServices } from '@/hooks/useRuntime';
import { DISABLED_QUERY, getListOptions, type LimitedQuery } from '@/services/cache/databaseQueries';

import { parseDocuments } from './parseDocuments';
import { getQueryError, type Resource } from './Resource';
import { useQueryWrites } from './useQueryWrites';

/** Reads a bounded list, from the cache first and with unsent writes applied. A null `query` reads nothing. */
export function useDocumentList<T>(query: LimitedQuery | null, schema: z.ZodType<T>): Resource<T[]> {
  const result = useQuery({
    ...getListOptions(useServices().database, query ?? DISABLED_QUERY),
    enabled: query !== null,
  });
  const { stableQuery, writes } = useQueryWrites(query);
  const error = getQueryError(result);
  // Records made offline are listed even if the list was never loaded.
  const hasOnlyUnsentRecords = isConnectionError(error) && writes.length > 0;

  const data = useMemo(() => {
    const storedDocuments = result.data ?? (hasOnlyUnsentRecords ? [] : undefined);
    if (!storedDocuments || !stableQuery) return undefined;
    return parseDocuments(applyWritesToList(storedDocuments, stableQuery, writes), schema);
  }, [result.data, hasOnlyUnsentRecords, stableQuery, writes, schema]);

  return { data, error, refetch: result.refetch };
}
