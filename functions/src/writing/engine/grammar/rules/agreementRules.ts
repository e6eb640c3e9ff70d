import type { Predicate } from '../../text/findPredicates';
import { conjugatePast, conjugatePresent } from '../../text/inflection';
import { hasVerbForm, isWord, joinTokens, startsWithDeterminer } from '../../text/tokenQueries';
import { checkPhrases } from '../checkPhrases';
import { selectMostFluent } from '../fluency';
import { checkEachPredicate, replaceToken, type Rule } from '../Rule';

/** A large loss of fluency means that a noun was tagged as the verb. */
const MIN_FLUENCY_GAIN = -4;
const MAX_COORDINATION_DISTANCE = 6;

/** "If I were" and "I suggest that he go" are correct. */
function isSubjunctive({ verb, start }: Predicate, words: string[]): boolean {
  const earlierWords = words.slice(0, start.index + 1);
  if (isWord(verb, 'were'))
    return earlierWords.some((word) => /^(if|wish(es|ed)?|though|rather)$/.test(word));
  return (
    hasVerbForm(verb, 'base') &&
    earlierWords.some((word) =>
      /^(suggest|recommend|insist|demand|request|requir|propos|essential|necessary|god)/.test(word),
    )
  );
}

function getAgreeingForm({ verb, subject, tense }: Predicate): string | null {
  if (verb.lemma === 'need' && isWord(verb.next, 'not')) return null;
  if (!verb.verb || !subject || subject.number === 'unknown' || subject.head.index > verb.index) return null;
  if (tense === 'present') return conjugatePresent(verb.verb, subject.number);
  return isWord(verb, 'was', 'were') ? conjugatePast(verb.verb, subject.number) : null;
}

const subjectVerbAgreement: Rule = {
  id: 'subject-verb-agreement',
  category: 'agreement',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `動詞要和主詞「${cue}」的人稱、單複數一致：「${original}」應改為「${fix}」。`,
    en: `The verb must agree with its subject “${cue}”: “${fix}”, not “${original}”.`,
  }),
  find: checkEachPredicate((predicate, sentence, model) => {
    const { verb, subject, coordinatedWith } = predicate;
    const form = getAgreeingForm(predicate);
    if (
      !subject ||
      !form ||
      form === verb.word ||
      verb.word === "'s" ||
      isSubjunctive(predicate, sentence.words)
    )
      return null;
    // After a long clause, "and" may join the verb to another one than the parser found.
    if (
      coordinatedWith &&
      (getAgreeingForm(coordinatedWith) !== coordinatedWith.verb.word ||
        verb.index - coordinatedWith.verb.index > MAX_COORDINATION_DISTANCE ||
        verb.lemma === 'be' ||
        coordinatedWith.subordinator)
    )
      return null;
    // A noun that is seldom a verb is more likely to be mistagged than to be the predicate.
    if (model.lexicon.getTagShare(verb.word, 'ADJ') > 0.5) return null;
    const isRareVerb = model.lexicon.getTagShare(verb.word, 'NOUN') > 0.6;
    if (isRareVerb && (coordinatedWith || (subject.head.tag !== 'PRON' && sentence.predicates.length > 1)))
      return null;
    const head =
      subject.head.tag === 'PRON' && subject.head.previous && isWord(subject.head, 'who', 'that', 'which')
        ? subject.head.previous
        : subject.head;
    const cue = joinTokens(head.index < subject.start.index ? head : subject.start, head);
    const finding = replaceToken(verb, form, cue);
    const isOnlyVerb = sentence.predicates.length === 1 && startsWithDeterminer(subject.start);
    const isCertain = subject.head.tag === 'PRON' || isOnlyVerb || /^(be|have|do)$/.test(verb.lemma);
    return isCertain ? finding : selectMostFluent([finding], sentence, model, MIN_FLUENCY_GAIN);
  }),
};

