import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { TutorNotice } from '@/components/tutor/TutorNotice';
import { FadeIn, Screen } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import type { PracticeSuggestion } from '@/domain/tutor/suggestPractice';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useDictionary } from '@/hooks/useDictionary';

import { PracticeCard } from './PracticeCard';
import { RecentWork } from './RecentWork';

const PRACTICES: PracticeSuggestion[] = [
  { type: 'translation', focus: null },
  { type: 'essay' },
  { type: 'speaking' },
];

export function TutorScreen() {
  const { tabs } = useDictionary(commonDictionary);
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <Screen
      header="large"
      title={tabs.Tutor}
      headerTrailing={<QuotaBadge />}
      isRefreshing={refreshing}
      onRefresh={onRefresh}
    >
      <TutorNotice />
      {PRACTICES.map((practice, index) => (
        <FadeIn key={practice.type} index={index}>
          <PracticeCard practice={practice} />
        </FadeIn>
      ))}
      <RecentWork />
    </Screen>
  );
}
