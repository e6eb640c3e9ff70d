const MAX_PREFIX_LENGTH = 12;
const HAN_PATTERN = /[\u3400-\u9fff]/;
const TERM_PATTERN = /[\u3400-\u9fff]+|[a-z0-9]+/g;

/** Returns the English words and the runs of Chinese characters, without case, accents or width. */
function splitSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/臺/g, '台');
  return normalizedText.match(TERM_PATTERN) ?? [];
}

function listPrefixes(word: string): string[] {
  return Array.from(word.slice(0, MAX_PREFIX_LENGTH), (_, index) => word.slice(0, index + 1));
}

function listUnigramsAndBigrams(run: string): string[] {
  return [...run].flatMap((character, index) => [character, run.slice(index, index + 2)]);
}

/** Returns the tokens under which a video with these `titles` is found. */
export function createSearchTokens(titles: string[]): string[] {
  const terms = titles.flatMap(splitSearchTerms);
  const tokens = terms.flatMap((term) =>
    HAN_PATTERN.test(term) ? listUnigramsAndBigrams(term) : listPrefixes(term),
  );
  return [...new Set(tokens)];
}

/** Returns the tokens that a match must have, longest first. Empty when `query` has no searchable text. */
export function getQueryTokens(query: string): string[] {
  const tokens = splitSearchTerms(query).flatMap((term) => {
    if (!HAN_PATTERN.test(term)) return [term.slice(0, MAX_PREFIX_LENGTH)];
    return term.length === 1 ? [term] : listUnigramsAndBigrams(term).filter((token) => token.length === 2);
  });
  return [...new Set(tokens)].sort((first, second) => second.length - first.length);
}

/** Firestore tests one token a query, so the caller applies this to the page that it returns. */
export function matchesQueryTokens(searchTokens: string[], queryTokens: string[]): boolean {
  return queryTokens.every((token) => searchTokens.includes(token));
}
