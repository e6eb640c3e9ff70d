import { Columns, SectionHeader, Stack } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';

import { IssueCard } from './IssueCard';
import { LessonList } from './LessonList';

/** The top of the library on a large screen: the newest issue, and its lessons where they fit beside it. */
export function LibraryFeature({ issue, hasBackIssues }: { issue: Issue; hasBackIssues: boolean }) {
  const strings = useDictionary(magazineDictionary);
  const hasTwoColumns = useHasTwoColumns();
  return (
    <Stack gap="lg">
      <Columns
        widthRatio={1.5}
        first={<IssueCard issue={issue} />}
        second={hasTwoColumns && <LessonList issue={issue} />}
      />
      {hasBackIssues && <SectionHeader title={strings.backIssues} />}
    </Stack>
  );
}
