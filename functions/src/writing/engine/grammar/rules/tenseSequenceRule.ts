import type { Sentence } from '../../text/analyzeText';
import type { Predicate } from '../../text/findPredicates';
import { hasVerbForm, isLemmaIn, isWord } from '../../text/tokenQueries';
import { createWordSet } from '../../text/wordClasses';
import {
  hasGenericSubject,
  isDatedPast,
  isMomentaryState,
  isPast,
  isSimplePresent,
  isState,
  listPresentMarkers,
  OPINION_VERBS,
} from '../narration';
import { checkEachPredicate, type Rule } from '../Rule';
import { changeToPast } from '../tenseChanges';
import { findPastCues } from '../timeCues';

const TIME_SUBORDINATORS = createWordSet('when while after before until');

/** The predicates of the sentence that happen at the same time as `predicate`, or in sequence with it. */
function listSimultaneousPredicates(predicate: Predicate, sentence: Sentence): Predicate[] {
  const { predicates, words } = sentence;
  const position = predicates.indexOf(predicate);
  const isTimeClause = ({ subordinator }: Predicate) => TIME_SUBORDINATORS.has(subordinator ?? '');
  return predicates.filter((other, otherPosition) => {
    if (other.coordinatedWith === predicate || predicate.coordinatedWith === other) return true;
    if (Math.abs(otherPosition - position) !== 1) return false;
    if (isTimeClause(predicate)) return !other.subordinator;
    if (isTimeClause(other))
      return (
        !predicate.subordinator &&
        !isLemmaIn(predicate.mainVerb, OPINION_VERBS) &&
        !isWord(predicate.verb.next, 'when')
      );
    const later = otherPosition < position ? predicate : other;
    const isJoined =
      (!later.subordinator && isWord(later.start, 'and', 'so', 'but')) ||
      later.subordinator === 'because' ||
      (later.subordinator === 'that' && words.slice(0, later.start.index).includes('so'));
    if (!isJoined || (later === other && (other.subordinator || predicate.subordinator))) return false;
    // With a time cue the whole sentence is dated; without one, a state may still hold.
    return (
      (isDatedPast(sentence, other) && (!isState(predicate) || isMomentaryState(predicate))) ||
      (!other.subordinator &&
        !predicate.subordinator &&
        !isState(predicate) &&
        (later === predicate || isWord(later.start, 'and')))
    );
  });
}

export const TENSE_SEQUENCE_RULE: Rule = {
  id: 'tense-sequence',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `同一句的「${cue}」在說過去的事，「${original}」也要用過去式「${fix}」。`,
    en: `“${cue}” puts this sentence in the past, so “${original}” should be “${fix}”.`,
  }),
  find: checkEachPredicate((predicate, sentence, { lexicon }) => {
    if (
      !isSimplePresent(predicate) ||
      listPresentMarkers(predicate, sentence).length > 0 ||
      hasGenericSubject(predicate)
    )
      return null;
    if (sentence.words.includes('now') || predicate.verb.isClitic) return null;
    // "When it comes to" is a fixed phrase, and a word after "and" that is often a noun may be one here.
    const { verb } = predicate;
    if (
      (isWord(verb, 'comes') && isWord(verb.next, 'to')) ||
      isWord(verb, 'states') ||
      (predicate.coordinatedWith && lexicon.getTagShare(verb.word, 'NOUN') > 0.5)
    )
      return null;
    const isCoordinated =
      sentence.predicates.some(({ coordinatedWith }) => coordinatedWith === predicate) ||
      predicate.coordinatedWith !== null;
    // A state can outlast the event beside it: "I like the book and read it twice."
    if (isCoordinated && isState(predicate) && !/^(feel|look|realize)$/.test(predicate.verb.lemma))
      return null;

    const pastPredicate = listSimultaneousPredicates(predicate, sentence).find(
      (other) => isPast(other) || isDatedPast(sentence, other),
    );
    const isLastingResult =
      predicate.verb.lemma === 'be' &&
      hasVerbForm(predicate.mainVerb, 'participle') &&
      !predicate.subordinator;
    if (!pastPredicate || isLastingResult) return null;
    return changeToPast(
      predicate,
      isPast(pastPredicate) ? pastPredicate.verb.text : (findPastCues(sentence)[0]?.text ?? ''),
    );
  }),
};
