import { z } from 'zod';

/** Text that is shown from `startSec` up to, and not including, `endSec`. */
export interface Cue {
  startSec: number;
  endSec: number;
  text: string;
}

/** An English cue with the Chinese that translates it. `zh` is empty when no Chinese cue overlaps it. */
export const pairedCueSchema = z.object({
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
  en: z.string(),
  zh: z.string(),
});
export type PairedCue = z.infer<typeof pairedCueSchema>;

export type TimeRange = Pick<Cue, 'startSec' | 'endSec'>;
