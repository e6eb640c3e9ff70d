import { CategoryGrid } from '@/app/themes/CategoryGrid';
import { SectionHeader } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { useDictionary } from '@/hooks/useDictionary';

export function ThemeSection() {
  const strings = useDictionary(homeDictionary);
  return (
    <>
      <SectionHeader title={strings.exploreThemes} />
      <CategoryGrid />
    </>
  );
}
