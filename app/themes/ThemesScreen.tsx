import { useState } from 'react';

import { SearchField } from '@/components/SearchField';
import { Screen } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { useDictionary } from '@/hooks/useDictionary';
import { useSearchText } from '@/hooks/useSearchText';

import { CategoryGrid } from './CategoryGrid';
import { LatestVideos } from './LatestVideos';
import type { ThemeFilters } from './themeQuery';
import { ThemeVideoList } from './ThemeVideoList';

export function ThemesScreen() {
  const strings = useDictionary(themesDictionary);
  const { tabs } = useDictionary(commonDictionary);
  const search = useSearchText();
  const [filters, setFilters] = useState<ThemeFilters>({});
  const isSearching = search.query !== '';

  return (
    <Screen
      header="large"
      width="full"
      title={tabs.Themes}
      subtitle={strings.subtitle}
      toolbar={<SearchField search={search} label={strings.search} placeholder={strings.searchPlaceholder} />}
      body={isSearching ? 'list' : 'scroll'}
    >
      {isSearching ? (
        <ThemeVideoList filters={filters} onFiltersChange={setFilters} search={search} />
      ) : (
        <>
          <CategoryGrid />
          <LatestVideos />
        </>
      )}
    </Screen>
  );
}
