import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { LessonProgress } from '@/domain/progress/issueProgress';
import { useDictionary } from '@/hooks/useDictionary';

export function NextLessonButton({
  progress,
  size,
}: {
  progress: LessonProgress;
  size?: 'regular' | 'small';
}) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const getLabel = progress.status === 'inProgress' ? strings.resumeLesson : strings.startLesson;
  return (
    <Button
      size={size}
      icon="play"
      label={getLabel(progress.lessonNumber)}
      onPress={() => navigation.navigate('Lesson', { lessonId: progress.lesson.id })}
    />
  );
}
