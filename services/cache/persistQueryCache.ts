import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { logError } from '@/services/logError';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';

import { isPersistedQuery } from './cachePolicy';

/** Android allows about 2 MB a value and 6 MB in all. The rest is left to the write queue. */
export const MAX_CACHE_BYTES = 2_500_000;
const MAX_ENTRY_BYTES = 1_000_000;
/** A restored list refetches each of its pages, so only its first pages are kept. */
const MAX_PERSISTED_PAGE_COUNT = 3;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
  byteCount: z.number(),
});

function getPersistedData({ queryKey, state }: Query): unknown {
  if (queryKey[2] !== 'pages') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/**
 * Restores the stored queries into `queryClient`, then stores each new result, evicting the least
 * recently updated ones above MAX_CACHE_BYTES. Returns a function that stops storing.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: ScopedStorage,
): Promise<() => void> {
  const entries = (await storage.readAll(entrySchema)).sort(
    (left, right) => left.updatedAt - right.updatedAt,
  );
  // A Map iterates in insertion order, so its first key is the next one to evict.
  const byteCounts = new Map(entries.map((entry) => [hashKey(entry.queryKey), entry.byteCount]));
  for (const { queryKey, data, updatedAt } of entries)
    queryClient.setQueryData(queryKey, data, { updatedAt });
  // Restored data renders at once and is refetched on first use, however recent it is.
  void queryClient.invalidateQueries({ refetchType: 'none' });

  function evictOldestEntries(): Promise<void>[] {
    let totalByteCount = [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const removals = [];
    for (const [queryHash, byteCount] of byteCounts) {
      if (totalByteCount <= MAX_CACHE_BYTES) break;
      totalByteCount -= byteCount;
      byteCounts.delete(queryHash);
      removals.push(storage.remove(queryHash));
    }
    return removals;
  }

  async function storeQuery(query: Query): Promise<void> {
    const { queryKey, queryHash, state } = query;
    const data = getPersistedData(query);
    const byteCount = new TextEncoder().encode(JSON.stringify([queryHash, queryKey, data])).length;
    byteCounts.delete(queryHash);
    if (byteCount > MAX_ENTRY_BYTES) return storage.remove(queryHash);

    byteCounts.set(queryHash, byteCount);
    const entry = { queryKey, data, updatedAt: state.dataUpdatedAt, byteCount };
    await Promise.all([...evictOldestEntries(), storage.write(queryHash, entry)]);
  }

  async function forgetQuery({ queryHash }: Query): Promise<void> {
    if (byteCounts.delete(queryHash)) await storage.remove(queryHash);
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !isPersistedQuery(event.query.queryKey)) return;
    const logFailure = (error: unknown) => logError('Updating the stored query cache', error);
    if (event.action.type === 'success') storeQuery(event.query).catch(logFailure);
    else if (event.query.state.data === undefined) forgetQuery(event.query).catch(logFailure);
  });
}
