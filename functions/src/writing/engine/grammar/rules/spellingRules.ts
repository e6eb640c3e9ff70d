import { IRREGULAR_VERBS } from '../../text/irregularVerbs';
import { capitalize, isCapitalized } from '../../text/letterCase';
import { listBaseCandidates } from '../../text/Morphology';
import { findPreviousNonAdverb, isWord, isWordIn } from '../../text/tokenQueries';
import { createWordSet, MONTHS, WEEKDAYS } from '../../text/wordClasses';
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

const missingApostrophe: Rule = {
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

const PROPER_WORDS = createWordSet(`
  i english chinese japanese korean taiwanese american french spanish german taiwan taipei japan korea
  america canada europe asia christmas ${[...WEEKDAYS, ...MONTHS].join(' ')}`);

const capitalLetter: Rule = {
  id: 'capital-letter',
  category: 'punctuation',
  explain: ({ original, fix }) => ({
    'zh-TW': `句首、專有名詞和 I 的第一個字母要大寫：「${original}」應寫成「${fix}」。`,
    en: `A sentence, a name and “I” begin with a capital: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((token, { previous, tokens }) => {
    if (token.kind !== 'word' || isCapitalized(token.text) || token.text !== token.text.toLowerCase())
      return null;
    const isProper =
      isWordIn(token, PROPER_WORDS) &&
      !isWord(token, 'may', 'march', 'august') &&
      !isWord(token.next, 'fries');
    const previousEnd = previous?.tokens.at(-1);
    const followsSentence = isWord(previousEnd, '.', '?', '!') && previousEnd?.end !== token.start;
    // A lone fragment with no final punctuation, such as a search phrase, needs no capital.
    const opensSentence =
      token.index === 0 && (previous ? followsSentence : isWord(tokens.at(-1), '.', '?', '!'));
    return isProper || opensSentence ? replaceToken(token, capitalize(token.text)) : null;
  }),
};

const chinesePunctuation: Rule = {
  id: 'full-width-punctuation',
  category: 'punctuation',
  explain: ({ original, fix }) => ({
    'zh-TW': `英文要用半形標點：「${original}」應改為「${fix.trim()}」。`,
    en: `English uses half-width punctuation: “${fix.trim()}”, not “${original}”.`,
  }),
  find: checkEachToken((token, sentence) => {
    if (!token.isFullWidth || !/^[,.!?;:]$/.test(token.text) || token.previous?.kind !== 'word') return null;
    const following = token.next ?? sentence.next?.tokens[0];
    return replaceToken(token, following?.start === token.end ? `${token.text} ` : token.text);
  }),
};

const missingSpace: Rule = {
  id: 'missing-space',
  category: 'punctuation',
  explain: ({ original, cue }) => ({
    'zh-TW': `標點「${original}」和後面的「${cue}」之間要空一格。`,
    en: `Put a space between “${original}” and “${cue}”.`,
  }),
  find: checkEachToken((token, sentence) => {
    const following = token.next ?? sentence.next?.tokens[0];
    if (
      !isWord(token, ',', '.', '!', '?', ';') ||
      following?.kind !== 'word' ||
      following.start !== token.end
    )
      return null;
    if (token.isFullWidth) return null;
    // "example.com" is one name.
    return token.word === '.' && !isCapitalized(following.text)
      ? null
      : replaceToken(token, `${token.text} `, following.text);
  }),
};

export const SPELLING_RULES = [irregularForm, misspelling, missingApostrophe];
export const PUNCTUATION_RULES = [capitalLetter, chinesePunctuation, missingSpace];
