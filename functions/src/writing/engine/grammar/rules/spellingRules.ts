import { IRREGULAR_VERBS } from '../../text/irregularVerbs';
import { capitalize } from '../../text/letterCase';
import { listBaseCandidates } from '../../text/Morphology';
import { findPreviousNonAdverb } from '../../text/tokenQueries';
import { selectMostFluent } from '../fluency';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

const IRREGULAR_PLURALS = new Map(
  Object.entries({
    childs: 'children',
    childrens: 'children',
    womans: 'women',
    womens: 'women',
    mens: 'men',
    tooths: 'teeth',
    foots: 'feet',
    mouses: 'mice',
    sheeps: 'sheep',
    lifes: 'lives',
    knifes: 'knives',
    wifes: 'wives',
    leafs: 'leaves',
    ourself: 'ourselves',
    themself: 'themselves',
    theirselves: 'themselves',
  }),
);

const irregularForm: Rule = {
  id: 'irregular-form',
  category: 'wordForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個字是不規則變化：「${original}」應改為「${fix}」。`,
    en: `This word is irregular: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((token, _sentence, { speller }) => {
    const word = token.text.toLowerCase();
    const plural = IRREGULAR_PLURALS.get(word);
    if (plural && token.tag !== 'PROPN') return replaceToken(token, plural);
    if (!word.endsWith('ed') || token.tag === 'PROPN' || speller.isKnown(word)) return null;
    const forms = listBaseCandidates(word)
      .map((base) => IRREGULAR_VERBS.get(base))
      .find(Boolean);
    const followsAuxiliary = /^(be|have)$/.test(findPreviousNonAdverb(token)?.lemma ?? '');
    return forms ? replaceToken(token, followsAuxiliary ? forms.participle : forms.past) : null;
  }),
};

const misspelling: Rule = {
  id: 'misspelling',
  category: 'spelling',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${original}」拼錯了，應該是「${fix}」。`,
    en: `“${original}” is misspelled. Write “${fix}”.`,
  }),
  find: checkEachToken((token, _sentence, { lexicon }) => {
    const isName = lexicon.getTagShare(token.word, 'PROPN') > 0.95;
    return token.isRespelled ? replaceToken(token, isName ? capitalize(token.word) : token.word) : null;
  }),
};

export const MISSING_APOSTROPHE_RULE: Rule = {
  id: 'missing-apostrophe',
  category: 'spelling',
  explain: ({ original, fix }) => ({
    'zh-TW': `縮寫要加撇號：「${original}」應寫成「${fix}」。`,
    en: `A contraction needs an apostrophe: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((clitic) => {
    const stem = clitic.previous;
    if (!clitic.isClitic || !stem || /'|not/i.test(clitic.text) || clitic.text === clitic.text.toUpperCase())
      return null;
    const replacement =
      (stem.word === 'i' ? 'I' : stem.text) + (clitic.word === 'not' ? "n't" : `'${clitic.text}`);
    return { first: stem, last: clitic, replacement, cue: '' };
  }),
};

const MIN_JOINED_COUNT = 20;
const MIN_JOINED_LENGTH = 5;
const MIN_JOINED_RATIO = 6;
const MIN_JOINED_GAIN = 5;

const splitWord: Rule = {
  id: 'split-word',
  category: 'spelling',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${fix}」是一個字，不能分開寫成「${original}」。`,
    en: `“${fix}” is one word, not “${original}”.`,
  }),
  find: checkEachToken((first, sentence, model) => {
    const last = first.next;
    if (first.kind !== 'word' || first.isClitic || !last || last.isClitic || last.next?.isClitic) return null;
    if (first.word === 'per') return null;
    const joined = first.text.toLowerCase() + last.text;
    const joinedCount = model.lexicon.getCount(joined);
    const pairCount = model.languageModel.getCount(first.word, last.word);
    if (
      joinedCount < Math.max(MIN_JOINED_COUNT, pairCount * MIN_JOINED_RATIO) ||
      joined.length < MIN_JOINED_LENGTH
    )
      return null;
    return selectMostFluent(
      [{ first, last, replacement: joined, cue: '' }],
      sentence,
      model,
      MIN_JOINED_GAIN,
    );
  }),
};

export const SPELLING_RULES = [irregularForm, splitWord, misspelling];
