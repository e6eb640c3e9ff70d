import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time/duration';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { useSubmitAttempt } from './useSubmitAttempt';

const RETRY_DELAY_MS = 2 * SECOND_MS;

/** Submits as soon as `isTimeUp`, and again until the server has finished the attempt. */
export function useDeadlineSubmission(
  submission: ReturnType<typeof useSubmitAttempt>,
  isTimeUp: boolean,
): void {
  const { mutate, isPending, isIdle, submittedAt, data } = submission;
  const isOnline = useIsOnline();
  const isFinished = data !== undefined && data.status !== 'in_progress';

  useEffect(() => {
    if (!isTimeUp || !isOnline || isPending || isFinished) return;
    const timer = setTimeout(() => mutate('timer'), isIdle ? 0 : RETRY_DELAY_MS);
    return () => clearTimeout(timer);
    // `submittedAt` marks each request, including one that ends before it has rendered as pending.
  }, [isTimeUp, isOnline, isPending, isIdle, isFinished, submittedAt, mutate]);
}
