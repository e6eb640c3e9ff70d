import { createAdverb, getIndefiniteArticle } from '@/functions/src/writing/engine/text/inflection';
import type { Token, VerbForm } from '@/functions/src/writing/engine/text/Token';
import {
  findPhraseHead,
  findPhraseStart,
  findPreviousNonAdverb,
  getInlineText,
  hasTag,
  hasVerbForm,
  isNoun,
  isVerb,
  isWord,
  isWordIn,
  startsWithDeterminer,
} from '@/functions/src/writing/engine/text/tokenQueries';
import { createWordSet, FINITE_BE_FORMS, MODALS } from '@/functions/src/writing/engine/text/wordClasses';

/** An error that a learner could make at a token. */
export interface ErrorSimulation {
  probability: number;
  /** What the learner writes in place of the correct tokens. */
  text: string;
  /** The edit that undoes the error, at the first token of `text` or, if that is empty, at the next one. */
  label: string;
  /** How many correct tokens `text` replaces. The default is 1. */
  tokenCount?: number;
}

/** For each correct word, the words that learners write instead. A repeated word is that much more likely. */
const SUBSTITUTIONS: [probability: number, table: string][] = [
  [
    0.13,
    `in: on on on at at to of for, on: in in in in at of to for, at: in in in on to, for: to to to of in on,
    of: for in from to about on, with: to to of in for, about: of of for on in, from: of of to in for,
    by: for with from, during: in in on, into: in to, since: from`,
  ],
  [
    0.08,
    `these: this this this, those: that, an: the, are: is, were: was was where, than: then then that,
    too: to, their: there there they, many: much, other: others another, others: other, another: other,
    whether: weather, lose: loose, an: and`,
  ],
  [
    0.03,
    `a: the, is: are are it be, was: were, am: is are, be: is, been: being be, being: been, this: these,
    there: their they, your: you, much: many, where: were, know: now no, think: thing, thing: think,
    things: thinks, life: live, live: life leave, not: no, them: then they, then: than them, who: which how,
    feel: fell fill, want: what went, off: of, its: it, our: are, make: do, as: like has`,
  ],
  [0.006, 'the: a a they, they: the their, it: is, and: an, my: me, you: your, or: of, if: is, that: what'],
];
const OMISSION_PROBABILITIES: [probability: number, words: ReadonlySet<string>][] = [
  [0.18, createWordSet('a an')],
  [0.12, createWordSet('the')],
  [0.08, createWordSet('it to be')],
  [0.06, createWordSet('with about on at who')],
  [0.04, createWordSet('of for in from')],
  [0.01, createWordSet('i')],
];
const EXTRA_PREPOSITIONS = ['to', 'to', 'of', 'in', 'with', 'about', 'for', 'on', 'at'];
const PREPOSITIONS_FOR_TO = ['for', 'for', 'in', 'at', 'with', 'of', 'on'];

const substitutionsByWord = new Map<string, ErrorSimulation[]>();
for (const [probability, table] of SUBSTITUTIONS) {
  for (const row of table.split(',')) {
    const [word = '', ...errors] = row.trim().split(/:?\s+/);
    substitutionsByWord.set(word, [
      ...(substitutionsByWord.get(word) ?? []),
      ...distribute(probability, errors, `replace:${word === 'an' ? 'a' : word}`),
    ]);
  }
}

function distribute(probability: number, texts: string[], label: string): ErrorSimulation[] {
  return texts.map((text) => ({ probability: probability / texts.length, text, label }));
}

function listSubstitutions(token: Token): ErrorSimulation[] {
  if (token.isClitic || token.next?.isClitic) return [];
  if (token.word !== 'to') return substitutionsByWord.get(token.word) ?? [];
  return isVerb(token.next)
    ? distribute(0.015, ['for', 'for', 'of', 'too'], 'replace:to')
    : distribute(0.1, PREPOSITIONS_FOR_TO, 'replace:to');
}

function listOmissions(token: Token): ErrorSimulation[] {
  const { word, next, previous } = token;
  if (!next || next.isClitic) return [];
  const omit = (probability: number, omittedWord: string) =>
    distribute(probability, [''], `insert:${omittedWord}`);
  if (token.lemma === 'be' && (isWordIn(token, FINITE_BE_FORMS) || word === "'s"))
    return omit(0.06, word === "'s" ? 'is' : word);
  if (isWord(token, 'have', 'has') && next.tag !== 'DET' && hasVerbForm(next, 'participle'))
    return omit(0.08, word);
  if (isWord(token, 'do', 'does') && token.tag === 'AUX' && !isWord(previous, 'to')) return omit(0.05, word);
  if (word === 'and' && isWord(previous, ',')) return omit(0.06, word);
  if (word === 'that' && isNoun(previous) && isVerb(next)) return omit(0.05, word);
  const [probability] = OMISSION_PROBABILITIES.find(([, words]) => words.has(word)) ?? [];
  return probability ? omit(probability, word === 'an' ? 'a' : word) : [];
}

