import { useNavigation } from '@react-navigation/native';

import { Badge, Icon, ProgressRing } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { LessonProgress } from '@/domain/progress/issueProgress';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLessonPrefetch } from '@/hooks/useLessonPrefetch';

/** Returns what a lesson's row and tile have in common. `shouldPrefetch` costs one read. */
export function useLessonEntry(
  { lesson, status, positionFraction }: LessonProgress,
  shouldPrefetch: boolean,
) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const duration = useFormatters().formatMinutes(lesson.durationSec);
  const lockedState = lesson.hasPreview ? 'preview' : 'locked';
  const state = useAccess().state === 'denied' ? lockedState : status;
  useLessonPrefetch(shouldPrefetch && state !== 'locked' ? lesson.id : null);

  const indicators = {
    notStarted: <Icon name="play-circle-outline" size={24} color="mutedText" />,
    inProgress: <ProgressRing value={positionFraction} size={22} />,
    completed: <Icon name="checkmark-circle" size={24} color="success" />,
    preview: <Badge tone="gold" label={strings.lessonStates.preview} />,
    locked: <Icon name="lock-closed" color="mutedText" />,
  };

  function openLesson() {
    if (state === 'locked') navigation.navigate('Subscription', { feature: 'lesson' });
    else navigation.navigate('Lesson', { lessonId: lesson.id });
  }

  return {
    accessibleName: `${lesson.title}, ${duration}, ${strings.lessonStates[state]}`,
    duration,
    indicator: indicators[state],
    openLesson,
  };
}
