import { useNavigation } from '@react-navigation/native';

import { ResourceView } from '@/components/ResourceView';
import { EmptyState, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { ThemeListSkeleton } from './ThemeListSkeleton';
import { ThemeVideoRow } from './ThemeVideoRow';
import { useThemeVideos } from './useThemeVideos';

const LATEST_VIDEO_COUNT = 5;

/** Reads the first page of all videos, so that "See all" opens from the cache. */
export function LatestVideos() {
  const strings = useDictionary(themesDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const navigation = useNavigation();
  const videos = useThemeVideos({}, '');
  const isLocked = useAccess().state === 'denied';

  return (
    <>
      <SectionHeader
        title={strings.latestVideos}
        action={{ label: seeAll, onPress: () => navigation.navigate('ThemeCategory', { category: 'all' }) }}
      />
      <ResourceView isInline resource={videos} skeleton={<ThemeListSkeleton rowCount={3} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState isInline title={strings.noVideos} message={strings.noVideosMessage} />
          ) : (
            items
              .slice(0, LATEST_VIDEO_COUNT)
              .map((item) => <ThemeVideoRow key={item.video.id} item={item} isLocked={isLocked} />)
          )
        }
      </ResourceView>
    </>
  );
}
