import { z } from 'zod';

import { AppError } from '@/domain/AppError';

const MAX_KEY_LENGTH = 512;

/** Segments of URL-safe characters. None starts with a dot, so a key cannot leave its prefix. */
export const storageKeySchema = z
  .string()
  .max(MAX_KEY_LENGTH)
  .regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)+$/);

export function assertStorageKey(key: string): void {
  if (!storageKeySchema.safeParse(key).success) {
    throw new AppError('invalidInput', `key "${key}" must be a path of letters, digits, "_", "-" and ".".`);
  }
}

/** The final slash keeps `recordings/a/` from matching the objects of user `ab`. */
export function assertStoragePrefix(prefix: string): void {
  if (!prefix.endsWith('/')) throw new AppError('invalidInput', `prefix "${prefix}" must end in "/".`);
  assertStorageKey(prefix.slice(0, -1));
}

/** Returns the prefix of all recordings of `uid`. Those of one speaking session are in `{sessionId}/`. */
export function getRecordingsPrefix(uid: string): string {
  return `recordings/${uid}/`;
}
