import { getIssuesQuery } from '@/app/magazine/issueQueries';
import { type Issue, issueSchema } from '@/domain/content/issue';
import type { Resource } from '@/hooks/data/Resource';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useProfile } from '@/hooks/useProfile';

/** The newest issue of the user's level, which is this month's once that is published. Null if there is none. */
export function useCurrentIssue(): Resource<Issue | null> {
  const { level } = useProfile();
  const issues = useDocumentList(level && getIssuesQuery(level, 1), issueSchema);
  return { ...issues, data: issues.data && (issues.data[0] ?? null) };
}
