import { cross } from 'd3-array';

import type { Token } from '../text/Token';
import { hasTag, isNoun, isVerb } from '../text/tokenQueries';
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
const MIN_COVERAGE = 0.45;
const MAX_SYNONYM_LOOKUP_COUNT = 6;

const isNegative = ({ lemma }: Token) => NEGATIVE_WORDS.has(lemma);
const isNegated = ({ tokens }: Translation) => tokens.some(isNegative);
const findPerson = ({ word }: Token) => PERSONS.find(({ pattern }) => pattern.test(word));

function hasWrongPolarity(
  { sourceZh, answer, references }: Comparison,
  { reference, differences }: Alignment,
): boolean {
  const changedTokens = differences.flatMap(({ removed, added }) => [...removed, ...added]);
  const changedKeyWords = new Set(
    changedTokens
      .filter(isKeyWord)
      .filter((token) => !isNegative(token))
      .map(({ lemma }) => lemma),
  );
  // "It is not easy" can translate what a reference renders as "It is hard", and "unwell" can translate 不舒服.
  const hasNegativePrefix = answer.tokens.some(
    (token) => changedTokens.includes(token) && /^(un|dis|im|in)[a-z]{4}|less$|^wonder/.test(token.word),
  );
  const differsOnlyInNegation =
    changedTokens.filter(isNegative).length === 1 &&
    changedKeyWords.size <= 1 &&
    changedTokens.length <= 4 &&
    !hasNegativePrefix;
  if (differsOnlyInNegation && isNegated(reference) !== isNegated(answer)) return true;
  if (references.some((other) => isNegated(other) === isNegated(answer))) return false;
  return (
    CHINESE_NEGATION_PATTERN.test(sourceZh) !== isNegated(answer) && (isNegated(answer) || !hasNegativePrefix)
  );
}

/** The learner's key words that neither a reference nor the dictionary supports. */
function listUnsupportedWords({ answer, references, matcher }: Comparison): Token[] {
  const unmatchedLists = references.map(({ tokens }) => matcher.listUnmatched(answer.tokens, tokens));
  return answer.tokens.filter(
    (token) => unmatchedLists.every((unmatched) => unmatched.includes(token)) && !matcher.isInSource(token),
  );
}

function listMissingWords({ answer, matcher }: Comparison, reference: Translation): Token[] {
  return matcher.listUnmatched(reference.tokens, answer.tokens);
}

/** The share of the key words of the answer and the reference that have a counterpart. */
export function computeCoverage(comparison: Comparison, reference: Translation, synonymCount = 0): number {
  const keyWordCount = [...comparison.answer.tokens, ...reference.tokens].filter(isKeyWord).length;
  const unmatchedCount =
    listUnsupportedWords(comparison).length + listMissingWords(comparison, reference).length;
  return keyWordCount === 0 ? 1 : 1 - (unmatchedCount - synonymCount) / keyWordCount;
}

/** Like `computeCoverage`, and also pairs off the leftover words that the dictionary shows to be synonyms. */
function matchKeyWords(comparison: Comparison, reference: Translation) {
  const [unsupported, missing] = [listUnsupportedWords(comparison), listMissingWords(comparison, reference)];
  const pairs =
    unsupported.length * missing.length > MAX_SYNONYM_LOOKUP_COUNT ? [] : cross(unsupported, missing);
  const synonyms = pairs
    .filter(([first, second]) => comparison.matcher.areDistantSynonyms(first, second))
    .flat();
  return {
    unsupportedWords: unsupported.filter((token) => !synonyms.includes(token)),
    missingWords: missing.filter((token) => !synonyms.includes(token)),
    coverage: computeCoverage(comparison, reference, new Set(synonyms).size),
  };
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
  const { unsupportedWords, missingWords, coverage } = matchKeyWords(comparison, reference);
  const optionalWords = references.flatMap(({ tokens }) => matcher.listUnmatched(reference.tokens, tokens));
  const requiredWords = missingWords.filter(
    (token) => !optionalWords.includes(token) && (references.length > 1 || matcher.isInSource(token)),
  );
  const isParallel = similarity >= PARALLEL_SIMILARITY || differences.length === 1;
  const wrongVerbs = findWrongTenses(comparison.sourceZh, answer, references).flatMap(
    ({ verb, mainVerb }) => [verb, mainVerb],
  );
  const isPolarityWrong = hasWrongPolarity(comparison, alignment);
  const isUnrelated =
    (similarity < PARALLEL_SIMILARITY && coverage < MIN_COVERAGE) || hasSwappedRoles(comparison, alignment);

  const classify = (difference: Difference): DifferenceKind | null => {
    const { removed, added, after } = difference;
    if (removed.some(({ kind }) => kind === 'foreign')) return 'untranslated';
    if (isUnrelated) return removed.length > 0 ? 'wrongWord' : 'omission';
    if (isPolarityWrong && [...removed, ...added].some(isNegative)) return 'negation';
    const isBeforeWrongVerb = after !== undefined && wrongVerbs.includes(after) && added.some(isVerb);
    if (removed.some((token) => wrongVerbs.includes(token)) || isBeforeWrongVerb) return 'tense';
    if (hasWrongPerson(difference, comparison)) return 'wrongWord';

    const wrongWords = removed.filter((token) => unsupportedWords.includes(token));
    const isSubstitution = isParallel && removed.length <= 2 && added.length <= 2;
    const replacesNoun = wrongWords.some(isNoun) && added.some(isNoun) && isSubstitution;
    const replacesKeyWord =
      wrongWords.length > 0 &&
      added.some((token) => (isSubstitution ? missingWords : requiredWords).includes(token));
    const addsRemoteNoun = wrongWords.some(
      (token) => token.tag === 'NOUN' && missingWords.length > 0 && matcher.isRemote(token, reference.tokens),
    );
    if (replacesNoun || replacesKeyWord || addsRemoteNoun) return 'wrongWord';

    if (isParallel && wrongWords.some(isNoun) && !added.some(isKeyWord) && missingWords.length === 0)
      return 'addition';

    // English often needs no verb for a Chinese one: 喜歡打網球 is "like tennis".
    const isRequired = (token: Token) =>
      requiredWords.includes(token) &&
      matcher.isInSource(token) &&
      !matcher.isImplied(token, answer.tokens) &&
      (!isVerb(token) || !answer.tokens.some(isVerb));
    const isOmission =
      isParallel &&
      added.some(isRequired) &&
      removed.every((token) => hasTag(token, 'DET', 'PRON')) &&
      unsupportedWords.length === 0;
    return isOmission ? 'omission' : null;
  };
  return differences.flatMap((difference) => {
    const kind = classify(difference);
    return kind ? { kind, difference } : [];
  });
}
