import { getPronunciations, type Pronunciation } from './pronunciations';

export interface PromptWord {
  /** The word as written, with its punctuation. */
  text: string;
  /** Empty when the word is not in the dictionary. */
  pronunciations: Pronunciation[];
}

/** Whitespace, or the position between two letters that only punctuation separates ("well,maybe"). */
const WORD_BOUNDARY = /\s+|(?<=\p{L}[,;!?—…]["”]?)(?=\p{L})/u;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const OUTER_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu;

/** Splits `text` into words. Punctuation that stands alone is not a word. */
export function parsePrompt(text: string): PromptWord[] {
  return text
    .split(WORD_BOUNDARY)
    .filter((token) => ALPHANUMERIC.test(token))
    .map((token) => ({ text: token, pronunciations: getPronunciations(normalizeWord(token)) }));
}

export function findUnknownWords(text: string): string[] {
  return parsePrompt(text)
    .filter((word) => word.pronunciations.length === 0)
    .map((word) => word.text);
}

/** Folds case, accents, full-width letters and curly apostrophes to the dictionary's spelling. */
export function normalizeWord(token: string): string {
  return token
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(OUTER_PUNCTUATION, '')
    .toLowerCase();
}
