import { Screen } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { useDictionary } from '@/hooks/useDictionary';

import { CategoryGrid } from './CategoryGrid';
import { LatestVideos } from './LatestVideos';
import { SearchField } from './SearchField';
import { ThemeVideoList } from './ThemeVideoList';
import { useThemeSearch } from './useThemeSearch';

export function ThemesScreen() {
  const strings = useDictionary(themesDictionary);
  const { tabs } = useDictionary(commonDictionary);
  const search = useThemeSearch();
  const isSearching = search.query !== '';

  return (
    <Screen
      header="large"
      title={tabs.Themes}
      subtitle={strings.subtitle}
      toolbar={<SearchField search={search} />}
      body={isSearching ? 'list' : 'scroll'}
    >
      {isSearching ? (
        <ThemeVideoList search={search} />
      ) : (
        <>
          <CategoryGrid />
          <LatestVideos />
        </>
      )}
    </Screen>
  );
}
