import { useNavigation } from '@react-navigation/native';

import { Badge, Touchable } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { sizes } from '@/constants/layout';
import { getStreakDayCount } from '@/domain/progress/studyDay';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useLatestStudyDays } from '@/hooks/useStudyDays';

/** Shows the current streak, if there is one, and opens Progress. */
export function StreakBadge() {
  const navigation = useNavigation();
  const strings = useDictionary(progressDictionary);
  const dayCount = getStreakDayCount(useLatestStudyDays() ?? [], useNow());
  if (dayCount === 0) return null;

  return (
    <Touchable
      aria-label={strings.streak(dayCount)}
      onPress={() => navigation.navigate('Progress')}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
    >
      <Badge tone="gold" icon="flame" label={strings.shortStreak(dayCount)} />
    </Touchable>
  );
}
