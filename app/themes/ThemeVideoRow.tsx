import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { Badge, Card, Icon, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { spacing } from '@/constants/layout';
import { type WatchProgress, watchProgressSchema } from '@/domain/progress/watchProgress';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import type { ThemeListItem } from './useThemeVideos';

/** The rows of a page ask the same query, which the cache answers with one request. */
function useVideoProgress({ video, pageIds }: ThemeListItem): WatchProgress | undefined {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, 'watchProgress');
  const { data } = useDocumentList(
    { collectionPath, filters: [['mediaId', 'in', pageIds]], limit: pageIds.length },
    watchProgressSchema,
  );
  return data?.find((progress) => progress.mediaId === video.id);
}

function getState(progress: WatchProgress | undefined, isLocked: boolean) {
  if (isLocked) return 'locked';
  if (!progress) return 'notStarted';
  return progress.completed ? 'watched' : 'inProgress';
}

export const ThemeVideoRow = memo(function ThemeVideoRow({
  item,
  isLocked,
}: {
  item: ThemeListItem;
  isLocked: boolean;
}) {
  const { video } = item;
  const strings = useDictionary(themesDictionary);
  const { levels } = useDictionary(commonDictionary);
  const navigation = useNavigation();
  const { isNarrow, isMedium } = useLayout();
  const progress = useVideoProgress(item);
  const state = getState(progress, isLocked);
  const facts = `${video.year}・${useFormatters().formatMinutes(video.durationSec)}`;

  return (
    <Card
      testID="theme-video"
      aria-label={[video.title, levels[video.level], facts, strings.states[state]].join(', ')}
      onPress={() => navigation.navigate('ThemeVideo', { videoId: video.id })}
      style={styles.card}
    >
      <Stack gap="xs" style={{ width: isMedium ? 168 : isNarrow ? 88 : 120 }}>
        <CatalogImage mediaKey={video.thumbnailKey} />
        {progress && state === 'inProgress' && (
          <ProgressBar height={4} value={progress.positionSec / progress.durationSec} />
        )}
      </Stack>
      <Stack gap="xs" flex={1}>
        <Stack gap="none">
          <Text variant="label" numberOfLines={3}>
            {video.title}
          </Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {video.titleZh}
          </Text>
        </Stack>
        <Row wrap style={styles.facts}>
          <Badge label={levels[video.level]} />
          <Text variant="caption" color="mutedText">
            {facts}
          </Text>
        </Row>
      </Stack>
      {state === 'watched' && <Icon name="checkmark-circle" size={22} color="success" />}
      {state === 'locked' && <Icon name="lock-closed" size={18} color="mutedText" />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  facts: { rowGap: spacing.xs },
});
