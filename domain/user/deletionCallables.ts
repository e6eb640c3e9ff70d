import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { MINUTE_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

/** The kinds of record that a user may delete. AI usage is absent, since deletion refunds no quota. */
const deletableCollectionSchema = z.enum([
  'watchProgress',
  'studyDays',
  'gameResults',
  'reviewCards',
  'testAttempts',
  'essays',
  'translationAttempts',
  'speakingSessions',
]);
export type DeletableCollection = z.infer<typeof deletableCollectionSchema>;

/** Deletes all of the caller's records in `collection`. Writes stamped up to `deletedAt` are then refused. */
export const deleteRecordsCallable = defineCallable({
  name: 'deleteRecords',
  requestSchema: z.object({ collection: deletableCollectionSchema }),
  responseSchema: z.object({ deletedAt: timestampSchema }),
  timeoutMs: 2 * MINUTE_MS,
});

/**
 * Deletes the caller's records, recordings and Auth user. Rejects with `unauthenticated` unless the caller
 * presented a credential in the last 10 minutes. Safe to retry.
 */
export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
  timeoutMs: 2 * MINUTE_MS,
});
