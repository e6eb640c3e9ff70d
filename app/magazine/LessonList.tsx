import { CatalogImage } from '@/components/CatalogImage';
import { ListCard, ListRow } from '@/components/ui';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import type { Issue } from '@/domain/content/issue';
import type { LessonProgress } from '@/domain/progress/issueProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { useIssueProgress } from './useIssueProgress';
import { useLessonEntry } from './useLessonEntry';

function LessonRow({ progress, shouldPrefetch }: { progress: LessonProgress; shouldPrefetch: boolean }) {
  const { lesson } = progress;
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { isNarrow } = useLayout();
  const { accessibleName, duration, indicator, openLesson } = useLessonEntry(progress, shouldPrefetch);
  return (
    <ListRow
      aria-label={accessibleName}
      leading={<CatalogImage mediaKey={lesson.thumbnailKey} style={{ width: isNarrow ? 56 : 84 }} />}
      title={lesson.title}
      subtitle={joinFacts(lesson.titleZh, duration)}
      trailing={indicator}
      hasChevron={false}
      onPress={openLesson}
    />
  );
}

export function LessonList({ issue, shouldPrefetch = false }: { issue: Issue; shouldPrefetch?: boolean }) {
  return (
    <ListCard>
      {useIssueProgress(issue).lessons.map((progress) => (
        <LessonRow key={progress.lesson.id} progress={progress} shouldPrefetch={shouldPrefetch} />
      ))}
    </ListCard>
  );
}
