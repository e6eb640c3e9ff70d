import type { Token } from './Token';

const DERIVATIONAL_SUFFIX_PATTERN =
  /(fully|ically|ations?|ments?|ness|ities|ity|ions?|ful|ous|ive|ing|ed|ly|al|ers?|ence|ent|ance|ant|es|s|e|y)$/;
const MIN_STEM_LENGTH = 4;

/** A key that related words share: "succeeded" and "succeed", "honesty" and "honest". */
export function stemWord({
  word,
  verb,
  noun,
  lemma,
}: Pick<Token, 'word' | 'verb' | 'noun' | 'lemma'>): string {
  const base = lemma === word ? (verb?.base ?? noun?.singular ?? word) : lemma;
  const stem = base.replace(DERIVATIONAL_SUFFIX_PATTERN, '');
  return stem.length >= MIN_STEM_LENGTH ? stem.replace(/i$/, '').slice(0, 7) : base;
}
