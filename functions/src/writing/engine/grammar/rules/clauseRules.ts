import type { Predicate } from '../../text/findPredicates';
import { findSubject } from '../../text/findSubject';
import { conjugatePresent } from '../../text/inflection';
import type { Token } from '../../text/Token';
import {
  findPreviousNonAdverb,
  hasTag,
  hasVerbForm,
  isBoundary,
  isLemmaIn,
  isVerb,
  isWord,
  joinTokens,
} from '../../text/tokenQueries';
import { REPORTING_VERBS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import {
  checkEachPredicate,
  checkEachToken,
  insertAfter,
  insertBefore,
  type Finding,
  type Rule,
} from '../Rule';

const doubleConjunction: Rule = {
  id: 'double-conjunction',
  category: 'sentenceStructure',
  explain: ({ original, cue }) => ({
    'zh-TW': `英文的兩個子句只用一個連接詞。前面已經有「${cue}」，請刪掉「${original}」。`,
    en: `Two clauses need only one conjunction. The sentence already has “${cue}”, so remove “${original}”.`,
  }),
  find: ({ tokens, predicates, words }) => {
    const opener = tokens[words[0] === 'even' ? 1 : 0];
    const partner = isWord(opener, 'although', 'though')
      ? 'but'
      : isWord(opener, 'because', 'since')
        ? 'so'
        : null;
    const conjunction = tokens.find(
      (token) => token.word === partner && predicates.some(({ subject }) => subject?.start === token.next),
    );
    if (!opener || !conjunction) return [];
    const earlierPredicates = predicates.filter(({ verb }) => verb.index < conjunction.index);
    // With a main clause already before it, the second conjunction joins a third clause.
    const hasMainClause = earlierPredicates.some(
      ({ subordinator, start }) => !subordinator && !isWord(start, 'and'),
    );
    if (earlierPredicates.length === 0 || hasMainClause) return [];
    const { previous } = conjunction;
    const cue = opener.text;
    return previous && previous.word !== ','
      ? [{ first: previous, last: conjunction, replacement: `${previous.text},`, cue }]
      : [{ first: conjunction, last: conjunction, replacement: '', cue }];
  },
};

const thereHave: Rule = {
  id: 'there-have',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `表示某處「有」什麼要用 there is / there are：「${original}」應改為「${fix}」。`,
    en: `To say that something exists, use “there is” or “there are”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['!VERB|NOUN|PRON|ADP there [have|has] many|several|two|three|four|five|lots|so|@plural', 'are'],
    ['!VERB|NOUN|PRON|ADP there [have|has] a lot of ADJ? @plural', 'are'],
    ['!VERB|NOUN|PRON|ADP there [have|has] some|no ADJ? @plural', 'are'],
    ['!VERB|NOUN|PRON|ADP there [have|has] a|an|one|some|no|much|NUM', 'is|are'],
    ['!VERB|NOUN|PRON|ADP there [had] a|an|one|some|no|many|much|NUM', 'was|were'],
    ['!VERB|NOUN|PRON|ADP there @modal [have] a|an|some|no|many|more|NUM', 'be'],
    ['^ [here have|has] many|several|lots', 'there are'],
    ['@edge [have|has] many|several|lots ADJ? @plural in|at|on', 'there are'],
  ]),
};

/** Whether `token` begins an adjective phrase or an -ing phrase that can only be a predicate. */
function startsVerblessPredicate(token: Token): boolean {
  if (isWord(token, 'very', 'so', 'too', 'really', 'not', 'always', 'still') && token.next)
    return startsVerblessPredicate(token.next);
  const isPastVerb =
    (token.word.endsWith('ed') || hasVerbForm(token, 'past')) &&
    !/^(tired|excited|interested|bored|scared)$/.test(token.word);
  const isAdjective =
    token.tag === 'ADJ' && !isPastVerb && !hasTag(token.next, 'NOUN', 'PROPN', 'ADJ') && !isVerb(token.next);
  return isAdjective || (token.tag === 'VERB' && hasVerbForm(token, 'gerund'));
}

const missingBe: Rule = {
  id: 'missing-be',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `形容詞或 V-ing 不能單獨當動詞，需要 be 動詞：「${original}」應改為「${fix}」。`,
    en: `An adjective or an -ing form needs a form of “be”: “${fix}”, not “${original}”.`,
  }),
  find: (sentence, model) => {
    const findings = findSubjectsWithoutBe(sentence, model);
    const isRepaired = ({ first }: Finding) => findings.some(({ last }) => last.next === first);
    return [...findings, ...findPhrasesWithoutBe(sentence, model).filter((finding) => !isRepaired(finding))];
  },
};

const findSubjectsWithoutBe = checkEachToken((token, { predicates, words }, { morphology }) => {
  const { next } = token;
  const subject = next && startsVerblessPredicate(next) ? findSubject(token) : null;
  if (
    !subject ||
    !next ||
    subject.number === 'unknown' ||
    subject.head !== token ||
    isWord(token, 'who', 'which', 'that')
  )
    return null;
  const opener = findPreviousNonAdverb(subject.start);
  const isPronoun =
    isWord(token, 'i', 'he', 'she', 'we', 'they') ||
    (isWord(token, 'it', 'you') && !isVerb(opener) && !isWord(opener, 'and', 'or', 'as', 'than'));
  const isOnlyClause =
    predicates.length === 0 && isBoundary(opener) && isWord(next, 'very', 'so', 'too', 'really');
  if ((!isPronoun && !isOnlyClause) || opener?.lemma === 'be' || words.at(-1) === '?') return null;
  const isPast = predicates.some(({ tense }) => tense === 'past') || words.includes('yesterday');
  const pastForm = subject.number === 'plural' ? 'were' : 'was';
  const be = isPast ? pastForm : conjugatePresent(morphology.conjugate('be'), subject.number);
  return token.isRespelled ? insertBefore(next, be) : insertAfter(token, be);
});

const findPhrasesWithoutBe = checkPhrases([
  [
    '@modal&AUX not? [] very|so|too|more|really? ADJ&!like|better|best|further|last|long|well $|to|for|and|ADP|if|when|because',
    'be',
    2,
  ],
  ['~want|~need|~have|going to [] very|more? ADJ $|to|for|and|ADP', 'be', 4],
  ['^|because|that|but|so|when it [] a|an ADJ|NOUN', 'is'],
  ['^ he|she|this [] a|an|my ADJ? NOUN $', 'is'],
  ['^ i [] a|an ADJ? NOUN $', 'am'],
  ['^ i [] NUM years old', 'am'],
  ['^ he|she [] NUM years old', 'is'],
  ['^|that|because there [] many|several|lots', 'are'],
  ['!AUX|not i|he|she [] born in|on', 'was'],
  [
    '^|because|that|but|so|and|think|when|if it [] really|very|so|too|not|also|just|still? hard|easy|difficult|important|possible|good|better|okay|ok|fine|true|nice|bad to|for|that|because|$',
    'is',
  ],
  ['^|because|but|so|and this|that [] very|so|really ADJ $|to|for|because', 'is'],
  ['^|because|when|if|but|so you|we|they [] able|afraid|supposed to|of', 'are'],
]);

const missingSubject: Rule = {
  id: 'missing-subject',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `英文的子句不能省略主詞：「${original}」應改為「${fix}」。`,
    en: `An English clause needs a subject: “${fix}”, not “${original}”.`,
  }),
  find: (sentence, model) =>
    sentence.words.at(-1) === '?' ? [] : findClausesWithoutSubject(sentence, model),
};

const findClausesWithoutSubject = checkPhrases([
  ['because|if|when|although [] is|was not? ADV|very|so|too|more? ADJ|a|an|because', 'it'],
  ['^|but|and|so|because i think|believe [] is|was not? ADV|very|so|too|more? ADJ|a|an|because', 'it'],
  ['^ for me|example ,? [] is not? ADV|very|so? ADJ', 'it'],
  [
    '~think|~believe|~know|~learn|~say that [] is not? ADV? better|important|easy|hard|necessary|good to|for',
    'it',
  ],
  ['@edge [] is not? ADV|very|so? ADJ to|for|that|because', 'it'],
  ['because|if|when [] is about|for|like|in|on|time', 'it'],
  ['^ yes|no|sometimes|now|so|maybe|well ,? [] is|was not? ADV|very|so|too? ADJ|a|an', 'it'],
  ['^ but|so [] is|was not? ADV|very|so|too? ADJ .|to|for|that|because', 'it'],
  [
    '@edge|because ,? sometimes|now|maybe|also|here|today? [] is|was not? ADV|very|so|too|more? hard|easy|difficult|important|possible|impossible|necessary|better|good|ok|okay|true|nice|bad|great|boring !NOUN',
    'it',
  ],
  ['@edge [] is|was not? a|an|because|like', 'it'],
  [
    '^|but|so|and i|we do? not? think|believe|guess [] is|was|will|would not|be? ADV|very|so|too|more? ADJ|a|an|because',
    'it',
  ],
  ['because [] can|will|would not? be|help|make|give', 'it'],
  ['@edge [] depends on', 'it'],
  ['@edge|but|because|and [] are many|some|a|several|lots', 'there', 2],
  ['@edge|because [] am not? ADV? ADJ|VERB|a|an', 'I'],
]);

const doubleVerb: Rule = {
  id: 'there-be-with-verb',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `there is / are 的句子已經有動詞，第二個動詞要用關係子句連接：「${original}」應改為「${fix}」。`,
    en: `A “there is” or “there are” sentence already has a verb, so join the second one with “who”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      'there are|were DET|ADJ|ADV|NUM|lot|lots|of|so* people|students|children|kids|teenagers|tourists [] VERB|do|have&@base&!@participle|like',
      'who',
    ],
    [
      'there are|were DET|ADJ|ADV|NUM|lot|lots|of|so* people|students|children|kids|teenagers|tourists [] like to',
      'who',
    ],
  ]),
};

