import type { Finding, Rule } from '../grammar/Rule';
import { insertAfter, insertBefore } from '../grammar/Rule';
import type { Token } from '../text/Token';
import { getInlineText } from '../text/tokenQueries';
import type { Difference } from './alignSentences';

type DifferenceRule = Omit<Rule, 'find'>;

const describeChangeZh = (original: string, fix: string) =>
  fix ? `「${original}」應改為「${fix}」。` : `請刪掉「${original}」。`;
const describeChangeEn = (original: string, fix: string) =>
  fix ? `Change “${original}” to “${fix}”.` : `Remove “${original}”.`;

function defineRule(
  id: string,
  category: Rule['category'],
  causeZh: string,
  causeEn: string,
): DifferenceRule {
  return {
    id,
    category,
    explain: ({ original, fix }) => ({
      'zh-TW': `${causeZh}：${describeChangeZh(original, fix)}`,
      en: `${causeEn}. ${describeChangeEn(original, fix)}`,
    }),
  };
}

/** The ways in which a translation can differ wrongly from its references. */
export const DIFFERENCE_RULES = {
  negation: defineRule(
    'translation-negation',
    'meaning',
    '肯定和否定與中文相反',
    'This says the opposite of the Chinese',
  ),
  tense: defineRule(
    'translation-tense',
    'tense',
    '時態和中文的時間不一致',
    'The tense does not match the time in the Chinese',
  ),
  wrongWord: defineRule(
    'translation-wrong-word',
    'meaning',
    '意思和中文不同',
    'This does not mean what the Chinese says',
  ),
  omission: defineRule(
    'translation-omission',
    'meaning',
    '漏譯了中文的一部分',
    'Part of the Chinese is missing',
  ),
  addition: defineRule('translation-addition', 'meaning', '中文裡沒有這個意思', 'This is not in the Chinese'),
  untranslated: defineRule(
    'translation-untranslated',
    'meaning',
    '這部分還沒有翻成英文',
    'This part is not in English yet',
  ),
  wordOrder: defineRule(
    'translation-word-order',
    'wordOrder',
    '英文的語序不對',
    'The words are in the wrong order',
  ),
  rewording: defineRule(
    'translation-rewording',
    'sentenceStructure',
    '配合其他修改調整句型',
    'The sentence changes here to fit the other corrections',
  ),
  agreement: defineRule(
    'translation-agreement',
    'agreement',
    '動詞要和主詞的人稱、單複數一致',
    'The verb must agree with its subject',
  ),
  verbForm: defineRule(
    'translation-verb-form',
    'verbForm',
    '動詞的形式不對',
    'The verb needs another form here',
  ),
  plural: defineRule('translation-plural', 'nounNumber', '這個名詞要用複數', 'This noun needs to be plural'),
  article: defineRule(
    'translation-article',
    'article',
    '單數的可數名詞前面要加冠詞',
    'A singular countable noun needs an article',
  ),
  usage: defineRule(
    'translation-usage',
    'wordChoice',
    '意思對了，但英文不這樣說',
    'The meaning is right, but English does not put it this way',
  ),
};

export type DifferenceKind = keyof typeof DIFFERENCE_RULES;

/** Spells out reference tokens. A contraction is kept only when both of its halves are there. */
function spellTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => {
      const isWhole = token.isClitic ? index > 0 : !token.next?.isClitic || index < tokens.length - 1;
      if (isWhole) return (token.isClitic ? '' : ' ') + getInlineText(token);
      return ` ${token.word === "'s" && token.tag === 'AUX' ? 'is' : token.word === 'i' ? 'I' : token.word}`;
    })
    .join('')
    .trim();
}

/** The edit that turns the learner's side of `difference` into the reference's. */
export function createDifferenceFinding({ removed, added, before, after }: Difference): Finding | null {
  const [first, last] = [removed[0], removed.at(-1)];
  const replacement = spellTokens(added);
  if (first && last) return { first, last, replacement, cue: '' };
  if (before && (!after || added[0]?.isClitic)) {
    return added[0]?.word === "'s"
      ? {
          first: before,
          last: before,
          replacement: before.text + added.map(getInlineText).join(' '),
          cue: '',
        }
      : insertAfter(before, replacement);
  }
  return after ? insertBefore(after, replacement) : null;
}
