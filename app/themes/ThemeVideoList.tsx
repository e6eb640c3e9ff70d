import {
  Button,
  EmptyState,
  ErrorState,
  getGridRowStyle,
  GridCell,
  Notice,
  ScreenList,
} from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { isConnectionError } from '@/domain/AppError';
import type { PagedResource } from '@/hooks/data/useDocumentPages';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { SearchText } from '@/hooks/useSearchText';

import { FilterChips } from './FilterChips';
import { ThemeListSkeleton } from './ThemeListSkeleton';
import type { ThemeFilters } from './themeQuery';
import { ThemeVideoCard } from './ThemeVideoCard';
import { useThemeColumnCount } from './useThemeColumnCount';
import { type ThemeListItem, useThemeVideos } from './useThemeVideos';

/** Rows stay mounted for this many screen heights, centered on the visible one. */
const WINDOW_SIZE = 5;

interface ThemeVideoListProps {
  filters: ThemeFilters;
  onFiltersChange: (filters: ThemeFilters) => void;
  search: SearchText;
}

export function ThemeVideoList({ filters, onFiltersChange, search }: ThemeVideoListProps) {
  const videos = useThemeVideos(filters, search.query);
  const isLocked = useAccess().state === 'denied';
  const columnCount = useThemeColumnCount();
  const isFiltered = Boolean(filters.level ?? filters.year ?? search.query);

  function clearFilters() {
    onFiltersChange({ category: filters.category });
    search.setText('');
  }

  function renderVideo({ item }: { item: ThemeListItem }) {
    const card = <ThemeVideoCard item={item} isLocked={isLocked} />;
    return columnCount === 1 ? (
      card
    ) : (
      <GridCell gap="md" columnCount={columnCount}>
        {card}
      </GridCell>
    );
  }

  return (
    <ScreenList
      // FlatList cannot change numColumns once mounted.
      key={columnCount}
      testID="theme-list"
      width="full"
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? getGridRowStyle('md') : undefined}
      data={videos.data ?? []}
      keyExtractor={(item) => item.video.id}
      renderItem={renderVideo}
      windowSize={WINDOW_SIZE}
      // A search that has reached its read limit continues only on request, so the end of an empty list loads nothing.
      onEndReached={videos.data?.length ? videos.loadNextPage : undefined}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<FilterChips filters={filters} onChange={onFiltersChange} />}
      ListFooterComponent={
        <ListStatus videos={videos} onClearFilters={isFiltered ? clearFilters : undefined} />
      }
    />
  );
}

interface ListStatusProps {
  videos: PagedResource<ThemeListItem>;
  onClearFilters: (() => void) | undefined;
}

/** What follows the rows: the next page, or why there are none. */
function ListStatus({ videos, onClearFilters }: ListStatusProps) {
  const strings = useDictionary(themesDictionary);
  const { loadMore } = useDictionary(commonDictionary);
  const getErrorMessage = useErrorMessage();
  const { data, error, hasNextPage, isLoadingNextPage, loadNextPage, refetch } = videos;

  if (!data)
    return error ? (
      <ErrorState isInline error={error} onRetry={refetch} />
    ) : (
      <ThemeListSkeleton rowCount={5} />
    );
  if (hasNextPage && isConnectionError(error))
    return <Notice tone="neutral" message={getErrorMessage(error)} />;
  if (isLoadingNextPage) return <ThemeListSkeleton rowCount={1} />;
  if (hasNextPage) {
    return (
      <Button
        variant="secondary"
        label={data.length > 0 ? loadMore : strings.keepSearching}
        onPress={loadNextPage}
      />
    );
  }
  if (data.length > 0) return null;
  if (!onClearFilters)
    return <EmptyState isInline title={strings.noVideos} message={strings.noVideosMessage} />;
  return (
    <EmptyState
      isInline
      illustration="magnifying-glass-tilted-left"
      title={strings.noMatches}
      message={strings.noMatchesMessage}
      action={{ label: strings.clearFilters, onPress: onClearFilters }}
    />
  );
}
