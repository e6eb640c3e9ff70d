import { z } from 'zod';

/** The 39 ARPAbet phones of the CMU Pronouncing Dictionary, in alphabetical order. */
// prettier-ignore
export const phoneSchema = z.enum([
  'AA', 'AE', 'AH', 'AO', 'AW', 'AY', 'B', 'CH', 'D', 'DH', 'EH', 'ER', 'EY',
  'F', 'G', 'HH', 'IH', 'IY', 'JH', 'K', 'L', 'M', 'N', 'NG', 'OW', 'OY',
  'P', 'R', 'S', 'SH', 'T', 'TH', 'UH', 'UW', 'V', 'W', 'Y', 'Z', 'ZH',
]);

export type Phone = z.infer<typeof phoneSchema>;
