import type { Sentence } from '../../text/analyzeText';
import type { Predicate } from '../../text/findPredicates';
import { conjugatePresent } from '../../text/inflection';
import { hasVerbForm, isLemmaIn, isWord, joinTokens } from '../../text/tokenQueries';
import { STATIVE_VERBS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import { checkEachPredicate, replaceToken, type Finding, type Rule } from '../Rule';
import { changePerfectToPast, changeToPast, isPerfect } from '../tenseChanges';
import { createCueFinder, findDatedPredicate, findFutureCues, findPastCues, type TimeCue } from '../timeCues';

function checkDatedPredicates(
  findCues: (sentence: Sentence) => TimeCue[],
  check: (predicate: Predicate, cue: string, sentence: Sentence) => Finding | null,
): Rule['find'] {
  return (sentence) =>
    findCues(sentence).flatMap((cue) => {
      const predicate = findDatedPredicate(sentence, cue);
      // The verbs that share the subject share the time: "I get up and eat breakfast yesterday."
      const group = sentence.predicates.filter(
        (other) =>
          other === predicate || other === predicate?.coordinatedWith || other.coordinatedWith === predicate,
      );
      return group.flatMap((member) => check(member, cue.text, sentence) ?? []);
    });
}

const pastTimeCue: Rule = {
  id: 'past-time-cue',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」是過去的時間，動詞要用過去式：「${original}」應改為「${fix}」。`,
    en: `“${cue}” refers to the past, so use the past tense: “${fix}”, not “${original}”.`,
  }),
  find: checkDatedPredicates(findPastCues, (predicate, cue, { words }) => {
    const isPresent =
      predicate.tense === 'present' || (isWord(predicate.verb, 'can') && predicate.mainVerb.lemma !== 'have');
    const isAboutNow =
      predicate.coordinatedWith !== null && words.some((word) => /^(now|still|today)$/.test(word));
    return isPresent && !isPerfect(predicate) && !isAboutNow ? changeToPast(predicate, cue) : null;
  }),
};

const findMorningCues = createCueFinder(['[this morning] $']);

const earlierToday: Rule = {
  id: 'earlier-today',
  category: 'tense',
  explain: pastTimeCue.explain,
  find: checkDatedPredicates(findMorningCues, (predicate, cue) => {
    const { verb, mainVerb, tense } = predicate;
    // A state or a timetable can be present: "I have a test this morning."
    const canBePresent =
      isLemmaIn(verb, STATIVE_VERBS) || /^(do|leave|start|begin|arrive|open|end)$/.test(verb.lemma);
    return tense === 'present' && verb === mainVerb && !canBePresent && !predicate.subordinator
      ? changeToPast(predicate, cue)
      : null;
  }),
};

const perfectWithPastTime: Rule = {
  id: 'perfect-with-past-time',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `有「${cue}」這種明確的過去時間，要用過去簡單式「${fix}」，不用現在完成式「${original}」。`,
    en: `With a finished time such as “${cue}”, use the simple past “${fix}”, not the present perfect “${original}”.`,
  }),
  find: checkDatedPredicates(findPastCues, (predicate, cue, { words }) =>
    predicate.tense === 'present' && isPerfect(predicate) && !words.includes('since') && cue !== 'in the past'
      ? changePerfectToPast(predicate, cue)
      : null,
  ),
};

const futureTimeCue: Rule = {
  id: 'future-time-cue',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」是未來的時間，不能用過去式「${original}」，應改為「${fix}」。`,
    en: `“${cue}” refers to the future, so use “${fix}”, not the past tense “${original}”.`,
  }),
  find: checkDatedPredicates(findFutureCues, ({ verb, mainVerb, tense, subordinator }, cue, { words }) => {
    const isPlan = words.some(
      (word, index) =>
        word === 'to' &&
        index > verb.index &&
        /^(going|planned|decided|wanted|promised|agreed|supposed|hoped|scheduled)$/.test(
          words[index - 1] ?? '',
        ),
    );
    const isReport = /^(say|tell|ask|think|hear|know|book|invite|schedule|announce|promise)$/.test(
      verb.lemma,
    );
    if (tense !== 'past' || subordinator || verb !== mainVerb || isPlan || isReport) return null;
    return replaceToken(verb, `will ${verb.lemma}`, cue);
  }),
};

