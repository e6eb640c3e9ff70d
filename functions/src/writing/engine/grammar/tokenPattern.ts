import { TAGS, VERB_FORMS, type Token } from '../text/Token';
import { hasTag, hasVerbForm, isBoundary, isLemmaIn, isVerb, isWordIn } from '../text/tokenQueries';
import * as wordClasses from '../text/wordClasses';

/*
 * A pattern is a sequence of elements separated by spaces. Each element matches one token:
 *
 *   home          the word            ~go       any form of the lemma
 *   NOUN          the tag             @modal    a class in TOKEN_CLASSES
 *   a|an          either              ADJ&!own  both; "!" negates all the alternatives after it
 *   ADV?  ADJ*    optional, repeated  ^  $      punctuation, or the edge of the sentence
 *
 * Square brackets enclose the tokens that a match marks; "[]" is the position of a missing word.
 */

type TokenTest = (token: Token | undefined) => boolean;

interface PatternElement {
  test: TokenTest;
  isOptional: boolean;
  isRepeated: boolean;
  /** Words and lemmas of which a sentence needs one for the element to match; null when a tag or class can. */
  anchors: string[] | null;
}

export interface PatternMatch {
  /** The index of the first matched token, and the index after the last. */
  start: number;
  end: number;
  /** The same for the tokens in square brackets. */
  markStart: number;
  markEnd: number;
}

const inClass =
  (words: ReadonlySet<string>): TokenTest =>
  (token) =>
    isWordIn(token, words);

const TOKEN_CLASSES: Record<string, TokenTest> = {
  ...Object.fromEntries(
    VERB_FORMS.map((form): [string, TokenTest] => [form, (token) => hasVerbForm(token, form)]),
  ),
  subject: inClass(wordClasses.SUBJECT_PRONOUNS),
  nominative: inClass(wordClasses.NOMINATIVE_PRONOUNS),
  object: inClass(wordClasses.OBJECT_PRONOUNS),
  possessive: inClass(wordClasses.POSSESSIVES),
  determiner: inClass(wordClasses.DETERMINERS),
  modal: (token) => isWordIn(token, wordClasses.MODALS) && !hasTag(token, 'NOUN', 'PROPN'),
  finiteBe: (token) =>
    isWordIn(token, wordClasses.FINITE_BE_FORMS) || (token?.word === "'s" && isVerb(token)),
  preposition: inClass(wordClasses.PREPOSITIONS),
  questionWord: inClass(wordClasses.QUESTION_WORDS),
  weekday: inClass(wordClasses.WEEKDAYS),
  month: inClass(wordClasses.MONTHS),
  uncountable: inClass(wordClasses.UNCOUNTABLE_NOUNS),
  time: (token) => isLemmaIn(token, wordClasses.TIME_NOUNS),
  year: (token) => /^(19|20)\d\d$/.test(token?.word ?? ''),
  plural: (token) => hasTag(token, 'NOUN') && token?.noun?.isPlural === true,
  singular: (token) => hasTag(token, 'NOUN') && token?.noun?.isPlural === false,
  /** A base form that is not usually read as a past tense or a participle. */
  plain: (token) => hasVerbForm(token, 'base') && (!hasVerbForm(token, 'past') || token?.word === 'read'),
  acronym: (token) => /^[A-Z]{2,}$/.test(token?.text ?? ''),
  edge: (token) => token === undefined,
  clitic: (token) => token?.isClitic === true,
};

