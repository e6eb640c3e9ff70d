import { z } from 'zod';

/** From `startSec` up to, and not including, `endSec`. */
export const timeRangeSchema = z.object({
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

export interface Cue extends TimeRange {
  text: string;
}

/** An English cue with the Chinese that translates it. `zh` is empty when no Chinese cue overlaps it. */
export const pairedCueSchema = timeRangeSchema.extend({ en: z.string(), zh: z.string() });
export type PairedCue = z.infer<typeof pairedCueSchema>;
