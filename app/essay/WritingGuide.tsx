import { ErrorCard } from '@/components/tutor/ErrorCard';
import { SectionHeader } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { essaySchema, type Essay } from '@/domain/writing/essay';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';

import { CriteriaGuide } from './CriteriaGuide';

/** Beside the editor: the errors of the version being revised, or else what the band rewards. */
export function WritingGuide({ essay }: { essay: Essay }) {
  const strings = useDictionary(essayDictionary);
  const previousErrors = useRecord('essays', essay.previousEssayId, essaySchema).data?.feedback?.errors ?? [];
  if (previousErrors.length === 0) return <CriteriaGuide />;
  return (
    <>
      <SectionHeader title={strings.previousErrors} />
      {previousErrors.map((error) => (
        <ErrorCard key={error.span.start} error={error} />
      ))}
    </>
  );
}
