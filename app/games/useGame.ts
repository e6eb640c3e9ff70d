import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { EbookIssue, WordListEntry } from '@/domain/content/ebookIssue';
import type { GameMode, GameResult } from '@/domain/games/gameResult';
import { createMissedWordCard, selectRoundWords } from '@/domain/games/roundWords';
import { useReviewCards } from '@/hooks/useReviewCards';
import { useSession } from '@/hooks/useSession';

import { useGameFeedback } from './useGameFeedback';

export interface Round {
  resultId: string;
  mode: GameMode;
  words: WordListEntry[];
  missedWords: WordListEntry[];
  /** The number of right answers since the last wrong one. */
  streakCount: number;
  isFinished: boolean;
}

export interface RoundProps {
  round: Round;
  recordAnswer(entry: WordListEntry, isCorrect: boolean): void;
  finishRound(): void;
}

export function getRoundScore({ words, missedWords }: Round): number {
  return words.length - missedWords.length;
}

/** Holds the current round. A missed word is queued for review at once, and a finished round is saved. */
export function useGame(issue: EbookIssue) {
  const { records, clock } = useSession();
  const { addCards } = useReviewCards();
  const playFeedback = useGameFeedback();
  const [round, setRound] = useState<Round | null>(null);

  function startRound(mode: GameMode): void {
    const words = selectRoundWords(issue.wordList, Math.random);
    setRound({ resultId: randomUUID(), mode, words, missedWords: [], streakCount: 0, isFinished: false });
  }

  function recordAnswer(entry: WordListEntry, isCorrect: boolean): void {
    if (!round) return;
    playFeedback(isCorrect ? 'correct' : 'incorrect');
    const isFirstMiss = !isCorrect && !round.missedWords.includes(entry);
    if (isFirstMiss) addCards([createMissedWordCard(entry, issue)]);
    setRound({
      ...round,
      missedWords: isFirstMiss ? [...round.missedWords, entry] : round.missedWords,
      streakCount: isCorrect ? round.streakCount + 1 : 0,
    });
  }

  function finishRound(): void {
    if (!round) return;
    const result: Omit<GameResult, 'id'> = {
      issueId: issue.issueId,
      issueTitle: issue.title,
      mode: round.mode,
      score: getRoundScore(round),
      wordCount: round.words.length,
      playedAt: clock.getTime(),
    };
    records.saveRecord('gameResults', round.resultId, result);
    playFeedback('finish');
    setRound({ ...round, isFinished: true });
  }

  return { round, startRound, recordAnswer, finishRound, closeRound: () => setRound(null) };
}
