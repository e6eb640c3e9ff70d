import { Card, ListRow } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { suggestPractice } from '@/domain/tutor/suggestPractice';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';

import { PRACTICE_ILLUSTRATIONS, useOpenPractice } from './practices';
import { useErrorHistory } from './useErrorHistory';

export function PracticeSuggestionRow() {
  const strings = useDictionary(tutorDictionary);
  const { levels, goals } = useDictionary(commonDictionary);
  const openPractice = useOpenPractice();
  const profile = useProfile();
  const level = profile.level ?? 'beginner';
  const goal = profile.goal ?? 'general';
  const suggestion = suggestPractice(level, goal, useErrorHistory(), useNow());
  const focus = suggestion.type === 'translation' ? suggestion.focus : null;

  return (
    <Card variant="list">
      <ListRow
        illustration={PRACTICE_ILLUSTRATIONS[suggestion.type]}
        title={strings.suggestion(strings.entries[suggestion.type].title)}
        subtitle={
          focus
            ? strings.focusReason(strings.categories[focus])
            : strings.goalReason(levels[level], goals[goal])
        }
        onPress={() => openPractice(suggestion)}
      />
    </Card>
  );
}
