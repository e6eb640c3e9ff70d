import { infiniteQueryOptions, queryOptions, type QueryKey } from '@tanstack/react-query';

import {
  getCursor,
  splitDocumentPath,
  type DocumentCursor,
  type DocumentQuery,
  type StoredDocument,
} from '@/domain/database/documentQuery';
import type { Database } from '@/services/database/Database';

/** Every key starts with the collection, so that a write can find the queries that it affects. */
export type DatabaseQueryKey =
  | readonly ['database', collectionPath: string, kind: 'document', path: string]
  | readonly ['database', collectionPath: string, kind: 'list' | 'pages' | 'count', query: DocumentQuery];

export interface DocumentPage {
  documents: StoredDocument[];
  /** Null on the last page. */
  nextCursor: DocumentCursor | null;
}

export type LimitedQuery = DocumentQuery & { limit: number };

/** Gives a disabled hook a key. It is never sent. */
export const DISABLED_QUERY: LimitedQuery = { collectionPath: '', limit: 0 };

export function isDatabaseQueryKey(queryKey: QueryKey): queryKey is DatabaseQueryKey {
  return queryKey[0] === 'database';
}

export function getCollectionKey(collectionPath: string) {
  return ['database', collectionPath] as const;
}

export function getDocumentKey(path: string) {
  return [...getCollectionKey(splitDocumentPath(path).collectionPath), 'document', path] as const;
}

export function getDocumentOptions(database: Database, path: string) {
  return queryOptions({ queryKey: getDocumentKey(path), queryFn: () => database.getDocument(path) });
}

export function getListOptions(database: Database, query: DocumentQuery) {
  return queryOptions({
    queryKey: [...getCollectionKey(query.collectionPath), 'list', query] as const,
    queryFn: () => database.listDocuments(query),
  });
}

export function getCountOptions(database: Database, query: DocumentQuery) {
  return queryOptions({
    queryKey: [...getCollectionKey(query.collectionPath), 'count', query] as const,
    queryFn: () => database.countDocuments(query),
  });
}

export function getPagesOptions(database: Database, query: LimitedQuery) {
  return infiniteQueryOptions({
    queryKey: [...getCollectionKey(query.collectionPath), 'pages', query] as const,
    initialPageParam: null as DocumentCursor | null,
    async queryFn({ pageParam }): Promise<DocumentPage> {
      const documents = await database.listDocuments({ ...query, startAfter: pageParam ?? undefined });
      const lastDocument = documents[query.limit - 1];
      return { documents, nextCursor: lastDocument ? getCursor(lastDocument, query) : null };
    },
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
