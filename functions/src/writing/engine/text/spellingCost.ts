import { cumsum } from 'd3-array';

const VOWELS = 'aeiouy';
const SIMILAR_SOUNDS = ['cs', 'ck', 'sz', 'ct', 'st', 'td', 'gj', 'bv', 'bp', 'fv', 'mn', 'lr', 'qc', 'xs'];
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const TRANSPOSITION_COST = 0.6;
const FIRST_LETTER_COST = 0.4;

function computeSubstitutionCost(typed: string, intended: string): number {
  if (typed === intended) return 0;
  if (VOWELS.includes(typed) && VOWELS.includes(intended)) return 0.7;
  const isPairIn = (letters: string) =>
    letters.includes(typed + intended) || letters.includes(intended + typed);
  if (SIMILAR_SOUNDS.some(isPairIn)) return 0.8;
  return KEYBOARD_ROWS.some(isPairIn) ? 0.95 : 1.25;
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const SUBSTITUTION_COSTS = Float32Array.from(
  ALPHABET.flatMap((typed) => ALPHABET.map((intended) => computeSubstitutionCost(typed, intended))),
);
const OMISSION_COST = 0.85;
const ADDITION_COST = 1.05;

/** The cost of the letter at `index` being present in only one of the two words. */
function computeGapCost(word: string, index: number, baseCost: number): number {
  if (index > 0 && word[index] === word[index - 1]) return 0.4;
  return VOWELS.includes(word.charAt(index)) ? baseCost - 0.15 : baseCost;
}

const getLetterIndex = (word: string, index: number) => word.charCodeAt(index) - 97;

/**
 * A Damerau-Levenshtein distance from `typed` to words of the letters a to z, in which learners' usual slips (a
 * wrong vowel, a doubled letter, a similar sound) are cheap. The table has a row for each letter of the intended
 * word, so words with a common prefix share its rows.
 */
export class SpellingCostTable {
  private readonly additionCosts: number[];
  private readonly costs: Float64Array;
  private readonly columnCount: number;

  constructor(
    private readonly typed: string,
    maxIntendedLength: number,
  ) {
    this.additionCosts = [...typed].map((_, index) => computeGapCost(typed, index, ADDITION_COST));
    this.columnCount = typed.length + 1;
    this.costs = new Float64Array(this.columnCount * (maxIntendedLength + 1));
    this.costs.set(cumsum(this.additionCosts), 1);
  }

  /**
   * Fills the row of the letter of `intended` at `index`; the rows of its earlier letters must be filled. Returns a
   * lower bound on the cost of every word that begins with these letters.
   */
  fillRow(intended: string, index: number): number {
    const { typed, costs, columnCount, additionCosts } = this;
    const [letter, previousLetter] = [getLetterIndex(intended, index), getLetterIndex(intended, index - 1)];
    const omissionCost = computeGapCost(intended, index, OMISSION_COST);
    const [above, row] = [index * columnCount, (index + 1) * columnCount];
    let cost = (costs[above] ?? 0) + omissionCost;
    let lowerBound = (costs[row] = cost);
    for (let column = 0; column < typed.length; column += 1) {
      const typedLetter = getLetterIndex(typed, column);
      cost = Math.min(
        cost + (additionCosts[column] ?? 0),
        (costs[above + column + 1] ?? 0) + omissionCost,
        (costs[above + column] ?? 0) + (SUBSTITUTION_COSTS[typedLetter * ALPHABET.length + letter] ?? 0),
      );
      if (column > 0 && typedLetter === letter) {
        // The next row can reach past this one by a transposition.
        lowerBound = Math.min(lowerBound, (costs[above + column - 1] ?? 0) + TRANSPOSITION_COST);
      }
      if (typedLetter === previousLetter && getLetterIndex(typed, column - 1) === letter) {
        cost = Math.min(cost, (costs[above - columnCount + column - 1] ?? 0) + TRANSPOSITION_COST);
      }
      costs[row + column + 1] = cost;
      lowerBound = Math.min(lowerBound, cost);
    }
    return lowerBound + this.getFirstLetterCost(intended);
  }

  /** The cost of `intended`, all of whose rows must be filled. */
  getCost(intended: string): number {
    return (
      (this.costs[(intended.length + 1) * this.columnCount - 1] ?? 0) + this.getFirstLetterCost(intended)
    );
  }

  private getFirstLetterCost(intended: string): number {
    return this.typed[0] === intended[0] ? 0 : FIRST_LETTER_COST;
  }
}
