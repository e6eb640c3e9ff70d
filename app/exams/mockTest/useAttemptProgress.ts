import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import { isAnswered, toggleOption } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import { SECOND_MS } from '@/domain/time/duration';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSession } from '@/hooks/useSession';

/** Typing is saved at this interval, since each save is a write to the server. */
const TYPING_SAVE_INTERVAL_MS = 2 * SECOND_MS;

function useTypingBuffer(saveText: (itemId: string, text: string) => void) {
  const unsavedText = useRef<{ itemId: string; text: string } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isForeground = useIsForeground();

  function flushTyping(): void {
    clearTimeout(timer.current);
    if (unsavedText.current) saveText(unsavedText.current.itemId, unsavedText.current.text);
    unsavedText.current = null;
  }

  function bufferTyping(itemId: string, text: string): void {
    if (!unsavedText.current) timer.current = setTimeout(flushTyping, TYPING_SAVE_INTERVAL_MS);
    unsavedText.current = { itemId, text };
  }

  const flushOnExit = useEffectEvent(flushTyping);
  useEffect(() => () => flushOnExit(), [isForeground]);

  return { bufferTyping, flushTyping };
}

/** The user's position in a running attempt, and the actions that change the attempt. */
export function useAttemptProgress({ id, itemIds, answers, flags }: Attempt) {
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
  const { bufferTyping, flushTyping } = useTypingBuffer((itemId, text) =>
    records.saveFields('testAttempts', id, { answers: { [itemId]: text } }),
  );

  function goToIndex(index: number): void {
    flushTyping();
    if (index >= 0 && index < itemIds.length) attemptStore.update(id, { questionIndex: index });
  }

  return {
    questionIndex,
    playCounts: deviceState.playCounts,
    bufferTyping,
    flushTyping,
    goToIndex,
    goToItem: (itemId: string) => goToIndex(itemIds.indexOf(itemId)),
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
