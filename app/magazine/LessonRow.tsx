import { useNavigation } from '@react-navigation/native';

import { CatalogImage } from '@/components/CatalogImage';
import { Badge, Icon, ListRow, ProgressRing } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { LessonProgress } from '@/domain/progress/issueProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useLessonPrefetch } from '@/hooks/useLessonPrefetch';

export function LessonRow({ progress, isLocked }: { progress: LessonProgress; isLocked: boolean }) {
  const { lesson, status, positionFraction } = progress;
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const duration = useFormatters().formatMinutes(lesson.durationSec);
  const { isNarrow } = useLayout();
  const lockedState = lesson.hasPreview ? 'preview' : 'locked';
  const state = isLocked ? lockedState : status;
  useLessonPrefetch(state === 'locked' ? null : lesson.id);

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

  return (
    <ListRow
      aria-label={`${lesson.title}, ${duration}, ${strings.lessonStates[state]}`}
      leading={<CatalogImage mediaKey={lesson.thumbnailKey} style={{ width: isNarrow ? 56 : 84 }} />}
      title={lesson.title}
      subtitle={strings.lessonFacts(lesson.titleZh, duration)}
      trailing={indicators[state]}
      hasChevron={false}
      onPress={openLesson}
    />
  );
}
