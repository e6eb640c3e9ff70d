import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

import { useSubmitAttempt } from '../data/useSubmitAttempt';

/** Sends the answers that this device still held when the attempt was finished elsewhere. */
export function useLateAnswerReport(attemptId: string): void {
  const { attemptStore } = useSession();
  const isOnline = useIsOnline();
  const { mutate } = useSubmitAttempt(attemptId);
  const hasRefusedAnswers = useSyncExternalStore(
    attemptStore.subscribe,
    () => Object.keys(attemptStore.get(attemptId).refusedAnswers).length > 0,
  );

  useEffect(() => {
    if (hasRefusedAnswers && isOnline) mutate('timer');
  }, [hasRefusedAnswers, isOnline, mutate]);
}
