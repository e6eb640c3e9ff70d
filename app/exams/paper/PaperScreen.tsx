import type { StaticScreenProps } from '@react-navigation/native';

import { Button, ListCard, ListRow, Notice, Screen, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import type { ExamPaper } from '@/domain/exams/paper';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AttemptRow } from '../AttemptRow';
import { useFinishedAttempts, useOpenAttempts } from '../data/attemptQueries';
import { useExamContent, usePaper } from '../data/paperQueries';
import { useDeleteAttempt } from '../data/useDeleteAttempt';
import { ResourceFallbackScreen } from '../fallbacks';
import { useShowAttempt } from '../useShowAttempt';
import { PaperRules, PaperSummary } from './PaperOverview';
import { useStartAttempt } from './useStartAttempt';

function AttemptHistory({ paperId }: { paperId: string }) {
  const strings = useDictionary(examsDictionary);
  const { loadMore } = useDictionary(commonDictionary);
  const { data: attempts, hasNextPage, isLoadingNextPage, loadNextPage } = useFinishedAttempts(paperId);
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeader title={strings.historyTitle} />
      <ListCard>
        {attempts.map((attempt) => (
          <AttemptRow key={attempt.id} record={attempt} isPaperTitleHidden />
        ))}
        {hasNextPage && (
          <Button
            variant="text"
            size="small"
            label={loadMore}
            isLoading={isLoadingNextPage}
            onPress={loadNextPage}
          />
        )}
      </ListCard>
    </>
  );
}

function LoadedPaper({ paper }: { paper: ExamPaper }) {
  const showAttempt = useShowAttempt();
  const strings = useDictionary(examsDictionary);
  const { seePlans } = useDictionary(commonDictionary);
  const isOnline = useIsOnline();
  // The questions load while the user reads the rules, so that the test opens at once.
  const { isLocked } = useExamContent(paper.id, paper.version);
  const openAttempt = useOpenAttempts().find((attempt) => attempt.paperId === paper.id);
  const deleteAttempt = useDeleteAttempt();
  const { startAttempt, startingIndex } = useStartAttempt(paper.id, openAttempt, isLocked);
  const isUnavailable = !isOnline && !isLocked;

  const footer = openAttempt ? (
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
  return (
    <Screen title={strings.exams[paper.exam].name} width="narrow" footer={footer}>
      <PaperSummary paper={paper} />
      <SectionHeader title={strings.rulesTitle} />
      <PaperRules paper={paper} />
      <AttemptHistory paperId={paper.id} />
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
    </Screen>
  );
}

export function PaperScreen({ route }: StaticScreenProps<{ paperId: string }>) {
  const resource = usePaper(route.params.paperId);
  return resource.data ? (
    <LoadedPaper paper={resource.data} />
  ) : (
    <ResourceFallbackScreen resource={resource} />
  );
}
