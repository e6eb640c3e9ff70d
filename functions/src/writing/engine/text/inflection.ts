import type { SubjectNumber } from './findSubject';
import { VERB_FORMS, type Conjugation, type Token } from './Token';

export function conjugatePresent(verb: Conjugation, number: SubjectNumber): string {
  if (verb.base === 'be' && number !== 'singular') return number === 'first' ? 'am' : 'are';
  return number === 'singular' ? verb.thirdPerson : verb.base;
}

export function conjugatePast(verb: Conjugation, number: SubjectNumber): string {
  return verb.base === 'be' && number === 'plural' ? 'were' : verb.past;
}

/** The form of `verb` that corresponds to the form that `model` has of its own verb. */
export function conjugateLike(verb: Conjugation, model: Token): string {
  const followsAuxiliary = /^(be|have)$/.test(model.previous?.lemma ?? '');
  if (followsAuxiliary && model.verb?.participle === model.word) return verb.participle;
  return verb[VERB_FORMS.find((form) => model.verb?.[form] === model.word) ?? 'base'];
}

const CONSONANT_SOUND_PATTERN = /^(uni(?![mnd])|unanim|us[aeu]|uti|ur[aei]|ubi|uk|ufo|eu|ew|one\b|once)/;
const VOWEL_SOUND_PATTERN = /^([aeiou]|hour|honest|hono|heir|8|1[18](\D|$))/;

/** "a" or "an", by the first sound of `word`. */
export function getIndefiniteArticle(word: string): 'a' | 'an' {
  return VOWEL_SOUND_PATTERN.test(word) && !CONSONANT_SOUND_PATTERN.test(word) ? 'an' : 'a';
}

export function createAdverb(adjective: string): string {
  if (adjective === 'good') return 'well';
  return `${adjective
    .replace(/([^aeiou])y$/, '$1i')
    .replace(/([^aeiou])le$/, '$1')
    .replace(/ic$/, 'ical')}ly`;
}
