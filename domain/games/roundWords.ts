import type { EbookIssue, WordListEntry } from '@/domain/content/ebookIssue';
import type { ReviewCardDraft } from '@/domain/review/reviewCard';
import { normalizeTypedAnswer } from '@/domain/typedAnswer';

export const ROUND_WORD_COUNT = 10;

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

function listSenses({ zh }: WordListEntry): string[] {
  return zh
    .normalize('NFKC')
    .split(/[;,、/]/)
    .map((sense) => sense.trim())
    .filter((sense) => sense !== '');
}

/** Returns true if the Chinese meanings have a sense in common, as "旅程；旅行" and "旅行" do. */
export function hasSharedSense(first: WordListEntry, second: WordListEntry): boolean {
  const secondSenses = listSenses(second);
  return listSenses(first).some((sense) => secondSenses.includes(sense));
}

/** Returns one entry for each spelling, since a list may repeat a word under two parts of speech. */
export function listDistinctWords(wordList: readonly WordListEntry[]): WordListEntry[] {
  return [...new Map(wordList.map((entry) => [normalizeTypedAnswer(entry.word), entry])).values()];
}

/** Draws the words of a round. Two words share a sense only if the list is too short to avoid it. */
export function selectRoundWords(wordList: readonly WordListEntry[], random: RandomSource): WordListEntry[] {
  const unambiguousWords: WordListEntry[] = [];
  const synonyms: WordListEntry[] = [];
  for (const entry of listDistinctWords(shuffleItems(wordList, random))) {
    const isSynonym = unambiguousWords.some((other) => hasSharedSense(entry, other));
    (isSynonym ? synonyms : unambiguousWords).push(entry);
  }
  return [...unambiguousWords, ...synonyms].slice(0, ROUND_WORD_COUNT);
}

export function createMissedWordCard(
  { word, kk, partOfSpeech, zh, audioKey, example }: WordListEntry,
  { issueId, title }: Pick<EbookIssue, 'issueId' | 'title'>,
): ReviewCardDraft {
  return {
    content: { kind: 'word', term: word, kk, partOfSpeech, zh, audioKey },
    sentence: example,
    source: { type: 'game', issueId },
    sourceTitle: title,
  };
}