function compileAlternatives(source: string): TokenTest {
  if (source.startsWith('!')) {
    const test = compileAlternatives(source.slice(1));
    return (token) => !test(token);
  }
  const words = new Set<string>();
  const lemmas = new Set<string>();
  const tests: TokenTest[] = [];
  for (const name of source.split('|')) {
    const tag = TAGS.find((candidate) => candidate === name);
    const classTest = TOKEN_CLASSES[name.slice(1)];
    if (tag) tests.push((token) => token?.tag === tag);
    else if (name === '^' || name === '$') tests.push(isBoundary);
    else if (name.startsWith('~')) lemmas.add(name.slice(1));
    else if (!name.startsWith('@')) words.add(name);
    else if (classTest) tests.push(classTest);
    else throw new Error(`Unknown token class "${name}" in pattern element "${source}".`);
  }
  if (words.size > 0) tests.push(inClass(words));
  if (lemmas.size > 0) {
    tests.push(
      (token) => token !== undefined && (lemmas.has(token.lemma) || lemmas.has(token.verb?.base ?? '')),
    );
  }
  return tests.reduce((first, second) => (token) => first(token) || second(token));
}

function compileElement(source: string): PatternElement {
  const hasQuantifier = source.length > 1 && /[^|][?*]$/.test(source);
  const test = (hasQuantifier ? source.slice(0, -1) : source)
    .split('&')
    .map(compileAlternatives)
    .reduce((first, second) => (token) => first(token) && second(token));
  const literals = hasQuantifier
    ? undefined
    : source.split('&').find((part) => /^[^A-Z@^$!][^A-Z@^$]*$/.test(part));
  const anchors = literals?.replaceAll('~', '').split('|') ?? null;
  return { test, isOptional: hasQuantifier, isRepeated: hasQuantifier && source.endsWith('*'), anchors };
}

/** The index at which each element's match begins, followed by the index after the last, or null. */
function matchElements(
  elements: PatternElement[],
  elementIndex: number,
  tokens: readonly Token[],
  index: number,
): number[] | null {
  const element = elements[elementIndex];
  if (!element) return [index];
  const token = tokens[index];
  if ((token || !element.isOptional) && element.test(token)) {
    const rest = matchElements(
      elements,
      element.isRepeated ? elementIndex : elementIndex + 1,
      tokens,
      index + 1,
    );
    if (rest) return [index, ...(element.isRepeated ? rest.slice(1) : rest)];
  }
  const rest = element.isOptional ? matchElements(elements, elementIndex + 1, tokens, index) : null;
  return rest && [index, ...rest];
}

const vocabularies = new WeakMap<readonly Token[], Set<string>>();

/** The words and lemmas of a sentence. Most patterns are ruled out by these, without a scan. */
function getVocabulary(tokens: readonly Token[]): Set<string> {
  let vocabulary = vocabularies.get(tokens);
  if (!vocabulary) {
    vocabulary = new Set(tokens.flatMap(({ word, lemma, verb }) => [word, lemma, verb?.base ?? word]));
    vocabularies.set(tokens, vocabulary);
  }
  return vocabulary;
}

/** Compiles `source` into a function that lists its matches in a sentence's tokens. */
export function compilePattern(source: string): (tokens: readonly Token[]) => PatternMatch[] {
  const [before = [], marked = [], after = []] = (source.includes('[') ? source : `[${source}]`)
    .split(/[[\]]/)
    .map((part) => part.split(/\s+/).filter(Boolean).map(compileElement));
  const elements = [...before, ...marked, ...after];

  const anchorLists = elements
    .map(({ anchors }) => anchors)
    .filter((anchors) => anchors !== null)
    .sort((first, second) => first.length - second.length);

  return (tokens) => {
    const vocabulary = getVocabulary(tokens);
    if (!anchorLists.every((anchors) => anchors.some((anchor) => vocabulary.has(anchor)))) return [];
    const matches: PatternMatch[] = [];
    // Index -1 lets a leading "^" or negation match the edge of the sentence.
    for (let start = -1; start < tokens.length; start += 1) {
      const indexes = matchElements(elements, 0, tokens, start);
      if (!indexes) continue;
      const [markStart = 0, markEnd = 0] = [indexes[before.length], indexes[before.length + marked.length]];
      matches.push({
        start: Math.max(0, start),
        end: Math.min(tokens.length, indexes.at(-1) ?? 0),
        markStart,
        markEnd,
      });
    }
    return matches;
  };
}
