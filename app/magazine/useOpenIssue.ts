import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { Issue } from '@/domain/content/issue';
import { getDocumentKey } from '@/services/cache/databaseQueries';

import { getIssuePath } from './issueQueries';

/** Returns a function that opens a listed issue. The screen shows that copy at once, also offline. */
export function useOpenIssue(): (issue: Issue) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (issue) => {
    const queryKey = getDocumentKey(getIssuePath(issue.id));
    if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, issue);
    navigation.navigate('Issue', { issueId: issue.id });
  };
}
