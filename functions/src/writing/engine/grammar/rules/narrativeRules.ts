import type { Sentence } from '../../text/analyzeText';
import type { Predicate } from '../../text/findPredicates';
import { hasTag, hasVerbForm, isLemmaIn, isWord, isWordIn } from '../../text/tokenQueries';
import { createWordSet, INDEFINITE_PRONOUNS, STATIVE_VERBS } from '../../text/wordClasses';
import { checkEachPredicate, type Finding, type Rule } from '../Rule';
import { changeToPast, isPerfect } from '../tenseChanges';
import { findDatedPredicate, findPastCues } from '../timeCues';

/** Words that move a sentence out of a story and into the present or into a general truth. */
const PRESENT_MARKERS = createWordSet(`
  now nowadays today still always usually often sometimes every whenever since currently anymore will should
  if tomorrow future generally conclusion therefore means why ?`);
const OPINION_VERBS = createWordSet(`
  think believe hope know remember guess wish mean suppose recommend suggest agree thank miss recall prove understand love appreciate`);
const GENERIC_SUBJECTS = createWordSet('you people this that these life one many most some');
const TIME_SUBORDINATORS = createWordSet('when while after before until');
const MAX_CONTEXT_SENTENCE_COUNT = 4;

function hasPresentMarker({ words }: Sentence): boolean {
  return words.some((word) => PRESENT_MARKERS.has(word));
}

/** Whether the clause of `predicate`, or the opening of its sentence, has a present marker. */
function isMarkedPresent(predicate: Predicate, { tokens, predicates }: Sentence): boolean {
  const position = predicates.indexOf(predicate);
  const clauseEnd = predicates[position + 1]?.start.index ?? tokens.length;
  return tokens.slice(0, clauseEnd).some((token) => isWordIn(token, PRESENT_MARKERS) && !token.isQuoted);
}

function isPast(predicate: Predicate): boolean {
  return predicate.tense === 'past' || isWord(predicate.verb, 'could');
}

function isSimplePresent(predicate: Predicate): boolean {
  return predicate.tense === 'present' && !isPerfect(predicate) && !predicate.verb.isQuoted;
}

function isState({ mainVerb }: Predicate): boolean {
  return isLemmaIn(mainVerb, STATIVE_VERBS);
}

function hasGenericSubject({ subject }: Predicate): boolean {
  if (!subject || isWordIn(subject.head, GENERIC_SUBJECTS)) return true;
  const isBareNoun = subject.head.tag === 'NOUN' && !hasTag(subject.start, 'DET', 'PRON', 'NUM', 'PROPN');
  return (
    isBareNoun ||
    isWord(subject.start, 'this', 'these', 'your', 'most') ||
    hasVerbForm(subject.start, 'gerund')
  );
}

/** Whether `predicate` could be a step of a story, as opposed to a comment on it. */
function isStoryEvent(predicate: Predicate): boolean {
  const { mainVerb, subject } = predicate;
  // Only the writer's own opinions and knowledge belong to the time of writing.
  const isOpinion =
    isLemmaIn(mainVerb, OPINION_VERBS) ||
    (mainVerb.lemma === 'feel' && isWord(mainVerb.next, 'like', 'that'));
  const isWritersView = isOpinion && isWord(subject?.head, 'i', 'it', 'we') && !isWord(predicate.verb, 'do');
  return !isWritersView && !hasGenericSubject(predicate);
}

function listMainPredicates(sentence: Sentence): Predicate[] {
  return sentence.predicates.filter(({ subordinator, verb }) => !subordinator && !verb.isQuoted);
}

function isDatedPast(sentence: Sentence, predicate: Predicate): boolean {
  return findPastCues(sentence).some((cue) => findDatedPredicate(sentence, cue) === predicate);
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

/** A state such as "is" may still hold today, so it needs a subject that belongs to the story's moment. */
function isMomentaryState({ subject, verb, mainVerb }: Predicate): boolean {
  if (isWord(verb, 'do', 'does') || /^(feel|want|look|seem|enjoy|need|realize|rain)$/.test(mainVerb.lemma))
    return true;
  const isPronoun =
    isWord(subject?.head, 'i', 'we', 'he', 'she', 'they', 'it', 'there') ||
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

function getRequiredEvidence(predicate: Predicate, isEnclosed: boolean): number {
  if (!isState(predicate)) return 2;
  if (isMomentaryState(predicate)) return isEnclosed ? 2 : 3;
  return isEnclosed ? 3 : Infinity;
}

function checkNarrative(sentence: Sentence): Finding[] {
  const predicates = listMainPredicates(sentence).filter(
    (predicate) =>
      isSimplePresent(predicate) && isStoryEvent(predicate) && !isMarkedPresent(predicate, sentence),
  );
  if (predicates.length === 0) return [];
  const before = listPastNeighbors(sentence, 'previous');
  const after = listPastNeighbors(sentence, 'next');
  const [nearest] = before;
  if (!nearest) return [];

  const isEnclosed = nearest === sentence.previous && after[0] === sentence.next && after.length > 0;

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

const pastNarrative: Rule = {
  id: 'past-narrative',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `這一段在敘述過去的事（前文用了「${cue}」），時態要一致：「${original}」應改為「${fix}」。`,
    en: `This passage tells a past story (“${cue}”), so stay in the past tense: “${fix}”, not “${original}”.`,
  }),
  find: checkNarrative,
};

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

const tenseSequence: Rule = {
  id: 'tense-sequence',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `同一句的「${cue}」在說過去的事，「${original}」也要用過去式「${fix}」。`,
    en: `“${cue}” puts this sentence in the past, so “${original}” should be “${fix}”.`,
  }),
  find: checkEachPredicate((predicate, sentence) => {
    if (!isSimplePresent(predicate) || isMarkedPresent(predicate, sentence) || hasGenericSubject(predicate))
      return null;
    if (sentence.words.includes('now') || predicate.verb.isClitic) return null;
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

export const NARRATIVE_RULES = [tenseSequence, pastNarrative];
