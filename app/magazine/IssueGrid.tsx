import { ActivityIndicator, StyleSheet } from 'react-native';

import { ResourceView } from '@/components/ResourceView';
import {
  EmptyState,
  getGridRowStyle,
  Grid,
  GridCell,
  Notice,
  ScreenList,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { spacing } from '@/constants/layout';
import { issueSchema } from '@/domain/content/issue';
import type { Level } from '@/domain/level';
import { getTaipeiMonth } from '@/domain/time/taipeiTime';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';

import { COVER_ASPECT_RATIO } from './IssueCover';
import { getIssuesQuery } from './issueQueries';
import { IssueTile } from './IssueTile';
import { LibraryFeature } from './LibraryFeature';
import { useCoverColumnCount } from './useCoverColumnCount';

const PAGE_SIZE = 12;

function GridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <SkeletonGroup>
      <Grid columnCount={columnCount}>
        {Array.from({ length: columnCount * 2 }, (_, index) => (
          <Stack key={index}>
            <Skeleton height="auto" style={{ aspectRatio: COVER_ASPECT_RATIO }} />
            <Skeleton width="60%" />
          </Stack>
        ))}
      </Grid>
    </SkeletonGroup>
  );
}

/** Lists the issues of `level`. A screen larger than a phone's features the newest above the others. */
export function IssueGrid({ level }: { level: Level }) {
  const strings = useDictionary(magazineDictionary);
  const getErrorMessage = useErrorMessage();
  const currentMonth = getTaipeiMonth(useNow());
  const columnCount = useCoverColumnCount();
  const issues = useDocumentPages(getIssuesQuery(level, PAGE_SIZE), issueSchema);
  const refreshProps = usePullToRefresh();
  const featuredIssue = useLayout().isMedium ? issues.data?.[0] : undefined;
  const listedIssues = issues.data?.filter((issue) => issue !== featuredIssue) ?? [];

  const emptyList = (
    <ResourceView resource={issues} skeleton={<GridSkeleton columnCount={columnCount} />}>
      {() => (
        <EmptyState
          illustration="spiral-calendar"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      )}
    </ResourceView>
  );

  function renderFooter() {
    if (!issues.hasNextPage) return null;
    if (issues.error) return <Notice tone="neutral" message={getErrorMessage(issues.error)} />;
    return <ActivityIndicator />;
  }

  return (
    <ScreenList
      // FlatList cannot change numColumns once mounted.
      key={columnCount}
      width="full"
      numColumns={columnCount}
      columnWrapperStyle={getGridRowStyle()}
      contentContainerStyle={styles.list}
      data={listedIssues}
      initialNumToRender={3}
      renderItem={({ item }) => (
        <GridCell columnCount={columnCount}>
          <IssueTile issue={item} isCurrent={item.month === currentMonth} />
        </GridCell>
      )}
      ListHeaderComponent={
        featuredIssue && <LibraryFeature issue={featuredIssue} hasBackIssues={listedIssues.length > 0} />
      }
      ListEmptyComponent={featuredIssue ? null : emptyList}
      ListFooterComponent={renderFooter()}
      onEndReached={issues.loadNextPage}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg } });
