import { capitalize, isCapitalized } from '../../text/letterCase';
import { isWord, isWordIn } from '../../text/tokenQueries';
import { createWordSet, MONTHS, WEEKDAYS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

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

const spaceBeforePunctuation: Rule = {
  id: 'space-before-punctuation',
  category: 'punctuation',
  explain: ({ cue }) => ({
    'zh-TW': `標點要緊接在「${cue}」後面，空格留在標點之後。`,
    en: `The punctuation follows “${cue}” directly, and the space comes after it.`,
  }),
  find: checkEachToken((mark, sentence) => {
    const { previous } = mark;
    if (!isWord(mark, ',', '.', '!', '?', ';') || previous?.kind !== 'word' || previous.end === mark.start)
      return null;
    const following = mark.next ?? sentence.next?.tokens[0];
    const isAttached = following?.start === mark.end;
    // ".5" and ".com" begin with their period.
    if (previous.isClitic || (isAttached && mark.word === '.' && !isCapitalized(following.text))) return null;
    const space = isAttached && following.kind === 'word' ? ' ' : '';
    return {
      first: previous,
      last: mark,
      replacement: previous.text + mark.text + space,
      cue: previous.text,
    };
  }),
};

const CLAUSE_START = '@subject|there|the|my|some|many|people|students|if|when';

const introductoryComma: Rule = {
  id: 'introductory-comma',
  category: 'punctuation',
  explain: ({ original, fix }) => ({
    'zh-TW': `句首的轉折語後面要加逗號：「${original}」應寫成「${fix}」。`,
    en: `A linking phrase at the start of a sentence takes a comma: “${fix}”, not “${original}”.`,
  }),
  // A lone sentence is a chat message or a transcript, where the comma is optional.
  find: (sentence, model) =>
    sentence.previous || sentence.next ? findOpeningsWithoutComma(sentence, model) : [],
};

const findOpeningsWithoutComma = checkPhrases([
  [
    `@edge [however|moreover|furthermore|nevertheless|firstly|secondly|thirdly|lastly|additionally] ${CLAUSE_START}`,
    '$1+,',
  ],
  [`@edge for [example|instance] ${CLAUSE_START}`, '$1+,'],
  [`@edge in [conclusion|addition|summary] ${CLAUSE_START}`, '$1+,'],
  [`@edge first of [all] ${CLAUSE_START}`, '$1+,'],
  [`@edge on the other [hand] ${CLAUSE_START}`, '$1+,'],
  [`@edge as a [result] ${CLAUSE_START}`, '$1+,'],
]);

export const PUNCTUATION_RULES = [
  capitalLetter,
  chinesePunctuation,
  spaceBeforePunctuation,
  missingSpace,
  introductoryComma,
];
