import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getDocumentOptions } from '@/services/cache/databaseQueries';

import { useAccess } from './useAccess';
import { useServices } from './useRuntime';

/** Loads an issue's e-book and word list into memory once, so that both open at once, also after going offline. */
export function useEbookPrefetch(issueId: string): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const { hasAccess } = useAccess();

  useEffect(() => {
    if (!hasAccess) return;
    void queryClient.prefetchQuery({
      ...getDocumentOptions(database, `ebookIssues/${issueId}`),
      staleTime: Infinity,
    });
  }, [queryClient, database, hasAccess, issueId]);
}
