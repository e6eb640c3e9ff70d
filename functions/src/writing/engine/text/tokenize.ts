export type LexemeKind = 'word' | 'number' | 'punctuation' | 'foreign';

/** A token before tagging. */
export interface Lexeme {
  kind: LexemeKind;
  /** The source text from `start` to `end`, with full-width and curly characters mapped to ASCII. */
  text: string;
  /** `text` in lower case, with contractions spelled out: "ca" + "n't" are "can" and "not". */
  word: string;
  start: number;
  end: number;
  /** True for the second half of a contraction, such as "n't" or "'s". */
  isClitic: boolean;
}

const OPAQUE = String.raw`<\/?[a-zA-Z][^<>\n]{0,200}>|&#?\w{2,8};|(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.[\w.]+`;
const ABBREVIATION = String.raw`(?:[A-Za-z]\.){2,}|(?:Mrs?|Ms|Dr|Prof|St|Mt|Jr|vs|etc)\.`;
const NUMBER = String.raw`\d+(?:[.,:/]\d+)*(?:st|nd|rd|th|s)?(?![\p{Script=Latin}\d])`;
const WORD = String.raw`[\p{Script=Latin}\d_]+(?:['-][\p{Script=Latin}\d]+)*`;
const PUNCTUATION = String.raw`[.!?]+|[,;:()"'\-–—…$%&/]`;
const LEXEME_PATTERN = new RegExp(
  `(${OPAQUE})|(${ABBREVIATION})|(${NUMBER})|(${WORD})|(${PUNCTUATION})|\\p{Script=Han}+|\\S`,
  'gu',
);

const CONTRACTION_PATTERN = /^(.+?)(n't|'s|'m|'re|'ve|'ll|'d)$|^(can)(not)$/i;
const UNMARKED_CONTRACTION_PATTERN =
  /^(do|does|did|is|are|was|were|has|have|had|ca|wo|could|should|would)(nt)$|^(i)(m|ve)$|^(you|they)(re|ve|ll)$|^(that|what|there|she|he)(s)$/i;

const CLITIC_WORDS = new Map([
  ['nt', 'not'],
  ['not', 'not'],
  ['m', 'am'],
  ['re', 'are'],
  ['ve', 'have'],
  ['ll', 'will'],
  ['d', 'would'],
  ['s', "'s"],
]);
const NEGATED_STEMS = new Map([
  ['ca', 'can'],
  ['wo', 'will'],
  ['sha', 'shall'],
]);

/** Maps typographic characters to ASCII one code unit for one, so that offsets do not move. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[‘’´`]/g, "'")
    .replace(/[“”「」『』]/g, '"')
    .replace(/''/g, '" ')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/[\u200B-\u200D\uFEFF]/g, ' ');
}

function createLexeme(kind: LexemeKind, text: string, start: number): Lexeme {
  return { kind, text, word: text.toLowerCase(), start, end: start + text.length, isClitic: false };
}

function splitContraction(text: string, start: number): Lexeme[] {
  const match = CONTRACTION_PATTERN.exec(text) ?? UNMARKED_CONTRACTION_PATTERN.exec(text);
  const [stemText, cliticText] = match?.slice(1).filter(Boolean) ?? [];
  if (!stemText || !cliticText) return [createLexeme('word', text, start)];

  const stem = createLexeme('word', stemText, start);
  const clitic = createLexeme('word', cliticText, stem.end);
  return [
    { ...stem, word: NEGATED_STEMS.get(stem.word) ?? stem.word },
    { ...clitic, word: CLITIC_WORDS.get(clitic.word.replace("'", '')) ?? clitic.word, isClitic: true },
  ];
}

/** Splits `text` into lexemes. HTML tags, URLs, emoji and Chinese text are `foreign`, and no rule marks them. */
export function tokenize(text: string): Lexeme[] {
  return [...normalizeCharacters(text).matchAll(LEXEME_PATTERN)].flatMap((match) => {
    const [matchedText, , abbreviation, number, word, punctuation] = match;
    if (word) return splitContraction(word, match.index);
    if (abbreviation) return createLexeme('word', abbreviation, match.index);
    if (number) return createLexeme('number', number, match.index);
    return createLexeme(punctuation ? 'punctuation' : 'foreign', matchedText, match.index);
  });
}
