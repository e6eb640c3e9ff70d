import { useNavigation } from '@react-navigation/native';

import { essayHistory } from '@/app/essay/essayHistory';
import type { HistorySource } from '@/app/progress/HistorySource';
import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { speakingHistory } from '@/app/speaking/speakingHistory';
import { translationHistory } from '@/app/translation/translationHistory';
import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { useDictionary } from '@/hooks/useDictionary';

const ROW_COUNT = 4;

function useRecentRows<Item>(source: HistorySource<Item>, getTime: (record: Item) => number) {
  const resource = useLatestRecords(source, ROW_COUNT);
  const rows = resource.data?.map((record) => ({
    time: getTime(record),
    element: <source.Row key={source.getId(record)} record={record} action={null} />,
  }));
  return { ...resource, data: rows };
}

export function RecentWork() {
  const navigation = useNavigation();
  const strings = useDictionary(tutorDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const translations = useRecentRows(translationHistory, (attempt) => attempt.createdAt);
  const essays = useRecentRows(essayHistory, (essay) => essay.updatedAt);
  const speakingSessions = useRecentRows(speakingHistory, (session) => session.createdAt);
  const rows = [translations, essays, speakingSessions]
    .flatMap(({ data }) => data ?? [])
    .sort((left, right) => right.time - left.time)
    .slice(0, ROW_COUNT);
  const openHistory = () => navigation.navigate('Progress', { collection: translationHistory.collection });

  return (
    <>
      <SectionHeader
        title={strings.recent}
        action={rows.length > 0 ? { label: seeAll, onPress: openHistory } : undefined}
      />
      {rows.length > 0 ? (
        <ListCard>{rows.map(({ element }) => element)}</ListCard>
      ) : (
        <ResourceView resource={translations} skeleton={<CardsSkeleton heights={[140]} />} isInline>
          {() => (
            <EmptyState
              illustration="robot"
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              isInline
            />
          )}
        </ResourceView>
      )}
    </>
  );
}
