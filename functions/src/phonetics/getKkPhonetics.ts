import { dictionary } from 'cmu-pronouncing-dictionary';

import type { PartOfSpeech } from '@/domain/glossary/glossaryEntry';
import { tokenizeWords } from '@/domain/glossary/tokenizeWords';
import { convertArpabetToKk } from '@/domain/phonetics/convertArpabetToKk';

import { HETERONYMS } from './heteronyms';

/**
 * Returns the KK phonetics of a word or phrase, or null when the CMU dictionary lacks one of its words.
 * The dictionary is 4 MB, so functions load this module with `await import()`.
 */
export function getKkPhonetics(text: string, partOfSpeech: PartOfSpeech = 'noun'): string | null {
  const words = tokenizeWords(text).map((token) => token.word.toLowerCase());
  const transcriptions = words.map((word, index) => {
    // A phrase such as "live on" starts with its verb.
    const isVerb = index === 0 && (partOfSpeech === 'verb' || partOfSpeech === 'phrase');
    return transcribeWord(word, isVerb);
  });
  return words.length === 0 || transcriptions.includes(null) ? null : transcriptions.join(' ');
}

function transcribeWord(word: string, isVerb: boolean): string | null {
  const heteronym = HETERONYMS.get(word);
  if (heteronym) return isVerb ? heteronym.verb : heteronym.other;
  const pronunciation = Object.hasOwn(dictionary, word) ? dictionary[word] : undefined;
  // A few entries end in a comment: "AA1 L B AO0 R G # place, danish".
  return pronunciation === undefined ? null : convertArpabetToKk(pronunciation.replace(/ #.*/, ''));
}
