import type { Token } from '../../text/Token';
import { conjugatePast, conjugatePresent } from '../../text/inflection';
import { findNextNonAdverb, hasTag, hasVerbForm, isLemmaIn, isWord, isWordIn } from '../../text/tokenQueries';
import { createWordSet, STATIVE_VERBS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import { selectMostFluent } from '../fluency';
import { checkEachPredicate, replaceToken, type Finding, type Rule } from '../Rule';

const INFLECTED = 'VERB|AUX&@thirdPerson|@past|@participle|@gerund|are|am|were&!@base';

const baseAfterAuxiliary: Rule = {
  id: 'base-after-auxiliary',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面要接原形動詞：「${original}」應改為「${fix}」。`,
    en: `Use the base form after “${cue}”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@modal&AUX&!@clitic not? ADV? [VERB&@participle&!@base] $|by|in|to|for|at', '$1:base|be $1'],
    [`@modal&AUX&!@clitic not? ADV? [${INFLECTED}&!is|was|are]`, '$1:base'],
    ['PRON|NOUN will|would|must|should|may|might not? [is|are|am]', 'be'],
    [`~do not ADV? [${INFLECTED}&!@finiteBe]`, '$1:base'],
    [
      `^|@questionWord|NOUN do|does|did|@modal not? @subject ADV&!ever? [${INFLECTED}&!@finiteBe|@gerund]`,
      '$1:base',
    ],
    [`^|@questionWord do|does|did the|@possessive NOUN [VERB&@thirdPerson|@past&!@base]`, '$1:base'],
    ['@subject did [VERB&@past&!@base|@participle]', '$1:base'],
    [
      '!all|everything|what|best|as|whatever|anything PRON|NOUN|PROPN @modal&AUX not? [to] VERB|AUX&@base',
      '',
    ],
    ['had better not? [to] @base', ''],
    ["let 's [VERB&@gerund|@past&!@base]", '$1:base'],
    ['^|@questionWord does|did DET|@possessive? NOUN|PROPN [has|had|makes|helps|means|needs]', '$1:base'],
    ['@modal&AUX not? VERB&@base and [VERB&@gerund|@thirdPerson] DET|NOUN|PRON', '$1:base', 0],
  ]),
};

