import { checkPhrases } from '../checkPhrases';
import type { Rule } from '../Rule';

const unrealCondition: Rule = {
  id: 'unreal-condition',
  category: 'tense',
  explain: ({ original, fix }) => ({
    'zh-TW': `與事實相反的假設或願望要用過去式：「${original}」應改為「${fix}」。`,
    en: `An unreal condition or a wish takes a past form: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['i wish that? i|we|he|she|they [can]', 'could'],
    ['i wish that? i|he|she|it [am|is]', 'were'],
    ['i wish that? i|we [have] DET|more', 'had'],
    ['if i [am] you ,', 'were'],
    ['if it [is|are] not for !,|would* ,? !,|would* would', 'were'],
    ['^ if @subject were|had !,|@participle* , i|we [will]', 'would'],
  ]),
};

const reportedSpeech: Rule = {
  id: 'reported-speech',
  category: 'tense',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」是過去的想法，後面的子句也要用過去式：「${original}」應改為「${fix}」。`,
    en: `After the past “${cue}”, the clause moves into the past too: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@nominative thought|hoped|wished that? @subject [will]', 'would'],
    ['@nominative thought|hoped that? @subject [can]', 'could'],
    ['@nominative thought that? @subject [am|is]', 'was'],
  ]),
};

const perfectForm: Rule = {
  id: 'perfect-form',
  category: 'tense',
  explain: ({ original, fix }) => ({
    'zh-TW': `表示經驗或持續到現在的動作要用完成式：「${original}」應改為「${fix}」。`,
    en: `An experience, or an action that lasts until now, takes the perfect: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['^ i|we|you|they [have ever @participle] !AUX*  .', 'have $3'],
    ['^ [do|did] you ever been|@participle&!@base', 'have'],
    ['^ [are] you ever been', 'have'],
    ['i|we [] VERB&@past&!@base a lot since then|@year|last', 'have'],
    ['NOUN [] changed ADV|a|lot* since then|@year|last|the', 'has|have'],
    [
      'i|we [am|are] learning|studying|living|working|waiting !$|for* for NUM|many|several years|months',
      'have been',
    ],
    ['this is the first time i [VERB&@base&!@participle]', 'have $1:participle'],
  ]),
};

export const CONDITIONAL_RULES = [unrealCondition, reportedSpeech, perfectForm];