const findSinceCues = createCueFinder([
  '[since @year|@month|@weekday|yesterday|childhood|then]',
  '[since last @time]',
  '[since @subject was|were a|an|very? young|little|child|kid|boy|girl|born|NUM]',
  '[since @subject moved|came|graduated|arrived|met]',
  '[for NUM|many|several years|months already|now]',
]);

const sinceNeedsPerfect: Rule = {
  id: 'since-needs-perfect',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」表示從過去持續到現在，要用現在完成式：「${original}」應改為「${fix}」。`,
    en: `“${cue}” runs from the past until now, so use the present perfect: “${fix}”, not “${original}”.`,
  }),
  find: checkDatedPredicates(findSinceCues, (predicate, cue, { words }) => {
    const { verb, subject, tense } = predicate;
    const isMilestone = words.some((word) =>
      /^(first|best|worst|most|biggest|largest|highest|lowest)$/.test(word),
    );
    if (tense !== 'present' || isPerfect(predicate) || !verb.verb || isMilestone || isWord(verb.next, 'not'))
      return null;
    if (
      (verb.lemma === 'be' && isWord(subject?.head, 'it')) ||
      isWord(verb.next, 'since') ||
      (verb.lemma === 'have' && hasVerbForm(verb.next, 'base'))
    )
      return null;
    const isSingular = subject?.number === 'singular' || hasVerbForm(verb, 'thirdPerson');
    return replaceToken(verb, `${isSingular ? 'has' : 'have'} ${verb.verb.participle}`, cue);
  }),
};

const willInTimeClause: Rule = {
  id: 'will-in-time-clause',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」引導的條件或時間子句用現在式表示未來：「${original}」應改為「${fix}」。`,
    en: `A clause with “${cue}” uses the present tense for the future: “${fix}”, not “${original}”.`,
  }),
  find: checkEachPredicate(
    ({ verb, subject, subordinator, start, coordinatedWith }, { predicates, words }) => {
      const infinitive = verb.next;
      if (
        !isWord(verb, 'will') ||
        isWord(start.next, 'then') ||
        !infinitive?.verb ||
        !subject ||
        coordinatedWith
      )
        return null;
      if (!/^(if|when|before|after|until|unless)$/.test(subordinator ?? '') || predicates.length < 2)
        return null;
      const isIndirectQuestion = words
        .slice(0, start.index)
        .some((word) =>
          /^(know|knows|wonder|ask|asked|sure|see|tell|idea|decide|check|doubt|time|day)$/.test(word),
        );
      if (
        isIndirectQuestion ||
        subject.number === 'unknown' ||
        (subordinator === 'if' && isWord(subject.head, 'you'))
      )
        return null;
      return {
        first: verb,
        last: infinitive,
        replacement: conjugatePresent(infinitive.verb, subject.number),
        cue: joinTokens(start, start),
      };
    },
  ),
};

const pastPerfect: Rule = {
  id: 'past-perfect',
  category: 'tense',
  explain: ({ original, fix }) => ({
    'zh-TW': `這件事比另一個過去的動作更早發生，要用過去完成式：「${original}」應改為「${fix}」。`,
    en: `This happened before another past event, so use the past perfect: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['by the time DET? PRON|NOUN|PROPN @past&!@base !has|have|since* [has|have] ADV? @participle', 'had'],
    ['^ when DET? PRON|NOUN|PROPN @past&!@base !has|have|since* [has|have] already @participle', 'had'],
    ['[has|have] already @participle !when|before|by* when|before @subject @past&!@base', 'had'],
    ['[has|have] already? @participle !by* by the time @subject @past&!@base', 'had'],
  ]),
};

const stativeProgressive: Rule = {
  id: 'stative-progressive',
  category: 'tense',
  explain: ({ original, fix }) => ({
    'zh-TW': `表示狀態的動詞不用進行式：「${original}」應改為「${fix}」。`,
    en: `A verb that describes a state has no continuous form: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@subject [am|are knowing|believing|belonging|owning|preferring|understanding]', '$2:base'],
    ['he|she [is knowing|believing|belonging|owning|preferring|understanding] !$|and', '$2:thirdPerson'],
  ]),
};

export const TIME_CUE_RULES = [
  pastPerfect,
  pastTimeCue,
  earlierToday,
  perfectWithPastTime,
  futureTimeCue,
  sinceNeedsPerfect,
  willInTimeClause,
  stativeProgressive,
];