const redundantWord: Rule = {
  id: 'redundant-word',
  category: 'sentenceStructure',
  explain: ({ original, cue }) => ({
    'zh-TW': `「${original}」和「${cue}」的作用重複了，請刪掉「${original}」。`,
    en: `“${original}” repeats what “${cue}” already says. Remove it.`,
  }),
  find: checkPhrases([
    ['^ my|his|her|our|the ADJ? mother|father|brother|sister|friend|teacher|mom|dad [he|she] VERB|AUX', ''],
    ['^ my|the|some|many ADJ? parents|friends|students|people [they] VERB|AUX', ''],

    ['~repeat @object? [again] $', '', 0],
    ['@modal&AUX [can] VERB', ''],
    [
      '[more] better|worse|easier|harder|bigger|faster|happier|stronger|smarter|healthier|cheaper|higher|older|closer|safer|smaller|larger|taller !@plural',
      '',
    ],
    ['[most] best|worst|easiest|biggest|happiest|tallest|largest|fastest', ''],
    ['[for] to VERB|be|have|do&@base', ''],
    ['[the] how|what @subject', ''],
  ]),
};

const repeatedWord: Rule = {
  id: 'repeated-word',
  category: 'sentenceStructure',
  explain: ({ original }) => ({
    'zh-TW': `「${original}」重複了一次，請刪掉一個。`,
    en: `“${original}” is written twice. Remove one.`,
  }),
  find: checkEachToken((token) => {
    const isRepeated =
      token.kind === 'word' && token.word === token.previous?.word && !token.previous.isClitic;
    const mayRepeat =
      hasTag(token, 'ADV', 'ADJ', 'INTJ', 'PROPN', 'X') ||
      /^(that|had|is|do|her|you|it|in|on|no|so|bye|ha|blah)$/.test(token.word);
    return isRepeated && !mayRepeat && !token.next?.isClitic
      ? { first: token, last: token, replacement: '', cue: '' }
      : null;
  }),
};

