import type { Firestore } from 'firebase-admin/firestore';

import { OWNER_COLLECTIONS, parseContentKey, type StorageArea } from '@/domain/content/storageKey';
import { getContentItemId } from '@/domain/publishing/contentItem';
import { DAY_MS } from '@/domain/time/duration';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import type { ObjectStorage, ObjectSummary } from '../storage/ObjectStorage';
import { readContentItem } from './contentStore';
import { isDeletableKey, storedSourceSchema } from './replacedKeys';

/** Cached documents and other editors' drafts may name a replaced file for a while. */
export const REPLACED_FILE_RETENTION_MS = 30 * DAY_MS;

const DELETABLE_AREAS: StorageArea[] = ['previews', 'content'];

async function listDeletableFilesByItemId(objectStorage: ObjectStorage) {
  const prefixes = DELETABLE_AREAS.flatMap((area) => OWNER_COLLECTIONS.map((name) => `${area}/${name}/`));
  const files = (await Promise.all(prefixes.map((prefix) => objectStorage.listObjects(prefix)))).flat();
  const filesByItemId = new Map<string, ObjectSummary[]>();
  for (const file of files) {
    const parts = parseContentKey(file.key);
    if (!parts || !isDeletableKey(file.key)) continue;
    const itemId = getContentItemId(parts.collection, parts.documentId);
    filesByItemId.set(itemId, [...(filesByItemId.get(itemId) ?? []), file]);
  }
  return filesByItemId;
}

async function selectReplacedFiles(
  firestore: Firestore,
  itemId: string,
  files: ObjectSummary[],
  now: number,
) {
  // The source is read first, so a publication between the two reads shows as a recent `updatedAt`.
  const source = parseDocument(await firestore.doc(`contentSources/${itemId}`).get(), storedSourceSchema);
  const item = await readContentItem(firestore, itemId);
  if (!source || !item || now - item.updatedAt < REPLACED_FILE_RETENTION_MS) return [];
  // A file that was uploaded again after the publication is about to be published again.
  return files.filter(
    ({ key, modifiedAt }) => source.replacedKeys.includes(key) && modifiedAt < item.updatedAt,
  );
}

/** Deletes the videos, PDFs and subtitles that an item no longer names, once its last publication is old enough. */
export async function deleteReplacedFiles({ firestore, objectStorage, getNow }: FunctionDependencies) {
  for (const [itemId, files] of await listDeletableFilesByItemId(objectStorage)) {
    for (const { key } of await selectReplacedFiles(firestore, itemId, files, getNow())) {
      await objectStorage.deleteObject(key);
    }
  }
}
