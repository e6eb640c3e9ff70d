import { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { timestampSchema } from '@/domain/time/timestampFields';

export const GAME_MODES = ['matching', 'spelling'] as const;
export type GameMode = (typeof GAME_MODES)[number];

/** `users/{uid}/gameResults/{id}`. */
export const gameResultSchema = z.object({
  id: identifierSchema,
  issueId: identifierSchema,
  issueTitle: z.string(),
  mode: z.enum(GAME_MODES),
  /** The number of words answered correctly at the first try. */
  score: z.number().int(),
  /** 10, or fewer for a shorter word list. */
  wordCount: z.number().int(),
  playedAt: timestampSchema,
});
export type GameResult = z.infer<typeof gameResultSchema>;
