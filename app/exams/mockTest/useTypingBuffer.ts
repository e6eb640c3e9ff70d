import { useCallback, useEffect, useRef } from 'react';

import type { Answers } from '@/domain/exams/answer';
import { SECOND_MS } from '@/domain/time/duration';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSession } from '@/hooks/useSession';

/** Typing is saved at this interval, since each save is a write to the server. */
const SAVE_INTERVAL_MS = 2 * SECOND_MS;

/** Holds typed answers between saves. Leaving the screen or the foreground saves them at once. */
export function useTypingBuffer(attemptId: string) {
  const { records } = useSession();
  const unsavedAnswers = useRef<Answers | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isForeground = useIsForeground();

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

  useEffect(() => () => void flushTyping(), [flushTyping, isForeground]);

  return { bufferTyping, flushTyping };
}
