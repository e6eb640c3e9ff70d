import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { isAnswered, toggleOption } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import type { Question } from '@/domain/exams/question';
import { useSession } from '@/hooks/useSession';

import { useTypingBuffer } from './useTypingBuffer';

const NO_QUESTIONS: Question[] = [];

/** The user's position in a running attempt, and the actions that change the attempt. */
export function useAttemptProgress(
  { id, itemIds, answers, flags }: Attempt,
  questions: Question[] = NO_QUESTIONS,
) {
  const { records, attemptStore } = useSession();
  const deviceState = useSyncExternalStore(attemptStore.subscribe, () => attemptStore.get(id));
  // A device that has not shown the attempt yet resumes at its first unanswered item.
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      itemIds.findIndex((itemId) => !isAnswered(answers[itemId])),
    ),
  );
  const questionIndex = deviceState.questionIndex ?? initialIndex;
  const { bufferTyping, flushTyping } = useTypingBuffer(id);

  // Without this, answering the first question shown would move the point at which a restart resumes.
  useEffect(() => {
    if (attemptStore.get(id).questionIndex === null) attemptStore.update(id, { questionIndex: initialIndex });
  }, [attemptStore, id, initialIndex]);

  const goToIndex = useCallback(
    (index: number) => {
      flushTyping();
      if (questions[index]) attemptStore.update(id, { questionIndex: index });
    },
    [flushTyping, questions, attemptStore, id],
  );
  const goToItem = useCallback(
    (itemId: string) => goToIndex(questions.findIndex(({ item }) => item.id === itemId)),
    [goToIndex, questions],
  );

  return {
    questionIndex,
    playCounts: deviceState.playCounts,
    bufferTyping,
    flushTyping,
    goToIndex,
    goToItem,
    toggleItemOption(item: ExamItem, optionIndex: number): void {
      const answer = toggleOption(answers[item.id], optionIndex, item.type === 'multiple');
      records.saveFields('testAttempts', id, { answers: { [item.id]: answer } });
    },
    toggleFlag(itemId: string): void {
      const newFlags = flags.includes(itemId) ? flags.filter((flag) => flag !== itemId) : [...flags, itemId];
      records.saveFields('testAttempts', id, { flags: newFlags });
    },
    setPlayCount(groupId: string, playCount: number): void {
      attemptStore.update(id, { playCounts: { ...deviceState.playCounts, [groupId]: playCount } });
    },
  };
}

export type AttemptProgress = ReturnType<typeof useAttemptProgress>;
