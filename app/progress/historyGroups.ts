import { essayHistory } from '@/app/essay/essayHistory';
import { testAttemptHistory } from '@/app/exams/testAttemptHistory';
import { gameHistory } from '@/app/games/gameHistory';
import { speakingHistory } from '@/app/speaking/speakingHistory';
import { translationHistory } from '@/app/translation/translationHistory';

import type { HistorySource } from './HistorySource';
import { lessonHistory } from './lessonHistory';

/** A source with its record type erased. Its records only ever return to its own members. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- TypeScript has no existential types.
export type AnyHistorySource = HistorySource<any>;

export interface HistoryGroup {
  name: 'lessons' | 'tests' | 'tutor' | 'games';
  sources: [AnyHistorySource, ...AnyHistorySource[]];
}

/** The segments of the history, in order. */
export const HISTORY_GROUPS: [HistoryGroup, ...HistoryGroup[]] = [
  { name: 'lessons', sources: [lessonHistory] },
  { name: 'tests', sources: [testAttemptHistory] },
  { name: 'tutor', sources: [translationHistory, essayHistory, speakingHistory] },
  { name: 'games', sources: [gameHistory] },
];
