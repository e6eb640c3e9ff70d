import { useNavigation } from '@react-navigation/native';

import { getIssuesQuery } from '@/app/magazine/issueQueries';
import { EmptyState, ErrorState } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { issueSchema } from '@/domain/content/issue';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';

import { CurrentIssueCard } from './CurrentIssueCard';
import { CurrentIssueSkeleton } from './CurrentIssueSkeleton';

/** The newest issue of the user's level, which is this month's once that is published. */
export function CurrentIssueSection() {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const { level } = useProfile();
  const { data: issues, error, refetch } = useDocumentList(level && getIssuesQuery(level, 1), issueSchema);

  if (issues?.[0]) return <CurrentIssueCard issue={issues[0]} />;
  if (!issues)
    return error ? <ErrorState isInline error={error} onRetry={refetch} /> : <CurrentIssueSkeleton />;
  return (
    <EmptyState
      isInline
      illustration="spiral-calendar"
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{
        label: strings.browseLibrary,
        onPress: () => navigation.navigate('Tabs', { screen: 'Magazines' }),
      }}
    />
  );
}
