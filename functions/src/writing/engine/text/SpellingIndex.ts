import { SpellingCostTable } from './spellingCost';

export interface SpellingCandidate {
  word: string;
  cost: number;
}

export const MAX_WORD_LENGTH = 20;

/** A trie of words of the letters a to z, stored in depth-first order. */
export class SpellingIndex {
  /** For each node, a word that begins with the node's prefix: the prefix itself if that is a word. */
  private readonly words: string[] = [];
  /** For each node, the length of its prefix. */
  private readonly depths: number[] = [];
  /** For each node, the index of the node after its descendants. */
  private readonly subtreeEnds: number[] = [];

  constructor(vocabulary: string[]) {
    const path: number[] = [];
    let previous = '';
    for (const word of vocabulary.filter(({ length }) => length <= MAX_WORD_LENGTH).sort()) {
      let depth = 0;
      while (depth < word.length && word[depth] === previous[depth]) depth += 1;
      for (path.length = depth; depth < word.length; depth += 1) {
        path.push(this.words.push(word) - 1);
        this.depths.push(depth + 1);
      }
      for (const node of path) this.subtreeEnds[node] = this.words.length;
      previous = word;
    }
  }

  /** The words whose spelling cost from `typed` is at most `maxCost`. */
  findWords(typed: string, maxCost: number): SpellingCandidate[] {
    const table = new SpellingCostTable(typed, MAX_WORD_LENGTH);
    const candidates: SpellingCandidate[] = [];
    let node = 0;
    while (node < this.words.length) {
      const [word, depth] = [this.words[node] ?? '', this.depths[node] ?? 0];
      const lowerBound = table.fillRow(word, depth - 1);
      const cost = depth === word.length ? table.getCost(word) : Infinity;
      if (cost <= maxCost) candidates.push({ word, cost });
      node = lowerBound > maxCost ? (this.subtreeEnds[node] ?? 0) : node + 1;
    }
    return candidates;
  }
}
