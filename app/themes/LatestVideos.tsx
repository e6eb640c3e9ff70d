import { useNavigation } from '@react-navigation/native';

import { ResourceView } from '@/components/ResourceView';
import { EmptyState, Grid, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { ThemeListSkeleton } from './ThemeListSkeleton';
import { THEME_PAGE_SIZE } from './themeQuery';
import { ThemeVideoCard } from './ThemeVideoCard';
import { useThemeColumnCount } from './useThemeColumnCount';
import { useThemeVideos } from './useThemeVideos';

const MAX_ROW_COUNT = 5;

/** Reads the first page of all videos, so that "See all" opens from the cache. */
export function LatestVideos() {
  const strings = useDictionary(themesDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const navigation = useNavigation();
  const videos = useThemeVideos({}, '');
  const isLocked = useAccess().state === 'denied';
  const columnCount = useThemeColumnCount();
  const rowCount = Math.min(MAX_ROW_COUNT, Math.floor(THEME_PAGE_SIZE / columnCount));

  return (
    <>
      <SectionHeader
        title={strings.latestVideos}
        action={{ label: seeAll, onPress: () => navigation.navigate('ThemeCategory', { category: 'all' }) }}
      />
      <ResourceView isInline resource={videos} skeleton={<ThemeListSkeleton rowCount={rowCount} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState isInline title={strings.noVideos} message={strings.noVideosMessage} />
          ) : (
            <Grid gap="md" columnCount={columnCount}>
              {items.slice(0, rowCount * columnCount).map((item) => (
                <ThemeVideoCard key={item.video.id} item={item} isLocked={isLocked} />
              ))}
            </Grid>
          )
        }
      </ResourceView>
    </>
  );
}
