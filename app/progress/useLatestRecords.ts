import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import type { Resource } from '@/hooks/data/Resource';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useSession } from '@/hooks/useSession';

import type { HistorySource } from './HistorySource';

export function useLatestRecords<Item>(
  { collection, orderField, schema }: HistorySource<Item>,
  limit: number,
): Resource<Item[]> {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, collection);
  return useDocumentList({ collectionPath, orderBy: [orderField, 'desc'], limit }, schema);
}
