import type { EnglishModel } from '../../model/loadEnglishModel';
import { getIndefiniteArticle } from '../../text/inflection';
import type { Token } from '../../text/Token';
import {
  findPhraseStart,
  hasTag,
  hasVerbForm,
  isLemmaIn,
  isNoun,
  isPossessiveMarker,
  isVerb,
  isWord,
  isWordIn,
  startsWithDeterminer,
} from '../../text/tokenQueries';
import { createWordSet, POSSESSIVES, TIME_NOUNS, UNCOUNTABLE_NOUNS } from '../../text/wordClasses';
import { checkPhrases } from '../checkPhrases';
import { selectMostFluent } from '../fluency';
import { checkEachToken, insertBefore, replaceToken, type Finding, type Rule } from '../Rule';

const aOrAn: Rule = {
  id: 'a-or-an',
  category: 'article',
  explain: ({ fix, cue }) => {
    const isVowel = fix.toLowerCase() === 'an';
    return {
      'zh-TW': `「${cue}」的第一個音是${isVowel ? '母音' : '子音'}，前面要用「${fix}」。`,
      en: `“${cue}” begins with a ${isVowel ? 'vowel' : 'consonant'} sound, so use “${fix}”.`,
    };
  },
  find: checkEachToken((token) => {
    const { next } = token;
    if (!isWord(token, 'a', 'an') || (token.text === 'A' && token.index > 0)) return null;
    // Abbreviations and single letters are read letter by letter.
    if (!next || !/^[A-Za-z][a-z]/.test(next.text) || /^(herb|histor)/.test(next.word)) return null;
    if (!hasTag(next, 'NOUN', 'PROPN', 'ADJ', 'ADV', 'VERB')) return null;
    const article = getIndefiniteArticle(next.word);
    return article === token.word ? null : replaceToken(token, article, next.text);
  }),
};

const articleWithUncountable: Rule = {
  id: 'article-with-uncountable',
  category: 'article',
  explain: ({ original, cue }) => ({
    'zh-TW': `「${cue}」是不可數名詞或複數，前面不能加「${original}」。`,
    en: `“${cue}” is uncountable or plural, so it cannot follow “${original}”.`,
  }),
  find: checkPhrases([
    [
      "[a|an] ADJ&!little|few* @uncountable&NOUN&!knowledge|vocabulary|fun|happiness|patience|courage !NOUN|PROPN|ADJ|'s|and|VERB",
      '',
    ],
    ['[a|an] @plural&!@time|lots|sports|series !NOUN|PROPN|ADJ|PART|PUNCT&!VERB', ''],
  ]),
};

