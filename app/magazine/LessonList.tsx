import { ListCard, SectionHeader } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { LessonRow } from './LessonRow';
import { useIssueProgress } from './useIssueProgress';

export function LessonList({ issue }: { issue: Issue }) {
  const strings = useDictionary(magazineDictionary);
  const isLocked = useAccess().state === 'denied';
  const { lessons } = useIssueProgress(issue);

  return (
    <>
      <SectionHeader title={strings.lessons} />
      <ListCard>
        {lessons.map((progress) => (
          <LessonRow key={progress.lesson.id} progress={progress} isLocked={isLocked} />
        ))}
      </ListCard>
    </>
  );
}
