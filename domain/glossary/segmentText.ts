import type { GlossaryEntry } from './glossaryEntry';
import { findGlossaryEntry, type GlossaryIndex } from './glossaryIndex';
import { tokenizeWords, type WordToken } from './tokenizeWords';

/** What may stand between the words of one term: "catch on", "well-known", "a.m.". */
const TERM_SEPARATOR_PATTERN = /^(\s+|[-‐‑.])$/;

export interface TextSegment {
  text: string;
  startIndex: number;
  /** False for spaces, punctuation, numerals and Chinese. */
  isWord: boolean;
  entry: GlossaryEntry | null;
}

/** Splits `text` into segments that concatenate to it. The longest glossary phrase is one segment. */
export function segmentText(text: string, index: GlossaryIndex): TextSegment[] {
  const tokens = tokenizeWords(text);
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(endIndex: number, isWord: boolean, entry: GlossaryEntry | null) {
    if (endIndex > offset)
      segments.push({ text: text.slice(offset, endIndex), startIndex: offset, isWord, entry });
    offset = endIndex;
  }

  tokens.forEach((token, tokenIndex) => {
    if (token.startIndex < offset) return;
    const candidates = takeConnectedTokens(text, tokens.slice(tokenIndex, tokenIndex + index.maxWordCount));
    const match = findLongestMatch(candidates, index);
    if (match === null && /^\d/.test(token.word)) return;
    appendSegment(token.startIndex, false, null);
    appendSegment(match?.endIndex ?? token.endIndex, true, match?.entry ?? null);
  });
  appendSegment(text.length, false, null);
  return segments;
}

/** Returns the leading `tokens` that no punctuation separates. */
function takeConnectedTokens(text: string, tokens: WordToken[]): WordToken[] {
  const breakIndex = tokens.findIndex(
    (token, index) =>
      index > 0 && !TERM_SEPARATOR_PATTERN.test(text.slice(tokens[index - 1]?.endIndex, token.startIndex)),
  );
  return breakIndex === -1 ? tokens : tokens.slice(0, breakIndex);
}

function findLongestMatch(
  tokens: WordToken[],
  index: GlossaryIndex,
): { entry: GlossaryEntry; endIndex: number } | null {
  const lastToken = tokens.at(-1);
  if (lastToken === undefined) return null;
  const entry = findGlossaryEntry(
    tokens.map((token) => token.word),
    index,
  );
  return entry ? { entry, endIndex: lastToken.endIndex } : findLongestMatch(tokens.slice(0, -1), index);
}
