import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { z } from 'zod';

import { applyWrite } from '@/domain/sync/queuedWrite';
import { useServices } from '@/hooks/useRuntime';
import { getDocumentKey, getDocumentOptions } from '@/services/cache/databaseQueries';
import { logError } from '@/services/logError';

import { parseDocument } from './parseDocuments';
import { getQueryError, type Resource } from './Resource';
import { usePendingWrites } from './usePendingWrites';

export interface DocumentOptions {
  /** Follows the document's changes on the server while the component is mounted. */
  isLive?: boolean;
  /** Refetches on mount, however recent the cached version is. */
  isAlwaysRefetched?: boolean;
}

export interface DocumentResource<T> extends Resource<T | null> {
  /** True while `data` comes from the cache and a request for the current version is under way. */
  isRevalidating: boolean;
}

function useDocumentListener(path: string | null): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (path === null) return;
    return database.watchDocument(path, {
      onChange: (storedDocument) => queryClient.setQueryData(getDocumentKey(path), storedDocument),
      onError: (error) => logError(`Watching ${path}`, error),
    });
  }, [database, queryClient, path]);
}

/**
 * Reads one document, from the cache first and with unsent writes applied. `data` is null if the document
 * does not exist. A null `path` reads nothing.
 */
export function useDocument<T>(
  path: string | null,
  schema: z.ZodType<T>,
  { isLive = false, isAlwaysRefetched = false }: DocumentOptions = {},
): DocumentResource<T> {
  const result = useQuery({
    ...getDocumentOptions(useServices().database, path ?? ''),
    enabled: path !== null,
    refetchOnMount: isAlwaysRefetched ? 'always' : true,
  });
  useDocumentListener(isLive ? path : null);
  const writes = usePendingWrites((writePath) => writePath === path);

  const data = useMemo(() => {
    const storedDocument = writes.reduce(applyWrite, result.data ?? null);
    const parsedDocument = storedDocument && parseDocument(storedDocument, schema);
    return parsedDocument ?? (result.data === undefined ? undefined : null);
  }, [result.data, writes, schema]);

  const error = getQueryError(result);
  return { data, error, refetch: result.refetch, isRevalidating: result.isFetching && error === null };
}
