import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { logError } from '@/services/logError';

import type { ScopedStorage } from './ScopedStorage';

/** Loads a zustand store from `key` and saves each change to it. Every field of `schema` needs a default. */
export async function loadPersistedStore<State extends object>(
  storage: ScopedStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  const initialState = (await storage.read(key, schema)) ?? schema.parse({});
  const store = createStore<State>(() => initialState);
  store.subscribe((state) => {
    storage.write(key, state).catch((error) => logError(`Saving "${key}"`, error));
  });
  return store;
}
