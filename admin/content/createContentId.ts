import { randomUUID } from 'expo-crypto';

/** Returns an id that satisfies `contentIdSchema`, so that editors never have to invent one. */
export function createContentId(): string {
  return randomUUID().slice(0, 13);
}
