import type { Token } from './Token';
import {
  findPhraseStart,
  findPreviousNonAdverb,
  hasTag,
  hasVerbForm,
  isBoundary,
  isLemmaIn,
  isNoun,
  isVerb,
  isWord,
  isWordIn,
} from './tokenQueries';
import {
  COORDINATORS,
  createWordSet,
  DO_FORMS,
  INDEFINITE_PRONOUNS,
  MODALS,
  NOMINATIVE_PRONOUNS,
  OBJECT_PRONOUNS,
  QUESTION_WORDS,
  RELATIVE_PRONOUNS,
  REPORTING_VERBS,
  SUBORDINATORS,
  TIME_NOUNS,
} from './wordClasses';

/** `first` is "I"; `plural` includes "you". */
export type SubjectNumber = 'first' | 'singular' | 'plural' | 'unknown';

export interface Subject {
  start: Token;
  head: Token;
  number: SubjectNumber;
}

const PRONOUN_NUMBERS = new Map<string, SubjectNumber>([
  ['i', 'first'],
  ...['he', 'she', 'it', 'this', ...INDEFINITE_PRONOUNS].map((word) => [word, 'singular'] as const),
  ...['we', 'they', 'you', 'these', 'those'].map((word) => [word, 'plural'] as const),
  ...['there', 'that', 'one', 'all', 'both', 'some', 'many', 'most', 'none', 'each'].map(
    (word) => [word, 'unknown'] as const,
  ),
]);
/** The number of a quantifier before "of": "each of them is", "both of them are". */
const QUANTIFIER_NUMBERS = new Map<string, SubjectNumber>([
  ['one', 'singular'],
  ['each', 'singular'],
  ['both', 'plural'],
  ['many', 'plural'],
]);
const MODIFYING_PREPOSITIONS = createWordSet('of in at on from with for around near about under between');
/** Nouns that take either number, or whose number follows the noun after "of". */
const VARIABLE_NUMBER_NOUNS = createWordSet(`
  lot lots number majority minority rest half couple percent percentage part kind type sort variety plenty
  group team staff crew band audience committee public fish sheep deer series species means data media youth
  bunch total pair dozen third quarter portion range aircraft statistics politics sports headquarters`);

function getNounNumber(head: Token, start: Token): SubjectNumber {
  if (isWordIn(head, VARIABLE_NUMBER_NOUNS)) return 'unknown';
  if (head.tag === 'PROPN' && !head.noun?.isPlural)
    return /s$|ese$|ish$/.test(head.word) || isWord(start, 'the') ? 'unknown' : 'singular';
  // A rare word may be a plural whose singular the lexicon lacks.
  if (
    head.noun?.isPlural === false &&
    /([^su]s|ia|ae|people|ing)$/.test(head.word) &&
    head.word !== 'news' &&
    !/thing$/.test(head.word)
  )
    return 'unknown';
  if (!head.noun || head.tag === 'PROPN' || hasVerbForm(start, 'gerund')) return 'unknown';
  // In "every parents", either word may be the wrong one.
  if (head.noun.isPlural && isWord(start, 'every', 'each', 'another', 'this')) return 'unknown';
  // An amount is singular: "Ten years is a long time."
  if (head.noun.isPlural)
    return hasTag(start, 'NUM') || hasTag(start.next, 'NUM') || isLemmaIn(head, TIME_NOUNS)
      ? 'unknown'
      : 'plural';
  return /^(many|some|most|all|these|those|several|few|both|other)$/.test(start.word) || hasTag(start, 'NUM')
    ? 'unknown'
    : 'singular';
}

function endsTimePhrase(token: Token): boolean {
  const isTimeWord = isLemmaIn(token, TIME_NOUNS) || isWord(token, 'ago') || /^\d{4}$/.test(token.word);
  return isTimeWord && isBoundary(findClauseOpening(token));
}

/** The nearest punctuation or verb before `token`. */
function findClauseOpening(token: Token): Token | undefined {
  let previous = token.previous;
  while (previous && !isBoundary(previous) && !isVerb(previous)) previous = previous.previous;
  return previous;
}

function hasEarlierVerb({ previous }: Token): boolean {
  return previous !== undefined && (isVerb(previous) || hasEarlierVerb(previous));
}

/** Whether a clause can begin at `start`, as opposed to `start` being the object of an earlier word. */
function canStartClause(start: Token): boolean {
  if (isWord(start.previous, 'ago')) return true;
  const previous = findPreviousNonAdverb(start);
  if (!previous || isBoundary(previous) || hasTag(previous, 'INTJ')) return true;
  if (isWord(previous, 'sure', 'afraid', 'glad')) return true;
  if (isWordIn(previous, COORDINATORS) || isWordIn(previous, SUBORDINATORS)) return true;
  if (isWord(start, 'you') && isNoun(previous)) return true;
  if (isWordIn(previous, OBJECT_PRONOUNS)) return previous.previous?.lemma === 'tell';
  return (
    (isVerb(previous) &&
      isLemmaIn(previous, REPORTING_VERBS) &&
      !/^(feel|notice|find|show)$/.test(previous.lemma)) ||
    endsTimePhrase(previous)
  );
}

