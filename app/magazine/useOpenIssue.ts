import { useNavigation } from '@react-navigation/native';

import type { Issue } from '@/domain/content/issue';
import { useSeedDocument } from '@/hooks/data/useSeedDocument';

import { getIssuePath } from './issueQueries';

/** Returns a function that opens a listed issue. The screen shows that copy at once, also offline. */
export function useOpenIssue(): (issue: Issue) => void {
  const navigation = useNavigation();
  const seedDocument = useSeedDocument();
  return (issue) => {
    seedDocument(getIssuePath(issue.id), issue);
    navigation.navigate('Issue', { issueId: issue.id });
  };
}
