import { identifierSchema } from '@/domain/identifier';

/** `covers` and `previews` are for any signed-in user; `content` needs access and a published owner. */
export const STORAGE_AREAS = ['covers', 'previews', 'content'] as const;
export type StorageArea = (typeof STORAGE_AREAS)[number];

/** The collections whose documents own media files. */
export const OWNER_COLLECTIONS = ['issues', 'themeVideos', 'examPapers', 'tutorPrompts'] as const;
export type OwnerCollection = (typeof OWNER_COLLECTIONS)[number];

/** The parts of the key `{area}/{collection}/{documentId}/{fileName}`. */
export interface ContentKeyParts {
  area: StorageArea;
  collection: OwnerCollection;
  /** `{collection}/{documentId}` is the document whose `isPublished` governs the file. */
  documentId: string;
  fileName: string;
}

const FILE_NAME_PATTERN = /^[A-Za-z0-9][\w-]*\.[a-z0-9]+$/;

export function formatContentKey({ area, collection, documentId, fileName }: ContentKeyParts): string {
  return `${area}/${collection}/${documentId}/${fileName}`;
}

/** Returns null unless `key` has exactly the layout that `formatContentKey` produces. */
export function parseContentKey(key: string): ContentKeyParts | null {
  const [areaSegment, collectionSegment, documentId = '', fileName = '', ...extraSegments] = key.split('/');
  const area = STORAGE_AREAS.find((name) => name === areaSegment);
  const collection = OWNER_COLLECTIONS.find((name) => name === collectionSegment);
  const isValid =
    extraSegments.length === 0 &&
    identifierSchema.safeParse(documentId).success &&
    FILE_NAME_PATTERN.test(fileName);
  return area && collection && isValid ? { area, collection, documentId, fileName } : null;
}
