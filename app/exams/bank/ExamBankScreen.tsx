import { useNavigation } from '@react-navigation/native';

import { ErrorState, FadeIn, Notice, Row, Screen, Stack } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import { type Exam, EXAMS } from '@/domain/exams/exam';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useAccess } from '@/hooks/useAccess';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';

import { useOpenAttempts } from '../data/attemptQueries';
import { usePapers } from '../data/paperQueries';
import { ExamCard } from './ExamCard';
import { ResumeCard } from './ResumeCard';

const MIN_COLUMN_WIDTH = 340;

/** Deals the exams into columns, which unlike the rows of a grid leave no gap under a short card. */
function splitExams(columnCount: number): Exam[][] {
  return Array.from({ length: columnCount }, (_value, columnIndex) =>
    EXAMS.filter((_exam, index) => index % columnCount === columnIndex),
  );
}

export function ExamBankScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(examsDictionary);
  const { seePlans } = useDictionary(commonDictionary);
  const isLocked = useAccess().state === 'denied';
  const openAttempts = useOpenAttempts();
  const firstPapers = usePapers(EXAMS[0]);
  const { refreshing, onRefresh } = usePullToRefresh();
  const columns = splitExams(useColumnCount(MIN_COLUMN_WIDTH));

  const screenProps = {
    header: 'large',
    width: 'full',
    title: strings.title,
    subtitle: strings.subtitle,
  } as const;
  // One state for the whole screen, in place of the same error in every card.
  if (firstPapers.data === undefined && firstPapers.error) {
    return (
      <Screen {...screenProps}>
        <ErrorState error={firstPapers.error} onRetry={onRefresh} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} onRefresh={onRefresh} isRefreshing={refreshing}>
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
