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

interface HistoryGroup {
  name: 'lessons' | 'tests' | 'tutor' | 'games';
  /** The tab where such records are made. */
  tabName: 'Magazines' | 'Exams' | 'Tutor';
  sources: [AnyHistorySource, ...AnyHistorySource[]];
}

/** The segments of the history, in order. */
export const HISTORY_GROUPS: [HistoryGroup, ...HistoryGroup[]] = [
  { name: 'lessons', tabName: 'Magazines', sources: [lessonHistory] },
  { name: 'tests', tabName: 'Exams', sources: [testAttemptHistory] },
  { name: 'tutor', tabName: 'Tutor', sources: [translationHistory, essayHistory, speakingHistory] },
  { name: 'games', tabName: 'Magazines', sources: [gameHistory] },
];

export const HISTORY_SOURCES = HISTORY_GROUPS.flatMap(({ sources }) => sources);

/** A URL can carry any text as `collection`. Whatever names no source selects the lessons. */
export function getHistorySource(collection: string | undefined): AnyHistorySource {
  return HISTORY_SOURCES.find((source) => source.collection === collection) ?? lessonHistory;
}

export function getHistoryGroup(source: AnyHistorySource): HistoryGroup {
  return HISTORY_GROUPS.find(({ sources }) => sources.includes(source)) ?? HISTORY_GROUPS[0];
}
