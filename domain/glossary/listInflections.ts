import type { PartOfSpeech } from './glossaryEntry';
import { IRREGULAR_COMPARATIVES, IRREGULAR_PLURALS, IRREGULAR_VERB_FORMS } from './irregularForms';

/** Dictionary placeholders, as in "make up one's mind", and the words that fill them. */
const PLACEHOLDER_FILLERS = new Map([
  ["one's", ['my', 'your', 'his', 'her', 'its', 'our', 'their']],
  ['oneself', ['myself', 'yourself', 'himself', 'herself', 'itself', 'ourselves', 'themselves']],
]);

/** Returns the inflected forms of a lower-case, space-separated term. */
export function listInflections(term: string, partOfSpeech: PartOfSpeech): string[] {
  return fillPlaceholders(term).flatMap((filledTerm) => {
    const inflectFirstWord = () => inflectWord(filledTerm, /^\S+/, listVerbForms);
    const inflectLastWord = () => inflectWord(filledTerm, /\S+$/, listPlurals);
    switch (partOfSpeech) {
      case 'verb':
        return [filledTerm, ...inflectFirstWord()];
      case 'noun':
      case 'name':
        return inflectLastWord();
      case 'phrase':
        return [filledTerm, ...inflectFirstWord(), ...inflectLastWord()];
      case 'adjective':
      case 'adverb':
        return listComparatives(filledTerm);
      default:
        return [];
    }
  });
}

function fillPlaceholders(term: string): string[] {
  const placeholder = term.split(' ').find((word) => PLACEHOLDER_FILLERS.has(word));
  if (placeholder === undefined) return [term];
  return (PLACEHOLDER_FILLERS.get(placeholder) ?? []).map((filler) => term.replace(placeholder, filler));
}

function inflectWord(term: string, wordPattern: RegExp, listForms: (word: string) => string[]): string[] {
  const word = wordPattern.exec(term)?.[0] ?? '';
  return listForms(word).map((form) => term.replace(wordPattern, form));
}

function listVerbForms(verb: string): string[] {
  const irregularForms = IRREGULAR_VERB_FORMS.get(verb) ?? [];
  if (verb === 'be') return irregularForms;
  const pastForms = irregularForms.length > 0 && verb.endsWith('ee') ? [] : addVowelSuffix(verb, 'ed');
  return [...irregularForms, ...addSuffixS(verb), ...pastForms, ...listPresentParticiples(verb)];
}

function listPresentParticiples(verb: string): string[] {
  if (verb.endsWith('ie')) return [`${verb.slice(0, -2)}ying`];
  return /(y|[eoy]e)$/.test(verb) ? [`${verb}ing`] : addVowelSuffix(verb, 'ing');
}

function listPlurals(noun: string): string[] {
  const compoundPlurals = noun.endsWith('man') ? [`${noun.slice(0, -2)}en`] : [];
  return [...(IRREGULAR_PLURALS.get(noun) ?? []), ...compoundPlurals, ...addSuffixS(noun)];
}

function listComparatives(word: string): string[] {
  return IRREGULAR_COMPARATIVES.get(word) ?? [...addVowelSuffix(word, 'er'), ...addVowelSuffix(word, 'est')];
}

function addSuffixS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (word.endsWith('z')) return [`${word}es`, `${word}zes`];
  if (/(s|x|sh)$/.test(word)) return [`${word}es`];
  // Both spellings occur: "potatoes" and "photos", "beaches" and "stomachs".
  return /(o|ch)$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`];
}

function addVowelSuffix(word: string, suffix: string): string[] {
  if (word.endsWith('e')) return [word.slice(0, -1) + suffix];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}i${suffix}`];
  if (word.endsWith('ic')) return [`${word}k${suffix}`];
  if (!/([^aeiou]|qu)[aeiou][^aeiouwxy]$/.test(word)) return [word + suffix];

  const doubledForm = word + word.slice(-1) + suffix;
  // In a longer word the stress decides, which the spelling does not show: "admitted", "visited".
  return /^[^aeiou]+[aeiou].$/.test(word) ? [doubledForm] : [doubledForm, word + suffix];
}
