import type { Morphology } from './Morphology';
import type { Token } from './Token';

const DERIVATIONAL_SUFFIX_PATTERN =
  /(fully|ically|ations?|ments?|ness|ities|ity|ions?|ful|ous|ive|ing|ed|ly|al|ers?|ence|ent|ance|ant|es|s|e|y)$/;
const MIN_STEM_LENGTH = 4;
const MAX_STEM_LENGTH = 7;
const NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const TENS_WORDS = 'thirty forty fifty sixty seventy eighty ninety hundred'.split(' ');
const DIGITS_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, String(index)] as const),
  ...TENS_WORDS.map((word, index) => [word, String((index + 3) * 10)] as const),
]);

/** A key that related words share: "succeeded" and "succeed", "honesty" and "honest", "two" and "2". */
export function stemWord({
  word,
  verb,
  noun,
  lemma,
}: Pick<Token, 'word' | 'verb' | 'noun' | 'lemma'>): string {
  const digits = /^\d/.test(word) ? word.replace(/:00$/, '') : DIGITS_BY_WORD.get(word);
  if (digits) return digits;
  const base = lemma === word ? (verb?.base ?? noun?.singular ?? word) : lemma;
  const stem = base.replace(DERIVATIONAL_SUFFIX_PATTERN, '');
  return stem.length >= MIN_STEM_LENGTH ? stem.replace(/i$/, '').slice(0, MAX_STEM_LENGTH) : base;
}

/** The stem of a word that has no sentence around it. */
export function stemIsolatedWord(word: string, morphology: Morphology): string {
  return stemWord({ word, lemma: word, verb: morphology.findVerb(word), noun: morphology.findNoun(word) });
}
