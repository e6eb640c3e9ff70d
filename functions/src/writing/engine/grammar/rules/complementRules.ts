import { checkPhrases } from '../checkPhrases';
import type { Rule } from '../Rule';

const BASE_VERB = 'VERB|be|have|do&@base';
const PLAIN_VERB = 'VERB|be|have|do&@plain&!like';
const GERUND_VERBS = '~enjoy|~finish|~avoid|~practice|~mind|~quit|~consider|~imagine|~suggest|~miss|~keep';
const INFINITIVE_VERBS =
  '~want|~need|~decide|~hope|~plan|~try|~learn|~promise|~refuse|~agree|~choose|~forget|~wish|~expect|~afford|~tend';
const INFINITIVE_ADJECTIVES =
  'easy|hard|difficult|important|necessary|possible|impossible|dangerous|better|good|nice|able|ready|happy|glad|easier|harder|convenient';

const gerundAfterVerb: Rule = {
  id: 'gerund-after-verb',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面的動詞要用 V-ing：「${original}」應改為「${fix}」。`,
    en: `“${cue}” is followed by an -ing form: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      `${GERUND_VERBS}&VERB&!considered|suggested|missed|practice|mind|finished [to ${BASE_VERB}]`,
      '$2:gerund',
    ],
    [`@subject|not practice|mind|finished|suggested [to ${BASE_VERB}]`, '$2:gerund'],
    [`${GERUND_VERBS}|~stop&VERB [${PLAIN_VERB}]`, '$1:gerund', 0],
    [
      `~spend DET|ADJ|NUM|lot|lots|of|too|so* time|hours|hour|minutes|days|years [to ${BASE_VERB}]`,
      '$2:gerund',
    ],
    [`~spend DET|ADJ|NUM|lot|lots|of|too|so* time|hours|hour|minutes [${PLAIN_VERB}]`, '$1:gerund'],
    [`~have DET|ADJ? trouble|difficulty [to ${BASE_VERB}]`, '$2:gerund'],
    [`~have a hard time [to ${BASE_VERB}]`, '$2:gerund'],
    [`~be worth|busy [to ${BASE_VERB}]`, '$2:gerund', 0],
    ['~go [to shopping|swimming|hiking|camping|jogging|fishing|skiing|running] !NOUN', '$2'],
    ['~go [shop|swim|hike|jog] $|with|in|at|on|every|yesterday', '$1:gerund'],
    [`~like|~love|~enjoy|~hate VERB&@gerund NOUN? NOUN? and|, [${PLAIN_VERB}]`, '$1:gerund'],
    ['@subject ~stop|~quit [smoke|cry|talk|laugh|rain|drink] $|and|because', '$1:gerund'],
    [`~feel like [${PLAIN_VERB}]`, '$1:gerund'],
    [`~give up [to ${BASE_VERB}]`, '$2:gerund', 1],
    [`~keep on [${PLAIN_VERB}]`, '$1:gerund'],
    [`~end up [${PLAIN_VERB}]`, '$1:gerund'],
    [`~have DET|ADJ? fun|trouble|difficulty [${PLAIN_VERB}]`, '$1:gerund', 1],
    [`~recommend&VERB [to ${BASE_VERB}]`, '$2:gerund', -2],
  ]),
};

const gerundAfterPreposition: Rule = {
  id: 'gerund-after-preposition',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」在這裡是介系詞用法，後面的動詞要用 V-ing：「${original}」應改為「${fix}」。`,
    en: `A verb after a preposition (“${cue}”) takes -ing: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['~look forward to [@plain&!work|school]', '$1:gerund'],
    [`@finiteBe|~get ADV? accustomed|addicted|devoted to [${PLAIN_VERB}]`, '$1:gerund'],
    [`i|we|you|he|she am|are|is|~get not? ADV? used to [${PLAIN_VERB}]`, '$1:gerund'],
    [`~thank @object? for [${BASE_VERB}]`, '$1:gerund'],
    [`good|bad at [@plain&!work|school|home|sport]`, '$1:gerund', 0],
    [`NOUN|ADJ|VERB|instead&!sort|kind of [${PLAIN_VERB}]`, '$1:gerund', 1.5],
    [`about|without|by|from|in|with|after|before|while [${PLAIN_VERB}]`, '$1:gerund', 1.5],
    [`known|famous|responsible|sorry|reason|reasons for [${PLAIN_VERB}]`, '$1:gerund'],
    [`[for ${PLAIN_VERB}]`, 'for $2:gerund|to $2', 2],
  ]),
};

