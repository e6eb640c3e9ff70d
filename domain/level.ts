import { z } from 'zod';

export const LEVELS = ['beginner', 'intermediate', 'upper'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;
