import type { StaticScreenProps } from '@react-navigation/native';

import { Button, Columns, ListCard, ListRow, Notice, Screen, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import type { ExamPaper } from '@/domain/exams/paper';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useOpenAttempts } from '../data/attemptQueries';
import { useExamContent, usePaper } from '../data/paperQueries';
import { useDeleteAttempt } from '../data/useDeleteAttempt';
import { ResourceFallbackScreen } from '../fallbacks';
import { useShowAttempt } from '../useShowAttempt';
import { AttemptHistory } from './AttemptHistory';
import { PaperRules, PaperSummary } from './PaperOverview';
import { useStartAttempt } from './useStartAttempt';

function LoadedPaper({ paper }: { paper: ExamPaper }) {
  const showAttempt = useShowAttempt();
  const strings = useDictionary(examsDictionary);
  const { seePlans } = useDictionary(commonDictionary);
  const isOnline = useIsOnline();
  const hasTwoColumns = useHasTwoColumns();
  // The questions load while the user reads the rules, so that the test opens at once.
  const { isLocked } = useExamContent(paper.id, paper.version);
  const openAttempt = useOpenAttempts().find((attempt) => attempt.paperId === paper.id);
  const deleteAttempt = useDeleteAttempt();
  const { startAttempt, startingIndex } = useStartAttempt(paper.id, openAttempt, isLocked);
  const isUnavailable = !isOnline && !isLocked;

  const actions = openAttempt ? (
    <>
      <Button label={strings.resume} onPress={() => showAttempt(openAttempt)} />
      <Button
        variant="text"
        size="small"
        label={strings.discard}
        onPress={() => void deleteAttempt(openAttempt)}
      />
    </>
  ) : (
    <>
      {isUnavailable && <Notice tone="gold" icon="cloud-offline" message={strings.offlineNotice} />}
      {isLocked && <Notice tone="gold" icon="lock-closed" message={strings.lockedNotice} />}
      <Button
        label={isLocked ? seePlans : strings.start}
        disabled={isUnavailable}
        isLoading={startingIndex === null}
        onPress={() => void startAttempt(null)}
      />
    </>
  );
  const overview = (
    <>
      <PaperSummary paper={paper} />
      <SectionHeader title={strings.rulesTitle} />
      <PaperRules paper={paper} />
      {hasTwoColumns && actions}
      <AttemptHistory paperId={paper.id} />
    </>
  );
  const sections = (
    <>
      <SectionHeader title={strings.practiceTitle} />
      <ListCard>
        {paper.sections.map(({ name, itemCount, points }, sectionIndex) => (
          <ListRow
            key={name}
            title={name}
            subtitle={strings.formatSectionSize(itemCount, points)}
            action={
              <Button
                variant="tinted"
                size="small"
                icon={isLocked ? 'lock-closed' : undefined}
                label={openAttempt?.sectionIndex === sectionIndex ? strings.resume : strings.practice}
                aria-label={strings.formatPractice(name)}
                disabled={isUnavailable}
                isLoading={startingIndex === sectionIndex}
                onPress={() => void startAttempt(sectionIndex)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
  return (
    <Screen
      title={strings.exams[paper.exam].name}
      width={hasTwoColumns ? 'full' : 'narrow'}
      footer={!hasTwoColumns && actions}
    >
      <Columns first={overview} second={sections} />
    </Screen>
  );
}

export function PaperScreen({ route }: StaticScreenProps<{ paperId: string }>) {
  const resource = usePaper(route.params.paperId);
  return resource.data ? (
    <LoadedPaper paper={resource.data} />
  ) : (
    <ResourceFallbackScreen resource={resource} skeleton="overview" />
  );
}
