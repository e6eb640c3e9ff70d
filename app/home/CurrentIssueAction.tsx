import { useNavigation } from '@react-navigation/native';

import { useOpenIssue } from '@/app/magazine/useOpenIssue';
import { Button } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { getSuggestedLesson, type LessonProgress } from '@/domain/progress/issueProgress';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useLessonPrefetch } from '@/hooks/useLessonPrefetch';

/** Plays the next lesson, or the preview for a user without access. With neither, it opens the issue. */
export function CurrentIssueAction({
  issue,
  nextLesson,
}: {
  issue: Issue;
  nextLesson: LessonProgress | null;
}) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const openIssue = useOpenIssue();
  const isLocked = useAccess().state === 'denied';
  const lesson = getSuggestedLesson(issue, nextLesson, isLocked);
  useLessonPrefetch(lesson?.id ?? null);

  if (!lesson) {
    const label = isLocked ? strings.openIssue : strings.reviewIssue;
    return <Button size="small" label={label} onPress={() => openIssue(issue)} />;
  }

  const getLessonLabel = nextLesson?.status === 'inProgress' ? strings.resumeLesson : strings.startLesson;
  return (
    <Button
      size="small"
      icon="play"
      label={!isLocked && nextLesson ? getLessonLabel(nextLesson.lessonNumber) : strings.watchPreview}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
