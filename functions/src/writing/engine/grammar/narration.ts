import type { Sentence } from '../text/analyzeText';
import type { Predicate } from '../text/findPredicates';
import type { Token } from '../text/Token';
import { hasTag, hasVerbForm, isLemmaIn, isWord, isWordIn } from '../text/tokenQueries';
import { createWordSet, INDEFINITE_PRONOUNS, STATIVE_VERBS } from '../text/wordClasses';
import { isPerfect } from './tenseChanges';
import { findDatedPredicate, findPastCues } from './timeCues';

/** Words that move a sentence out of a story and into the present or into a general truth. */
const PRESENT_MARKERS = createWordSet(`
  now nowadays today still always usually often sometimes every whenever since currently anymore will should
  if tomorrow future generally conclusion therefore means why ?`);
export const OPINION_VERBS = createWordSet(`
  think believe hope know remember guess wish mean suppose recommend suggest agree thank miss recall prove understand love appreciate`);
const GENERIC_SUBJECTS = createWordSet('you people this that these life one many most some');

function isPresentMarker(token: Token): boolean {
  // "That is why" comments on a story, and "asked why" or "asked if" is a part of it.
  const isReportedQuestion =
    isWord(token, 'why', 'if') &&
    [token.previous, token.previous?.previous].some((verb) => /^(asked|wondered)$/.test(verb?.word ?? ''));
  return isWordIn(token, PRESENT_MARKERS) && !token.isQuoted && !isReportedQuestion;
}

export function hasPresentMarker({ tokens }: Sentence): boolean {
  return tokens.some(isPresentMarker);
}

/** The present markers in the clause of `predicate`, and the ones before it that no past verb has overruled. */
export function listPresentMarkers(predicate: Predicate, { tokens, predicates }: Sentence): string[] {
  const position = predicates.indexOf(predicate);
  const previousPast = predicates.slice(0, position).findLast(isPast);
  const nextClauseStart = predicates[position + 1]?.start.index ?? tokens.length;
  const conjunction = tokens.find(
    (token) => token.index > predicate.verb.index && isWord(token, 'that', 'if', 'why'),
  );
  return tokens
    .slice(previousPast?.mainVerb.index ?? 0, Math.min(nextClauseStart, conjunction?.index ?? tokens.length))
    .filter(isPresentMarker)
    .map(({ word }) => word);
}

export function isPast(predicate: Predicate): boolean {
  return predicate.tense === 'past' || isWord(predicate.verb, 'could');
}

export function isSimplePresent(predicate: Predicate): boolean {
  return predicate.tense === 'present' && !isPerfect(predicate) && !predicate.verb.isQuoted;
}

/** "Miss the bus" is an event, and "miss my friends" is a feeling. */
function missesTransport({ lemma, next }: Token): boolean {
  return lemma === 'miss' && isWord(next?.next, 'bus', 'train', 'flight', 'class', 'last', 'shot');
}

export function isState({ mainVerb }: Predicate): boolean {
  return isLemmaIn(mainVerb, STATIVE_VERBS) && !missesTransport(mainVerb);
}

export function hasGenericSubject({ subject }: Predicate): boolean {
  if (!subject) return true;
  if (isWordIn(subject.head, GENERIC_SUBJECTS))
    return !isWord(subject.head, 'one') || !isWord(subject.head.next, 'of');
  const isBareNoun = subject.head.tag === 'NOUN' && !hasTag(subject.start, 'DET', 'PRON', 'NUM', 'PROPN');
  return (
    isBareNoun ||
    isWord(subject.start, 'this', 'these', 'your', 'most') ||
    hasVerbForm(subject.start, 'gerund')
  );
}

/** Whether `predicate` states the writer's own opinion or knowledge, which belongs to the time of writing. */
export function isWritersView({ verb, mainVerb, subject }: Predicate): boolean {
  const isOpinion =
    (isLemmaIn(mainVerb, OPINION_VERBS) && !missesTransport(mainVerb)) ||
    (mainVerb.lemma === 'feel' && isWord(mainVerb.next, 'like', 'that'));
  return isOpinion && isWord(subject?.head, 'i', 'it', 'we') && !isWord(verb, 'do');
}

export function isDatedPast(sentence: Sentence, predicate: Predicate): boolean {
  return findPastCues(sentence).some((cue) => findDatedPredicate(sentence, cue) === predicate);
}

/** A state such as "is" may still hold today, so it needs a subject that belongs to the story's moment. */
export function isMomentaryState({ subject, verb, mainVerb }: Predicate): boolean {
  if (isWord(verb, 'do', 'does') || /^(feel|want|look|seem|enjoy|need|realize|rain)$/.test(mainVerb.lemma))
    return true;
  if (!/^(be|have)$/.test(verb.lemma)) return false;
  if (isWord(subject?.head, 'there')) return true;
  const isPronoun =
    isWord(subject?.head, 'i', 'we', 'he', 'she', 'they', 'it') ||
    isWordIn(subject?.head, INDEFINITE_PRONOUNS);
  const isLastingQuality = isWord(
    verb.next,
    'a',
    'an',
    'the',
    'my',
    'one',
    'important',
    'famous',
    'glad',
    'grateful',
    'thankful',
  );
  return verb.lemma === 'have'
    ? isPronoun
    : (isPronoun || isWord(subject?.start, 'the')) && !isLastingQuality;
}
