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
const SUBSTITUTION_COSTS = ALPHABET.map((typed) =>
  ALPHABET.map((intended) => computeSubstitutionCost(typed, intended)),
);

/** The cost of the letter at `index` being present in only one of the two words. */
function computeGapCost(word: string, index: number, baseCost: number): number {
  if (index > 0 && word[index] === word[index - 1]) return 0.4;
  return VOWELS.includes(word.charAt(index)) ? baseCost - 0.15 : baseCost;
}

/**
 * A Damerau-Levenshtein distance between two words of the letters a to z, in which learners' usual slips (a
 * wrong vowel, a doubled letter, a similar sound) are cheap. Returns Infinity once it exceeds `maxCost`.
 */
export function computeSpellingCost(typed: string, intended: string, maxCost: number): number {
  let olderRow: number[] = [];
  let previousRow = [0];
  const omissionCosts: number[] = [];
  for (let column = 0; column < intended.length; column += 1) {
    omissionCosts.push(computeGapCost(intended, column, 0.85));
    previousRow.push((previousRow[column] ?? 0) + (omissionCosts[column] ?? 0));
  }

  for (let row = 0; row < typed.length; row += 1) {
    const additionCost = computeGapCost(typed, row, 1.05);
    const substitutionCosts = SUBSTITUTION_COSTS[typed.charCodeAt(row) - 97] ?? [];
    let cost = (previousRow[0] ?? 0) + additionCost;
    let rowMinimum = cost;
    const currentRow = [cost];
    for (let column = 0; column < intended.length; column += 1) {
      const isTransposed =
        row > 0 && column > 0 && typed[row] === intended[column - 1] && typed[row - 1] === intended[column];
      cost = Math.min(
        (previousRow[column] ?? 0) + (substitutionCosts[intended.charCodeAt(column) - 97] ?? 0),
        (previousRow[column + 1] ?? 0) + additionCost,
        cost + (omissionCosts[column] ?? 0),
        isTransposed ? (olderRow[column - 1] ?? 0) + TRANSPOSITION_COST : Infinity,
      );
      currentRow.push(cost);
      rowMinimum = Math.min(rowMinimum, cost);
    }
    if (rowMinimum > maxCost + TRANSPOSITION_COST) return Infinity;
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return (previousRow.at(-1) ?? 0) + (typed[0] === intended[0] ? 0 : FIRST_LETTER_COST);
}
