import { parseContentKey, type OwnerCollection } from '@/domain/content/storageKey';
import type { LocalizedText } from '@/domain/language';
import type { ContentProblem, FieldPath } from '@/domain/publishing/contentProblem';
import { checkMediaFile, findMediaField, type MediaField } from '@/domain/publishing/mediaField';

import type { ObjectStorage } from '../storage/ObjectStorage';

/** The files that sources refer to: the bucket, or a content directory that is not uploaded yet. */
export type SourceFiles = Pick<ObjectStorage, 'getObject' | 'getObjectSize'>;

interface MediaOwner {
  collection: OwnerCollection;
  documentId: string;
}

interface MediaReference {
  path: FieldPath;
  key: string;
  field: MediaField;
}

/** Checks every storage key in `source`, and returns the problems and the size of each file. */
export async function checkMediaKeys(source: unknown, owner: MediaOwner, files: SourceFiles) {
  const fileSizes = new Map<string, number>();

  async function checkReference({ key, field }: MediaReference): Promise<LocalizedText | null> {
    // Access follows from the key, so a key of another area or owner would expose or hide the file.
    const parts = parseContentKey(key);
    const isOwned = parts?.collection === owner.collection && parts.documentId === owner.documentId;
    if (!isOwned || parts.area !== field.area) {
      return {
        'zh-TW': '這個檔案不是為這個欄位上傳的，請重新上傳。',
        en: `The key must start with ${field.area}/${owner.collection}/${owner.documentId}/.`,
      };
    }
    const byteCount = await files.getObjectSize(key);
    if (byteCount === null)
      return { 'zh-TW': '找不到這個檔案，請重新上傳。', en: 'The file does not exist.' };
    fileSizes.set(key, byteCount);
    return checkMediaFile(field, key, byteCount);
  }

  const problems = await Promise.all(
    listMediaReferences(source, []).map(async (reference): Promise<ContentProblem[]> => {
      const message = await checkReference(reference);
      return message ? [{ path: reference.path, message }] : [];
    }),
  );
  return { problems: problems.flat(), fileSizes };
}

export function listMediaReferences(value: unknown, path: FieldPath): MediaReference[] {
  if (typeof value === 'string') {
    const field = findMediaField(path);
    return field ? [{ path, key: value, field }] : [];
  }
  if (Array.isArray(value))
    return value.flatMap((child, index) => listMediaReferences(child, [...path, index]));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) => listMediaReferences(child, [...path, name]));
}
