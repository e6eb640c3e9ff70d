import { Notice } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { essaySchema, type GradedEssay } from '@/domain/writing/essay';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';

/** Compares a revision with the version before it, while that still exists. */
export function RevisionNotice({ essay }: { essay: GradedEssay }) {
  const strings = useDictionary(essayDictionary);
  const previous = useRecord('essays', essay.previousEssayId, essaySchema).data;
  if (!previous?.feedback || previous.band === null) return null;
  const message = strings.revision(
    previous.band,
    essay.band,
    previous.feedback.errors.length,
    essay.feedback.errors.length,
  );
  return <Notice icon="git-compare" message={message} />;
}