const participleAfterHave: Rule = {
  id: 'participle-after-have',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `完成式是「have + 過去分詞」：「${original}」應改為「${fix}」。`,
    en: `A perfect tense is “have” and a past participle: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['have|has|had not? ADV? [VERB&@past&!@participle|got]', '$1:participle'],
    [
      'have|has|had not? never|ever|already|just|always|recently [VERB|AUX&@base&!@participle]',
      '$1:participle',
    ],
    ['have|has|had not [VERB|AUX&@base&!@participle]', '$1:participle'],
    ['would|could|should|must|might not? have [VERB|AUX&@base&!@participle] DET|PRON|ADP', '$1:participle'],
    [
      '@subject|NOUN|@modal have|has|had [VERB|AUX&@base&!@participle|work|help|love|time|hope|practice|experience|stress|control]',
      '$1:participle|to $1',
      2,
    ],
    [
      '@subject|NOUN has [VERB&@base&!@participle|work|help|love|time|hope|practice|experience|stress|control] all? the|my|his|her|our|their|your !next|same|whole|following|day|time',
      '$1:participle',
    ],
    ['^ have|has @subject ever|already? [VERB|AUX&@base|@past&!@participle|got]', '$1:participle'],
    ['@modal not? [of] @participle&VERB|AUX', 'have'],
  ]),
};

const participleAsPast: Rule = {
  id: 'participle-as-past',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `過去分詞「${original}」不能單獨當動詞，應改為「${fix}」。`,
    en: `The participle “${original}” cannot be the verb on its own. Use “${fix}”.`,
  }),
  find: checkPhrases([
    ['!~have|~be|not i|we|they [been]', 'have been'],
    ['!~have|~be|not he|she [been]', 'has been'],
    ['!~have|~be|not i|we|they [] never|always|already been|done|seen|gone', 'have'],
    ['!~have|~be|not @nominative ADV? [@participle&VERB&!@past|@base|born]', '$1:past'],
  ]),
};

/** Base forms that are adjectives or nouns after "be" too. */
const PREDICATIVE_WORDS = createWordSet(`
  like open close clean free clear complete correct present separate warm cool dry empty slow calm quiet
  back last mean key welcome content fit long right wrong perfect fun love work home time part done select
  spot bound erect own further lower better round double sound`);

function listBeCorrections(be: Token, verb: Token, activeForm: string): Finding[] {
  const { gerund = '', participle = '' } = verb.verb ?? {};
  const hasObject = hasTag(verb.next, 'DET', 'PRON', 'NOUN');
  return [
    ...(be.next === verb ? [{ first: be, last: verb, replacement: activeForm, cue: be.word }] : []),
    ...(isWord(be.next, 'not') && isLemmaIn(verb, STATIVE_VERBS)
      ? [replaceToken(be, isWord(be, 'is') ? 'does' : isWord(be, 'was', 'were') ? 'did' : 'do', be.word)]
      : []),
    ...(isLemmaIn(verb, STATIVE_VERBS) && verb.lemma !== 'look' ? [] : [replaceToken(verb, gerund, be.word)]),
    ...(hasObject || verb.lemma === 'agree' ? [] : [replaceToken(verb, participle, be.word)]),
  ];
}

const beWithBareVerb: Rule = {
  id: 'be-with-bare-verb',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `be 動詞「${cue}」後面不能直接接一般動詞：「${original}」應改為「${fix}」。`,
    en: `“${cue}” cannot be followed by a plain verb: “${fix}”, not “${original}”.`,
  }),
  find: checkEachPredicate(({ verb: be, subject }, sentence, model) => {
    const verb = findNextNonAdverb(be);
    if (
      be.lemma !== 'be' ||
      !subject ||
      !verb?.verb ||
      verb.lemma === 'be' ||
      isWordIn(verb, PREDICATIVE_WORDS)
    )
      return null;
    const isBare =
      (hasVerbForm(verb, 'base') || hasVerbForm(verb, 'thirdPerson')) &&
      !hasVerbForm(verb, 'past') &&
      !isWord(verb, 'run', 'overcome');
    if (verb.word === 'live' && subject.head.tag !== 'PRON') return null;
    const isMostlyVerb =
      model.lexicon.getTagShare(verb.word, 'VERB') > (verb.tag === 'VERB' ? 0.4 : 0.8) || verb.tag === 'AUX';
    // "All I do is study" is correct.
    const isCleft = sentence.words.slice(0, be.index).some((word) => /^(all|what|thing|do)$/.test(word));
    if (!isBare || !isMostlyVerb || isCleft || isWord(subject.head, 'there')) return null;
    const conjugate = isWord(be, 'was', 'were') ? conjugatePast : conjugatePresent;
    const activeForm = conjugate(
      verb.verb,
      hasVerbForm(be, 'thirdPerson') || be.word === "'s" ? 'singular' : 'plural',
    );
    const infinitive =
      subject.head.tag === 'NOUN' && hasVerbForm(verb, 'base')
        ? [replaceToken(verb, `to ${verb.word}`, be.word)]
        : [];
    return selectMostFluent([...listBeCorrections(be, verb, activeForm), ...infinitive], sentence, model, 0);
  }),
};

const participleAfterBe: Rule = {
  id: 'participle-after-be',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面要接分詞：「${original}」應改為「${fix}」。`,
    en: `Use a participle after “${cue}”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      'be|been|being ADV? [VERB&@base&!@participle|like|open|close|clean|free|clear|complete]',
      '$1:participle|$1:gerund',
      2,
    ],
    [
      '~be not? ADV? [broke|stole|wrote|took|gave|chose|ate|spoke|drove|forgot|threw|knew|saw] by|in|to|for|from|at|on',
      '$1:participle',
      1,
    ],
    ['~be not? [suppose|allow|use] to @base', '$1:participle'],
    ['~be not? ADV? [base] on', 'based'],
    ['~get [use] to', 'used'],
    [
      '~get [marry|confuse|tire|bore|excite|scare|stress|distract|involve|frustrate|injure] !NOUN',
      '$1:participle',
    ],
    [
      '~feel|~get ADV|so? [motivate|bully|depress|relax|overwhelm|isolate|infect|vaccinate|disappoint|annoy] $|and|in|by|when|because|with',
      '$1:participle',
    ],
    ['~be not? ADV? [focus] on', 'focused', 1],
    [
      '~be not? ADV|so? [stress|worry|concern|surprise|shock|amaze|impress|scare] about|by|at|of|out',
      '$1:participle',
    ],
    ['@nominative [use] to @plain&VERB|be|have', 'used'],
    [
      'should|must|can|will|could not? be [change|use|finish|solve|allow|require|improve|control|replace|reduce|help] $|soon|by|in|to|because|and',
      '$1:participle',
      0,
    ],
  ]),
};

const intransitivePassive: Rule = {
  id: 'intransitive-passive',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個動詞是不及物動詞，沒有被動式：「${original}」應改為「${fix}」。`,
    en: `This verb takes no object, so it has no passive: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      '[was|were|is|are happened|occurred|died|disappeared|appeared|existed|arrived|belonged|consisted]',
      '$2',
    ],
    ['[was|were went|came|became|fell|ran|rose]', '$2'],
    ['@modal [be happened|occurred|disappeared|appeared|existed|happen]', '$2:base'],
    ['have|has|had [been happened|occurred|died|disappeared]', '$2'],
  ]),
};

const missingDo: Rule = {
  id: 'missing-do',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `一般動詞的否定句和疑問句需要助動詞 do：「${original}」應改為「${fix}」。`,
    en: `Negatives and questions need the auxiliary “do”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['!AUX|not i|you|we|they [not|no] VERB|have&@base', "don't"],
    ['!AUX|not he|she [not|no] VERB|have&@base', "doesn't"],
    ['^ where|why|what|how [] i|you|we|they VERB&@base !,|AUX|?* ?', 'do'],
    ['^ where|why|what|how [he|she VERB&@thirdPerson] !,|AUX|?* ?', 'does $1 $2:base'],
    ['^ where|why|what|how|when [@subject VERB&@past&!@base] !,|AUX|VERB|?* ?', 'did $1 $2:base'],
    ['^ [are] you like|have|want|know|agree|need|think|believe !@possessive|me|him|her|that|this', 'do'],
    ['^ [how to] VERB&@base !,|AUX|?* ?', 'how do you'],
    ['^|@questionWord [do|did] you @gerund&VERB', 'are'],
    ['^ what kind|kinds|type|types of NOUN [] you like|want|have|prefer|watch|recommend', 'do'],
    ['^ how many|much|often|long NOUN? [] you|they|we VERB|have&@base !,|AUX|?* ?', 'do'],
    ['@plural [not] VERB|have&@plain DET|PRON|to|NOUN', "don't", 2],
  ]),
};

export const AUXILIARY_RULES = [
  intransitivePassive,
  baseAfterAuxiliary,
  participleAfterHave,
  participleAfterBe,
  participleAsPast,
  beWithBareVerb,
  missingDo,
];