const MIN_SPLICED_CLAUSE_LENGTH = 4;

function isStatement({ subject, subordinator, verb, mainVerb }: Predicate): boolean {
  return subject !== null && !subordinator && !verb.isQuoted && !isLemmaIn(mainVerb, REPORTING_VERBS);
}

const commaSplice: Rule = {
  id: 'comma-splice',
  category: 'sentenceStructure',
  explain: ({ cue }) => ({
    'zh-TW': `「${cue}」開始的是另一個完整的句子。英文不能只用逗號連接兩個句子，請改用分號、句號，或加上連接詞。`,
    en: `A new sentence begins at “${cue}”. A comma alone cannot join two sentences: use a semicolon, a period or a conjunction.`,
  }),
  find: checkEachPredicate((predicate, { predicates, tokens, words, previous, next }) => {
    const [firstPredicate, secondPredicate] = predicates;
    const comma = predicate.start.previous;
    // A lone sentence is a chat message, where a splice is accepted style.
    if (
      (!previous && !next) ||
      predicate !== secondPredicate ||
      !firstPredicate ||
      !comma?.previous ||
      comma.word !== ','
    )
      return null;
    if (
      isVerb(comma.previous) ||
      !isStatement(firstPredicate) ||
      !isStatement(predicate) ||
      !isWord(predicate.start, 'i', 'he', 'she', 'it', 'we', 'they', 'there')
    )
      return null;
    const opensWithSubject =
      (firstPredicate.subject?.start.index ?? 0) === 0 || words[firstPredicate.start.index - 1] === ',';
    const isList = words.slice(comma.index + 1).includes(',') && words.includes('and');
    const isLongEnough =
      Math.min(comma.index - firstPredicate.start.index, tokens.length - comma.index - 2) >=
      MIN_SPLICED_CLAUSE_LENGTH - 1;
    const hasConjunction = tokens
      .slice(0, comma.index)
      .some(
        (token) =>
          hasTag(token, 'SCONJ') || /^(when|whenever|once|matter|the more|every|only)$/.test(token.word),
      );
    if (
      !opensWithSubject ||
      isList ||
      !isLongEnough ||
      hasConjunction ||
      comma.index < firstPredicate.verb.index
    )
      return null;
    return {
      first: comma.previous,
      last: comma,
      replacement: `${comma.previous.text};`,
      cue: joinTokens(predicate.start, predicate.verb),
    };
  }),
};

