import { createAdverb } from '../../text/inflection';
import { hasTag, isWord } from '../../text/tokenQueries';
import { checkPhrases } from '../checkPhrases';
import { selectMostFluent } from '../fluency';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

const FEELING_CAUSES =
  'boring|exciting|confusing|surprising|tiring|embarrassing|disappointing|frustrating|relaxing|satisfying|shocking|worrying';
const FEELINGS = 'bored|excited|interested|surprised|embarrassed|amazed|relaxed|tired|touched';

const feelingAdjective: Rule = {
  id: 'feeling-adjective',
  category: 'wordForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `-ed 形容人的感受，-ing 形容引起感受的事物：「${original}」應改為「${fix}」。`,
    en: `An -ed adjective is how someone feels, and an -ing adjective is what causes the feeling: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      `i|we am|are|was|were not? ADV|so? [${FEELING_CAUSES}&!relaxing|worrying] !NOUN|DET|PRON`,
      '$1:participle',
    ],
    [`i|we|he|she|they|me|you ADV? ~feel ADV|so? [${FEELING_CAUSES}|interesting] !NOUN`, '$1:participle'],
    ['!it|this|that|which ~be not? ADV|so? [interesting] in NOUN|PROPN|@gerund|the', 'interested', 0],
    ['PRON&!it|this|that|which ~be not? ADV|so? [exciting] about', 'excited'],
    [
      `movie|book|game|story|trip|film|show|it is|was|'s not? ADV|so? [${FEELINGS}&!tired|touched|relaxed] $|and|to|because`,
      '$1:gerund',
    ],
    [`movie|book|story|trip|film is|was very|so|really [${FEELINGS}] $|and|to|because`, '$1:gerund'],
    [`a|an ADV? [${FEELINGS}] movie|book|game|story|class|trip|experience|day|place|thing`, '$1:gerund'],
  ]),
};

function createComparative(adjective: string): string[] {
  return [
    `${adjective}er`,
    `${adjective}r`,
    `${adjective}${adjective.slice(-1)}er`,
    adjective.replace(/y$/, 'ier'),
  ];
}

const SHORT_ADJECTIVE_PATTERN =
  /^(easy|happy|busy|healthy|heavy|early|big|small|tall|short|fast|cheap|old|young|strong|hard|high|low|large|long|smart|rich|nice|hot|cold|warm|slow|close)$/;

const comparative: Rule = {
  id: 'comparative-form',
  category: 'wordForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `比較級或最高級的形式不對：「${original}」應改為「${fix}」。`,
    en: `This is not how the comparison is formed: “${fix}”, not “${original}”.`,
  }),
  find: (sentence, model) => [
    ...findAnalyticComparatives(sentence, model),
    ...findComparisonPhrases(sentence, model),
  ],
};

const findAnalyticComparatives = checkEachToken((token, _sentence, { lexicon }) => {
  if (
    !SHORT_ADJECTIVE_PATTERN.test(token.word) ||
    hasTag(token.next, 'NOUN', 'PROPN', 'ADJ') ||
    isWord(token.next, 'and', ',', 'one')
  )
    return null;
  const form = createComparative(token.word).find(
    (candidate) => candidate !== token.word && lexicon.getCount(candidate) > 5,
  );
  if (!form || !token.previous) return null;
  if (isWord(token.previous, 'more'))
    return { first: token.previous, last: token, replacement: form, cue: '' };
  return isWord(token.next, 'than') && !isWord(token.previous, 'less', 'rather', 'as')
    ? replaceToken(token, form)
    : null;
});

const findComparisonPhrases = checkPhrases([
  ['[more good|well] than|$|at|for', 'better'],
  ['[more bad] than|$', 'worse'],
  ['the [most good] NOUN', 'best'],
  ['[worst] than', 'worse'],
  ['~be [best|good] than', 'better'],
  ['~be [very] better|worse|easier|bigger|cheaper|taller|older', 'much'],
  ['~be [] important|beautiful|expensive|difficult|interesting|convenient|popular|comfortable than', 'more'],
  ['as [better] as', 'good|well'],
  ['the [tall|small|old|young|fast|high|long|smart] in|of the|my|our|all', '$1+est', 2],
  ['[more safe] $|than|to|for|and|because', 'safer'],
  ['the [most big] NOUN', 'biggest'],
  ['the [most easy] NOUN', 'easiest'],
  ['the [most hard|old|fast|high|cheap|tall|small|strong] NOUN', '$2+est'],
]);

