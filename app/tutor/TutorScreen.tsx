import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { QuotaCard } from '@/components/tutor/QuotaCard';
import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Columns, FadeIn, Screen, SectionHeader, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { tutorDictionary } from '@/constants/i18n/tutor';
import type { PracticeSuggestion } from '@/domain/tutor/suggestPractice';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { FocusPicker } from './FocusPicker';
import { PracticeCard } from './PracticeCard';
import { PracticeSuggestionRow } from './PracticeSuggestionRow';
import { RecentWork } from './RecentWork';

const PRACTICES: PracticeSuggestion[] = [
  { type: 'translation', focus: null },
  { type: 'essay' },
  { type: 'speaking' },
];

export function TutorScreen() {
  const strings = useDictionary(tutorDictionary);
  const { tabs } = useDictionary(commonDictionary);
  const { isMedium } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const { refreshing, onRefresh } = usePullToRefresh();

  // A phone has the suggestion on Home, and the quota in the header.
  const side = (
    <>
      {isMedium && (
        <>
          <SectionHeader title={strings.today} />
          <PracticeSuggestionRow />
          <QuotaCard />
        </>
      )}
      <FocusPicker />
    </>
  );

  return (
    <Screen
      header="large"
      title={tabs.Tutor}
      width="full"
      headerTrailing={!isMedium && <QuotaBadge />}
      isRefreshing={refreshing}
      onRefresh={onRefresh}
    >
      <TutorNotice />
      <Stack style={isMedium && { flexDirection: 'row' }}>
        {PRACTICES.map((practice, index) => (
          <FadeIn key={practice.type} index={index} style={isMedium && { flex: 1 }}>
            <PracticeCard practice={practice} isTile={isMedium} />
          </FadeIn>
        ))}
      </Stack>
      <Columns widthRatio={4 / 3} first={<RecentWork rowCount={hasTwoColumns ? 6 : 4} />} second={side} />
    </Screen>
  );
}