const pluralAfterA: Rule = {
  id: 'plural-after-a',
  category: 'nounNumber',
  explain: ({ original, fix }) => ({
    'zh-TW': `a 或 an 只能接單數名詞：「${original}」應改為「${fix}」。`,
    en: `“a” and “an” go only with a singular noun: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      "[a|an ADJ&!few|many|little|dozen|couple|further|mere @plural&!@time|sports|lots|arts|ways] !NOUN|PROPN|ADJ|'s|'|-",
      '$2 $3|$1 $2 $3:singular',
      0,
    ],
    ['[a|an @plural&!sports|lots|arts|ways] .|!|?|,|ADP|and|that', '$2|$1 $2:singular', 0],
  ]),
};

const missingThe: Rule = {
  id: 'missing-the',
  category: 'article',
  explain: ({ original, fix }) => ({
    'zh-TW': `這裡指的是特定或獨一無二的事物，要加 the：「${original}」應改為「${fix}」。`,
    en: `This is something specific or unique, so it needs “the”: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['~be|~have|in|at|on|to|of [] same NOUN|as|$', 'the'],
    [
      '@finiteBe [] best|worst|biggest|largest|tallest|highest|smallest|oldest|youngest|greatest|only NOUN&@singular',
      'the',
      1,
    ],
    ['@finiteBe [] most ADJ @singular', 'the'],
    ['one of [] most|best|biggest|largest|greatest|worst ADJ|NOUN', 'the'],
    ['in|to|from|visit|visited [] united states|kingdom !NOUN', 'the'],
    ['in|from [] usa|uk|u.s.|philippines|netherlands !NOUN', 'the'],
    ['on|use|using|surf|surfing|from|through [] internet !NOUN', 'the'],
    ['^ [] internet VERB|AUX', 'the'],
    ['in [] morning|afternoon|evening|future|past|world|beginning !NOUN|ADJ|PROPN|and|-', 'the'],
    ['around|over [] world !NOUN|PROPN', 'the'],
    ['at [] end|beginning|top|bottom of', 'the'],
    ['in [] middle of', 'the'],
    ['most of [] time !NOUN', 'the'],
    ['!of|an|the all [] time $|and|but|because', 'the'],
    ['for [] first|last|second time', 'the'],
    ['on [] other hand', 'the'],
    ['~protect|~pollute|~save [] environment !NOUN', 'the'],

    ['^ [] weather|sun|moon @finiteBe', 'the'],
    ['most|some|all|many|one of [] ADJ? students|teachers|things|friends !NOUN', 'the', 1],
    ['in|to|from|of [] us&@acronym !NOUN|PROPN|ADJ', 'the'],
    [
      '~go|~come|~walk to [] park|gym|library|beach|zoo|supermarket|cinema|airport|bathroom|restroom|office|mall|store|doctor|dentist !NOUN|PROPN|a|the|@possessive',
      'the',
    ],
    [
      'in|at|during [] park|gym|library|beach|zoo|supermarket|kitchen|classroom|pandemic|countryside $|and|with|ADP',
      'the',
    ],
    ['of|in|with|~be [] same !NOUN|as|$', 'the', 2],
    ['@finiteBe [] best|worst $|ADP', 'the', 2],
    ['for [] rest of', 'the'],
    ['at [] moment $|PRON', 'the'],
    ['by [] way ,', 'the'],
    ['^ [] first|second|third|main reason|thing|step is|why|that', 'the'],
    ['VERB|AUX|ADP [] majority|rest of', 'the'],
    ['VERB|AUX|ADP [] whole day|world|time|week|year|family|class|story|thing', 'the'],
    ['~have|~get|~give @object? [] opportunity|chance|ability to VERB|be|have|do', 'the'],
    ['~tell @object? [] truth', 'the'],
    ['on [] weekend|street|phone|bus|floor|road|radio|ground $|and|with|or|because', 'the'],
    ['at [] cinema|theater|mall|store|airport|office|hospital $|and|with|or', 'the', 1],
    ['^|@finiteBe [] only thing|way|problem|reason|person', 'the'],
    ['^|AUX|VERB|SCONJ [] government|pandemic|coronavirus|plot @finiteBe|has|will|should|started', 'the', 1],
    ['before|after|since|of [] pandemic|lockdown $|PRON|started|began', 'the'],
    ['~have|~get|~win [] highest|lowest|best|worst|biggest @singular', 'the'],
    ['one of [] reasons|things|ways|problems', 'the'],
  ]),
};

