import { createUserStorage } from '@/services/storage/ScopedStorage';
import { MemoryKeyValueStore } from '@/tests/support/MemoryKeyValueStore';

import { createQueryClient } from './createQueryClient';
import { getDocumentKey } from './databaseQueries';
import { MAX_CACHE_BYTES, persistQueryCache } from './persistQueryCache';

jest.mock('@/services/logError');

async function openCache(keyValueStore: MemoryKeyValueStore) {
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, createUserStorage(keyValueStore, 'learner'));
  return queryClient;
}

/** Caches `documents`, restarts, and returns the paths that are still cached. */
async function listRestoredPaths(
  documents: Record<string, object>,
  keyValueStore = new MemoryKeyValueStore(),
) {
  const queryClient = await openCache(keyValueStore);
  Object.entries(documents).forEach(([path, data]) => queryClient.setQueryData(getDocumentKey(path), data));
  const restartedClient = await openCache(keyValueStore);
  return Object.keys(documents).filter((path) => restartedClient.getQueryData(getDocumentKey(path)));
}

test('the catalog is restored and paid content is not', async () => {
  expect(await listRestoredPaths({ 'issues/a': {}, 'lessonContents/a': {} })).toEqual(['issues/a']);
});

test('the oldest entries are evicted above the size limit, counted in bytes', async () => {
  const largeDocument = { text: '字'.repeat(MAX_CACHE_BYTES / 8) };
  const documents = { 'issues/a': largeDocument, 'issues/b': largeDocument, 'issues/c': largeDocument };
  expect(await listRestoredPaths(documents)).toEqual(['issues/b', 'issues/c']);
});

test('a corrupt entry does not stop the others from being restored', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem('moonread/users/learner/corrupt', '{"version":1,"val');
  expect(await listRestoredPaths({ 'issues/a': {} }, keyValueStore)).toEqual(['issues/a']);
});
