import { StyleSheet } from 'react-native';

import { useOpenWatchedVideo } from '@/app/progress/useOpenWatchedVideo';
import { CatalogImage } from '@/components/CatalogImage';
import { ProgressBar, Stack, Text, Touchable } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { radii, spacing } from '@/constants/layout';
import type { WatchProgress } from '@/domain/progress/watchProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

export function ContinueTile({ progress, width }: { progress: WatchProgress; width?: number }) {
  const { title, thumbnailKey, positionSec, durationSec } = progress;
  const strings = useDictionary(homeDictionary);
  const openVideo = useOpenWatchedVideo(progress);
  const { formatMinutes } = useFormatters();

  return (
    <Touchable onPress={openVideo} style={[styles.tile, { width }]}>
      <CatalogImage mediaKey={thumbnailKey} style={styles.thumbnail} />
      <ProgressBar value={positionSec / durationSec} />
      <Stack gap="none">
        <Text variant="secondary" font="bold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="mutedText">
          {strings.timeLeft(formatMinutes(Math.max(1, durationSec - positionSec)))}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs + 2, borderRadius: radii.option },
  thumbnail: { borderRadius: radii.option },
});
