import { ReviewRow } from '@/app/review/ReviewRow';
import { PracticeSuggestionRow } from '@/app/tutor/PracticeSuggestionRow';
import { Grid, SectionHeader } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { useColumnCount, useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';

const MIN_ROW_WIDTH = 360;

export function PracticeSection() {
  const strings = useDictionary(homeDictionary);
  const isInSideColumn = useHasTwoColumns();
  const columnCount = useColumnCount(MIN_ROW_WIDTH);
  return (
    <>
      <SectionHeader title={strings.dailyPractice} />
      <Grid gap="md" columnCount={isInSideColumn ? 1 : columnCount}>
        <ReviewRow />
        <PracticeSuggestionRow />
      </Grid>
    </>
  );
}