const MAX_LIST_ITEM_LENGTH = 3;

const listWithoutAnd: Rule = {
  id: 'list-without-and',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `英文列舉時，最後一項前面要加 and：「${original}」應改為「${fix}」。`,
    en: `The last item of a list needs “and”: “${fix}”, not “${original}”.`,
  }),
  find: ({ tokens, words }) => {
    const [firstComma, lastComma] = tokens.filter(({ word }) => word === ',').slice(-2);
    const [before, middle, last] = [firstComma?.previous, firstComma?.next, lastComma?.next];
    if (!before || !middle || !last || words.at(-1) !== '.' || last.isQuoted) return [];
    const isShort =
      Math.max(last.index - middle.index, tokens.length - last.index) <= MAX_LIST_ITEM_LENGTH + 1;
    const isParallel = hasTag(last, 'NOUN', 'VERB', 'ADJ') && last.tag === middle.tag;
    const isComplete = words
      .slice(middle.index)
      .some((word) => /^(and|or|etc|etc\.|so|anything|everything)$/.test(word));
    const hasVerb = tokens.slice(0, before.index + 1).some(isVerb);
    return isShort && isParallel && hasVerb && !isComplete ? [insertBefore(last, 'and')] : [];
  },
};

export const CLAUSE_RULES = [
  thereHave,
  doubleConjunction,
  missingBe,
  missingSubject,
  doubleVerb,
  redundantWord,
  repeatedWord,
  commaSplice,
  listWithoutAnd,
];
