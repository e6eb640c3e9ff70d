import { greatest } from 'd3-array';

import type { Lexicon } from '../model/Lexicon';
import { findSubject } from './findSubject';
import { TAGS, type Tag, type Token } from './Token';
import {
  findPhraseStart,
  findPreviousNonAdverb,
  hasTag,
  hasVerbForm,
  isBoundary,
  isLemmaIn,
  isVerb,
  isWord,
  isWordIn,
} from './tokenQueries';
import {
  createWordSet,
  MODALS,
  NOMINATIVE_PRONOUNS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
  TIME_NOUNS,
} from './wordClasses';

const CLAUSE_OPENERS = createWordSet('but so because when while if although');
const MIN_VERB_SHARE = 0.02;
const MIN_NAME_SHARE = 0.15;
const MIN_TAG_SHARE = 0.01;
const MIN_RELIABLE_COUNT = 100;

function canBeFiniteVerb(token: Token, lexicon: Lexicon): boolean {
  if (!token.verb || hasVerbForm(token, 'gerund')) return false;
  const { base, past } = token.verb;
  return (
    Math.max(
      lexicon.getTagShare(token.word, 'VERB'),
      lexicon.getTagCount(past, 'VERB') / lexicon.getCount(base),
    ) >= MIN_VERB_SHARE
  );
}

/** The tag that the neighbouring words force, whatever the tagger chose. */
function findForcedTag(token: Token, lexicon: Lexicon): Tag | null {
  const { word, tag, previous, next } = token;

  if (word === "'s") {
    if (isWord(previous, 'let')) return 'PRON';
    return isWord(previous, 'it', 'he', 'she', 'that', 'there', 'here', 'what', 'who', 'where', 'how')
      ? 'AUX'
      : null;
  }
  const isInnerTitleCase =
    /^[A-Z][a-z]/.test(token.text) && previous?.kind === 'word' && !isWordIn(previous, NOMINATIVE_PRONOUNS);
  if (isInnerTitleCase && (tag === 'VERB' || word === 'may')) return 'PROPN';
  if (
    tag === 'NOUN' &&
    /^[A-Z]/.test(token.text) &&
    !token.isRespelled &&
    !token.noun &&
    lexicon.getCount(word) === 0
  )
    return 'PROPN';
  if (
    isWord(token, 'will', 'can', 'might') &&
    isWord(previous, 'a', 'the', 'his', 'my', 'their', 'free', 'trash')
  )
    return 'NOUN';
  if (tag === 'NOUN' && isWord(previous, 'very') && isBoundary(next) && !hasTag(previous?.previous, 'DET'))
    return 'ADJ';

  if (isWordIn(token, MODALS) && isWordIn(next, SUBJECT_PRONOUNS)) return 'AUX';
  if (hasTag(token, 'NOUN', 'PROPN', 'ADP', 'SCONJ', 'INTJ') && canBeFiniteVerb(token, lexicon)) {
    const before = isWord(previous, 'both', 'all') ? previous?.previous : findPreviousNonAdverb(token);
    if (isWordIn(before, NOMINATIVE_PRONOUNS) && !hasTag(before?.previous, 'AUX', 'PART')) return 'VERB';
    const followsNoun = tag === 'NOUN' && hasTag(before, 'NOUN', 'PROPN');
    if (followsNoun && isWord(next, 'me', 'him', 'us', 'them')) return 'VERB';
    const takesObject =
      (isWord(next, 'a', 'an', 'the') || isWordIn(next, POSSESSIVES)) &&
      !isLemmaIn(token, TIME_NOUNS) &&
      !isLemmaIn(next?.next, TIME_NOUNS);
    if (
      followsNoun &&
      takesObject &&
      before &&
      findSubject(before) &&
      !hasTag(findPhraseStart(before).previous, 'ADP', 'CCONJ')
    )
      return 'VERB';
  }
  if (
    tag === 'ADV' &&
    hasTag(next, 'ADJ') &&
    hasTag(previous, 'DET', 'NUM') &&
    lexicon.getTagShare(word, 'ADJ') > 0.7
  )
    return 'ADJ';
  // The capital of a first word is no sign of a name.
  const isFirstWordName = tag === 'PROPN' && token.index === 0 && !hasTag(next, 'PROPN');
  if (isFirstWordName && token.noun?.isPlural && lexicon.getTagShare(token.noun.singular, 'NOUN') > 0.5)
    return 'NOUN';
  const minShare = isFirstWordName ? MIN_NAME_SHARE : hasTag(token, 'ADJ', 'ADV', 'NOUN') ? MIN_TAG_SHARE : 0;
  const isImplausible =
    lexicon.getCount(word) >= MIN_RELIABLE_COUNT && lexicon.getTagShare(word, tag) < minShare;
  return isImplausible ? (greatest(TAGS, (candidate) => lexicon.getTagCount(word, candidate)) ?? null) : null;
}

function splitClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (isWord(token, ',', ';', ':', '"') || isWordIn(token, CLAUSE_OPENERS)) clauses.push([]);
    else clauses.at(-1)?.push(token);
  }
  return clauses;
}

/** The word that is most likely the verb of a clause in which the tagger found none. */
function findHiddenVerb(clause: Token[], lexicon: Lexicon): Token | undefined {
  if (clause.some((token) => isVerb(token) && !isWord(token.previous, 'to') && !hasVerbForm(token, 'gerund')))
    return undefined;
  const candidates = clause.filter((token) => {
    const before = findPreviousNonAdverb(token);
    if (!before || !canBeFiniteVerb(token, lexicon) || token.tag === 'PROPN' || isBoundary(token.next))
      return false;
    const subject = findSubject(before);
    const isSpecific =
      subject !== null && (hasTag(subject.start, 'PROPN', 'PRON', 'DET') || isWord(subject.start, 'last'));
    return (
      isSpecific && !isLemmaIn(before, TIME_NOUNS) && !isWord(token.next, 'of', 'and', 'or', 'more', 'not')
    );
  });
  return greatest(candidates, ({ word }) => lexicon.getTagShare(word, 'VERB'));
}

function setTag(token: Token, tag: Tag): void {
  token.tag = tag;
  token.lemma =
    (isVerb(token) ? token.verb?.base : tag === 'NOUN' ? token.noun?.singular : null) ?? token.word;
}

/** Overrules the tagger, in place, where the grammar leaves no choice. */
export function correctTags(tokens: Token[], lexicon: Lexicon): void {
  for (const token of tokens) setTag(token, findForcedTag(token, lexicon) ?? token.tag);

  const clauses = splitClauses(tokens);
  const hasVerb = tokens.some(isVerb);
  for (const clause of clauses) {
    // Between the commas of a sentence that has a verb, a verbless phrase is a list item or an apposition.
    const mustHaveVerb =
      !hasVerb ||
      clauses.length === 1 ||
      isWordIn(clause[0]?.previous, CLAUSE_OPENERS) ||
      isWordIn(tokens[0], CLAUSE_OPENERS);
    const verb = mustHaveVerb ? findHiddenVerb(clause, lexicon) : undefined;
    if (verb) setTag(verb, 'VERB');
  }
}
