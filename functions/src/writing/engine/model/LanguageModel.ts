/** N-grams of one to three words, sorted by key. */
export interface NgramTable {
  keys: Float64Array;
  counts: Float64Array;
  /** For each n-gram, the sum of `count - 1` over the n-grams that extend it by one word. */
  extensionCounts: Float64Array;
}

export const SENTENCE_BOUNDARY = '<s>';
/** Scales every stored count after 1 is subtracted; the rest of the probability goes to the lower order. */
const COUNT_WEIGHT = 0.9;

const BOUNDARY_ID = 1;
const UNKNOWN_ID = 2;
const NUMBER_ID = 3;
const FIRST_WORD_ID = 4;
/** Three ids of this radix fit the 53 exact bits of a number. Id 0 pads unigrams and bigrams. */
export const ID_RADIX = 2 ** 17;

export function createNgramKey(firstId: number, secondId: number, thirdId: number): number {
  return (firstId * ID_RADIX + secondId) * ID_RADIX + thirdId;
}

export function createWordEncoder(vocabulary: Iterable<string>): (word: string) => number {
  const ids = new Map([...vocabulary].map((word, index) => [word, index + FIRST_WORD_ID]));
  ids.set(SENTENCE_BOUNDARY, BOUNDARY_ID);
  return (word) => ids.get(word) ?? (/^\d/.test(word) ? NUMBER_ID : UNKNOWN_ID);
}

/** A word trigram model with interpolated absolute discounting. Log probabilities are natural. */
export class LanguageModel {
  private readonly encodeWord: (word: string) => number;
  private readonly totalCount: number;

  constructor(
    vocabulary: Iterable<string>,
    private readonly table: NgramTable,
  ) {
    this.encodeWord = createWordEncoder(vocabulary);
    const unigramCount = table.keys.findIndex((key) => key >= ID_RADIX);
    this.totalCount = table.counts.subarray(0, unigramCount).reduce((total, count) => total + count, 0);
  }

  /** The training count of one to three `words`. N-grams that occurred once are not stored and count as 0. */
  getCount(...words: string[]): number {
    const [thirdId = 0, secondId = 0, firstId = 0] = words.map(this.encodeWord).reverse();
    return this.table.counts[this.findRow(firstId, secondId, thirdId)] ?? 0;
  }

  /** The log probability of each of `words` from the third on, given the two before it. */
  listLogProbabilities(words: readonly string[]): number[] {
    const ids = words.map(this.encodeWord);
    return ids.slice(2).map((id, index) => {
      const [firstId = 0, secondId = 0] = ids.slice(index, index + 2);
      const bigramProbability = this.interpolate(0, secondId, id, this.getUnigramProbability(id));
      return Math.log(this.interpolate(firstId, secondId, id, bigramProbability));
    });
  }

  getUnigramLogProbability(word: string): number {
    return Math.log(this.getUnigramProbability(this.encodeWord(word)));
  }

  /** The log probability of `words` with `replacement` in place of the indexes from `start` to `end`, exclusive. */
  scoreReplacement(words: readonly string[], start: number, end: number, replacement: readonly string[]) {
    const left = [SENTENCE_BOUNDARY, SENTENCE_BOUNDARY, ...words.slice(Math.max(0, start - 2), start)];
    const right = [...words.slice(end, end + 2), SENTENCE_BOUNDARY];
    return this.listLogProbabilities([...left.slice(-2), ...replacement, ...right.slice(0, 2)]).reduce(
      (total, logProbability) => total + logProbability,
      0,
    );
  }

  private getUnigramProbability(id: number): number {
    return (this.table.counts[this.findRow(0, 0, id)] ?? 0.5) / this.totalCount;
  }

  private interpolate(firstId: number, secondId: number, id: number, lowerOrderProbability: number) {
    const contextRow = this.findRow(0, firstId, secondId);
    const contextCount = this.table.counts[contextRow];
    if (contextCount === undefined) return lowerOrderProbability;
    const count = this.table.counts[this.findRow(firstId, secondId, id)] ?? 0;
    const reservedCount = contextCount - (this.table.extensionCounts[contextRow] ?? 0) * COUNT_WEIGHT;
    return (Math.max(0, count - 1) * COUNT_WEIGHT + reservedCount * lowerOrderProbability) / contextCount;
  }

  /** The row of an n-gram, or -1. */
  private findRow(firstId: number, secondId: number, thirdId: number): number {
    const key = createNgramKey(firstId, secondId, thirdId);
    const { keys } = this.table;
    let [low, high] = [0, keys.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((keys[middle] ?? 0) < key) low = middle + 1;
      else high = middle;
    }
    return keys[low] === key ? low : -1;
  }
}
