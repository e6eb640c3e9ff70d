import type { Phone } from '@/domain/speaking/phone';

import type { StressedPhone } from './pronunciations';

/** Contrasts that Mandarin lacks, which its speakers often merge. */
// prettier-ignore
const CONFUSABLE_PAIRS: [Phone, Phone][] = [
  ['TH', 'S'], ['TH', 'F'], ['TH', 'T'], ['DH', 'D'], ['DH', 'Z'], ['V', 'W'], ['V', 'F'], ['V', 'B'],
  ['L', 'R'], ['L', 'N'], ['N', 'NG'], ['N', 'M'], ['S', 'Z'], ['S', 'SH'], ['SH', 'CH'], ['JH', 'ZH'],
  ['IY', 'IH'], ['AE', 'EH'], ['EH', 'EY'], ['UW', 'UH'], ['AO', 'OW'], ['AA', 'AH'], ['ER', 'AO'],
];

/** Returns none for an unstressed vowel, because native speakers merge those too. */
export function getConfusablePhones({ phone, stress }: StressedPhone): Phone[] {
  if (stress === 0) return [];
  return CONFUSABLE_PAIRS.filter((pair) => pair.includes(phone)).map(([first, second]) =>
    first === phone ? second : first,
  );
}