const unneededThe: Rule = {
  id: 'unneeded-the',
  category: 'article',
  explain: ({ original, cue }) => ({
    'zh-TW': `和「${cue}」連用的這個說法不加冠詞，請刪掉「${original}」。`,
    en: `This expression with “${cue}” takes no article. Remove “${original}”.`,
  }),
  find: checkPhrases([
    ['~play [the|a] basketball|baseball|soccer|football|tennis|volleyball|badminton|golf|chess !NOUN', ''],
    ['~go|~come|~get|~return back? [to the] home $|and|at|after', ''],
    ['~go to [the] bed $|at|early|late|before|after', ''],
    ['~go|~come|~travel !by* by [the|a] bus|train|car|plane|taxi|bike|mrt|scooter !NOUN', ''],
    ['~have|~eat [the|a] breakfast|lunch $|at|with|every', '', 1],
    [
      'in|to|from|visit|visited [the] taiwan|japan|china|korea|taipei|america|canada|england|france|australia|europe|asia|germany|india $|ADP|CCONJ|AUX|VERB|last|next',
      '',
    ],
    ['~speak|~learn|~study [the] english|chinese|japanese|french|spanish $|ADP|CCONJ|ADV|every', ''],
    ['[the|a|an] @possessive NOUN|ADJ', ''],
    ['of|since|to|by|with [the] covid|covid-19 $|VERB|AUX', ''],
    ['in [the] general|particular|conclusion|addition ,', ''],
    ['~love|~enjoy|with|to [the] nature $|and', ''],
    ['in [the] life $|and|because|but|you|we', ''],
    ['^ [the] most of !any|all', ''],
    [
      '@finiteBe not? [a|an] very|so|really? ADJ&!@base|little|few|must|first|second|third|native|local|professional|classic|adult|individual|original|expert|criminal|relative|fake|vegetarian|minor|senior|junior|teen|positive|negative|public|human|ideal|alien|official|total|regular|standard|constant|major|plus|natural|liberal|conservative|favorite|patient|giant|musical|chemical|potential|novel|principal .|!|for|to|because',
      '',
      1,
    ],
    ['~have [a] long|short|black|curly|straight hair', ''],
    ['@possessive [a|an|the] ADJ? NOUN', '', 3],
    ['@finiteBe [the] ADJ than', '', 1],
    ['[the] last|next week|month|year ,? i|we am|will|went|was', '', 3],
    ['[the] both of us|them|you', ''],
    ['VERB|AUX|ADV all [the] day|night $|and|long|at|in|on', ''],
    ['at [the] home|night $|and|with|because|PRON', ''],
    ['~watch [the] tv $|and|or|with|all', ''],
    ['[a] lots of', ''],
    ['[a|an] another|each|every|some|this|these', ''],
    ['[the] another|each|every|some|this|these|those NOUN|ADJ', ''],
    ['^|ADP|VERB|AUX [the] most people|students|children VERB|AUX', ''],
    ['~have [a] fun $|with|and|at|in', ''],
    ['on [the] netflix|youtube|facebook|instagram|google|amazon $|and|or|ADP', ''],
    ['[the] enough NOUN', ''],
    ['[the] some|any NOUN|ADJ', ''],
  ]),
};

const missingA: Rule = {
  id: 'missing-a',
  category: 'article',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個慣用說法需要冠詞：「${original}」應改為「${fix}」。`,
    en: `This expression needs an article: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    ['VERB|AUX|ADP [] lot of', 'a'],
    ['for [] long time|while', 'a'],
    ['~have [] good|great|hard|wonderful time $|with|in|at|there|@gerund', 'a'],
    ['~take [] shower|bath|walk|break|nap|look|rest|trip !NOUN', 'a', 0],
    ['~have|~catch [] cold|fever|headache|stomachache $|and|so|last|yesterday', 'a'],
    ['as [] result ,|of', 'a'],
    ['once|twice|times [] day|week|month|year', 'a'],
    ['@finiteBe|~have [] variety|number|couple|bit of', 'a', 1],
    ['@finiteBe|~feel [] little bit', 'a'],
    ['such|what [] ADJ @singular&!@uncountable $', 'a/an', 2],
    ['~wear [] mask|hat|helmet|uniform|coat|jacket $|and|ADP|when', 'a/an'],
    ['~go for [] walk|run|swim|ride|drive !NOUN', 'a'],
    ['~be|~feel [] bit ADJ', 'a'],
    ['~be not? [] good|bad|great idea|thing|way|choice|person|place', 'a'],
    ['when @subject was [] kid|child|boy|girl|teenager|baby', 'a'],
    ['VERB|ADP [] few days|weeks|months|years|minutes|hours ago|later', 'a'],
    ['VERB|AUX|ADP|^ [] couple of', 'a'],
    ['~thank|~like|~help|~learn|~change|~enjoy @object? [] lot $|because|from|about', 'a'],
    ['after|for|in|quite [] while $', 'a'],
    ['~have [] lot|little to VERB|do', 'a'],
    ['^ [] long time ago', 'a'],
    ['~make [] ADJ? difference|decision|mistake|choice|effort $|in|and|to|about', 'a/an', 1],
    ['@finiteBe [] waste|matter|way|piece of NOUN|@gerund', 'a', 1],
    ['@finiteBe not? ADV? [] big|huge? fan of', 'a'],
    ['at [] young|early age', 'a/an'],
    ['as [] kid|child|student|teenager|person|team|group $|PRON', 'a'],
    ['~have [] good|nice|great day|night|weekend $', 'a'],
  ]),
};

/** Singular nouns that are often correct with no determiner although they are countable. */
const BARE_NOUNS = createWordSet(`
  lot bit kind sort type part school class home bed work college church town prison court fun today
  president captain chairman head director member mom dad mother father way thing one top front right left
  number schedule quarter little series self future past world reason example case hand face step side level matter order term`);
