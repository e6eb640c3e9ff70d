import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { Badge, Card, Icon, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { VideoTile } from '@/components/VideoTile';
import { commonDictionary } from '@/constants/i18n/common';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { themesDictionary } from '@/constants/i18n/themes';
import { spacing } from '@/constants/layout';
import { type WatchProgress, watchProgressSchema } from '@/domain/progress/watchProgress';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import { useThemeColumnCount } from './useThemeColumnCount';
import type { ThemeListItem } from './useThemeVideos';

/** The cards of a page ask the same query, which the cache answers with one request. */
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

function StateIcon({ state }: { state: ReturnType<typeof getState> }) {
  if (state === 'watched') return <Icon name="checkmark-circle" size={22} color="success" />;
  return state === 'locked' ? <Icon name="lock-closed" size={18} color="mutedText" /> : null;
}

/** A tile in a grid, or a row where there is one column. */
export const ThemeVideoCard = memo(function ThemeVideoCard({
  item,
  isLocked,
}: {
  item: ThemeListItem;
  isLocked: boolean;
}) {
  const { video } = item;
  const strings = useDictionary(themesDictionary);
  const { levels, shortLevels } = useDictionary(commonDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const isTile = useThemeColumnCount() > 1;
  const progress = useVideoProgress(item);
  const state = getState(progress, isLocked);
  const factsText = joinFacts(String(video.year), useFormatters().formatMinutes(video.durationSec));

  const positionFraction =
    progress && state === 'inProgress' ? progress.positionSec / progress.durationSec : undefined;
  const cardProps = {
    testID: 'theme-video',
    'aria-label': [video.title, levels[video.level], factsText, strings.states[state]].join(', '),
    onPress: () => navigation.navigate('ThemeVideo', { videoId: video.id }),
  };
  const facts = (
    <Row wrap style={styles.facts}>
      <Badge label={shortLevels[video.level]} />
      <Text variant="caption" color="mutedText">
        {factsText}
      </Text>
    </Row>
  );

  if (isTile) {
    return (
      <VideoTile
        {...cardProps}
        thumbnailKey={video.thumbnailKey}
        title={video.title}
        subtitle={video.titleZh}
        positionFraction={positionFraction}
        indicator={<StateIcon state={state} />}
      >
        {facts}
      </VideoTile>
    );
  }
  return (
    <Card {...cardProps} style={styles.card}>
      <Stack gap="xs" style={{ width: isNarrow ? 88 : 120 }}>
        <CatalogImage mediaKey={video.thumbnailKey} />
        {positionFraction !== undefined && <ProgressBar height={4} value={positionFraction} />}
      </Stack>
      <Stack gap="xs" flex={1}>
        <Row align="flex-start">
          <Stack gap="none" flex={1}>
            <Text variant="label" numberOfLines={3}>
              {video.title}
            </Text>
            <Text variant="secondary" color="mutedText" numberOfLines={2}>
              {video.titleZh}
            </Text>
          </Stack>
          <StateIcon state={state} />
        </Row>
        {facts}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  facts: { flexShrink: 1, rowGap: spacing.xs },
});
