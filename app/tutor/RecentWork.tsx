import { useNavigation } from '@react-navigation/native';

import { essayHistory } from '@/app/essay/essayHistory';
import type { HistorySource } from '@/app/progress/HistorySource';
import { useLatestRecords } from '@/app/progress/useLatestRecords';
import { speakingHistory } from '@/app/speaking/speakingHistory';
import { translationHistory } from '@/app/translation/translationHistory';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { EmptyState, ErrorState, ListCard, LockedState, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { useOpenPractice } from './practices';

function listRows<Item>(
  source: HistorySource<Item>,
  records: Item[] = [],
  getTime: (record: Item) => number,
) {
  return records.map((record) => ({
    time: getTime(record),
    element: <source.Row key={source.getId(record)} record={record} action={null} />,
  }));
}

export function RecentWork({ rowCount }: { rowCount: number }) {
  const navigation = useNavigation();
  const strings = useDictionary(tutorDictionary);
  const { seeAll } = useDictionary(commonDictionary);
  const isLocked = useAccess().state === 'denied';
  const openPractice = useOpenPractice();
  const translations = useLatestRecords(translationHistory, rowCount);
  const essays = useLatestRecords(essayHistory, rowCount);
  const speakingSessions = useLatestRecords(speakingHistory, rowCount);
  // Opening a prompt creates its draft, which is no work yet.
  const startedEssays = essays.data?.filter(({ text }) => text !== '');
  const rows = [
    ...listRows(translationHistory, translations.data, (attempt) => attempt.createdAt),
    ...listRows(essayHistory, startedEssays, (essay) => essay.updatedAt),
    ...listRows(speakingHistory, speakingSessions.data, (session) => session.createdAt),
  ]
    .sort((left, right) => right.time - left.time)
    .slice(0, rowCount);

  function renderContent() {
    if (rows.length > 0) return <ListCard>{rows.map(({ element }) => element)}</ListCard>;

    const unloadedLists = [translations, essays, speakingSessions].filter(({ data }) => data === undefined);
    const error = unloadedLists.find((list) => list.error)?.error;
    const reload = () => unloadedLists.forEach((list) => void list.refetch());
    if (error) return <ErrorState error={error} onRetry={reload} isInline />;
    if (unloadedLists.length > 0) return <CardsSkeleton heights={[200]} />;

    const startTranslating = () => openPractice({ type: 'translation', focus: null });
    if (isLocked)
      return <LockedState message={strings.lockedMessage} onSubscribe={startTranslating} isInline />;
    return (
      <EmptyState
        illustration="robot"
        title={strings.emptyTitle}
        message={strings.emptyMessage}
        action={{ label: strings.emptyAction, onPress: startTranslating }}
        isInline
      />
    );
  }

  const openHistory = () => navigation.navigate('Progress', { collection: translationHistory.collection });
  return (
    <>
      <SectionHeader
        title={strings.recent}
        action={rows.length > 0 ? { label: seeAll, onPress: openHistory } : undefined}
      />
      {renderContent()}
    </>
  );
}
