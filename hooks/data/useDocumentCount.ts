import { useQuery } from '@tanstack/react-query';

import type { DocumentQuery } from '@/domain/database/documentQuery';
import { useServices } from '@/hooks/useRuntime';
import { getCountOptions } from '@/services/cache/databaseQueries';

import { getQueryError, type Resource } from './Resource';

/** Counts documents on the server, at one read per 1,000. Unsent writes are not counted. */
export function useDocumentCount(query: DocumentQuery): Resource<number> {
  const result = useQuery(getCountOptions(useServices().database, query));
  return { data: result.data, error: getQueryError(result), refetch: result.refetch };
}
