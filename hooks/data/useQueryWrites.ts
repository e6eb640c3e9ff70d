import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DocumentQuery } from '@/domain/database/documentQuery';

import { usePendingWrites } from './usePendingWrites';

/** Returns `query` with an identity that changes only with its content, and the unsent writes to its collection. */
export function useQueryWrites<Query extends DocumentQuery>(query: Query | null) {
  const queryHash = hashKey([query]);
  const stableQuery = useMemo(() => (JSON.parse(queryHash) as [Query | null])[0], [queryHash]);
  const writes = usePendingWrites((path) => query !== null && path.startsWith(`${query.collectionPath}/`));
  return { stableQuery, writes };
}
