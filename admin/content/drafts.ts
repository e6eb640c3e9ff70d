import { useMemo } from 'react';
import { z } from 'zod';

import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { createUserStorage, type ScopedStorage } from '@/services/storage/ScopedStorage';

const editorValuesSchema = z.object({
  /** Null for the kind's default. */
  publishAt: z.number().nullable(),
  source: z.record(z.string(), z.unknown()),
});
export type EditorValues = z.infer<typeof editorValuesSchema>;

export const draftSchema = z.object({
  contentId: z.string(),
  /** The revision that the draft started from, or null for a new item. */
  baseRevision: z.string().nullable(),
  savedAt: z.number(),
  values: editorValuesSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export const DRAFTS_QUERY_KEY = 'drafts';

/** Returns the editor's drafts of one kind, by content id. They are outside the data that sign-out deletes. */
export function useDraftStorage(kindName: string): ScopedStorage {
  const { keyValueStore } = useServices();
  const { uid } = useSession().user;
  return useMemo(
    () => createUserStorage(keyValueStore, uid).createScope(`drafts/${kindName}`),
    [keyValueStore, uid, kindName],
  );
}
