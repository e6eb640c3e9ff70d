import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { Answers } from '@/domain/exams/answer';
import { SECOND_MS } from '@/domain/time/duration';
import { useSession } from '@/hooks/useSession';

/** Typing is saved at this interval, since each save is a write to the server. */
const SAVE_INTERVAL_MS = 2 * SECOND_MS;

/** Holds typed answers between saves. Leaving the screen or the foreground saves them at once. */
export function useTypingBuffer(attemptId: string) {
  const { records } = useSession();
  const unsavedAnswers = useRef<Answers | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Saves the buffered answers, and returns them. */
  const flushTyping = useCallback((): Answers => {
    const answers = unsavedAnswers.current;
    clearTimeout(timer.current);
    unsavedAnswers.current = null;
    if (answers) records.saveFields('testAttempts', attemptId, { answers });
    return answers ?? {};
  }, [records, attemptId]);

  function bufferTyping(itemId: string, text: string): void {
    if (!unsavedAnswers.current) timer.current = setTimeout(flushTyping, SAVE_INTERVAL_MS);
    unsavedAnswers.current = { ...unsavedAnswers.current, [itemId]: text };
  }

  useEffect(() => {
    // The listener saves directly, because a page that is being unloaded does not render again.
    const subscription = AppState.addEventListener('change', flushTyping);
    return () => {
      subscription.remove();
      flushTyping();
    };
  }, [flushTyping]);

  return { bufferTyping, flushTyping };
}
