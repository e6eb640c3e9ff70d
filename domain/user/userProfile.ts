import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { languageSchema } from '@/domain/language';
import { levelSchema } from '@/domain/level';
import { timestampSchema } from '@/domain/time/timestampFields';

export const GOALS = ['general', 'exam', 'work'] as const;
const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;

/** The fields of `users/{uid}` that its owner may write. */
const profilePreferencesSchema = z.object({
  /** Null until the user has completed Level Pick. */
  level: levelSchema.nullable(),
  goal: goalSchema.nullable(),
  /** The language of pushes to a device whose token names none. */
  language: languageSchema,
  notifyNewIssue: z.boolean(),
  notifyReminder: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
});
export type ProfilePreferences = z.infer<typeof profilePreferencesSchema>;

export const userProfileSchema = profilePreferencesSchema.extend({
  id: z.string(),
  authSubject: z.string(),
  trialUsed: z.boolean(),
  createdAt: timestampSchema,
  /** When the preferences last changed. */
  updatedAt: timestampSchema,
  /** The number of qualifying sessions per speaking mode. */
  speakingPassCounts: z.record(z.string(), z.number().int()).default({}),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** Creates `users/{uid}` unless it exists, and returns it. */
export const createUserProfileCallable = defineCallable({
  name: 'createUserProfile',
  requestSchema: z.object({ language: languageSchema }),
  responseSchema: userProfileSchema,
});
