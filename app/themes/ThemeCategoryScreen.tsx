import type { StaticScreenProps } from '@react-navigation/native';

import { SearchField } from '@/components/SearchField';
import { Illustration, Screen } from '@/components/ui';
import { themesDictionary } from '@/constants/i18n/themes';
import { sizes } from '@/constants/layout';
import { THEME_CATEGORY_LABELS, type ThemeCategory, themeCategorySchema } from '@/domain/content/themeVideo';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useSearchText } from '@/hooks/useSearchText';

import { CATEGORY_ARTWORK } from './categoryArtwork';
import { ThemeVideoList } from './ThemeVideoList';

export function ThemeCategoryScreen({ route }: StaticScreenProps<{ category: ThemeCategory | 'all' }>) {
  const strings = useDictionary(themesDictionary);
  const language = useLanguage();
  const search = useSearchText();
  // A URL can carry any text. Whatever is not a category lists all videos.
  const category = themeCategorySchema.safeParse(route.params.category).data;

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
      <ThemeVideoList category={category} search={search} />
    </Screen>
  );
}
