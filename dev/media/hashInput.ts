import { createHash } from 'node:crypto';

/** Returns a short digest of the JSON form of `input`. */
export function hashInput(input: unknown): string {
  return createHash('sha256').update(JSON.stringify(input)).digest('hex').slice(0, 16);
}
