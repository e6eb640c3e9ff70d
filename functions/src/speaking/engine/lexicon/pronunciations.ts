import { dictionary } from 'cmu-pronouncing-dictionary';
import { toWords, toWordsOrdinal } from 'number-to-words';

import type { PhoneAssessment } from '@/domain/speaking/assessment';
import { type Phone, phoneSchema } from '@/domain/speaking/phone';

export type StressedPhone = Pick<PhoneAssessment, 'phone' | 'stress'>;
export type Pronunciation = StressedPhone[];

const VARIANT_SUFFIXES = ['', '(1)', '(2)', '(3)', '(4)'];
const MAX_COMBINATION_COUNT = 8;
const STRESSES = [0, 1, 2] as const;
const SIBILANTS: Phone[] = ['S', 'Z', 'SH', 'ZH', 'CH', 'JH'];
const VOICELESS_CONSONANTS: Phone[] = ['P', 'T', 'K', 'F', 'TH'];

/** Returns the accepted pronunciations of a lower-case word, number or compound; none if it is unknown. */
export function getPronunciations(word: string): Pronunciation[] {
  const entries = lookUpEntries(word);
  if (entries.length > 0) return entries;

  const numberReadings = getNumberReadings(word);
  if (numberReadings.length > 0)
    return numberReadings.flatMap((reading) => combineParts(reading.split(/\W+/)));

  const parts = word.split(/[-./:]/).filter((part) => part !== '');
  if (parts.length > 1) return combineParts(parts);

  const stem = /^(.{3,}?)'?s$/.exec(word)?.[1];
  return stem === undefined ? [] : lookUpEntries(stem).map(appendSuffixS);
}

/** Returns the ARPAbet symbols without stress, separated by spaces. */
export function formatPhones(pronunciation: Pronunciation): string {
  return pronunciation.map(({ phone }) => phone).join(' ');
}

function lookUpEntries(word: string): Pronunciation[] {
  return VARIANT_SUFFIXES.map((suffix) => word + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => parseEntry(dictionary[key] ?? ''));
}

/** Parses an entry such as `AA1 L AH0 N # place, german`. */
function parseEntry(entry: string): Pronunciation {
  return entry
    .replace(/ #.*/, '')
    .split(' ')
    .map((symbol) => ({
      phone: phoneSchema.parse(symbol.replace(/\d/, '')),
      stress: STRESSES.find((stress) => symbol.endsWith(String(stress))) ?? null,
    }));
}

/** Spells out a cardinal ("1,200"), an ordinal ("21st") or a year ("2024"). */
function getNumberReadings(word: string): string[] {
  const [, digits, ordinalSuffix] = /^(\d{1,12})(st|nd|rd|th)?$/.exec(word.replaceAll(',', '')) ?? [];
  if (digits === undefined) return [];
  if (ordinalSuffix !== undefined) return [toWordsOrdinal(digits)];

  const [, century, year] = /^(1\d|20)([1-9]\d)$/.exec(word) ?? [];
  return century && year ? [`${toWords(century)} ${toWords(year)}`, toWords(digits)] : [toWords(digits)];
}

function combineParts(parts: string[]): Pronunciation[] {
  return parts.reduce<Pronunciation[]>(
    (prefixes, part) =>
      prefixes
        .flatMap((prefix) => getPronunciations(part).map((suffix) => [...prefix, ...suffix]))
        .slice(0, MAX_COMBINATION_COUNT),
    [[]],
  );
}

/** Appends the plural or possessive ending, whose sound depends on the last phone of the stem. */
function appendSuffixS(stem: Pronunciation): Pronunciation {
  const endsWith = (phones: Phone[]) => phones.some((phone) => phone === stem.at(-1)?.phone);
  if (endsWith(SIBILANTS)) return [...stem, ...parseEntry('IH0 Z')];
  return [...stem, ...parseEntry(endsWith(VOICELESS_CONSONANTS) ? 'S' : 'Z')];
}
