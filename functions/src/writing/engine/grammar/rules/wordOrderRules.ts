import { checkPhrases } from '../checkPhrases';
import type { Rule } from '../Rule';

const veryWithVerb: Rule = {
  id: 'very-with-verb',
  category: 'wordChoice',
  explain: ({ original, fix }) => ({
    'zh-TW': `very 不能修飾動詞。「很喜歡」這類說法要用 really：「${original}」應改為「${fix}」。`,
    en: `“very” cannot modify a verb: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      '@subject|NOUN|PROPN|not|also [very] like|likes|liked|love|loves|enjoy|enjoys|enjoyed|want|wants|wanted|miss|misses|missed|hate|hates|hope|need|agree|appreciate|thank',
      'really',
    ],
    ['@nominative [very] loved|hated', 'really'],
    ['i|we|they|you [am|are very like|love|enjoy|want|miss] !@possessive', 'really $3'],
  ]),
};

const indirectQuestion: Rule = {
  id: 'indirect-question',
  category: 'wordOrder',
  explain: ({ original, fix }) => ({
    'zh-TW': `間接問句要用「主詞 + 動詞」的順序：「${original}」應改為「${fix}」。`,
    en: `An indirect question keeps the subject before the verb: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      '~know|~wonder|~tell|~ask|~understand|~remember|sure @object? what|where|when|why|how|who [@modal|@finiteBe&!@clitic i|you|he|she|we|they]',
      '$2 $1',
    ],
    [
      '~know|~wonder|~tell|~ask|~understand|~remember|sure @object? what|where|when|why|how|who [is it|this|that] $',
      '$2 $1',
    ],
    [
      '~know|~wonder|~tell|~ask|~understand|~remember|sure @object? what|where|when|why|how [do i|you|we|they] VERB',
      '$2',
    ],
    [
      '~know|~wonder|~tell|~ask|~understand|~remember|sure @object? what|where|when|why|how [does he|she|it VERB]',
      '$2 $3:thirdPerson',
    ],
    [
      '~know|~wonder|~tell|~ask|~understand|~remember|sure @object? what|where|when|why|how [did @subject VERB]',
      '$2 $3:past',
    ],
    ['~know|~wonder|~tell|~ask @object? where [is|are the|@possessive NOUN NOUN?] $', '$2 $3 $4 $1'],
    ['~know|~wonder|~tell|~ask @object? what [is|are @possessive NOUN] $', '$2 $3 $1'],
    ['~think [is it] ADJ', 'it is'],
  ]),
};

const directQuestion: Rule = {
  id: 'direct-question',
  category: 'wordOrder',
  explain: ({ original, fix }) => ({
    'zh-TW': `疑問句的助動詞或 be 動詞要放在主詞前面：「${original}」應改為「${fix}」。`,
    en: `In a question the auxiliary comes before the subject: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      '^|but|and|so what|where|why|how else? [@subject @modal|@finiteBe&!@clitic] !not|,|AUX|? !,|AUX|?* ?',
      '$2 $1',
    ],
  ]),
};

const modifierOrder: Rule = {
  id: 'modifier-order',
  category: 'wordOrder',
  explain: ({ original, fix }) => ({
    'zh-TW': `修飾語的位置和中文不同：「${original}」應改為「${fix}」。`,
    en: `The modifier is in the wrong position: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@subject [always|never|usually|often am|is|are] ADJ|@gerund', '$2 $1'],
    ['@subject [always|never|also can|will] VERB', '$2 $1', 1],
    ['@subject [VERB&@base|@thirdPerson&!~be|~have|~do always|never|usually] !AUX', '$2 $1', 1],
    ['~be not? [enough ADJ] to|for|$', '$2 $1'],
    ['VERB [ADJ something|anything|nothing] $|to|ADP', '$2 $1', 3],
    ['^ [i and @possessive NOUN] VERB|AUX', '$3 $4 and I'],
    ['~turn|~pick|~put|~take|~wake|~give [on|off|up it|them|me|him] $|and|at', '$2 $1', 2],
    ['[so a|an] ADJ NOUN', 'such $2', 0],
    ['[a|an so] ADJ NOUN', 'such a/an'],
    ['for|in [so] long time', 'such a'],
    ['@subject [never|always|already have|has] @participle&!@base', '$2 $1', 1],
    ['~like|~love|~enjoy [very|so much NOUN|PROPN] .|!', '$3 $1 $2'],
    ['@subject [yesterday|today VERB] $', '$2 $1'],
    ['^|because|but|and|that [always|never i|we|you|they|he|she] VERB&!@gerund', '$2 $1'],
    ['@nominative [VERB&!~be|~have|~do also] DET|@possessive|to', '$2 $1', 2],
    ['@subject [never|always will|can|would] VERB|be', '$2 $1', 1],
    ['~have [NOUN enough] $', '$2 $1', 3],
    ['DET [NOUN very ADJ] $', '$2 $3 $1', 3],
    ['@possessive [movie|food|book|song|subject|sport|color favorite]', '$2 $1'],
  ]),
};

export const WORD_ORDER_RULES = [veryWithVerb, indirectQuestion, directQuestion, modifierOrder];
