import type { Sentence } from '../../text/analyzeText';
import type { Predicate } from '../../text/findPredicates';
import { isWord } from '../../text/tokenQueries';
import {
  hasPresentMarker,
  isDatedPast,
  isMarkedPresent,
  isMomentaryState,
  isPast,
  isSimplePresent,
  isState,
  isStoryEvent,
} from '../narration';
import type { Finding, Rule } from '../Rule';
import { changeToPast, isPerfect } from '../tenseChanges';
import { findPastCues } from '../timeCues';

const MAX_CONTEXT_SENTENCE_COUNT = 4;

function isInability({ verb, mainVerb }: Predicate): boolean {
  return (
    isWord(verb, 'can') &&
    isWord(verb.next, 'not') &&
    !isWord(mainVerb, 'wait', 'imagine', 'forget', 'believe', 'remember')
  );
}

function listMainPredicates(sentence: Sentence): Predicate[] {
  return sentence.predicates.filter(({ subordinator, verb }) => !subordinator && !verb.isQuoted);
}

/** The main predicates and, beside a past main clause, the actions of its relative and time clauses. */
function listNarratingPredicates(sentence: Sentence): Predicate[] {
  const mainPredicates = listMainPredicates(sentence);
  const isSideAction = (predicate: Predicate) =>
    /^(who|when|while|as|because|after|before|until)$/.test(predicate.subordinator ?? '') &&
    (!isState(predicate) || isMomentaryState(predicate));
  return mainPredicates.some(isPast)
    ? [...mainPredicates, ...sentence.predicates.filter(isSideAction)]
    : mainPredicates;
}

function getSentenceTime(sentence: Sentence): 'past' | 'present' | 'unknown' {
  const mainPredicates = listMainPredicates(sentence);
  const predicates = mainPredicates.some(({ tense }) => tense !== 'ambiguous')
    ? mainPredicates
    : sentence.predicates;
  if (predicates.some((predicate) => isPast(predicate) || isDatedPast(sentence, predicate))) {
    return sentence.words.includes('now') ? 'present' : 'past';
  }
  const isComment = (predicate: Predicate) =>
    predicate.tense === 'modal' || isPerfect(predicate) || !isStoryEvent(predicate);
  return hasPresentMarker(sentence) || predicates.some(isComment) ? 'present' : 'unknown';
}

function continuesStory({ words }: Sentence): boolean {
  return /^(then|suddenly|finally|later|afterwards?|after|next|soon)$/.test(words[0] ?? '');
}

/** The past sentences of the paragraph on one side of `sentence`, up to the first that leaves the story. */
function listPastNeighbors(sentence: Sentence, direction: 'previous' | 'next'): Sentence[] {
  const neighbors: Sentence[] = [];
  let neighbor = sentence[direction];
  for (let distance = 0; distance < MAX_CONTEXT_SENTENCE_COUNT; distance += 1) {
    if (!neighbor || (neighbor.paragraphIndex !== sentence.paragraphIndex && !continuesStory(sentence)))
      break;
    const time = getSentenceTime(neighbor);
    if (time === 'present') break;
    if (time === 'past') neighbors.push(neighbor);
    neighbor = neighbor[direction];
  }
  return neighbors;
}

function findPastVerbText(sentence: Sentence): string {
  return listMainPredicates(sentence).find(isPast)?.verb.text ?? findPastCues(sentence)[0]?.text ?? '';
}

function getRequiredEvidence(predicate: Predicate, isEnclosed: boolean): number {
  if (isInability(predicate)) return isEnclosed ? 2 : Infinity;
  if (!isState(predicate)) return 2;
  if (isMomentaryState(predicate)) return isEnclosed ? 2 : 3;
  const isStandingFact =
    /^(live|like|love|belong|prefer)$/.test(predicate.verb.lemma) ||
    (predicate.subject?.head.tag === 'PROPN' &&
      isWord(predicate.verb.next, 'the', 'a', 'an', 'one', 'famous', 'located'));
  return isEnclosed && !isStandingFact ? 3 : Infinity;
}

function checkNarrative(sentence: Sentence): Finding[] {
  const predicates = listNarratingPredicates(sentence).filter(
    (predicate) =>
      (isSimplePresent(predicate) || isInability(predicate)) &&
      isStoryEvent(predicate) &&
      !isMarkedPresent(predicate, sentence),
  );
  if (predicates.length === 0) return [];
  const before = listPastNeighbors(sentence, 'previous');
  const after = listPastNeighbors(sentence, 'next');
  const [nearest] = before;
  if (!nearest) return [];

  const continuesInPast =
    (after.length > 0 && after[0] === sentence.next) || listMainPredicates(sentence).some(isPast);
  const isEnclosed = nearest === sentence.previous && (continuesInPast || findPastCues(nearest).length > 0);

  const hasDatedStart = before.some((neighbor) => findPastCues(neighbor).length > 0);
  // Past sentences further away count only when a time cue has set the story in the past.
  if (nearest !== sentence.previous && !hasDatedStart && after[0] !== sentence.next) return [];
  const evidence =
    before.length +
    after.length +
    Number(hasDatedStart) +
    Number(continuesStory(sentence)) +
    Number(sentence.predicates.some(isPast));
  return predicates
    .filter((predicate) => evidence >= getRequiredEvidence(predicate, isEnclosed))
    .flatMap((predicate) => changeToPast(predicate, findPastVerbText(nearest)) ?? []);
}

export const PAST_NARRATIVE_RULE: Rule = {
  id: 'past-narrative',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `這一段在敘述過去的事（前文用了「${cue}」），時態要一致：「${original}」應改為「${fix}」。`,
    en: `This passage tells a past story (“${cue}”), so stay in the past tense: “${fix}”, not “${original}”.`,
  }),
  find: checkNarrative,
};
