import type { WordListEntry } from '@/domain/content/ebookIssue';

import { hasSharedSense, type RandomSource, shuffleItems } from './roundWords';

export const MIN_MATCHING_WORD_COUNT = 2;
const MAX_PAIR_COUNT = 5;

/** The same entries in two columns, and those of them that have been paired. */
export interface MatchingBoard {
  words: WordListEntry[];
  meanings: WordListEntry[];
  matchedEntries: WordListEntry[];
}

/** Splits `entries` into boards of nearly equal size, so that none is left with a single pair. */
export function createBoards(entries: WordListEntry[], random: RandomSource): MatchingBoard[] {
  const boardCount = Math.ceil(entries.length / MAX_PAIR_COUNT);
  return Array.from({ length: boardCount }, (_, boardIndex) => {
    const words = entries.filter((_entry, index) => index % boardCount === boardIndex);
    return { words, meanings: shuffleItems(words, random), matchedEntries: [] };
  });
}

/**
 * Returns the board with `word` matched, or null if `meaning` is wrong. A synonym's meaning is right too:
 * the two meanings swap positions, so that every remaining word still has its own.
 */
export function matchPair(
  board: MatchingBoard,
  word: WordListEntry,
  meaning: WordListEntry,
): MatchingBoard | null {
  if (word !== meaning && !hasSharedSense(word, meaning)) return null;
  const meanings = board.meanings.map((entry) => {
    if (entry === meaning) return word;
    return entry === word ? meaning : entry;
  });
  return { ...board, meanings, matchedEntries: [...board.matchedEntries, word] };
}

export function isBoardComplete({ words, matchedEntries }: MatchingBoard): boolean {
  return matchedEntries.length === words.length;
}
