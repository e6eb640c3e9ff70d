import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ResourceView } from '@/components/ResourceView';
import { EmptyState, IconButton, Screen, ScreenList, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { radii, spacing } from '@/constants/layout';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';

import { DeleteAllSheet } from './DeleteAllSheet';
import { HISTORY_GROUPS } from './historyGroups';
import { HistoryItem } from './HistoryItem';
import { HistoryPicker } from './HistoryPicker';
import { SyncNotice } from './SyncNotice';
import { TotalsRow } from './TotalsRow';
import { useRecordDeletion } from './useRecordDeletion';
import { WeekCard } from './WeekCard';

const PAGE_SIZE = 20;
const WINDOW_SCREEN_COUNT = 3;
const SOURCES = HISTORY_GROUPS.flatMap(({ sources }) => sources);

function RowsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function ProgressScreen({ route }: StaticScreenProps<{ collection?: string } | undefined>) {
  const navigation = useNavigation();
  const strings = useDictionary(progressDictionary);
  const language = useLanguage();
  const { user } = useSession();
  const { deleteRecord } = useRecordDeletion();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const source =
    SOURCES.find(({ collection }) => collection === route.params?.collection) ?? HISTORY_GROUPS[0].sources[0];
  const collectionPath = getRecordCollectionPath(user.uid, source.collection);
  const history = useDocumentPages(
    { collectionPath, orderBy: [source.orderField, 'desc'], limit: PAGE_SIZE },
    source.schema,
  );
  const records = history.data ?? [];

  return (
    <Screen
      title={strings.title}
      body="list"
      headerTrailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={strings.manage}
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      <ScreenList
        {...usePullToRefresh()}
        data={records}
        keyExtractor={(record) => `${source.collection}/${source.getId(record)}`}
        windowSize={WINDOW_SCREEN_COUNT}
        onEndReached={history.loadNextPage}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <SyncNotice />
            <WeekCard />
            <TotalsRow />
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
        ListEmptyComponent={
          <ResourceView resource={history} skeleton={<RowsSkeleton />} isInline>
            {() => (
              <EmptyState
                illustration={source.illustration}
                title={source.emptyTitle[language]}
                message={strings.emptyMessage}
                isInline
              />
            )}
          </ResourceView>
        }
        ListFooterComponent={history.isLoadingNextPage ? <RowsSkeleton /> : null}
        ListFooterComponentStyle={styles.footer}
      />
      <DeleteAllSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
