import { checkPhrases } from '../checkPhrases';
import type { Rule } from '../Rule';

/** Verbs that learners put after "be" although they are not adjectives. */
const STATE_VERBS = 'like|want|know|have|need|understand|think|believe|agree';
const ADJECTIVES = 'happy|sad|hungry|tired|ready|busy|sure|interested|afraid|able|easy|necessary|important';
const ENDS_PREDICATE = '$|ADP|to|because|and|when';

const wrongAuxiliary: Rule = {
  id: 'wrong-auxiliary',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `形容詞搭配 be 動詞，一般動詞搭配 do：「${original}」應改為「${fix}」。`,
    en: `An adjective goes with “be”, and a verb with “do”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`i [am] not ${STATE_VERBS}&!like`, 'do'],
    [`we|they|you [are] not ${STATE_VERBS}&!like`, 'do'],
    [`he|she [is] not ${STATE_VERBS}&!like`, 'does'],
    ['i [am] not like it|to', 'do'],
    [`i [do] not very? ${ADJECTIVES} ${ENDS_PREDICATE}`, 'am'],
    [`we|they|you [do] not very? ${ADJECTIVES} ${ENDS_PREDICATE}`, 'are'],
    [`he|she|it [does] not very? ${ADJECTIVES} ${ENDS_PREDICATE}`, 'is'],
    [`^ [do] you ${ADJECTIVES}`, 'are'],
    ['i|we|you|they [have not&!@clitic] a|an|any|enough|much NOUN|ADJ', "don't have"],
    ['^ where [are] you come from', 'do'],
    ['^ what [means|mean this|that|it] ?', 'does $2 mean'],
    ['^ what [means|mean this|that|the NOUN] ?', 'does $2 $3 mean'],
    ['i [am] born in|on|and', 'was'],
    ['@subject [have|has] afraid|hungry|thirsty|lucky $|of|to', 'am|is|are'],
    ['^ [are] you ever? heard|seen|watched|tried', 'have'],
  ]),
};

const extraVerb: Rule = {
  id: 'extra-verb',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `這裡多了一個動詞：${fix ? `「${original}」應改為「${fix}」` : `請刪掉「${original}」`}。`,
    en: `There is one verb too many here: ${fix ? `“${fix}”, not “${original}”` : `remove “${original}”`}.`,
  }),
  find: checkPhrases([
    ['@subject [@finiteBe] can|will|should|must|would|could VERB|be|not', ''],
    ['i|we|you|they [am|are come] from', 'come'],
    ['he|she|it [is come] from', 'comes'],
    ['i|we have [been] visited|seen|lived|studied|learned|finished|bought DET|PROPN|NOUN', ''],
    ['@nominative [was|were] VERB&@past&!@participle|@base', ''],

    ['@subject [@clitic&am|are] have|has|do|did|was DET|not|NOUN|to', ''],
    ['@subject [@finiteBe] should|must|can to', ''],
    ['@modal&AUX [do] not VERB|have|be', ''],
    [
      '@modal&AUX not? [be] keep|have|make|get|go|become|help|need|want|take|give|feel|know|learn|do DET|NOUN|PRON|ADJ|to|@gerund',
      '',
    ],
    ["it|that|this 's [is|was]", ''],
    ['i am [am|was]', ''],
    ['@subject [@finiteBe] do|does|did not VERB|have', ''],
    ['it [is] depends|seems|looks|sounds|means|makes|helps|takes|has', ''],
    [
      '@subject [am|are|is] really|also|just|still love|like|want|need|enjoy|think|hope|miss|know DET|to|it|@possessive|@gerund|that',
      '',
    ],
  ]),
};

const missingVerb: Rule = {
  id: 'missing-verb',
  category: 'sentenceStructure',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個子句少了動詞：「${original}」應改為「${fix}」。`,
    en: `This clause needs a verb: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@modal&AUX not? [] back $|soon|later|tomorrow|at', 'be'],
    ['@modal&AUX|@nominative not? [] back home|to', 'go'],
    ['~want|~need|~have|going to [] back home|to', 'go'],
    ['@modal&AUX not? [] able|afraid|late to|of|for', 'be'],

    ['^|because|but|so i [] at|in home|school|the !AUX|VERB|,* .', 'am'],
    ['^|because|but|so he|she|it [] at|in|from|about the|my|PROPN|home !AUX|VERB|,* .', 'is'],
    ['^|but|and|because that|this [] not a|an|the|good|true|easy', 'is'],
    ['^|but|and|because that|this [] why|how|what @subject', 'is'],
    ['^ my name|hobby|dream [] PROPN|@gerund !AUX|VERB* .', 'is'],
    ['^|but|and|because|~think it [] because|like|about @subject|a|the', 'is'],
    ['^|but|and|because there [] no|a|an NOUN|ADJ !AUX|VERB* .', 'is'],
  ]),
};

const verbAfterLinkingBe: Rule = {
  id: 'verb-as-complement',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個位置的動詞要用 to V 或 V-ing：「${original}」應改為「${fix}」。`,
    en: `A verb in this position needs “to” or -ing: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['@possessive ADJ? hobby|hobbies is|are [@plain&!like]', '$1:gerund'],
    ['@possessive|the ADJ? dream|goal|plan|job|wish|purpose is [] @plain&VERB|AUX&!like|come', 'to'],
    ['it ~take @object? DET|NUM|ADJ* @time [] @plain&VERB', 'to'],
    [
      '~go|~come there|here|out|outside [] buy|see|eat|play|study|visit|meet|watch DET|NOUN|@possessive',
      'to',
    ],
    ['~go to the|@possessive? NOUN [] buy|see|eat|visit|meet|borrow DET|NOUN|@possessive', 'to'],
    ['have|has|had been [@plain&VERB] NOUN|PROPN|DET|@possessive|hard', '$1:gerund'],
    ['~like|~love|~enjoy @gerund NOUN|ADP|DET* , [@plain&!like] NOUN|ADP|DET|PROPN* ,|and', '$1:gerund'],
    ['how|what about [@plain&VERB]', '$1:gerund'],
    ['@subject|not ~miss [to @plain]', '$2:gerund'],
    ['~be thinking [to @plain]', 'of $2:gerund'],
    ['@nominative used to [@gerund&VERB]', '$1:base'],
  ]),
};

const extraTo: Rule = {
  id: 'extra-to',
  category: 'verbForm',
  explain: ({ original, cue }) => ({
    'zh-TW': `「${cue}」後面直接接動詞，請刪掉「${original}」。`,
    en: `The verb follows “${cue}” directly. Remove “${original}”.`,
  }),
  find: checkPhrases([
    ['^ please [to] @plain&VERB', ''],
    ['^ why not [to] @plain', ''],
    ['would rather [to] @plain', ''],
  ]),
};

const missingPronoun: Rule = {
  id: 'missing-pronoun',
  category: 'pronoun',
  explain: ({ original, fix }) => ({
    'zh-TW': `中文可以省略主詞或受詞，英文不行：「${original}」應改為「${fix}」。`,
    en: `English cannot leave out this subject or object: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['^|and|but|so i ADV? hope|think|believe [] can|will VERB|be', 'I'],
    ['^|and|but|so|because i|we do? not? ADV? ~like|~love|~enjoy|~hate [] very|so much .|!|,', 'it'],
    ['^|and|but|so|because i|we do? not? ADV? like|liked|enjoy|enjoyed|hate [] .|!', 'it'],
  ]),
};

