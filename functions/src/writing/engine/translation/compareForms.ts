import type { EnglishModel } from '../model/loadEnglishModel';
import { conjugatePresent } from '../text/inflection';
import type { Token } from '../text/Token';
import {
  findPhraseHead,
  findPhraseStart,
  hasTag,
  hasVerbForm,
  isLemmaIn,
  isVerb,
  isWord,
  isWordIn,
  startsWithDeterminer,
} from '../text/tokenQueries';
import { ARTICLES, BARE_INFINITIVE_VERBS } from '../text/wordClasses';
import type { Translation } from './alignSentences';
import type { Comparison, Mismatch } from './compareMeaning';
import type { DifferenceKind } from './differenceRules';

/** A noun that is bare more often than this is correct with no article and no plural: "water", "school". */
const MAX_BARE_SHARE = 0.3;
const MIN_FUNCTION_WORD_GAIN = 0;
const MAX_RARE_PAIR_COUNT = 5;
const MIN_RARE_PAIR_GAIN = -4;

function haveSameWord(first: Token | undefined, second: Token | undefined): boolean {
  return first?.word === second?.word;
}

function classifyVerbForm(
  token: Token,
  counterpart: Token,
  { predicates }: Translation,
): DifferenceKind | null {
  const predicate = predicates.find(({ verb }) => verb === token);
  const isPresentPair = [token, counterpart].every(
    (verb) => hasVerbForm(verb, 'base') || hasVerbForm(verb, 'thirdPerson'),
  );
  const number = predicate?.subject?.number ?? 'unknown';
  const agrees =
    number !== 'unknown' && token.verb !== null && conjugatePresent(token.verb, number) === token.word;
  if (isPresentPair) return agrees || !token.previous ? null : 'agreement';
  // The tense check has judged a finite verb; "start to read" may be "start reading".
  if (
    predicates.some(
      ({ mainVerb }) =>
        mainVerb === token && token.previous?.lemma !== 'be' && token.previous?.lemma !== 'have',
    )
  )
    return null;
  if (isLemmaIn(token.previous?.previous, BARE_INFINITIVE_VERBS) && hasVerbForm(token, 'base')) return null;
  if (predicate) return null;
  return hasVerbForm(token, 'gerund') && hasVerbForm(counterpart, 'base') && !isWord(token.previous, 'to')
    ? null
    : 'verbForm';
}

function needsPlural(noun: Token, { lexicon }: EnglishModel): boolean {
  const start = findPhraseStart(noun);
  const isCounted = hasTag(start, 'NUM') || /^(many|several|few|these|those|both)$/.test(start.word);
  return (
    isCounted ||
    (isWord(start.previous, 'of') && isWord(start.previous?.previous, 'one')) ||
    (!startsWithDeterminer(start) && lexicon.getBareShare(noun.word) <= MAX_BARE_SHARE)
  );
}

/** The learner's word is in a form that no reference has, where a reference has another form after the same word. */
function findWrongForm(
  token: Token,
  { answer }: Comparison,
  referenceTokens: Token[],
  model: EnglishModel,
): Mismatch | null {
  if (token.isClitic || referenceTokens.some(({ word }) => word === token.word)) return null;
  const neighbors = referenceTokens.filter(
    (other) => haveSameWord(other.previous, token.previous) && !other.isClitic,
  );
  const verb = neighbors.find(
    (other) =>
      isVerb(other) && token.verb !== null && other.verb?.base === token.verb.base && other.lemma !== 'be',
  );
  const participle = neighbors.find(
    (other) =>
      hasTag(other, 'ADJ', 'NOUN') &&
      hasVerbForm(token, 'base') &&
      [token.verb?.participle, token.verb?.gerund].includes(other.word),
  );
  const plural = neighbors.find(
    (other) => other.tag === 'NOUN' && other.word === token.noun?.plural && !hasTag(token.next, 'NOUN'),
  );

  const counterpart = verb ?? participle ?? plural;
  const kind = verb
    ? classifyVerbForm(token, verb, answer)
    : participle
      ? 'verbForm'
      : needsPlural(token, model)
        ? 'plural'
        : null;
  return counterpart && kind
    ? {
        kind,
        difference: { removed: [token], added: [counterpart], before: token.previous, after: token.next },
      }
    : null;
}

/** A reference has an article, a preposition or an auxiliary between two words that the learner wrote side by side. */
function findMissingWord(
  token: Token,
  { answer }: Comparison,
  referenceTokens: Token[],
  model: EnglishModel,
): Mismatch | null {
  const sameWords = referenceTokens.filter(({ word }) => word === token.word);
  if (
    token.isClitic ||
    isWord(token, 'home', 'town') ||
    sameWords.some(({ previous }) => haveSameWord(previous, token.previous))
  )
    return null;
  const missing = sameWords
    .map(({ previous }) => previous)
    .find((word) => word && haveSameWord(word.previous, token.previous));
  if (!missing || missing.isClitic) return null;
  const difference = { removed: [], added: [missing], before: token.previous, after: token };

  if (isWordIn(missing, ARTICLES)) {
    const head = findPhraseHead(token);
    const isCountNoun =
      head?.noun?.isPlural === false &&
      head.tag === 'NOUN' &&
      model.lexicon.getBareShare(head.word) <= MAX_BARE_SHARE;
    return isCountNoun ? { kind: 'article', difference } : null;
  }
  if (!token.previous || !(hasTag(missing, 'ADP') || isWord(missing, 'to') || missing.lemma === 'be'))
    return null;
  const words = [
    token.previous.previous?.word ?? '',
    token.previous.word,
    token.word,
    token.next?.word ?? '.',
  ];
  const score = (replacement: string[]) => model.languageModel.scoreReplacement(words, 2, 2, replacement);
  // A preposition can be optional, as in "stay (at) home", but then the pair without it is common too.
  const isRarePair = model.languageModel.getCount(token.previous.word, token.word) <= MAX_RARE_PAIR_COUNT;
  const lacksVerb = missing.lemma === 'be' && answer.predicates.length === 0;
  const gain = score([missing.word]) - score([]);
  return lacksVerb || gain >= (isRarePair ? MIN_RARE_PAIR_GAIN : MIN_FUNCTION_WORD_GAIN)
    ? { kind: 'usage', difference }
    : null;
}

/** Inflections and function words on which the references are evidence against the learner. */
export function findFormMismatches(comparison: Comparison, model: EnglishModel): Mismatch[] {
  const referenceTokens = comparison.references.flatMap(({ tokens }) => tokens);
  return comparison.answer.tokens.flatMap(
    (token) =>
      findWrongForm(token, comparison, referenceTokens, model) ??
      findMissingWord(token, comparison, referenceTokens, model) ??
      [],
  );
}
