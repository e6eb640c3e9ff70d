import type { Sentence } from '../text/analyzeText';
import type { Predicate } from '../text/findPredicates';
import { hasVerbForm } from '../text/tokenQueries';
import { hasGenericSubject, hasPresentMarker, isDatedPast, isPast, isWritersView } from './narration';
import { isPerfect } from './tenseChanges';
import { findPastCues } from './timeCues';

/** The past story around a sentence. */
export interface StoryContext {
  /** The number of nearby past sentences, plus one for each other sign of a story. */
  evidence: number;
  /** True when the story runs up to the sentence and continues in or after it. */
  isEnclosed: boolean;
  /** A past verb or a time cue of the nearest past sentence. */
  cue: string;
}

const MAX_CONTEXT_SENTENCE_COUNT = 4;

export function listMainPredicates(sentence: Sentence): Predicate[] {
  return sentence.predicates.filter(({ subordinator, verb }) => !subordinator && !verb.isQuoted);
}

/** The verb or time cue that puts `sentence` in the past. */
function findPastMarker(sentence: Sentence): string | undefined {
  const mainPredicates = listMainPredicates(sentence);
  const predicates = mainPredicates.some(({ tense }) => tense !== 'ambiguous')
    ? mainPredicates
    : sentence.predicates;
  const [firstPredicate] = sentence.predicates;
  // A sentence that the parser cannot follow is still past if its first verb is.
  const firstVerb = firstPredicate?.verb ?? sentence.tokens.find(({ tag }) => tag === 'VERB');
  const opensInPast = firstPredicate
    ? isPast(firstPredicate) && firstPredicate.subordinator !== 'if'
    : hasVerbForm(firstVerb, 'past') && !hasVerbForm(firstVerb, 'base');
  const isDated = predicates.some((predicate) => isDatedPast(sentence, predicate));
  return (
    predicates.find(isPast)?.verb.text ??
    (opensInPast ? firstVerb?.text : undefined) ??
    (isDated ? findPastCues(sentence)[0]?.text : undefined)
  );
}

function isComment(predicate: Predicate): boolean {
  return (
    predicate.tense === 'modal' ||
    isPerfect(predicate) ||
    isWritersView(predicate) ||
    hasGenericSubject(predicate)
  );
}

function continuesStory({ words }: Sentence): boolean {
  return /^(then|suddenly|finally|later|afterwards?|after|next|soon|eventually|luckily|fortunately)$/.test(
    words[0] ?? '',
  );
}

/** The past sentences of the paragraph on one side of `sentence`, up to the first that leaves the story. */
function listPastNeighbors(sentence: Sentence, direction: 'previous' | 'next'): Sentence[] {
  const neighbors: Sentence[] = [];
  let neighbor = sentence[direction];
  for (let distance = 0; neighbor && distance < MAX_CONTEXT_SENTENCE_COUNT; distance += 1) {
    if (neighbor.paragraphIndex !== sentence.paragraphIndex && !continuesStory(sentence)) break;
    if (findPastMarker(neighbor)) {
      if (direction === 'previous' && neighbor.words.includes('now')) break;
      neighbors.push(neighbor);
    } else if (hasPresentMarker(neighbor) || listMainPredicates(neighbor).some(isComment)) break;
    neighbor = neighbor[direction];
  }
  return neighbors;
}

function opensStory({ words }: Sentence): boolean {
  return words[0] === 'one' && /^(day|morning|afternoon|evening|night|time)$/.test(words[1] ?? '');
}

/** Null when `sentence` neither opens a past story nor follows one. */
export function findStoryContext(sentence: Sentence): StoryContext | null {
  const [before, after] = [listPastNeighbors(sentence, 'previous'), listPastNeighbors(sentence, 'next')];
  const nearest = before[0] ?? (opensStory(sentence) ? after[0] : undefined);
  if (!nearest) return null;
  const [followsPast, precedesPast] = [
    nearest === sentence.previous,
    after.length > 0 && after[0] === sentence.next,
  ];
  const hasDatedStart = before.some((neighbor) => findPastCues(neighbor).length > 0);
  // Past sentences further away count only when a time cue has set the story in the past.
  if (!followsPast && !precedesPast && !hasDatedStart) return null;

  const signs = [
    hasDatedStart,
    opensStory(sentence) || continuesStory(sentence),
    sentence.predicates.some(isPast),
  ];
  return {
    evidence: before.length + after.length + signs.filter(Boolean).length,
    isEnclosed:
      (followsPast || opensStory(sentence)) && (precedesPast || listMainPredicates(sentence).some(isPast)),
    cue: findPastMarker(nearest) ?? '',
  };
}
