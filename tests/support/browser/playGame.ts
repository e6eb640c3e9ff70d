import type { Page } from '@playwright/test';

import { ebookIssueSchema, type WordListEntry } from '@/domain/content/ebookIssue';

import { type Backend, expect } from './fixtures';

export const GAME_ISSUE_ID = 'intermediate-current';
export const GAME_PATH = `/issues/${GAME_ISSUE_ID}/game`;

export async function readGameWords(backend: Backend): Promise<WordListEntry[]> {
  return ebookIssueSchema.parse(await backend.readDocument(`ebookIssues/${GAME_ISSUE_ID}`)).wordList;
}

/** Returns the unmatched words of the matching board, once it has any. */
export async function readBoardWords(page: Page, wordList: WordListEntry[]): Promise<WordListEntry[]> {
  const tiles = page.getByTestId('word-tile').and(page.getByRole('checkbox', { disabled: false }));
  await expect(tiles.first()).toBeVisible();
  const labels = await tiles.allInnerTexts();
  return wordList.filter(({ word }) => labels.includes(word));
}

export async function pressPair(page: Page, word: WordListEntry, meaning = word): Promise<void> {
  await page.getByTestId('word-tile').getByText(word.word, { exact: true }).click();
  await page.getByTestId('meaning-tile').getByText(meaning.zh, { exact: true }).click();
}

/** Matches every remaining pair of the board. */
export async function completeBoard(page: Page, wordList: WordListEntry[]): Promise<void> {
  for (const word of await readBoardWords(page, wordList)) await pressPair(page, word);
}
