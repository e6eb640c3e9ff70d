import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ScreenList, Stack } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useSession } from '@/hooks/useSession';

import type { AnyHistorySource } from './historyGroups';
import { HistoryItem } from './HistoryItem';
import { HistoryPicker } from './HistoryPicker';
import { HistoryPlaceholder, HistorySkeleton } from './HistoryPlaceholder';
import { useRecordDeletion } from './useRecordDeletion';

const PAGE_SIZE = 20;
const WINDOW_SCREEN_COUNT = 3;

interface HistoryListProps {
  source: AnyHistorySource;
  /** Scrolls with the list, above the picker. */
  header?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function HistoryList({ source, header, contentStyle }: HistoryListProps) {
  const navigation = useNavigation();
  const { deleteRecord } = useRecordDeletion();
  const collectionPath = getRecordCollectionPath(useSession().user.uid, source.collection);
  const history = useDocumentPages(
    { collectionPath, orderBy: [source.orderField, 'desc'], limit: PAGE_SIZE },
    source.schema,
  );
  const records = history.data ?? [];

  return (
    <ScreenList
      {...usePullToRefresh()}
      width="full"
      data={records}
      keyExtractor={(record) => `${source.collection}/${source.getId(record)}`}
      windowSize={WINDOW_SCREEN_COUNT}
      onEndReached={history.loadNextPage}
      contentContainerStyle={[styles.list, contentStyle]}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          <HistoryPicker
            source={source}
            onChange={(collection) => navigation.navigate('Progress', { collection })}
          />
        </Stack>
      }
      renderItem={({ item, index }) => (
        <HistoryItem
          source={source}
          record={item}
          isFirst={index === 0}
          isLast={index === records.length - 1}
          onDelete={() => deleteRecord(source, source.getId(item))}
        />
      )}
      ListEmptyComponent={<HistoryPlaceholder source={source} history={history} />}
      ListFooterComponent={history.isLoadingNextPage ? <HistorySkeleton rowCount={1} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
