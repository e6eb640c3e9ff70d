import type { InfiniteData, QueryClient, QueryState } from '@tanstack/react-query';

import { splitDocumentPath, type StoredDocument } from '@/domain/database/documentQuery';
import { applyWrite, applyWritesToList, type QueuedWrite } from '@/domain/sync/queuedWrite';

import { applyWritesToPages } from './applyWritesToPages';
import {
  getCollectionKey,
  getDocumentKey,
  isDatabaseQueryKey,
  type DatabaseQueryKey,
  type DocumentPage,
} from './databaseQueries';

function applyWritesToData(
  [, , kind, target]: DatabaseQueryKey,
  data: unknown,
  writes: QueuedWrite[],
): unknown {
  switch (kind) {
    case 'document':
      return writes.filter(({ path }) => path === target).reduce(applyWrite, data as StoredDocument | null);
    case 'list':
      return applyWritesToList(data as StoredDocument[], target, writes);
    case 'pages': {
      const pagedData = data as InfiniteData<DocumentPage>;
      return { ...pagedData, pages: applyWritesToPages(pagedData.pages, target, writes) };
    }
    case 'count':
      return data;
  }
}

/** Returns true if applying `writes` on the device cannot tell what the server would now return. */
function isRefetchNeeded(
  [, , kind, target]: DatabaseQueryKey,
  state: QueryState,
  writes: QueuedWrite[],
): boolean {
  // A response that is on its way may have been read before the writes.
  const isFetching = state.fetchStatus === 'fetching';
  if (kind === 'document') return isFetching && writes.some(({ path }) => path === target);
  if (isFetching || kind === 'count') return true;
  if (kind === 'pages' || state.data === undefined) return false;

  // A full list that loses a document has room for one that was never loaded.
  const storedDocuments = state.data as StoredDocument[];
  const isFull = storedDocuments.length === target.limit;
  return isFull && applyWritesToList(storedDocuments, target, writes).length < storedDocuments.length;
}

/** Updates every cached query with writes that the server has accepted, at no cost in reads where possible. */
export function applyWritesToCache(queryClient: QueryClient, writes: QueuedWrite[]): void {
  const collectionPaths = new Set(writes.map(({ path }) => splitDocumentPath(path).collectionPath));
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    if (!isDatabaseQueryKey(queryKey) || !collectionPaths.has(queryKey[1])) continue;

    const data = state.data === undefined ? undefined : applyWritesToData(queryKey, state.data, writes);
    if (data !== state.data) queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    if (isRefetchNeeded(queryKey, state, writes)) {
      const filters = { queryKey, exact: true };
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    }
  }
}

/** Puts a document that a function returned into the cache, and into the cached lists that it belongs to. */
export function cacheDocument(queryClient: QueryClient, path: string, data: Record<string, unknown>): void {
  applyWritesToCache(queryClient, [{ operation: 'merge', path, data }]);
  queryClient.setQueryData(getDocumentKey(path), { ...data, id: splitDocumentPath(path).id });
}

/** Refetches the mounted queries of a collection, and marks the others as stale. */
export function invalidateCollection(queryClient: QueryClient, collectionPath: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getCollectionKey(collectionPath) });
}

/** Forgets everything cached from a collection, on the device too, and refetches its mounted queries. */
export function resetCollection(queryClient: QueryClient, collectionPath: string): Promise<void> {
  return queryClient.resetQueries({ queryKey: getCollectionKey(collectionPath) });
}