const MANNER_VERB_PATTERN =
  /^(speak|sing|dance|drive|walk|run|write|read|listen|talk|play|sleep|eat|work|study|learn|change|think|answer|finish|swim|cook)$/;
const MANNER_ADJECTIVE_PATTERN =
  /^(good|careful|quick|fluent|beautiful|happy|quiet|easy|clear|correct|serious|polite|bad|perfect|safe|successful|rapid|patient)$/;

const adverbNeeded: Rule = {
  id: 'adverb-needed',
  category: 'wordForm',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `修飾動詞「${cue}」要用副詞：「${original}」應改為「${fix}」。`,
    en: `An adverb describes the verb “${cue}”: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((token, sentence, model) => {
    if (!MANNER_ADJECTIVE_PATTERN.test(token.word)) return null;
    const adverb = createAdverb(token.word);
    if (token.previous?.tag === 'AUX' && token.previous.verb === null && token.next?.tag === 'VERB') {
      return selectMostFluent([replaceToken(token, adverb, token.next.text)], sentence, model, 2);
    }
    let verb = isWord(token.previous, 'very', 'so', 'really', 'too')
      ? token.previous?.previous
      : token.previous;
    if (isWord(verb, 'english', 'chinese', 'japanese') && verb?.previous?.lemma === 'speak')
      verb = verb.previous;
    const endsPhrase = !token.next || hasTag(token.next, 'ADP', 'SCONJ') || isWord(token.next, '.', '!', '?');
    const followsMannerVerb = verb?.tag === 'VERB' && MANNER_VERB_PATTERN.test(verb.lemma);
    return verb && followsMannerVerb && endsPhrase ? replaceToken(token, adverb, verb.text) : null;
  }),
};

const wordClass: Rule = {
  id: 'word-class',
  category: 'wordForm',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${original}」的詞性不適合這個位置，應改為「${fix}」。`,
    en: `“${original}” is the wrong part of speech here. Use “${fix}”.`,
  }),
  find: checkPhrases([
    ...(
      [
        ['success', 'successful'],
        ['health', 'healthy'],
        ['convenience', 'convenient'],
        ['confidence', 'confident'],
        ['importance', 'important'],
        ['difference', 'different'],
        ['danger', 'dangerous'],
        ['happiness', 'happy'],
        ['beauty', 'beautiful'],
        ['patience', 'patient'],
        ['safety', 'safe'],
        ['difficulty', 'difficult'],
        ['independence', 'independent'],
        ['responsibility', 'responsible'],
        ['benefit', 'beneficial'],
        ['honesty', 'honest'],
        ['intelligence', 'intelligent'],
        ['luck', 'lucky'],
        ['truth', 'true'],
        ['freedom', 'free'],
        ['anger', 'angry'],
        ['anxiety', 'anxious'],
        ['comfort', 'comfortable'],
        ['creativity', 'creative'],
        ['silence', 'silent'],
        ['sadness', 'sad'],
        ['strength', 'strong'],
        ['pride', 'proud'],
        ['violence', 'violent'],
        ['popularity', 'popular'],
      ] as const
    ).flatMap(([noun, adjective]) => [
      [
        `~be|~become|~feel|~stay not? very|so|too|really|more? [${noun}] $|ADP|to|and|because|PRON`,
        adjective,
        2.5,
      ] as const,
      [`@possessive|of|~have [${adjective}] .|!|?|is|ADP`, noun, 3] as const,
    ]),
    ['ADP|are|have|many|the [difference] @plural', 'different', 3],
    ['^ [base] on DET|@possessive', 'based'],
    ['^ [accordingly] to', 'according'],
    ['@nominative|@modal|to not? [failure] !is|was|NOUN', 'fail', 3],
    ['@nominative not? [choice]', 'choose'],
    ['@nominative not? [loss] DET|@possessive|NOUN', 'lose'],
    ['@nominative not? [success] !NOUN', 'succeed'],
    ['a writer|girl|boy|man|movie|book|friend|place|game [call|name] PROPN', '$1:participle'],
    ['@modal not? [success] !NOUN|is', 'succeed'],
    ['~want|~need|~try|able|order|how|going to [success] !NOUN', 'succeed'],
    ['@modal|to not? [choice] DET|PRON|to|what', 'choose'],
    ['@modal|to not? [advice] @object|@possessive', 'advise'],
    ['@modal|to not? [effect] @object|@possessive', 'affect'],
    ['@modal|to not? [breath] !NOUN|of', 'breathe', 1],
    ['@modal|to|@nominative not? [belief] in|that', 'believe'],
    ['@modal|to|@nominative not? [loss|lost] weight|@possessive', 'lose', 3],
    ['@modal|@nominative not? [life] in|with', 'live'],
    ['an|the|positive|negative|big|great [affect] on|of', 'effect'],
    ['some|good|@possessive|for|~give [advise] $|ADP|to', 'advice'],
    ['a|good|best|@possessive|right [choose] !DET|PRON', 'choice', 2],
    ['my|your|his|daily|real|whole [live] $|ADP|is|and|because', 'life'],
    ['our|their [live] $|ADP|and|because', 'lives'],
    ['~be ADV? [interest] in', 'interested'],
    [
      '~feel|~be ADV|so? [relax|stress|bore|excite|confuse|surprise|disappoint|embarrass] $|and|ADP|because|when',
      '$1:participle',
      2,
    ],
    ['!the|an|a|@possessive|ADP|ADJ [everyday] $|and|ADP|because|i|we', 'every day'],
    ...(
      [
        ['happily', 'happy'],
        ['sadly', 'sad'],
        ['nervously', 'nervous'],
        ['beautifully', 'beautiful'],
        ['comfortably', 'comfortable'],
        ['easily', 'easy'],
        ['healthily', 'healthy'],
      ] as const
    ).map(
      ([adverb, adjective]) =>
        [`~be|~feel|~look|~make @object? very|so? [${adverb}] .|!`, adjective] as const,
    ),
  ]),
};

