import type { Sentence } from '../../text/analyzeText';
import type { Predicate } from '../../text/findPredicates';
import { isWord } from '../../text/tokenQueries';
import {
  hasGenericSubject,
  isMomentaryState,
  isPast,
  isState,
  isWritersView,
  listPresentMarkers,
} from '../narration';
import type { Finding, Rule } from '../Rule';
import { findStoryContext, listMainPredicates, type StoryContext } from '../storyContext';
import { changeToPast, isPerfect } from '../tenseChanges';

/** How much of a story must surround a present verb before it is marked. */
interface Requirement {
  minEvidence: number;
  mustBeEnclosed: boolean;
}

const ACTION: Requirement = { minEvidence: 2, mustBeEnclosed: false };
const MOMENTARY_STATE: Requirement = { minEvidence: 3, mustBeEnclosed: false };
const ENCLOSED: Requirement = { minEvidence: 2, mustBeEnclosed: true };
const DEEPLY_ENCLOSED: Requirement = { minEvidence: 3, mustBeEnclosed: true };

/** What the story must be like for a clause to share its time; null when the clause has a time of its own. */
function findClauseRequirement(predicate: Predicate, sentence: Sentence): Requirement | null {
  const { subordinator, subject, verb } = predicate;
  if (!subordinator) return ACTION;
  if (isWord(verb, 'comes') && isWord(verb.next, 'to')) return null;
  const mainPredicates = listMainPredicates(sentence);
  if (mainPredicates.length > 0 && !mainPredicates.some(isPast)) return null;
  if (/^(when|while|as|after|before|until|once|although|though)$/.test(subordinator)) return ACTION;
  // A reason or a description can be a lasting state: "We left early because my father hates crowds."
  if (isState(predicate) && !isMomentaryState(predicate)) return null;
  if (subordinator === 'because' || subordinator === 'who') return ACTION;
  const governor = sentence.predicates[sentence.predicates.indexOf(predicate) - 1];
  if (!governor || !isPast(governor) || subordinator === 'how') return null;
  // A lesson stays true: "I learned that we need each other."
  const isLesson = /^(learn|teach|show|understand|change)$/.test(governor.mainVerb.lemma);
  return !isLesson && isWord(subject?.head, 'i', 'we', 'he', 'she', 'they') ? DEEPLY_ENCLOSED : null;
}

function isInability({ verb, mainVerb }: Predicate): boolean {
  return (
    isWord(verb, 'can') &&
    isWord(verb.next, 'not') &&
    !isWord(mainVerb, 'wait', 'imagine', 'forget', 'believe', 'remember')
  );
}

function isStandingFact({ verb, subject }: Predicate): boolean {
  return (
    /^(live|belong|prefer)$/.test(verb.lemma) ||
    (subject?.head.tag === 'PROPN' && isWord(verb.next, 'the', 'a', 'an', 'one', 'famous', 'located'))
  );
}

/** Null when `predicate` can be present in any story. */
function findVerbRequirement(predicate: Predicate, sentence: Sentence): Requirement | null {
  const { verb, tense } = predicate;
  if (verb.isQuoted || (tense !== 'present' && !isInability(predicate))) return null;
  const markers = listPresentMarkers(predicate, sentence);
  if (markers.length > 0) {
    const fitsEitherTense = markers.every((marker) => /^(still|every|since)$/.test(marker));
    return fitsEitherTense && !isPerfect(predicate) && !isWritersView(predicate) ? DEEPLY_ENCLOSED : null;
  }
  if (isInability(predicate)) return ENCLOSED;
  if (isStandingFact(predicate)) return null;
  if (isPerfect(predicate))
    return isState(predicate) || verb.isClitic || verb.next !== predicate.mainVerb ? null : DEEPLY_ENCLOSED;
  // "I remember" and "I think" comment on a story; "I know" and "I feel" are more often a part of it.
  if (isWritersView(predicate))
    return /^(know|feel|love|understand|agree|thank|miss)$/.test(verb.lemma) ? DEEPLY_ENCLOSED : null;
  if (hasGenericSubject(predicate)) return isWord(predicate.subject?.head, 'you') ? null : DEEPLY_ENCLOSED;
  if (!isState(predicate)) return ACTION;
  return isMomentaryState(predicate) ? MOMENTARY_STATE : DEEPLY_ENCLOSED;
}

function isMet(
  { minEvidence, mustBeEnclosed }: Requirement,
  { evidence, isEnclosed }: StoryContext,
): boolean {
  return evidence >= minEvidence && (isEnclosed || !mustBeEnclosed);
}

function checkNarrative(sentence: Sentence): Finding[] {
  const candidates = sentence.predicates.flatMap((predicate) => {
    const verbRequirement = findVerbRequirement(predicate, sentence);
    const clauseRequirement = verbRequirement && findClauseRequirement(predicate, sentence);
    return verbRequirement && clauseRequirement
      ? { predicate, requirements: [verbRequirement, clauseRequirement] }
      : [];
  });
  const context = candidates.length > 0 ? findStoryContext(sentence) : null;
  if (!context) return [];
  return candidates
    .filter(({ requirements }) => requirements.every((requirement) => isMet(requirement, context)))
    .flatMap(({ predicate }) => changeToPast(predicate, context.cue) ?? []);
}

export const PAST_NARRATIVE_RULE: Rule = {
  id: 'past-narrative',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `這一段在敘述過去的事（文中用了「${cue}」），時態要一致：「${original}」應改為「${fix}」。`,
    en: `This passage tells a past story (“${cue}”), so stay in the past tense: “${fix}”, not “${original}”.`,
  }),
  find: checkNarrative,
};
