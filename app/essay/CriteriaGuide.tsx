import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { ESSAY_CRITERIA } from '@/domain/writing/essayGrade';
import { useDictionary } from '@/hooks/useDictionary';

const CRITERION_ILLUSTRATIONS = {
  cohesion: 'puzzle-piece',
  syntax: 'hammer-and-wrench',
  grammar: 'bullseye',
  vocabulary: 'open-book',
} as const;

export function CriteriaGuide() {
  const strings = useDictionary(essayDictionary);
  return (
    <>
      <SectionHeader title={strings.guide} />
      <ListCard>
        {ESSAY_CRITERIA.map((criterion) => (
          <ListRow
            key={criterion}
            illustration={CRITERION_ILLUSTRATIONS[criterion]}
            title={strings.criteria[criterion]}
            subtitle={strings.criterionAdvice[criterion]}
          />
        ))}
      </ListCard>
    </>
  );
}
