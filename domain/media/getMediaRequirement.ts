import { parseContentKey } from '@/domain/content/storageKey';

import { getRecordingsPrefix, storageKeySchema } from './storageKey';

export type MediaRequirement =
  | { kind: 'none' }
  | { kind: 'forbidden' }
  /** The reader needs access, and the document at `ownerPath` must be published. */
  | { kind: 'subscription'; ownerPath: string };

/** Returns what a signed-in `reader` needs in order to read the object at `key`. */
export function getMediaRequirement(
  key: string,
  reader: { uid: string; isEditor: boolean },
): MediaRequirement {
  if (!storageKeySchema.safeParse(key).success) return { kind: 'forbidden' };
  if (key.startsWith(getRecordingsPrefix(reader.uid))) return { kind: 'none' };

  const contentKey = parseContentKey(key);
  if (contentKey === null) return { kind: 'forbidden' };
  if (contentKey.area !== 'content' || reader.isEditor) return { kind: 'none' };
  return { kind: 'subscription', ownerPath: `${contentKey.collection}/${contentKey.documentId}` };
}
