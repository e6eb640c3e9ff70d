import { isCapitalized } from './letterCase';
import type { Tag, Token, VerbForm } from './Token';
import { DETERMINERS, POSSESSIVES } from './wordClasses';

type MaybeToken = Token | undefined;

export function hasTag(token: MaybeToken, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function isWord(token: MaybeToken, ...words: string[]): boolean {
  return token !== undefined && words.includes(token.word);
}

export function isWordIn(token: MaybeToken, words: ReadonlySet<string>): boolean {
  return token !== undefined && words.has(token.word);
}

export function isLemmaIn(token: MaybeToken, lemmas: ReadonlySet<string>): boolean {
  return token !== undefined && lemmas.has(token.lemma);
}

export function isNoun(token: MaybeToken): boolean {
  return hasTag(token, 'NOUN', 'PROPN');
}

export function isVerb(token: MaybeToken): boolean {
  return hasTag(token, 'VERB', 'AUX');
}

/** Whether the word is spelled as `form` of a verb, whatever its tag. */
export function hasVerbForm(token: MaybeToken, form: VerbForm): boolean {
  return token !== undefined && token.verb?.[form] === token.word;
}

export function isPossessiveMarker(token: MaybeToken): boolean {
  return (
    (isWord(token, "'s") && !isVerb(token)) || (isWord(token, "'") && token?.previous?.end === token?.start)
  );
}

/** True at the edge of a sentence and at punctuation. */
export function isBoundary(token: MaybeToken): boolean {
  return token === undefined || token.tag === 'PUNCT';
}

function isAdverb(token: MaybeToken): boolean {
  return (
    (hasTag(token, 'ADV') && !isWord(token, 'there', 'when', 'where', 'why', 'how', 'so', 'as')) ||
    isWord(token, 'not')
  );
}

export function findNextNonAdverb(token: Token): MaybeToken {
  let next = token.next;
  while (isAdverb(next)) next = next?.next;
  return next;
}

export function findPreviousNonAdverb(token: Token): MaybeToken {
  let previous = token.previous;
  while (isAdverb(previous)) previous = previous?.previous;
  return previous;
}

/** The first token of the noun phrase whose last token is `head`. */
export function findPhraseStart(head: Token): Token {
  let start = head;
  for (let token = head.previous; token; token = token.previous) {
    if (hasTag(token, 'DET') || isWordIn(token, POSSESSIVES))
      return isWord(token, 'that') && head.noun?.isPlural ? start : token;
    if (isWord(token, 'sure', 'glad', 'afraid')) break;
    if (isWord(token, 'more') && isWord(token.previous, 'and') && isWord(token.previous?.previous, 'more'))
      return token.previous?.previous ?? token;
    const isCompoundPart =
      isNoun(token) &&
      (isNoun(start) || isPossessiveMarker(start) || (token.tag === 'PROPN' && start.kind === 'number')) &&
      !/^(yester|to)day$/.test(token.word);
    const isDegreeAdverb =
      hasTag(token, 'ADV') &&
      hasTag(start, 'ADJ') &&
      /^(very|really|more|most|quite|pretty)$/.test(token.word);
    if (!isCompoundPart && !isDegreeAdverb && !hasTag(token, 'ADJ', 'NUM') && !isPossessiveMarker(token))
      break;
    start = token;
  }
  return start;
}

/** The last noun of the phrase of adjectives and nouns that begins at `start`. */
export function findPhraseHead(start: MaybeToken): MaybeToken {
  let token = start;
  while (hasTag(token, 'ADJ') || (hasTag(token, 'ADV') && hasTag(token?.next, 'ADJ'))) token = token?.next;
  if (!isNoun(token)) return undefined;
  while (
    isNoun(token?.next) &&
    !/^(yesterday|today|tomorrow|tonight|everyday)$/.test(token?.next?.word ?? '')
  )
    token = token?.next;
  return isPossessiveMarker(token?.next) ? undefined : token;
}

export function startsWithDeterminer(start: Token): boolean {
  return hasTag(start, 'DET', 'NUM') || isWordIn(start, DETERMINERS);
}

/** The tokens from `first` to `last`, inclusive. */
export function listTokens(first: Token, last: Token): Token[] {
  const tokens: Token[] = [];
  for (let token: MaybeToken = first; token && token.index <= last.index; token = token.next)
    tokens.push(token);
  return tokens;
}

/** The token's text as it is written inside a sentence: without the capital of a first word. */
export function getInlineText(token: Token): string {
  const keepsCapital = token.index > 0 || (token.tag === 'PROPN' && !token.noun) || token.word === 'i';
  return isCapitalized(token.text) && !keepsCapital ? token.text.toLowerCase() : token.text;
}

/** The learner's words from `first` to `last`, for a reason or a replacement. */
export function joinTokens(first: Token, last: Token): string {
  return listTokens(first, last)
    .map(
      (token) =>
        (token !== first && token.start > (token.previous?.end ?? 0) ? ' ' : '') + getInlineText(token),
    )
    .join('');
}
