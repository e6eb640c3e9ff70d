import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { SearchField } from '@/components/SearchField';
import { Illustration, Screen } from '@/components/ui';
import { themesDictionary } from '@/constants/i18n/themes';
import { sizes } from '@/constants/layout';
import { THEME_CATEGORY_LABELS, type ThemeCategory } from '@/domain/content/themeVideo';
import type { Level } from '@/domain/level';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useSearchText } from '@/hooks/useSearchText';

import { CATEGORY_ARTWORK } from './categoryArtwork';
import { type ThemeFilters, themeFiltersSchema } from './themeQuery';
import { ThemeVideoList } from './ThemeVideoList';

type ThemeCategoryParams = { category: ThemeCategory | 'all'; level?: Level; year?: number };

export function ThemeCategoryScreen({ route }: StaticScreenProps<ThemeCategoryParams>) {
  const navigation = useNavigation();
  const strings = useDictionary(themesDictionary);
  const language = useLanguage();
  const search = useSearchText();
  const filters = themeFiltersSchema.parse(route.params);
  const { category } = filters;
  const setFilters = ({ level, year }: ThemeFilters) =>
    navigation.dispatch(CommonActions.setParams({ level, year }));

  return (
    <Screen
      title={category ? THEME_CATEGORY_LABELS[category][language] : strings.allVideos}
      headerTrailing={
        category && <Illustration name={CATEGORY_ARTWORK[category].illustration} size={sizes.touchTarget} />
      }
      toolbar={<SearchField search={search} label={strings.search} placeholder={strings.searchPlaceholder} />}
      width="full"
      body="list"
    >
      <ThemeVideoList filters={filters} onFiltersChange={setFilters} search={search} />
    </Screen>
  );
}