export function findSimplePhrase(last: Token): Subject | null {
  const isQuantified = isWordIn(last, OBJECT_PRONOUNS) && isWord(last.previous, 'of');
  const pronounNumber = isQuantified ? 'unknown' : PRONOUN_NUMBERS.get(last.word);
  if (pronounNumber) return { start: last, head: last, number: pronounNumber };
  if (hasTag(last, 'ADJ') && isWordIn(findPreviousNonAdverb(last), INDEFINITE_PRONOUNS))
    return findSimplePhrase(findPreviousNonAdverb(last) ?? last);
  if (!isNoun(last)) return null;
  const start = findPhraseStart(last);
  return { start, head: last, number: getNounNumber(last, start) };
}

function findRelativeSubject(pronoun: Token, antecedentHead: Token): Subject {
  const antecedent = findSimplePhrase(antecedentHead);
  const link = antecedent?.start.previous;
  // After a preposition or a conjunction, the pronoun may refer to an earlier noun.
  const isAmbiguous =
    (hasTag(link, 'ADP') && !isVerb(link?.previous)) ||
    hasTag(link, 'CCONJ', 'PUNCT') ||
    hasTag(antecedentHead, 'PRON');
  return {
    start: pronoun,
    head: pronoun,
    number: antecedent && !isAmbiguous ? antecedent.number : 'unknown',
  };
}

/** The subject that ends at `last`, or null when the phrase there is not the subject of a clause. */
export function findSubject(last: Token): Subject | null {
  if (isWordIn(last, RELATIVE_PRONOUNS) && last.previous && hasTag(last.previous, 'NOUN', 'PROPN', 'PRON')) {
    return findRelativeSubject(last, last.previous);
  }
  if (isWord(last, 'me') && !last.previous) return { start: last, head: last, number: 'unknown' };
  if (isWord(last, 'one') && last.previous && isWord(last.previous, 'no'))
    return { start: last.previous, head: last, number: 'singular' };
  if (isWord(last, 'all', 'both') && last.previous && isWord(last.previous, 'we', 'they', 'you')) {
    return findSubject(last.previous);
  }
  const phrase = findSimplePhrase(last);
  if (!phrase) return null;
  // "What country are you from?" and "How much money do you need?" open with an object.
  if (
    isNoun(last) &&
    [phrase.start, phrase.start.previous].some(
      (token) => isWord(token, 'what', 'which', 'how', 'whose') && !hasEarlierVerb(last),
    )
  )
    return null;
  const link = phrase.start.previous;
  const beforeLink = link?.previous;

  if (
    isWord(link, 'and', 'or') &&
    beforeLink &&
    (isNoun(beforeLink) || isWord(beforeLink, 'you', 'he', 'she', 'i', 'me'))
  ) {
    const firstConjunct = findSubject(beforeLink);
    const isSeparateClause = isWord(last, 'it', 'he', 'she', 'they', 'we') && !firstConjunct;
    if (!isSeparateClause) {
      const isPair =
        firstConjunct?.head === beforeLink &&
        isWord(link, 'and') &&
        ((hasTag(last, 'PRON', 'PROPN') && phrase.start === last) || phrase.number === 'plural');
      return {
        start: firstConjunct?.start ?? phrase.start,
        head: last,
        number: isPair && !isWord(firstConjunct.start.previous, ',') ? 'plural' : 'unknown',
      };
    }
  }
  if (isWordIn(last, NOMINATIVE_PRONOUNS)) {
    const auxiliary = isWord(link, 'not') ? beforeLink : link;
    const isInverted =
      isWordIn(auxiliary, MODALS) ||
      isWordIn(auxiliary, DO_FORMS) ||
      (hasTag(auxiliary, 'AUX') && (!auxiliary?.previous || isWordIn(auxiliary.previous, QUESTION_WORDS)));
    return isInverted ? null : phrase;
  }
  if (isWordIn(link, MODIFYING_PREPOSITIONS) && beforeLink) {
    const modified = findSubject(beforeLink);
    const number = QUANTIFIER_NUMBERS.get(modified?.head.word ?? '');
    return modified && number ? { ...modified, number } : modified;
  }
  if (!canStartClause(phrase.start)) return null;
  // The phrase may be the last item of a list: "Chairs, tables, and a stove are ...".
  const endsList =
    isWord(link, 'and', 'or') && beforeLink !== undefined && isNoun(last) && !hasEarlierVerb(last);
  return endsList ? { ...phrase, number: 'unknown' } : phrase;
}
