import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Notice, useLeaveGuard } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import type { Attempt } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { useAttemptQuestions } from '../data/paperQueries';
import { useDeadlineSubmission } from '../data/useDeadlineSubmission';
import { useSubmitAttempt } from '../data/useSubmitAttempt';
import { QuestionsFallback } from '../fallbacks';
import { QuestionScreen } from '../question/QuestionScreen';
import { useQuestionLayout } from '../question/useQuestionLayout';
import { ActiveQuestion } from './ActiveQuestion';
import { AnswerPanel, AnswerSheet } from './AnswerSheet';
import { TestActions } from './TestActions';
import { TestHeader } from './TestHeader';
import { TimeUpState } from './TimeUpState';
import { useAttemptProgress } from './useAttemptProgress';
import { useSubmitConfirmation } from './useSubmitConfirmation';

export function RunningAttempt({ attempt }: { attempt: Attempt }) {
  const strings = useDictionary(mockTestDictionary);
  const isOnline = useIsOnline();
  const { isShort } = useQuestionLayout();
  const resource = useAttemptQuestions(attempt);
  const progress = useAttemptProgress(attempt, resource.data);
  const submission = useSubmitAttempt(attempt.id);
  const confirmSubmission = useSubmitConfirmation();
  const [isTimeUp, setIsTimeUp] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { questionIndex, flushTyping, goToItem } = progress;
  const question = isTimeUp ? undefined : resource.data?.[questionIndex];

  useEffect(() => {
    if (isTimeUp) flushTyping();
  }, [isTimeUp, flushTyping]);
  useDeadlineSubmission(submission, isTimeUp);
  useLeaveGuard(attempt.deadlineAt !== null && !isTimeUp, {
    title: strings.leaveTitle,
    message: strings.leaveMessage,
    confirmLabel: strings.leave,
    cancelLabel: strings.keepWorking,
  });
  useStudyTimer({ isStudying: question !== undefined });

  function openSheet(): void {
    Keyboard.dismiss();
    flushTyping();
    setIsSheetOpen(true);
  }

  async function submitAfterConfirmation(): Promise<void> {
    const answers = { ...attempt.answers, ...flushTyping() };
    if (await confirmSubmission({ ...attempt, answers })) submission.mutate('user');
  }

  const selectItem = useCallback(
    (itemId: string) => {
      goToItem(itemId);
      setIsSheetOpen(false);
    },
    [goToItem],
  );

  function renderBody() {
    if (isTimeUp) return <TimeUpState submitError={submission.error} />;
    if (!question) {
      return (
        <QuestionsFallback
          resource={resource}
          secondaryAction={{ label: strings.submitAnyway, onPress: openSheet }}
        />
      );
    }
    return (
      <ActiveQuestion attempt={attempt} question={question} progress={progress} onOpenSheet={openSheet} />
    );
  }

  const actions = question && (
    <TestActions
      isFlagged={attempt.flags.includes(question.item.id)}
      isFirst={questionIndex === 0}
      isLast={questionIndex === attempt.itemIds.length - 1}
      onToggleFlag={() => progress.toggleFlag(question.item.id)}
      onOpenSheet={openSheet}
      onMove={(offset) => progress.goToIndex(questionIndex + offset)}
    />
  );
  const toolbar = (
    <>
      <TestHeader
        attempt={attempt}
        title={question?.section.name ?? attempt.paperTitle}
        questionIndex={questionIndex}
        actions={isShort && actions}
        onTimeUpChange={setIsTimeUp}
      />
      {!isOnline && question && <Notice tone="gold" icon="cloud-offline" message={strings.offlineNotice} />}
    </>
  );
  const sheetProps = {
    attempt,
    questions: resource.data,
    currentItemId: question?.item.id,
    submission,
    onSelect: selectItem,
    onSubmit: () => void submitAfterConfirmation(),
  };
  return (
    <QuestionScreen
      header="none"
      title={attempt.paperTitle}
      toolbar={toolbar}
      hasQuestion={question !== undefined}
      actions={actions}
      sidePanel={<AnswerPanel {...sheetProps} />}
    >
      {renderBody()}
      {isSheetOpen && !isTimeUp && <AnswerSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </QuestionScreen>
  );
}
