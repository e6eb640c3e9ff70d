import type { Tag } from '../text/Token';

export interface LexiconEntry {
  /** Occurrences in the training text, in any letter case. */
  count: number;
  /** Occurrences by part of speech. */
  tagCounts: Partial<Record<Tag, number>>;
  /** Occurrences as the singular head of an object, and how many of those had no determiner. */
  headCount: number;
  bareHeadCount: number;
}

/** Statistics of the correctly spelled words in the training text, by lower-case word. */
export class Lexicon {
  constructor(readonly entries: ReadonlyMap<string, LexiconEntry>) {}

  getCount(word: string): number {
    return this.entries.get(word)?.count ?? 0;
  }

  getTagCount(word: string, tag: Tag): number {
    return this.entries.get(word)?.tagCounts[tag] ?? 0;
  }

  /** The share of the occurrences of `word` that have `tag`, from 0 to 1. */
  getTagShare(word: string, tag: Tag): number {
    return this.getTagCount(word, tag) / Math.max(1, this.getCount(word));
  }

  /** How often `noun` heads a phrase with no determiner: near 0 for "chair", near 1 for "water". */
  getBareShare(noun: string): number {
    const entry = this.entries.get(noun);
    // The added counts pull a rare noun toward 0.5, which no rule acts on.
    return ((entry?.bareHeadCount ?? 0) + 1.5) / ((entry?.headCount ?? 0) + 3);
  }
}
