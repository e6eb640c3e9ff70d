import type { Token } from '../../text/Token';
import { hasTag, isWord, isWordIn } from '../../text/tokenQueries';
import { ARTICLES, PREPOSITIONS } from '../../text/wordClasses';
import type { PredictedEdit } from '../predictEdits';
import type { Rule } from '../Rule';

/** Selects the classifier's edits of one kind, and gives the confidence that they need. */
type EditKind = readonly [
  labelPattern: RegExp,
  minConfidence: number,
  acceptsToken?: (token: Token) => boolean,
];

const PREPOSITION = [...PREPOSITIONS].join('|');

const isArticle = (token: Token) => isWordIn(token, ARTICLES);
const isPreposition = (token: Token) => isWordIn(token, PREPOSITIONS);

export interface ClassifierRule extends Omit<Rule, 'find'> {
  kinds: EditKind[];
}

export function acceptsEdit({ kinds }: ClassifierRule, { token, label, confidence }: PredictedEdit): boolean {
  return kinds.some(
    ([labelPattern, minConfidence, acceptsToken]) =>
      confidence >= minConfidence && labelPattern.test(label) && (acceptsToken?.(token) ?? true),
  );
}

const articleInContext: ClassifierRule = {
  id: 'article-in-context',
  category: 'article',
  explain: ({ original, fix }) => ({
    'zh-TW': fix
      ? `這個名詞前面需要冠詞：「${original}」應改為「${fix}」。`
      : `這裡不需要冠詞，請刪掉「${original}」。`,
    en: fix
      ? `This noun needs an article: “${fix}”, not “${original}”.`
      : `No article is needed here. Remove “${original}”.`,
  }),
  kinds: [
    [/^insert:a$/, 2.2, (token) => !isWord(token, 'few', 'little')],
    [/^insert:the$/, 3, (token) => token.tag !== 'PROPN' && !isWord(token, 'next', 'last')],
    [/^delete$/, 3, (token) => isArticle(token) && !hasTag(token.next, 'PROPN')],
  ],
};

const numberInContext: ClassifierRule = {
  id: 'number-in-context',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `名詞的單複數要配合前後文：「${original}」應改為「${fix}」。`,
    en: `The sentence needs the other number of this noun: “${fix}”, not “${original}”.`,
  }),
  kinds: [
    [/^form:plural$/, 2.5],
    [/^form:singular$/, 3.8],
  ],
};

const verbFormInContext: ClassifierRule = {
  id: 'verb-form-in-context',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `動詞的形式要配合它在句中的位置：「${original}」應改為「${fix}」。`,
    en: `In this position the verb takes another form: “${fix}”, not “${original}”.`,
  }),
  kinds: [
    [/^form:(gerund|participle|base)$/, 3, (token) => token.previous?.word !== 'would'],
    [/^form:thirdPerson$/, 2.2],
    [/^(insert:to|form:infinitive)$/, 3.5, (token) => token.verb !== null],
  ],
};

const prepositionInContext: ClassifierRule = {
  id: 'preposition-in-context',
  category: 'preposition',
  explain: ({ original, fix }) => ({
    'zh-TW': fix
      ? `這個說法習慣用別的介系詞：「${original}」應改為「${fix}」。`
      : `這裡不需要介系詞，請刪掉「${original}」。`,
    en: fix
      ? `This expression takes another preposition: “${fix}”, not “${original}”.`
      : `No preposition is needed here. Remove “${original}”.`,
  }),
  kinds: [
    [new RegExp(`^replace:(?!of$)(${PREPOSITION})$`), 4, isPreposition],
    [/^delete$/, 3, (token) => isPreposition(token) && token.word !== 'about'],
  ],
};

const missingWord: ClassifierRule = {
  id: 'missing-word',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `這裡少了一個字：「${original}」應改為「${fix}」。`,
    en: `A word is missing here: “${fix}”, not “${original}”.`,
  }),
  kinds: [
    [/^insert:(it|is|are|am|be|have|has)$/, 2.5],
    [new RegExp(`^insert:(?!to$)(${PREPOSITION})$`), 4.2],
  ],
};

const wordInContext: ClassifierRule = {
  id: 'word-in-context',
  category: 'wordChoice',
  explain: ({ original, fix }) => ({
    'zh-TW': `從前後文看，這裡要用「${fix}」，不是「${original}」。`,
    en: `From the context, this should be “${fix}”, not “${original}”.`,
  }),
  kinds: [
    [new RegExp(`^replace:(?!(a|the|this|that|${PREPOSITION})$)`), 2.5],
    [/^form:adverb$/, 3],
  ],
};

/** Rules that report the edit classifier's confident predictions. */
export const CLASSIFIER_RULES = [
  articleInContext,
  numberInContext,
  verbFormInContext,
  prepositionInContext,
  missingWord,
  wordInContext,
];