function listAdditions(token: Token): ErrorSimulation[] {
  const { previous } = token;
  if (token.isClitic || token.kind !== 'word') return [];
  const add = (probability: number, words: string[]) =>
    distribute(
      probability,
      words.map((word) => `${word} ${getInlineText(token)}`),
      'delete',
    );
  const head = findPhraseHead(token);
  const startsBarePhrase =
    head !== undefined && findPhraseStart(head) === token && !startsWithDeterminer(token);
  const article = getIndefiniteArticle(token.word);
  const isPlainVerb = isVerb(token) && hasVerbForm(token, 'base');
  const followsSubject = hasTag(previous, 'PRON', 'NOUN');
  return [
    ...(startsBarePhrase ? [...add(0.05, ['the']), ...add(0.025, [article])] : []),
    ...(!head && token.tag === 'ADJ' && previous?.lemma === 'be' ? add(0.015, [article]) : []),
    ...(previous?.tag === 'VERB' && hasTag(token, 'DET', 'PRON', 'NOUN', 'PROPN', 'ADV')
      ? add(0.03, EXTRA_PREPOSITIONS)
      : []),
    ...(isWord(previous, 'many', 'most', 'some', 'more', 'all') && isNoun(token) ? add(0.03, ['of']) : []),
    ...(isPlainVerb && previous && previous.word !== 'to' ? add(0.012, ['to']) : []),
    ...(isPlainVerb && isWordIn(previous, MODALS) ? add(0.012, ['be']) : []),
    ...(token.tag === 'VERB' && followsSubject ? add(0.015, ['is', 'are', 'was']) : []),
    ...(token.tag === 'VERB' && isWord(previous, 'i') ? add(0.015, ['am']) : []),
    ...(isWord(token, 'is', 'was', 'can', 'will') && isNoun(previous) ? add(0.015, ['it']) : []),
    ...(previous?.tag === 'VERB' && hasTag(token, 'ADP', 'DET') ? add(0.005, ['it']) : []),
  ];
}

function findVerbForm(token: Token): VerbForm | undefined {
  const followsAuxiliary = /^(be|have|get)$/.test(findPreviousNonAdverb(token)?.lemma ?? '');
  const forms: VerbForm[] = ['base', 'thirdPerson', 'gerund', 'past', 'participle'];
  return followsAuxiliary && hasVerbForm(token, 'participle')
    ? 'participle'
    : forms.find((form) => hasVerbForm(token, form));
}

/** For each correct verb form, the probability of each form that learners write instead. */
const VERB_FORM_ERRORS: Record<VerbForm, [VerbForm, number][]> = {
  base: [
    ['thirdPerson', 0.03],
    ['gerund', 0.02],
    ['past', 0.02],
  ],
  thirdPerson: [
    ['base', 0.22],
    ['gerund', 0.01],
  ],
  past: [
    ['base', 0.1],
    ['thirdPerson', 0.015],
  ],
  participle: [
    ['base', 0.14],
    ['past', 0.03],
    ['gerund', 0.015],
  ],
  gerund: [
    ['base', 0.17],
    ['past', 0.01],
  ],
};

function listVerbErrors(token: Token): ErrorSimulation[] {
  const { verb, next, previous } = token;
  if (token.word === 'to' && next?.verb && isVerb(next) && hasVerbForm(next, 'base'))
    return [{ probability: 0.025, text: next.verb.gerund, label: 'form:infinitive', tokenCount: 2 }];
  const isParticipialAdjective = token.tag === 'ADJ' && /(ed|ing)$/.test(token.word);
  const form = (isVerb(token) || isParticipialAdjective) && !token.isClitic ? findVerbForm(token) : undefined;
  if (!verb || !form || (verb.base === 'be' && form !== 'gerund')) return [];
  const errors = VERB_FORM_ERRORS[form]
    .filter(([wrongForm]) => verb[wrongForm] !== token.word)
    .filter(([wrongForm]) => !next?.isClitic || wrongForm !== 'gerund')
    .map(([wrongForm, probability]) => ({ probability, text: verb[wrongForm], label: `form:${form}` }));
  const isComplement = form === 'gerund' && previous?.lemma !== 'be' && !hasTag(previous, 'ADP', 'DET');
  return isComplement
    ? [...errors, { probability: 0.05, text: `to ${verb.base}`, label: 'form:gerund' }]
    : errors;
}

function listNounErrors({ tag, noun, next }: Token): ErrorSimulation[] {
  if (tag !== 'NOUN' || !noun || noun.singular === noun.plural || next?.isClitic) return [];
  return noun.isPlural
    ? distribute(noun.plural === 'people' ? 0.01 : 0.15, [noun.singular], 'form:plural')
    : distribute(0.03, [noun.plural], 'form:singular');
}

function listAdverbErrors({ tag, word }: Token): ErrorSimulation[] {
  const adjective = word.replace(/(ily|ly)$/, (suffix) => (suffix === 'ily' ? 'y' : ''));
  const isRegularAdverb = tag === 'ADV' && adjective.length > 3 && createAdverb(adjective) === word;
  return isRegularAdverb ? distribute(0.08, [adjective], 'form:adverb') : [];
}

/** The errors that learners make at `token`. At most one of them occurs. */
export function listErrorSimulations(token: Token): ErrorSimulation[] {
  return [
    listSubstitutions,
    listOmissions,
    listAdditions,
    listVerbErrors,
    listNounErrors,
    listAdverbErrors,
  ].flatMap((listErrors) => listErrors(token));
}
