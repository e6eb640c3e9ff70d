import { findPhraseHead, hasTag, isBoundary, isWord, isWordIn, joinTokens } from '../../text/tokenQueries';
import type { Token } from '../../text/Token';
import { createWordSet, PLURAL_NUMBERS, UNCOUNTABLE_NOUNS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import { selectMostFluent } from '../fluency';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

const PLURAL_QUANTIFIERS = createWordSet('many several few these those various numerous multiple');
const MEASURE_NOUNS = createWordSet(
  "percent o'clock dozen hundred thousand million yuan yen pm am p.m. a.m. fish staff",
);
/** After "another", these plurals are meant and the determiner is wrong. */
const COMMON_PLURALS = 'people|things|students|countries|places|activities|kids|friends';
const ENDS_PHRASE = "!NOUN|PROPN|'s|'|-";

function isPluralQuantifier(token: Token): boolean {
  if (isWordIn(token, PLURAL_QUANTIFIERS)) return true;
  const isCount = isWordIn(token, PLURAL_NUMBERS) || /^([2-9]|[1-9]\d{1,2})$/.test(token.word);
  // In "a two day trip" and "chapter 3 test", the number counts nothing in the phrase.
  return (
    isCount && !isWord(token.previous, 'a', 'an', '-', '$', 'one') && !hasTag(token.previous, 'NOUN', 'PROPN')
  );
}

const pluralAfterQuantifier: Rule = {
  id: 'plural-after-quantifier',
  category: 'nounNumber',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」表示不只一個，名詞要用複數：「${original}」應改為「${fix}」。`,
    en: `“${cue}” means more than one, so use the plural: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((quantifier, sentence, model) => {
    const head = isPluralQuantifier(quantifier) ? findPhraseHead(quantifier.next) : undefined;
    if (
      head?.tag !== 'NOUN' ||
      !head.noun ||
      head.noun.isPlural ||
      isWord(head.next, '-') ||
      (isWord(head.next, 'and', 'or') && hasTag(head.next?.next?.next, 'NOUN')) ||
      (hasTag(head.next, 'NUM', 'ADJ') && head.next?.next?.tag === 'NOUN')
    )
      return null;
    if (isWordIn(head, UNCOUNTABLE_NOUNS) || isWordIn(head, MEASURE_NOUNS)) return null;
    if (sentence.tokens.slice(quantifier.index, head.index).some(({ noun }) => noun?.isPlural)) return null;
    const finding = replaceToken(head, head.noun.plural, joinTokens(quantifier, quantifier));
    const endsPhrase = isBoundary(head.next) || hasTag(head.next, 'ADP', 'AUX');
    return model.lexicon.getCount(head.noun.plural) >= 3
      ? selectMostFluent([finding], sentence, model, endsPhrase ? -4 : 0)
      : null;
  }),
};

const pluralInPhrase: Rule = {
  id: 'plural-in-phrase',
  category: 'nounNumber',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面的可數名詞要用複數：「${original}」應改為「${fix}」。`,
    en: `A countable noun after “${cue}” is plural: “${fix}”, not “${original}”.`,
  }),
  find: (sentence, model) =>
    findPluralPhrases(sentence, model).filter(({ first, replacement, cue }) => {
      const isCountable = model.lexicon.getBareShare(first.word) < 0.25 || cue.startsWith('one of');
      return isCountable && !isWordIn(first, UNCOUNTABLE_NOUNS) && model.lexicon.getCount(replacement) >= 5;
    }),
};

const findPluralPhrases = checkPhrases([
  [
    `one of the|@possessive most? ADJ* [@singular&!family|staff|team|group|crew|class] ${ENDS_PHRASE}&!ADJ|and`,
    '$1:plural',
  ],
  [
    `lot|lots|plenty|number|couple|variety|hundreds|thousands|millions of ADJ* [@singular] ${ENDS_PHRASE}`,
    '$1:plural',
    1,
  ],
  [`all kinds|sorts|types of [@singular] ${ENDS_PHRASE}`, '$1:plural', 1],
  [
    `VERB|AUX|ADP|^|CCONJ|SCONJ some|other|different|both|all ADJ? [@singular&!@time|way|kind|sort|point|reason|family] ${ENDS_PHRASE}`,
    '$1:plural',
    2,
  ],
  [
    `VERB|AUX|ADP|^|CCONJ|SCONJ most|more [@singular&!@time|way|kind|sort|point|reason|family] ${ENDS_PHRASE}`,
    '$1:plural',
    2,
  ],
  [`there are|were ADJ|some|no* [@singular] ${ENDS_PHRASE}&!and|,`, '$1:plural', 1],
  [`we|they are|were|~become ADJ* [@singular] ${ENDS_PHRASE}`, '$1:plural', 1],
  [
    `~have any ADJ|NOUN? [question|suggestion|recommendation|tip|hobby|friend|plan|pet] ${ENDS_PHRASE}`,
    '$1:plural',
  ],
  [`all the|@possessive [@singular&!family|class|@time] are|were|have`, '$1:plural'],
  ['one of @possessive [favorite] $|is', '$1:plural'],
  [
    "both|many|several|few|two|three of the|@possessive [@singular&!family|class|staff|team|group] !NOUN|PROPN|'s",
    '$1:plural',
  ],
]);

const singularAfterDeterminer: Rule = {
  id: 'singular-after-determiner',
  category: 'nounNumber',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面要接單數名詞：「${original}」應改為「${fix}」。`,
    en: `“${cue}” is followed by a singular noun: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`every|each ADJ&!few? [@plural&!sports] ${ENDS_PHRASE}`, '$1:singular', -2],
    [`another ADJ&!few? [@plural&!sports|${COMMON_PLURALS}] ${ENDS_PHRASE}`, '$1:singular', 1],
    [`!no|the|NUM|or|to|than|this|that one [@plural&!sports] ${ENDS_PHRASE}`, '$1:singular', 2],
  ]),
};

const demonstrativeNumber: Rule = {
  id: 'demonstrative-number',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `指示詞的單複數要和後面的名詞一致：「${original}」應改為「${fix}」。`,
    en: `A demonstrative must match its noun in number: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`[this] ADJ|NUM? @plural&!sports|kinds|types ${ENDS_PHRASE}`, 'these', 1.5],
    [`ADP [that] @plural&!sports $`, 'those', 1.5],
    [`[these] @uncountable ${ENDS_PHRASE}`, 'this'],
    [`[those] @uncountable ${ENDS_PHRASE}`, 'that'],
    ['^ [this] are', 'these'],
    ['[this] NOUN @plural&!sports .|,|!', 'these', 1],
    ['this|that [kinds|types] of @singular', '$1:singular'],
  ]),
};

