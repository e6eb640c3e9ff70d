import { isPerfect } from '../grammar/tenseChanges';
import type { Predicate } from '../text/findPredicates';
import { hasVerbForm, isLemmaIn, isWord } from '../text/tokenQueries';
import { STATIVE_VERBS } from '../text/wordClasses';
import type { Translation } from './alignSentences';

type Time = 'past' | 'present' | 'future';

const CHINESE_TIME_PATTERN = /[了過昨前剛曾時當那原本去上沒已才明將會要下後早晚年]/;
const ANY_TIME: Time[] = ['past', 'present', 'future'];

/** The times that a predicate can refer to. */
function listTimes(predicate: Predicate): Time[] {
  const { verb, mainVerb, tense } = predicate;
  if (isWord(verb, 'will', 'shall')) return ['future'];
  if (isWord(verb, 'can', 'must', 'may', 'should')) return ['present', 'future'];
  if (tense === 'modal' || (tense === 'ambiguous' && predicate.subject?.number !== 'singular'))
    return ANY_TIME;
  if (tense !== 'present') return ['past'];
  if (verb.word === "'s" && hasVerbForm(mainVerb, 'participle') && mainVerb !== verb)
    return ['past', 'present'];
  if (isPerfect(predicate))
    return isLemmaIn(mainVerb, STATIVE_VERBS) || hasVerbForm(mainVerb, 'gerund')
      ? ['past', 'present']
      : ['past'];
  return hasVerbForm(mainVerb, 'gerund') ? ['present', 'future'] : ['present'];
}

function shareTime(first: Predicate, second: Predicate): boolean {
  return listTimes(first).some((time) => listTimes(second).includes(time));
}

/** A simple tense where every reference needs the continuous, the perfect or "would". */
function lacksAspect(
  sourceZh: string,
  predicate: Predicate,
  counterparts: Predicate[],
  { tokens }: Translation,
): boolean {
  const { verb, mainVerb, tense } = predicate;
  if (isWord(verb, 'will'))
    return /如果|要是|假如/.test(sourceZh) && counterparts.every((other) => isWord(other.verb, 'would'));
  if (tense !== 'present' || isPerfect(predicate)) return false;
  if (
    counterparts.every(isPerfect) &&
    tokens.some((token) => isWord(token, 'for', 'since', 'already', 'ever', 'never', 'before'))
  )
    return true;
  // Before a location, 在 means "in" and says nothing about the aspect.
  const hasProgressiveMarker =
    sourceZh.includes('正') ||
    (sourceZh.includes('在') && !tokens.some((token) => isWord(token, 'in', 'at')));
  const isContinuous = (other: Predicate) => hasVerbForm(other.mainVerb, 'gerund');
  return (
    hasProgressiveMarker &&
    !isContinuous(predicate) &&
    !isLemmaIn(mainVerb, STATIVE_VERBS) &&
    counterparts.every(isContinuous)
  );
}

/** The learner's predicates whose time no reference allows. */
export function findWrongTenses(
  sourceZh: string,
  answer: Translation,
  references: Translation[],
): Predicate[] {
  const referencePredicates = references.flatMap(({ predicates }) => predicates);
  return answer.predicates.filter((predicate) => {
    const counterparts = referencePredicates.filter(
      ({ mainVerb }) => mainVerb.lemma === predicate.mainVerb.lemma,
    );
    if (counterparts.length > 0 && lacksAspect(sourceZh, predicate, counterparts, answer)) return true;
    // Chinese has no tense, so a state with no word for its time can always be read as present.
    const isPresentState =
      predicate.tense === 'present' &&
      predicate.verb.lemma !== 'do' &&
      isLemmaIn(predicate.mainVerb, STATIVE_VERBS);
    if (isPresentState && !CHINESE_TIME_PATTERN.test(sourceZh)) return false;
    const isPast = (other: Predicate) => listTimes(other).includes('past');
    const isOnlyPast = (other: Predicate) => listTimes(other).length === 1 && isPast(other);
    if (counterparts.length > 0)
      return !counterparts.some((counterpart) => shareTime(predicate, counterpart));
    // With another verb, only past against non-past is certain: "will succeed" can be "is sure to succeed".
    if (answer.predicates.length > 1 || predicate.verb.lemma === 'be' || referencePredicates.length === 0)
      return false;
    return isOnlyPast(predicate)
      ? !referencePredicates.some(isPast)
      : !isPast(predicate) && referencePredicates.every(isOnlyPast);
  });
}
