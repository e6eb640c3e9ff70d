import type { Predicate } from '../text/findPredicates';
import { conjugatePast } from '../text/inflection';
import { findNextNonAdverb, hasVerbForm, isWord, joinTokens } from '../text/tokenQueries';
import { replaceToken, type Finding } from './Rule';

export function isPerfect({ verb, subject }: Predicate): boolean {
  const next = findNextNonAdverb(subject && subject.head.index > verb.index ? subject.head : verb);
  return (
    (verb.lemma === 'have' || verb.word === "'s") &&
    hasVerbForm(next, 'participle') &&
    (verb.lemma === 'have' || isWord(next, 'been'))
  );
}

/** Puts the finite verb of `predicate` into the past: "goes" becomes "went", and "has left" "had left". */
export function changeToPast({ verb, subject }: Predicate, cue: string): Finding | null {
  if (isWord(verb, 'can')) return replaceToken(verb, 'could', cue);
  const number =
    isWord(verb, 'are') && subject?.number !== 'singular' ? 'plural' : (subject?.number ?? 'unknown');
  return verb.verb && replaceToken(verb, conjugatePast(verb.verb, number), cue);
}

/** Replaces a present perfect with the simple past: "has just left" becomes "just left". */
export function changePerfectToPast({ verb, subject }: Predicate, cue: string): Finding | null {
  const participle = findNextNonAdverb(verb);
  if (!participle?.verb || !verb.next || !participle.previous) return null;
  const isBeenTo = isWord(participle, 'been') && isWord(participle.next, 'to');
  const past = isBeenTo ? 'went' : conjugatePast(participle.verb, subject?.number ?? 'unknown');
  const adverbs = verb.next === participle ? '' : `${joinTokens(verb.next, participle.previous)} `;
  const negated =
    participle.lemma === 'be' && !isBeenTo ? `${past} not` : `did not ${isBeenTo ? 'go' : participle.lemma}`;
  return {
    first: verb,
    last: participle,
    replacement: isWord(verb.next, 'not') ? negated : adverbs + past,
    cue,
  };
}
