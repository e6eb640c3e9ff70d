import type { Token } from '../text/Token';
import { hasTag, isVerb } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';
import type { Alignment, Difference, Translation } from './alignSentences';
import { findWrongTenses } from './compareTense';
import type { DifferenceKind } from './differenceRules';
import { isKeyWord, type WordMatcher } from './WordMatcher';

export interface Comparison {
  sourceZh: string;
  answer: Translation;
  references: Translation[];
  matcher: WordMatcher;
}

export interface Mismatch {
  kind: DifferenceKind;
  difference: Difference;
}

const NEGATIVE_WORDS = createWordSet(`
  not never no nobody nothing none neither nor nowhere hardly seldom rarely without unable impossible dislike`);
const CHINESE_NEGATION_PATTERN = /[不沒没別未無勿]/;
const PERSONS = [
  { pattern: /^(i|me|my|mine|myself)$/, sourcePattern: /我(?!們)/ },
  { pattern: /^(we|us|our|ours|ourselves)$/, sourcePattern: /我們|咱/ },
  { pattern: /^(you|your|yours|yourself)$/, sourcePattern: /[你妳您]/ },
  { pattern: /^(he|him|his|himself)$/, sourcePattern: /他(?!們)/ },
  { pattern: /^(she|her|hers|herself)$/, sourcePattern: /她(?!們)/ },
  { pattern: /^(they|them|their|theirs|themselves)$/, sourcePattern: /[他她它牠]們/ },
];

/** From this similarity on, two sentences have one structure, and each difference can be judged alone. */
export const PARALLEL_SIMILARITY = 0.6;
const MIN_COVERAGE = 0.5;

const isNegative = ({ word }: Token) => NEGATIVE_WORDS.has(word);
const isNegated = ({ tokens }: Translation) => tokens.some(isNegative);
const findPerson = ({ word }: Token) => PERSONS.find(({ pattern }) => pattern.test(word));

function hasWrongPolarity({ sourceZh, answer, references }: Comparison, { differences }: Alignment): boolean {
  if (references.some((reference) => isNegated(reference) === isNegated(answer))) return false;
  // "It is not easy" can translate what a reference renders as "It is hard".
  const isReworded = differences.some(
    ({ removed, added }) =>
      [...removed, ...added].some(isKeyWord) &&
      removed.length > 0 &&
      added.length > 0 &&
      removed[0]?.lemma !== added.at(-1)?.lemma,
  );
  return !isReworded || CHINESE_NEGATION_PATTERN.test(sourceZh) !== isNegated(answer);
}

/** The learner's key words that neither a reference nor the dictionary supports. */
function listUnsupportedWords({ answer, references, matcher }: Comparison): Token[] {
  const referenceTokens = references.flatMap(({ tokens }) => tokens);
  return answer.tokens.filter(
    (token) =>
      isKeyWord(token) && !matcher.isInSource(token) && !matcher.hasEquivalent(token, referenceTokens),
  );
}

function listMissingWords({ answer, matcher }: Comparison, reference: Translation): Token[] {
  return reference.tokens.filter((token) => isKeyWord(token) && !matcher.hasEquivalent(token, answer.tokens));
}

/** The share of the key words of the answer and the reference that have a counterpart. */
export function computeCoverage(comparison: Comparison, reference: Translation): number {
  const keyWordCount = [...comparison.answer.tokens, ...reference.tokens].filter(isKeyWord).length;
  const unmatchedCount =
    listUnsupportedWords(comparison).length + listMissingWords(comparison, reference).length;
  return keyWordCount === 0 ? 1 : 1 - unmatchedCount / keyWordCount;
}

function hasWrongPerson({ removed, added }: Difference, { sourceZh, references }: Comparison): boolean {
  const person = removed.map(findPerson).find(Boolean);
  if (!person || !added.some(findPerson) || person.sourcePattern.test(sourceZh)) return false;
  return !references.some(({ tokens }) => tokens.some((token) => findPerson(token) === person));
}

/** Whether two nouns or persons have changed places: "Tom likes Mary" for "Mary likes Tom". */
function hasSwappedRoles({ answer }: Comparison, { reference }: Alignment): boolean {
  if (answer.tokens.length !== reference.tokens.length) return false;
  const identify = (token: Token | undefined) => token && (findPerson(token) ?? token.lemma);
  const changed = answer.tokens.filter(
    (token, index) => identify(token) !== identify(reference.tokens[index]),
  );
  const [first, second] = changed;
  if (
    !first ||
    !second ||
    changed.length > 2 ||
    !changed.every((token) => hasTag(token, 'NOUN', 'PROPN', 'PRON'))
  )
    return false;
  const [firstIndex, secondIndex] = [answer.tokens.indexOf(first), answer.tokens.indexOf(second)];
  const isSwap =
    identify(first) === identify(reference.tokens[secondIndex]) &&
    identify(second) === identify(reference.tokens[firstIndex]);
  return (
    isSwap &&
    answer.tokens.slice(firstIndex, secondIndex).some(({ tag, word }) => tag === 'VERB' || word === 'than')
  );
}

/** The differences from `alignment.reference` that change the meaning. */
export function findMeaningMismatches(comparison: Comparison, alignment: Alignment): Mismatch[] {
  const { answer, references, matcher } = comparison;
  const { reference, differences, similarity } = alignment;
  const unsupportedWords = listUnsupportedWords(comparison);
  const missingWords = listMissingWords(comparison, reference);
  const requiredWords = missingWords.filter(
    (token) =>
      references.every(({ tokens }) => matcher.hasEquivalent(token, tokens)) &&
      (references.length > 1 || matcher.isInSource(token)),
  );
  const wrongVerbs = findWrongTenses(answer, references).flatMap(({ verb, mainVerb }) => [verb, mainVerb]);
  const isPolarityWrong = hasWrongPolarity(comparison, alignment);
  const isUnrelated =
    computeCoverage(comparison, reference) < MIN_COVERAGE || hasSwappedRoles(comparison, alignment);

  const classify = (difference: Difference): DifferenceKind | null => {
    const { removed, added, after } = difference;
    if (removed.some(({ kind }) => kind === 'foreign')) return 'untranslated';
    if (isUnrelated) return removed.length > 0 ? 'wrongWord' : 'omission';
    if (isPolarityWrong && [...removed, ...added].some(isNegative)) return 'negation';
    const isBeforeWrongVerb = after !== undefined && wrongVerbs.includes(after) && added.some(isVerb);
    if (removed.some((token) => wrongVerbs.includes(token)) || isBeforeWrongVerb) return 'tense';
    if (hasWrongPerson(difference, comparison)) return 'wrongWord';

    const hasUnsupportedWord = removed.some((token) => unsupportedWords.includes(token));
    const isSubstitution =
      removed.length <= 2 &&
      added.length <= 2 &&
      (similarity >= PARALLEL_SIMILARITY || differences.length === 1);
    if (
      hasUnsupportedWord &&
      added.some((token) => (isSubstitution ? missingWords : requiredWords).includes(token))
    )
      return 'wrongWord';
    const isOmission =
      added.some((token) => requiredWords.includes(token)) &&
      !removed.some(isKeyWord) &&
      unsupportedWords.length === 0;
    return isOmission && (similarity >= PARALLEL_SIMILARITY || differences.length === 1) ? 'omission' : null;
  };
  return differences.flatMap((difference) => {
    const kind = classify(difference);
    return kind ? { kind, difference } : [];
  });
}