const missingTo: Rule = {
  id: 'missing-to',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面要接不定詞 to V：「${original}」應改為「${fix}」。`,
    en: `“${cue}” is followed by “to” and a verb: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [`${INFINITIVE_VERBS}&VERB not? [] ${PLAIN_VERB}&!help|do|have`, 'to', 0],
    [`~want|~decide|~refuse&VERB [] do|have|help DET|PRON|NOUN|ADJ`, 'to', 0],
    [`would like|love [] ${PLAIN_VERB}`, 'to'],
    [
      `@subject|not|ADV ~like|~love|~hate|~prefer|~start|~begin|~continue&VERB [${PLAIN_VERB}]`,
      'to $1|$1:gerund',
      0,
    ],
    [
      `~want|~ask|~allow|~encourage|~force|~advise|~invite|~teach|~tell me|him|her|us|them not? [] ${PLAIN_VERB}`,
      'to',
    ],
    [`~want|~allow|~encourage|~force you|students|people [] ${PLAIN_VERB}`, 'to', 0],
    [`~be not? ADV? ${INFINITIVE_ADJECTIVES} [] ${PLAIN_VERB}`, 'to', 1.5],
    [`~know|~learn how [] ${PLAIN_VERB}&!do|have`, 'to', 1],
    [`@finiteBe not? going [] ${PLAIN_VERB}`, 'to', 1],
    [`in order [] ${PLAIN_VERB}`, 'to'],
    [`time|chance|opportunity|way|ability [] ${PLAIN_VERB}`, 'to', 4.5],
    ['~want|~decide|~hope|~refuse|~promise|~agree&VERB [VERB&@gerund] DET|PRON|ADP|$', 'to $1:base', 1],
    ['would like [VERB&@gerund]', 'to $1:base', 1],
    ['@subject|not have|has|had [] go|stay|wear|do|be|make|take|get|pay|wait|keep|eat|buy', 'to'],
    [`@finiteBe not? supposed|allowed|willing [] ${PLAIN_VERB}`, 'to'],
    ['~want|~need&VERB [] be', 'to'],
  ]),
};

const baseAfterTo: Rule = {
  id: 'base-after-to',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」後面要接原形動詞：「${original}」應改為「${fix}」。`,
    en: `Use the base form after “${cue}”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      `${INFINITIVE_VERBS}|~like|~love|~have|~start|able|how|order&!agree|agreed to [VERB|AUX&@gerund|@past|@participle|@thirdPerson&!@base|is|was]`,
      '$1:base',
      -1,
    ],
    ['to [VERB&@past|@participle&!@base]', '$1:base', 3.5],
    ['to [VERB|has&@thirdPerson] DET|PRON', '$1:base', 3.5],
    [`${INFINITIVE_ADJECTIVES}|going to [VERB|AUX&@gerund]`, '$1:base', 2],
  ]),
};

const causativeVerb: Rule = {
  id: 'causative-verb',
  category: 'verbForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `使役動詞的句型「${cue}」後面接原形動詞，${fix ? `「${original}」應改為「${fix}」` : `不加「${original}」`}。`,
    en: `“${cue}” is followed by a bare verb: ${fix ? `“${fix}”, not “${original}”` : `remove “${original}”`}.`,
  }),
  find: checkPhrases([
    [`~make|~let me|him|her|us|them|you|people|students [to] ${BASE_VERB}`, ''],
    [`~let the|@possessive NOUN [to] ${BASE_VERB}`, ''],
    ['~make|~let|~help&!@gerund me|him|us|them|you|people [VERB&@thirdPerson&!@base]', '$1:base'],
    [
      '~make|~let me|him|her|us|them|you|people [felt|feeling|became|knew|thought|went|cried|laughed|learned|realized|wanted]',
      '$1:base',
    ],
    ['~make|~let me|him|us|them|you|people [VERB&@gerund] DET|ADJ|to|more|so', '$1:base', 1],
  ]),
};

const verbAsSubject: Rule = {
  id: 'verb-as-subject',
  category: 'verbForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `動詞不能直接當主詞，要改成動名詞：「${original}」應改為「${fix}」。`,
    en: `A verb needs -ing to be a subject: “${fix}”, not “${original}”.`,
  }),
  find: (sentence, model) =>
    findVerbSubjects(sentence, model).filter(
      ({ first }) => !first.previous || !sentence.predicates.some(({ verb }) => verb === first),
    ),
};

const findVerbSubjects = checkPhrases([
  [
    '@edge [VERB|be|have&@base&!@participle|think|believe|know|say|hope|guess|remember|imagine|suppose|let|see|look|thank|like|note|mean|make|ask|tell|check] DET|ADJ|NOUN|PROPN|ADP|to|my|your|ADV&!that|how|when|where|why|what|which* is|makes|helps !@subject',
    '$1:gerund',
  ],
]);

export const COMPLEMENT_RULES = [
  gerundAfterVerb,
  gerundAfterPreposition,
  causativeVerb,
  missingTo,
  baseAfterTo,
  verbAsSubject,
];
