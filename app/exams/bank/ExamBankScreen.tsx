import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ErrorState, FadeIn, Notice, Row, Screen, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import { EXAMS } from '@/domain/exams/exam';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';
import { invalidateCollection } from '@/services/cache/cacheUpdates';

import { useOpenAttempts } from '../data/attemptQueries';
import { usePapers } from '../data/paperQueries';
import { ExamCard } from './ExamCard';
import { ResumeCard } from './ResumeCard';

const TWO_COLUMN_WIDTH = 784;
const TWO_COLUMNS = [0, 1].map((column) => EXAMS.filter((_exam, index) => index % 2 === column));

export function ExamBankScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(examsDictionary);
  const { seePlans } = useDictionary(commonDictionary);
  const queryClient = useQueryClient();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const isLocked = useAccess().state === 'denied';
  const openAttempts = useOpenAttempts();
  const firstPapers = usePapers(EXAMS[0]);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columns = useLayout().width >= TWO_COLUMN_WIDTH ? TWO_COLUMNS : [EXAMS];

  async function refreshLists(): Promise<void> {
    setIsRefreshing(true);
    const collectionPaths = ['examPapers', getRecordCollectionPath(user.uid, 'testAttempts')];
    await Promise.all(collectionPaths.map((path) => invalidateCollection(queryClient, path)));
    setIsRefreshing(false);
  }

  const screenProps = {
    header: 'large',
    width: 'wide',
    title: strings.title,
    subtitle: strings.subtitle,
  } as const;
  // One state for the whole screen, in place of the same error in every card.
  if (firstPapers.data === undefined && firstPapers.error) {
    return (
      <Screen {...screenProps}>
        <ErrorState error={firstPapers.error} onRetry={() => void refreshLists()} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} onRefresh={() => void refreshLists()} isRefreshing={isRefreshing && isOnline}>
      {isLocked && (
        <Notice
          tone="gold"
          icon="lock-closed"
          message={strings.lockedNotice}
          action={{
            label: seePlans,
            onPress: () => navigation.navigate('Subscription', { feature: 'exam' }),
          }}
        />
      )}
      {openAttempts.map((attempt) => (
        <ResumeCard key={attempt.id} attempt={attempt} />
      ))}
      {/* Until there are rows to focus, this lets a keyboard scroll the page. */}
      <Row gap="md" align="flex-start" tabIndex={firstPapers.data ? undefined : 0}>
        {columns.map((exams, columnIndex) => (
          <Stack key={columnIndex} flex={1}>
            {exams.map((exam, index) => (
              <FadeIn key={exam} index={index}>
                <ExamCard exam={exam} isLocked={isLocked} openAttempts={openAttempts} />
              </FadeIn>
            ))}
          </Stack>
        ))}
      </Row>
    </Screen>
  );
}
