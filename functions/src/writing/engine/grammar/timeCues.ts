import type { Sentence } from '../text/analyzeText';
import type { Predicate } from '../text/findPredicates';
import type { Token } from '../text/Token';
import { TIME_NOUNS } from '../text/wordClasses';
import {
  hasVerbForm,
  isLemmaIn,
  isPossessiveMarker,
  isVerb,
  isWord,
  joinTokens,
  listTokens,
} from '../text/tokenQueries';
import { compilePattern } from './tokenPattern';

/** A phrase that places a clause in time. */
export interface TimeCue {
  first: Token;
  last: Token;
  text: string;
}

type CueFinder = (sentence: Sentence) => TimeCue[];

/** Compiles patterns whose square brackets enclose the cue. */
export function createCueFinder(patterns: string[]): CueFinder {
  const matchers = patterns.map(compilePattern);
  return ({ tokens }) =>
    matchers
      .flatMap((findMatches) => findMatches(tokens))
      .flatMap(({ markStart, markEnd }) => {
        const [first, last] = [tokens[markStart], tokens[markEnd - 1]];
        return first && last && !isPossessiveMarker(last.next)
          ? { first, last, text: joinTokens(first, last) }
          : [];
      });
}

/** After these words a time phrase is a noun or a starting point, and does not date the verb. */
const NOT_ADVERBIAL = '!since|than|from|until|till|of|as|like|about|to|for|with|unlike|the|@possessive';
const LIFE_STAGES =
  'young|younger|little|small|child|kid|kids|children|boy|girl|baby|teenager|student|freshman';

const findPastPhrases = createCueFinder([
  `${NOT_ADVERBIAL} [yesterday]`,
  `${NOT_ADVERBIAL}&!at|every|each|this|that|@modal [last @time&!minute|second|moment|day|hour]`,

  `${NOT_ADVERBIAL} [the other day|night]`,
  `${NOT_ADVERBIAL} [earlier today|this|that @time?]`,
  `${NOT_ADVERBIAL} [the previous @time]`,
  '[in|during @month|@time? @year] !@plural',
  '[in|during the summer|winter|spring|fall|autumn of @year]',
  '[on @month NUM ,? @year]',
  '[once upon a time]',
  '[back then]',
  '[just now] $',
  '[in those days]',
  '[in the old days]',
  '^ [in the past] ,|PRON|@plural',
  '^ [at that time|moment]',
  '^ [on? that day|night|morning|afternoon|evening|summer|winter|year|weekend] ,|PRON|DET',
  '^ [this morning] ,? PRON|DET|PROPN',
  '[on|during|for the|my|our last birthday|trip|@time @time?] ,|PRON',
  '^ [last time] @subject',
  '^ [the next|following day|morning] ,? @nominative',
  '^ [at the age of NUM] ,? i|he|she',
  '[when @subject was|were in elementary|junior|high|senior|kindergarten|college]',
  '[in|during my|our childhood]',
  `[when @subject was|were a|an|still|very* ${LIFE_STAGES}|NUM]`,
]);

const DURATION_WORD_PATTERN =
  /^(a|an|few|many|some|several|couple|of|half|long|while|ages|about|almost|just|only|not|so|too|thousands|hundreds)$/;

function findAgoCues({ tokens }: Sentence): TimeCue[] {
  return tokens
    .filter(({ word }) => word === 'ago')
    .flatMap((last) => {
      let first = last;
      while (
        first.previous &&
        (first.previous.tag === 'NUM' ||
          DURATION_WORD_PATTERN.test(first.previous.word) ||
          (isLemmaIn(first.previous, TIME_NOUNS) && first === last))
      )
        first = first.previous;
      const isApproximate =
        isWord(first.previous, 'than') &&
        isWord(first.previous?.previous, 'more', 'less') &&
        isVerb(first.previous?.previous?.previous);
      const isAdverbial =
        isApproximate ||
        (!isWord(first, 'of') &&
          !isWord(first.previous, 'since', 'than', 'from', 'until', 'till', 'to', 'as', 'like'));
      return isAdverbial ? { first, last, text: joinTokens(first, last) } : [];
    });
}

export function findPastCues(sentence: Sentence): TimeCue[] {
  const currentYear = new Date().getFullYear();
  return [...findPastPhrases(sentence), ...findAgoCues(sentence)].filter(
    ({ last }) => last.kind !== 'number' || Number(last.word) < currentYear,
  );
}

export const findFutureCues = createCueFinder([
  `${NOT_ADVERBIAL}&!by|before [tomorrow]`,
  `${NOT_ADVERBIAL}&!by|before [next week|month|year|weekend|semester|summer|winter|@weekday]`,
  '^ [in the future]',
]);

/** Whether a gerund or a participle between the verb and `cue` may be what the cue dates. */
function hasInterveningEvent(predicate: Predicate, cue: TimeCue): boolean {
  const isStatement =
    /^(be|remember|regret|thank|apologize|appreciate|recall|miss|feel|hope|wish|think|know)$/.test(
      predicate.mainVerb.lemma,
    );
  const between = listTokens(predicate.mainVerb, cue.first).slice(1, -1);
  return between.some((token) =>
    isStatement
      ? isVerb(token) ||
        isWord(token, 'sorry', 'grateful', 'thankful', 'what') ||
        (predicate.mainVerb.lemma !== 'be' && isWord(token, 'for'))
      : isWord(token, 'thank', 'apologize', 'what', 'about') ||
        (isVerb(token) &&
          hasVerbForm(token, 'participle') &&
          !hasVerbForm(token, 'base') &&
          predicate.verb.lemma !== 'have'),
  );
}

/** The predicate that `cue` dates: the one in its clause, or the next main one when the cue comes first. */
export function findDatedPredicate({ predicates, tokens }: Sentence, cue: TimeCue): Predicate | undefined {
  const previous = predicates.findLast(({ verb }) => verb.index < cue.first.index);
  const following = predicates.filter(({ verb }) => verb.index > cue.last.index);
  const opensClause =
    isWord(cue.first.previous, ',', ';', '"', 'and', 'but', 'so', 'because', 'that') && following.length > 0;
  if (previous && !opensClause) return hasInterveningEvent(previous, cue) ? undefined : previous;

  // In "Born in 1990, she works here", the cue dates the participle.
  if (
    !previous &&
    cue.first.index > 0 &&
    hasVerbForm(tokens[0], 'participle') &&
    !hasVerbForm(tokens[0], 'base')
  )
    return undefined;
  const next = following.find(({ subordinator }) => !subordinator) ?? following[0];
  const predicate = previous ? following[0] : next;
  // In "A study last year shows" and "Yesterday is gone", the cue is part of the subject.
  const isInSubject =
    (predicate?.subject?.start.index ?? 0) < cue.first.index && predicate?.verb.lemma !== 'be';
  const isSaying =
    predicate?.subject?.head === cue.last &&
    isWord(predicate.verb.next, 'gone', 'history', 'over', 'past', 'dead');
  return isInSubject || isSaying ? undefined : predicate;
}
