import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Notice, Screen } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import type { Attempt } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { useAttemptQuestions } from '../data/paperQueries';
import { useDeadlineSubmission } from '../data/useDeadlineSubmission';
import { useSubmitAttempt } from '../data/useSubmitAttempt';
import { QuestionsFallback } from '../fallbacks';
import { ActiveQuestion } from './ActiveQuestion';
import { AnswerSheet } from './AnswerSheet';
import { TestFooter } from './TestFooter';
import { TestHeader } from './TestHeader';
import { TimeUpState } from './TimeUpState';
import { useAttemptProgress } from './useAttemptProgress';
import { useLeaveConfirmation } from './useLeaveConfirmation';

export function RunningAttempt({ attempt }: { attempt: Attempt }) {
  const strings = useDictionary(mockTestDictionary);
  const isOnline = useIsOnline();
  const questions = useAttemptQuestions(attempt);
  const progress = useAttemptProgress(attempt);
  const submission = useSubmitAttempt(attempt.id);
  const [isTimeUp, setIsTimeUp] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { questionIndex } = progress;
  const question = isTimeUp ? undefined : questions.data?.[questionIndex];

  const flushTyping = useEffectEvent(progress.flushTyping);
  useEffect(() => {
    if (isTimeUp) flushTyping();
  }, [isTimeUp]);
  useDeadlineSubmission(submission, isTimeUp);
  useLeaveConfirmation(attempt.deadlineAt !== null && !isTimeUp);
  useStudyTimer({ isStudying: question !== undefined });

  function openSheet(): void {
    Keyboard.dismiss();
    progress.flushTyping();
    setIsSheetOpen(true);
  }

  function selectItem(itemId: string): void {
    progress.goToItem(itemId);
    setIsSheetOpen(false);
  }

  function renderBody() {
    if (isTimeUp) return <TimeUpState submitError={submission.error} />;
    if (!question)
      return (
        <QuestionsFallback
          resource={questions}
          secondaryAction={{ label: strings.submitAnyway, onPress: openSheet }}
        />
      );
    return (
      <ActiveQuestion attempt={attempt} question={question} progress={progress} onOpenSheet={openSheet} />
    );
  }

  const toolbar = (
    <>
      <TestHeader
        attempt={attempt}
        title={question?.section.name ?? attempt.paperTitle}
        questionIndex={questionIndex}
        onTimeUpChange={setIsTimeUp}
      />
      {!isOnline && question && <Notice tone="gold" icon="cloud-offline" message={strings.offlineNotice} />}
    </>
  );
  const footer = question && (
    <TestFooter
      isFlagged={attempt.flags.includes(question.item.id)}
      isFirst={questionIndex === 0}
      isLast={questionIndex === attempt.itemIds.length - 1}
      onToggleFlag={() => progress.toggleFlag(question.item.id)}
      onOpenSheet={openSheet}
      onMove={(offset) => progress.goToIndex(questionIndex + offset)}
    />
  );
  return (
    <Screen
      header="none"
      body={question ? 'fixed' : 'scroll'}
      width="full"
      toolbar={toolbar}
      footer={footer}
      contentStyle={styles.content}
    >
      {renderBody()}
      {isSheetOpen && !isTimeUp && (
        <AnswerSheet
          attempt={attempt}
          questions={questions.data ?? []}
          currentItemId={question?.item.id}
          submission={submission}
          onSelect={selectItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