const invertedAgreement: Rule = {
  id: 'inverted-agreement',
  category: 'agreement',
  explain: ({ original, fix }) => ({
    'zh-TW': `這個句型的主詞在動詞後面，動詞要跟著它變化：「${original}」應改為「${fix}」。`,
    en: `Here the subject follows the verb, and the verb must agree with it: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      'there [is] ADV|so|too? many|several|two|three|four|five|few|numerous !NOUN|ADJ? ADJ* @plural&!@time',
      'are',
    ],
    ['there [is] some|no|more|other? ADJ* @plural&!@time !NOUN', 'are'],
    ['there [is] a lot of ADJ* @plural !NOUN', 'are'],
    ['there [is] lots of ADJ* @plural !NOUN', 'are'],
    ['there [was] ADV|so|too? many|several|two|three|four|five|some ADJ* @plural&!@time', 'were'],
    ['there [was] a lot of ADJ* @plural !NOUN', 'were'],
    [
      'there [are] a|an|one ADJ&!few* @singular&!lot|number|couple|variety|bunch|range|total|dozen|million|ton|group|few $|ADP&!,',
      'is',
    ],
    ['there [are] much|some|no? @uncountable !NOUN|and|,', 'is'],
    ['^|@questionWord [do] he|she|it not? VERB', 'does'],
    ['^|@questionWord [does] i|you|we|they', 'do'],
    ['^ [do] your|my|his|her|the @singular VERB&@base', 'does'],
    ['^|@questionWord [is] you|we|they ADJ|@gerund', 'are'],
    ['^|@questionWord [are] he|she|it ADJ|@gerund', 'is'],
    ['^ [have] he|she ADV? @participle', 'has'],
    ['^ [has] you|we|they ADV? @participle', 'have'],
    ['^ what|which|who|where|how [is] your|the|these|those ADJ* @plural&!@time ?', 'are'],
    ['^ what|which|who|where|how [are] your|the ADJ* @singular ?', 'is'],
    ['^ [is] there any|many|some ADJ? @plural', 'are'],
    ['^ [does] people|students|@plural VERB', 'do'],
    ['there [has] been many|several|some ADJ? @plural', 'have'],
    ['here [is] some|many|two|three ADJ? @plural', 'are'],
  ]),
};

const singularSubject: Rule = {
  id: 'singular-subject',
  category: 'agreement',
  explain: ({ original, fix, cue }) => ({
    'zh-TW': `「${cue}」當主詞時視為單數：「${original}」應改為「${fix}」。`,
    en: `“${cue}” is a singular subject: “${fix}”, not “${original}”.`,
  }),
  find: checkPhrases([
    [
      '^|because|that VERB&@gerund a|an|the|@possessive ADJ? NOUN ADV? [make|help|give|have|mean|take|bring&VERB] !$',
      '$1:thirdPerson',
    ],
    [
      '^|because|that playing|reading|watching|doing|having|taking|making|eating|using|being ADJ? NOUN|ADJ [make|help|give] me|you|us|people|them|students',
      '$1:thirdPerson',
    ],
    ['^ playing|reading|watching|doing|having|taking|making|eating|using ADJ? @plural [are]', 'is'],
    ['^ the number of ADJ? @plural [are]', 'is'],
    ['^|and|because that ADV? [make|mean|help|give|sound|show|seem] !$', '$1:thirdPerson'],
    [', which [make|mean] me|it|us|that|them|you', '$1:thirdPerson'],
    ['VERB|is what [make|matter|happen] me|you|us|them|to|most', '$1:thirdPerson'],
    ['^ what [happen|matter] if|when|is', '$1:thirdPerson'],
    [
      '^|because|that|think|but|and|so VERB&@gerund&!going alone|online|early|together|outside|hard|busy|positive|yourself|honest|active ADV? [make|help|give|have|mean|take|bring|allow|teach] DET|PRON|NOUN|ADJ',
      '$1:thirdPerson',
    ],
    [
      '^|because|that|think|but|so VERB&@gerund in|with|at|from|to DET|@possessive? ADJ? @singular ADV? [make|help|give|have|mean|bring|allow|teach&VERB] DET|PRON|@plural',
      '$1:thirdPerson',
    ],
    [
      'someone|somebody|everyone|anyone|something|anything|nothing who|that ADV? [VERB|have|do&@plain] !$',
      '$1:thirdPerson',
      0,
    ],
    ['^|but|and|because|so that|which [do] not VERB', 'does'],
  ]),
};

export const AGREEMENT_RULES = [invertedAgreement, singularSubject, subjectVerbAgreement];
