import { z } from 'zod';

import { timeRangeSchema } from '@/domain/subtitles/cue';
import { timestampSchema } from '@/domain/time/timestampFields';

/**
 * `users/{uid}/watchProgress/{mediaId}`. The title, thumbnail and duration are copied from the catalog,
 * so that a list of records needs no further read.
 *
 * A position write carries every field but `completed` and `completedAt`. Completion is a separate write
 * of those two fields alone, so that it is accepted even when another device holds a newer position.
 */
export const watchProgressSchema = z.object({
  mediaId: z.string(),
  kind: z.enum(['lesson', 'theme']),
  issueId: z.string().nullable(),
  title: z.string(),
  thumbnailKey: z.string(),
  durationSec: z.number().int(),
  positionSec: z.number().int(),
  /** The total length of `playedRanges`. */
  playedSec: z.number().int(),
  playedRanges: z.array(timeRangeSchema).max(100),
  completed: z.boolean().default(false),
  completedAt: timestampSchema.nullable().default(null),
  updatedAt: timestampSchema,
});
export type WatchProgress = z.infer<typeof watchProgressSchema>;