const MAX_BARE_SHARE = 0.16;

function isBareCountNoun(head: Token, { lexicon }: EnglishModel): boolean {
  if (head.tag !== 'NOUN' || !head.noun || head.noun.isPlural || head.isRespelled || head.text !== head.word)
    return false;
  if (isWordIn(head, BARE_NOUNS) || isWordIn(head, UNCOUNTABLE_NOUNS) || isLemmaIn(head, TIME_NOUNS))
    return false;
  const { next } = head;
  const continuesPhrase =
    (isNoun(next) ||
      next?.noun?.isPlural === true ||
      hasVerbForm(next, 'gerund') ||
      lexicon.getTagShare(next?.word ?? '', 'NOUN') > 0.5) &&
    !isLemmaIn(next, TIME_NOUNS) &&
    !isWord(next, 'everyday');
  if (
    continuesPhrase ||
    isPossessiveMarker(next) ||
    hasTag(next, 'NUM', 'X') ||
    isWord(next, '-', '/', 'and', 'or', '"')
  )
    return false;
  return (
    lexicon.getBareShare(head.word) <= MAX_BARE_SHARE &&
    lexicon.getTagShare(head.word, 'NOUN') > 0.6 &&
    lexicon.getCount(head.noun.plural) >= 5
  );
}

function listDeterminerCorrections(start: Token, head: Token, governor: Token): Finding[] {
  const article = insertBefore(start, getIndefiniteArticle(start.word), head.text);
  const isSingularComplement = governor.lemma === 'be' && !isWord(governor, 'are', 'were');
  // What someone likes, or is in the habit of doing, is general: "I love watching movies".
  const isGeneral = /^(like|love|enjoy|hate|dislike|prefer)$/.test(
    (hasVerbForm(governor, 'gerund') ? governor.previous : governor)?.lemma ?? '',
  );
  const isUnique =
    /^(sun|moon|sky|world|earth|government|environment|internet|door|truth|virus|sea|ocean)$/.test(
      head.word,
    ) || isWord(head.next, 'of', 'that');
  const definite = insertBefore(start, 'the', head.text);
  const plural = replaceToken(head, head.noun?.plural ?? '', head.text);
  if (isSingularComplement) return [article, definite];
  if (isGeneral && !isUnique) return [plural];
  // An object that a learner leaves bare is seldom a specific one, although "the" is the more frequent word.
  return isVerb(governor) && !isUnique ? [article, plural] : [article, definite, plural];
}

const bareCountNoun: Rule = {
  id: 'bare-count-noun',
  category: 'article',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」是可數名詞，要加冠詞或用複數：「${original}」應改為「${fix}」。`,
    en: `“${cue}” is countable, so it needs an article or a plural: “${fix}”, not “${original}”.`,
  }),
  find: checkEachToken((head, sentence, model) => {
    if (!isBareCountNoun(head, model)) return null;
    const start = findPhraseStart(head);
    const governor = isWord(start.previous, 'not', 'also', 'still')
      ? start.previous?.previous
      : start.previous;
    if (!governor || startsWithDeterminer(start) || isWordIn(start, POSSESSIVES) || hasTag(start, 'PROPN'))
      return null;
    if (
      sentence.tokens.slice(start.index, head.index).some(isPossessiveMarker) ||
      /^(next|last|other|more|most|less|enough|such|own)$/.test(start.word)
    )
      return null;
    const followsVerb =
      isVerb(governor) &&
      !(governor.tag === 'AUX' && head.verb && !/^(be|have)$/.test(governor.lemma)) &&
      !(/(ing|ed)$/.test(governor.word) && hasTag(governor.previous, 'DET', 'ADJ', 'ADP'));
    const followsPreposition =
      governor.tag === 'ADP' && !isWord(governor, 'of', 'by', 'per', 'as', 'from', 'after');
    if (!followsVerb && !followsPreposition) return null;
    return selectMostFluent(listDeterminerCorrections(start, head, governor), sentence, model, 1);
  }),
};

export const ARTICLE_RULES = [
  articleWithUncountable,
  pluralAfterA,
  aOrAn,
  missingThe,
  missingA,
  unneededThe,
  bareCountNoun,
];
