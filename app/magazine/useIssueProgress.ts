import type { Issue } from '@/domain/content/issue';
import { getIssueProgress, type IssueProgress } from '@/domain/progress/issueProgress';
import { watchProgressSchema } from '@/domain/progress/watchProgress';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useSession } from '@/hooks/useSession';

const MAX_RECORD_COUNT = 50;

/** Home, the library and the Issue screen share this query. Until it loads, no lesson counts as started. */
export function useIssueProgress(issue: Issue): IssueProgress & { isLoading: boolean } {
  const { user } = useSession();
  const { data: records, error } = useDocumentList(
    {
      collectionPath: getRecordCollectionPath(user.uid, 'watchProgress'),
      filters: [['issueId', '==', issue.id]],
      limit: MAX_RECORD_COUNT,
    },
    watchProgressSchema,
  );
  return { ...getIssueProgress(issue.lessons, records ?? []), isLoading: !records && !error };
}
