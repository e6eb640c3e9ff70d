import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { getSuggestedLesson, type LessonProgress } from '@/domain/progress/issueProgress';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useLessonPrefetch } from '@/hooks/useLessonPrefetch';

import { NextLessonButton } from './NextLessonButton';
import { useOpenIssue } from './useOpenIssue';

/** Plays the next lesson, or the preview for a user without access. With neither, it opens the issue. */
export function IssueCardAction({ issue, nextLesson }: { issue: Issue; nextLesson: LessonProgress | null }) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const openIssue = useOpenIssue();
  const size = useLayout().isMedium ? 'regular' : 'small';
  const isLocked = useAccess().state === 'denied';
  const lesson = getSuggestedLesson(issue, nextLesson, isLocked);
  useLessonPrefetch(lesson?.id ?? null);

  if (!isLocked && nextLesson) return <NextLessonButton progress={nextLesson} size={size} />;
  if (lesson) {
    const playPreview = () => navigation.navigate('Lesson', { lessonId: lesson.id });
    return <Button size={size} icon="play" label={strings.watchPreview} onPress={playPreview} />;
  }
  const label = isLocked ? strings.openIssue : strings.reviewIssue;
  return <Button size={size} label={label} onPress={() => openIssue(issue)} />;
}