const apostrophePlural: Rule = {
  id: 'apostrophe-plural',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `複數不加撇號，所有格才加：「${original}」應改為「${fix}」。`,
    en: `A possessive has an apostrophe and a plural has none: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      "many|two|three|several|few|these|those|are ADJ|other? [@singular 's] $|ADP|AUX|and|that|who",
      '$1:plural',
    ],
    ['[peoples] lives|opinions|minds|feelings|ideas|advice|life', "people's"],
  ]),
};

const ACCEPTED_PLURALS = createWordSet('vocabularies progresses researches mails breads weathers stuffs');

const uncountablePlural: Rule = {
  id: 'uncountable-plural',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${fix}」是不可數名詞，沒有「${original}」這種複數形。`,
    en: `“${fix}” is uncountable, so it has no plural “${original}”.`,
  }),
  find: checkEachToken((token) => {
    const word = token.text.toLowerCase();
    const singular = word.replace(/s$/, '');
    if (singular === word || token.tag === 'PROPN' || !UNCOUNTABLE_NOUNS.has(singular)) return null;
    return token.tag === 'VERB' && ACCEPTED_PLURALS.has(word) ? null : replaceToken(token, singular);
  }),
};

const muchOrMany: Rule = {
  id: 'much-or-many',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `many、few 接可數名詞，much、little 接不可數名詞：「${original}」應改為「${fix}」。`,
    en: `“many” and “few” go with countable nouns, “much” and “little” with uncountable ones: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`too|so|how [many] @uncountable|water|work|food|stress|pressure ${ENDS_PHRASE}`, 'much'],
    [`[many] @uncountable|water ${ENDS_PHRASE}`, 'a lot of'],
    [`[few] @uncountable|water ${ENDS_PHRASE}`, 'little'],
    [`!how|as|very|thank [much] ADJ&!more|better|less|ADV? @plural ${ENDS_PHRASE}`, 'many', 1.5],
    [`how [much] @plural do|did|does|are|have|were`, 'many'],
  ]),
};

const pluralModifier: Rule = {
  id: 'plural-modifier',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `放在名詞前面當修飾語的字不加 s：「${original}」應改為「${fix}」。`,
    en: `A word that modifies a noun takes no plural -s: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['[others] @plural', 'other', 0],
    ['each [others] !NOUN', 'other'],
    ['NUM [hundreds|thousands|millions] NOUN', '$1:singular'],
    ['a|an NUM -? [years] -? old NOUN', 'year'],
    ['many|the|some|all|of|young|other|most [peoples] !of|NOUN', 'people', -1],
    ['@possessive|some|many [favorites|extras] @plural', '$1:singular'],
    ['@possessive [owns] NOUN|ADJ', 'own'],
  ]),
};