const pronounForm: Rule = {
  id: 'pronoun-form',
  category: 'pronoun',
  explain: ({ original, fix }) => ({
    'zh-TW': `代名詞要配合它在句中的位置：「${original}」應改為「${fix}」。`,
    en: `A pronoun changes with its role in the sentence: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['^ [me and @possessive? NOUN|PROPN] VERB|AUX&!@gerund', '$3 $4 and I'],
    ['^ @possessive? NOUN|PROPN and [me] VERB|AUX&!@gerund', 'I'],
    ['^|because|when|if [me] am|was|have|like|want|think', 'I'],
    ['@edge|because|when|if [him] is|was|has', 'he'],
    ['^|because|when|if [them] are|were|have', 'they'],
    ['with|to|for|at|about|~help|~love|~give [i] $', 'me'],
    ['with|to|for|at|about|~help|~love|~give [he] $', 'him'],
    ['with|to|for|at|about|~help|~love|~give [she] $', 'her'],
    ['with|to|for|at|about|~help|~love|~give [we] $', 'us'],
    ['with|to|for|at|about|~help|~love|~give [they] $', 'them'],
    ['between you and [i]', 'me'],
    ['ADP|VERB|^ [he] ADJ? mother|father|friend|friends|name|parents|brother|sister|homework', 'his'],
    ['ADP|VERB|^ [she] ADJ? mother|father|friend|friends|name|parents|brother|sister|homework', 'her'],
    ['ADP|VERB [they] own NOUN', 'their', 2],
    ['ADP|VERB [you] own NOUN', 'your', 2],
    ['ADP [you] ADJ? life|family|future|homework|mind|job|parents', 'your', 2],
    ['[their|them self|selves]', 'themselves'],
    ['friend|friends of [me] $|VERB|AUX', 'mine'],
    ['people|person|man|woman|girl|boy|friend|teacher|someone [which] VERB|AUX', 'who', 1],
    ['everything|all|something|anything [what] @subject', 'that'],
    ['~see|~meet|~visit|~call|~invite&VERB [he] $|yesterday|last|at|in|to', 'him'],
    ['~see|~meet|~visit|~call|~invite&VERB [she] $|yesterday|last|at|in|to', 'her'],
    ['@finiteBe|with|of|in [me] ADJ? book|friend|mother|father|family|house|room|life|name', 'my'],
    ['@finiteBe [my] .|!', 'mine'],
    ['@finiteBe [your] .|!', 'yours'],
    ['with|to|for|of|about|in|on|from|at [they] ADJ? NOUN&!@time $|ADP|and|because', 'their', 2],
    [
      'VERB|ADP [you] ADJ? goal|goals|dream|dreams|career|work|phone|body|health|opinion|help|suggestion|recommendation|favorite !DET|PRON|to',
      'your',
      4,
    ],
    ['^|if|when|because|that [your] can|will|have|are|do|should|need|want|know', 'you', 3],
    ['[ours] own|@plural', 'our', 2],
    ['[yours] own|@plural', 'your', 2],
    ['they|students|people !,|@subject* by [themself|himself]', 'themselves'],
  ]),
};

export const WORD_FORM_RULES = [feelingAdjective, comparative, adverbNeeded, wordClass, pronounForm];
