import { useQueryClient } from '@tanstack/react-query';

import type { StoredDocument } from '@/domain/database/documentQuery';
import { getDocumentKey } from '@/services/cache/databaseQueries';

/** Returns a function that caches a list's copy of a document, so that its own screen opens without a request. */
export function useSeedDocument(): (path: string, storedDocument: StoredDocument) => void {
  const queryClient = useQueryClient();
  return (path, storedDocument) => {
    const queryKey = getDocumentKey(path);
    // The copy is marked as stale, so the screen still asks for the current version.
    if (!queryClient.getQueryData(queryKey))
      queryClient.setQueryData(queryKey, storedDocument, { updatedAt: 0 });
  };
}
