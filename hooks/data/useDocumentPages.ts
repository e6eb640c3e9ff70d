import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';

import { isConnectionError } from '@/domain/AppError';
import { useServices } from '@/hooks/useRuntime';
import { applyWritesToPages } from '@/services/cache/applyWritesToPages';
import {
  DISABLED_QUERY,
  getPagesOptions,
  type DocumentPage,
  type LimitedQuery,
} from '@/services/cache/databaseQueries';

import { parseDocuments } from './parseDocuments';
import { getQueryError, type Resource } from './Resource';
import { useQueryWrites } from './useQueryWrites';

const EMPTY_PAGES: DocumentPage[] = [{ documents: [], nextCursor: null }];

export interface PagedResource<T> extends Resource<T[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** Safe to pass as a list's `onEndReached`: it does nothing on the last page or during a request. */
  loadNextPage(): void;
}

/** Reads a list in pages of `query.limit`, from the cache first and with unsent writes applied. */
export function useDocumentPages<T>(query: LimitedQuery | null, schema: z.ZodType<T>): PagedResource<T> {
  const result = useInfiniteQuery({
    ...getPagesOptions(useServices().database, query ?? DISABLED_QUERY),
    enabled: query !== null,
  });
  const { stableQuery, writes } = useQueryWrites(query);
  const error = getQueryError(result);
  // Records made offline are listed even if the list was never loaded.
  const pages =
    result.data?.pages ?? (isConnectionError(error) && writes.length > 0 ? EMPTY_PAGES : undefined);

  const data = useMemo(() => {
    if (!pages || !stableQuery) return undefined;
    const updatedPages = writes.length > 0 ? applyWritesToPages(pages, stableQuery, writes) : pages;
    return parseDocuments(
      updatedPages.flatMap((page) => page.documents),
      schema,
    );
  }, [pages, stableQuery, writes, schema]);

  return {
    data,
    error,
    refetch: result.refetch,
    hasNextPage: result.hasNextPage,
    isLoadingNextPage: result.isFetchingNextPage,
    loadNextPage() {
      // A refetch of the loaded pages gives way, since a list reports reaching its end only once.
      if (result.hasNextPage && !result.isFetchingNextPage) void result.fetchNextPage();
    },
  };
}