const otherOrAnother: Rule = {
  id: 'other-or-another',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `another 接單數名詞，other 接複數名詞：「${original}」應改為「${fix}」。`,
    en: `“another” goes with a singular noun, and “other” with a plural: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`[another] ADJ&!few? ${COMMON_PLURALS} ${ENDS_PHRASE}`, 'other'],
    ['^ [other] reason|example|thing|way|problem|benefit is|why|that|i', 'another'],
    ['VERB|ADP [other] day|time|one|chance $', 'another', 2],
  ]),
};

const OWNED_NOUNS =
  'life|lives|name|house|home|birthday|car|room|opinion|opinions|feelings|mind|minds|advice|idea|ideas|behavior|attitude|character|future|job';

const missingPossessive: Rule = {
  id: 'missing-possessive',
  category: 'wordForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `表示「某人的」要用所有格：「${original}」應改為「${fix}」。`,
    en: `Show who something belongs to with a possessive: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      `ADP|other|~change|~affect|~save [people|children|someone|somebody|everyone] ${OWNED_NOUNS}&!home`,
      "$1+'s",
    ],
    [`someone|somebody [else|elses] ${OWNED_NOUNS}&!home`, "else's"],
    [
      `^|ADP|@finiteBe @possessive [mother|father|mom|dad|friend|sister|brother|grandma|teacher] ${OWNED_NOUNS}&!lives|minds|home`,
      "$1+'s",
    ],
    [`@possessive [mothers|fathers|moms|dads|grandmas] ${OWNED_NOUNS}`, "$1:singular+'s"],
    [`a|every|each [persons|students|childs|friends|teachers] ${OWNED_NOUNS}`, "$1:singular+'s"],
    ['in|of [todays|today] world|society', "today's"],
  ]),
};

export const NOUN_NUMBER_RULES = [
  otherOrAnother,
  missingPossessive,
  muchOrMany,
  apostrophePlural,
  pluralModifier,
  demonstrativeNumber,
  pluralAfterQuantifier,
  pluralInPhrase,
  singularAfterDeterminer,
];
export const UNCOUNTABLE_PLURAL_RULE = uncountablePlural;
