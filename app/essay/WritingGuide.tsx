import { ErrorCard } from '@/components/tutor/ErrorCard';
import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { essaySchema, type Essay } from '@/domain/writing/essay';
import { ESSAY_CRITERIA } from '@/domain/writing/essayGrade';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';

const CRITERION_ILLUSTRATIONS = {
  cohesion: 'puzzle-piece',
  syntax: 'hammer-and-wrench',
  grammar: 'bullseye',
  vocabulary: 'open-book',
} as const;

/** Beside the editor: the errors of the version being revised, or else what the band rewards. */
export function WritingGuide({ essay }: { essay: Essay }) {
  const strings = useDictionary(essayDictionary);
  const previousErrors = useRecord('essays', essay.previousEssayId, essaySchema).data?.feedback?.errors ?? [];

  if (previousErrors.length > 0) {
    return (
      <>
        <SectionHeader title={strings.previousErrors} />
        {previousErrors.map((error) => (
          <ErrorCard key={error.span.start} error={error} />
        ))}
      </>
    );
  }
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
