import { compareCursors, getCursor, type DocumentQuery } from '@/domain/database/documentQuery';
import { applyWritesToList, type QueuedWrite } from '@/domain/sync/queuedWrite';

import type { DocumentPage } from './databaseQueries';

/**
 * Returns `pages` with `writes` applied and each document on the page whose cursors enclose it.
 * A document that sorts after the last loaded page is left out, since a later page will hold it.
 */
export function applyWritesToPages(
  pages: DocumentPage[],
  query: DocumentQuery,
  writes: readonly QueuedWrite[],
): DocumentPage[] {
  const loadedDocuments = pages.flatMap((page) => page.documents);
  const updatedPages: DocumentPage[] = pages.map(({ nextCursor }) => ({ documents: [], nextCursor }));
  for (const storedDocument of applyWritesToList(loadedDocuments, { ...query, limit: undefined }, writes)) {
    const cursor = getCursor(storedDocument, query);
    updatedPages
      .find(({ nextCursor }) => nextCursor === null || compareCursors(cursor, nextCursor, query) <= 0)
      ?.documents.push(storedDocument);
  }
  return updatedPages;
}
