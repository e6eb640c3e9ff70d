import { IssueCard } from '@/app/magazine/IssueCard';
import { IssueCardSkeleton } from '@/app/magazine/IssueCardSkeleton';
import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { ResourceView } from '@/components/ResourceView';
import { EmptyState } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { useDictionary } from '@/hooks/useDictionary';

import { useCurrentIssue } from './useCurrentIssue';

export function CurrentIssueSection() {
  const strings = useDictionary(magazineDictionary);
  const openLibrary = useOpenLibrary();

  return (
    <ResourceView isInline resource={useCurrentIssue()} skeleton={<IssueCardSkeleton />}>
      {(issue) =>
        issue ? (
          <IssueCard issue={issue} />
        ) : (
          <EmptyState
            isInline
            illustration="spiral-calendar"
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{ label: strings.browseLibrary, onPress: openLibrary }}
          />
        )
      }
    </ResourceView>
  );
}
