import type { Firestore } from 'firebase-admin/firestore';

import { OWNER_COLLECTIONS, parseContentKey, type StorageArea } from '@/domain/content/storageKey';
import { getContentItemId } from '@/domain/publishing/contentItem';
import { getFileExtension } from '@/domain/publishing/mediaField';
import { DAY_MS } from '@/domain/time/duration';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import type { ObjectStorage, ObjectSummary } from '../storage/ObjectStorage';
import { readContentItem } from './contentStore';

/** Cached documents and other editors' drafts may name a replaced file for a while. */
export const REPLACED_FILE_RETENTION_MS = 30 * DAY_MS;

/** Pictures and audio stay, because learners' progress, review cards and test attempts hold their keys. */
const DELETABLE_EXTENSIONS = ['mp4', 'pdf', 'srt', 'vtt'];
const DELETABLE_AREAS: StorageArea[] = ['previews', 'content'];

async function listDeletableFilesByItemId(objectStorage: ObjectStorage) {
  const prefixes = DELETABLE_AREAS.flatMap((area) => OWNER_COLLECTIONS.map((name) => `${area}/${name}/`));
  const files = (await Promise.all(prefixes.map((prefix) => objectStorage.listObjects(prefix)))).flat();
  const filesByItemId = new Map<string, ObjectSummary[]>();
  for (const file of files) {
    const parts = parseContentKey(file.key);
    if (!parts || !DELETABLE_EXTENSIONS.includes(getFileExtension(file.key))) continue;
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
  const sourceJson: unknown = (await firestore.doc(`contentSources/${itemId}`).get()).get('sourceJson');
  const item = await readContentItem(firestore, itemId);
  if (typeof sourceJson !== 'string' || !item || now - item.updatedAt < REPLACED_FILE_RETENTION_MS) return [];
  // A file that was uploaded after the publication belongs to a draft.
  return files.filter(({ key, modifiedAt }) => modifiedAt < item.updatedAt && !sourceJson.includes(key));
}

/** Deletes the videos, PDFs and subtitles that an item's last publication left out, once it is old enough. */
export async function deleteReplacedFiles({ firestore, objectStorage, getNow }: FunctionDependencies) {
  for (const [itemId, files] of await listDeletableFilesByItemId(objectStorage)) {
    for (const { key } of await selectReplacedFiles(firestore, itemId, files, getNow())) {
      await objectStorage.deleteObject(key);
    }
  }
}
