import { useLatestRecords } from '@/app/progress/useLatestRecords';

import { speakingHistory } from './speakingHistory';

const RECENT_SESSION_COUNT = 30;

/** Returns the latest sessions of all modes, newest first. The screens share this one cached query. */
export function useRecentSessions() {
  return useLatestRecords(speakingHistory, RECENT_SESSION_COUNT);
}