const extraPronoun: Rule = {
  id: 'extra-pronoun',
  category: 'pronoun',
  explain: ({ original }) => ({
    'zh-TW': `「${original}」指的對象在句子裡已經出現了，請刪掉。`,
    en: `The sentence already names what “${original}” stands for. Remove it.`,
  }),
  find: checkPhrases([
    ['^ @gerund&VERB NOUN|PROPN|ADV|ADJ|DET* [it] is', ''],
    ['^|because|but|and the|@possessive ADJ? NOUN&!@time|way|reason|thing|fact [it] is|was', ''],
    ['^ the ADJ? NOUN which|that @nominative VERB&!~think|~know|~say|~believe [it|them] @finiteBe', ''],
    ['i feel|felt [myself] very? ADJ $', ''],
  ]),
};

const negationWord: Rule = {
  id: 'negation-word',
  category: 'wordChoice',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個否定句的用字不對：「${original}」應改為「${fix}」。`,
    en: `This negative sentence needs “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['~do|@modal not VERB|have [no] NOUN', 'any'],
    ['~do|@modal not VERB|have|do [nothing] !but|to', 'anything'],
    ['~do|@modal not VERB|have [nobody]', 'anybody'],
    ['^ [no] everyone|everybody|all|every|many', 'not'],
    ['@finiteBe [no] very|so|easy|hard|able|possible|necessary|sure !NOUN|ADJ', 'not'],
    ['@modal&AUX [no] VERB|be&@base', 'not'],
    ['i|we|you|they [no] like|have|want|know', "don't"],
    ['he|she [no] like|have|want|know', "doesn't"],
    ['~try|~decide [do not] @plain', 'not to'],
    ['@plural|people [no] have|like|want|know|need', "don't"],
    ['[to do not] @plain', 'not to'],
    ['@subject|NOUN [not|no is|are|was|were]', '$2 not'],
    ['~do|@modal not [never] VERB', 'ever'],
    ['^|but|and [no] only|really|yet|always|much|at $|ADJ|all|for|because', 'not'],
    ['or [no] .|?', 'not'],
  ]),
};

export const PREDICATE_RULES = [
  wrongAuxiliary,
  extraVerb,
  missingVerb,
  verbAfterLinkingBe,
  extraTo,
  missingPronoun,
  extraPronoun,
  negationWord,
];
