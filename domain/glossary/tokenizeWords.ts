const LETTER_OR_DIGIT = '[A-Za-z0-9À-ÖØ-öø-ɏ０-９Ａ-Ｚａ-ｚ]';
const WORD_PATTERN = new RegExp(`${LETTER_OR_DIGIT}+(?:['’‘ʼ＇]${LETTER_OR_DIGIT}+)*`, 'g');

export interface WordToken {
  /** The word in ASCII width, with straight apostrophes and no accents. Letter case is kept. */
  word: string;
  startIndex: number;
  endIndex: number;
}

/** Returns the English words and numbers in `text`. A hyphen separates words; an apostrophe does not. */
export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    word: match[0]
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[’‘ʼ]/g, "'"),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}
