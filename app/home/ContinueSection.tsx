import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { Card, Grid, ListRow, Row, SectionHeader, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { homeDictionary } from '@/constants/i18n/home';
import { radii, spacing } from '@/constants/layout';
import { type WatchProgress, watchProgressSchema } from '@/domain/progress/watchProgress';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import { ContinueTile } from './ContinueTile';

/** Each record is one of Home's 15 reads. */
const RECENT_RECORD_COUNT = 3;
const PHONE_TILE_WIDTH = 168;

function ContinuePrompt({ isNewUser }: { isNewUser: boolean }) {
  const strings = useDictionary(homeDictionary);
  const openLibrary = useOpenLibrary();
  return (
    <Card variant="list">
      <ListRow
        illustration={isNewUser ? 'clapper-board' : 'party-popper'}
        title={isNewUser ? strings.firstLessonTitle : strings.caughtUpTitle}
        subtitle={isNewUser ? strings.firstLessonMessage : strings.caughtUpMessage}
        onPress={openLibrary}
      />
    </Card>
  );
}

function ContinueTiles({ records }: { records: WatchProgress[] }) {
  if (useLayout().isMedium) {
    return (
      <Grid columnCount={RECENT_RECORD_COUNT}>
        {records.map((record) => (
          <ContinueTile key={record.mediaId} progress={record} />
        ))}
      </Grid>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.tiles}
    >
      {records.map((record) => (
        <ContinueTile key={record.mediaId} progress={record} width={PHONE_TILE_WIDTH} />
      ))}
    </ScrollView>
  );
}

export function ContinueSection() {
  const strings = useDictionary(homeDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: records, error } = useDocumentList(
    {
      collectionPath: getRecordCollectionPath(user.uid, 'watchProgress'),
      orderBy: ['updatedAt', 'desc'],
      limit: RECENT_RECORD_COUNT,
    },
    watchProgressSchema,
  );
  // The issue section above reports a failed load, and this row returns with the connection.
  if (!records && error) return null;
  const unfinishedRecords = records?.filter((record) => !record.completed) ?? [];
  const seeAllAction = { label: seeAll, onPress: () => navigation.navigate('Progress') };

  return (
    <Stack>
      <SectionHeader title={strings.continueWatching} action={records?.length ? seeAllAction : undefined} />
      {!records && (
        <SkeletonGroup>
          <Row gap="md">
            <Skeleton width={PHONE_TILE_WIDTH} height={94} radius={radii.option} />
            <Skeleton height={94} radius={radii.option} style={styles.secondSkeleton} />
          </Row>
        </SkeletonGroup>
      )}
      {records && unfinishedRecords.length === 0 && <ContinuePrompt isNewUser={records.length === 0} />}
      {unfinishedRecords.length > 0 && <ContinueTiles records={unfinishedRecords} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The row scrolls out to the screen's edges.
  row: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg },
  secondSkeleton: { flex: 1, maxWidth: PHONE_TILE_WIDTH },
});
