import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { ProgressBar, Stack, Text, Touchable } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { radii, spacing } from '@/constants/layout';
import type { WatchProgress } from '@/domain/progress/watchProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

export const CONTINUE_TILE_WIDTH = 168;

export function ContinueTile({ progress }: { progress: WatchProgress }) {
  const { mediaId, kind, title, thumbnailKey, positionSec, durationSec } = progress;
  const strings = useDictionary(homeDictionary);
  const navigation = useNavigation();
  const { formatMinutes } = useFormatters();
  const { isMedium } = useLayout();

  function openVideo() {
    if (kind === 'lesson') navigation.navigate('Lesson', { lessonId: mediaId });
    else navigation.navigate('ThemeVideo', { videoId: mediaId });
  }

  return (
    <Touchable onPress={openVideo} style={[styles.tile, isMedium && styles.wideTile]}>
      <CatalogImage mediaKey={thumbnailKey} style={styles.thumbnail} />
      <ProgressBar value={positionSec / durationSec} />
      <Stack gap="none">
        <Text variant="secondary" font="bold" numberOfLines={1}>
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
  tile: { width: CONTINUE_TILE_WIDTH, gap: spacing.xs + 2, borderRadius: radii.option },
  wideTile: { width: 216 },
  thumbnail: { borderRadius: radii.option },
});
