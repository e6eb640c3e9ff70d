import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Notice, Row, ScreenList, Skeleton, SkeletonGroup } from '@/components/ui';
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

const PAGE_SIZE = 12;

function GridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <SkeletonGroup>
      <Row gap="none" wrap style={styles.row}>
        {Array.from({ length: columnCount * 2 }, (_, index) => (
          <View key={index} style={[styles.cell, styles.skeletonCell, { width: `${100 / columnCount}%` }]}>
            <Skeleton height="auto" style={{ aspectRatio: COVER_ASPECT_RATIO }} />
            <Skeleton width="60%" />
          </View>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

export function IssueGrid({ level }: { level: Level }) {
  const strings = useDictionary(magazineDictionary);
  const getErrorMessage = useErrorMessage();
  const currentMonth = getTaipeiMonth(useNow());
  const columnCount = useLayout().isMedium ? 3 : 2;
  const issues = useDocumentPages(getIssuesQuery(level, PAGE_SIZE), issueSchema);
  const refreshProps = usePullToRefresh();

  function renderEmptyList() {
    if (issues.data) {
      return (
        <EmptyState
          illustration="spiral-calendar"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      );
    }
    if (issues.error) return <ErrorState error={issues.error} onRetry={issues.refetch} />;
    return <GridSkeleton columnCount={columnCount} />;
  }

  function renderFooter() {
    if (!issues.hasNextPage) return null;
    if (issues.error) return <Notice tone="neutral" message={getErrorMessage(issues.error)} />;
    return <ActivityIndicator />;
  }

  return (
    <ScreenList
      // FlatList cannot change numColumns once mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={styles.row}
      data={issues.data}
      initialNumToRender={3}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <IssueTile issue={item} isCurrent={item.month === currentMonth} />
        </View>
      )}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={issues.loadNextPage}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm },
  cell: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  skeletonCell: { gap: spacing.md, paddingBottom: spacing.xl },
});
