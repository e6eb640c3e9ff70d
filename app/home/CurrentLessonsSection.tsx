import { LessonList } from '@/app/magazine/LessonList';
import { SectionHeader } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { useDictionary } from '@/hooks/useDictionary';

import { useCurrentIssue } from './useCurrentIssue';

/** Shares its queries with CurrentIssueSection, which shows their loading and error states. */
export function CurrentLessonsSection() {
  const strings = useDictionary(homeDictionary);
  const issue = useCurrentIssue().data;
  if (!issue) return null;
  return (
    <>
      <SectionHeader title={strings.currentLessons} />
      <LessonList issue={issue} />
    </>
  );
}
