import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { splitDocumentPath } from '@/domain/database/documentQuery';
import {
  contentItemSchema,
  type ContentDocument,
  type ContentItem,
  type ContentStatus,
} from '@/domain/publishing/contentItem';

import { parseDocument, serializeDocument } from '../core/documents';
import { listReplacedKeys, storedSourceSchema } from './replacedKeys';

/** A validated item, ready to be written. */
export interface PreparedContent {
  item: Omit<ContentItem, 'status' | 'updatedAt' | 'documents'>;
  sourceJson: string;
  documents: ContentDocument[];
  missingWords: string[];
  /** The stored item that validation saw, or null if there was none. */
  previousItem: ContentItem | null;
}

export async function readContentItem(firestore: Firestore, itemId: string): Promise<ContentItem | null> {
  return parseDocument(await firestore.doc(`contentItems/${itemId}`).get(), contentItemSchema);
}

export function getStatusAt(publishAt: number, now: number): ContentStatus {
  return publishAt <= now ? 'published' : 'scheduled';
}

/** Returns the document's data with the fields that every published document has. */
export function stampDocument({ path, data }: ContentDocument, publishAt: number, isPublished: boolean) {
  return { ...data, id: splitDocumentPath(path).id, publishAt, isPublished };
}

/**
 * Replaces an item's documents in one transaction, so that no reader sees half a revision. Rejects with
 * `conflict` if the item has changed since it was prepared.
 */
export function writeContent(
  firestore: Firestore,
  content: PreparedContent,
  now: number,
): Promise<ContentItem> {
  const itemReference = firestore.doc(`contentItems/${content.item.id}`);
  const sourceReference = firestore.doc(`contentSources/${content.item.id}`);
  const { sourceJson } = content;
  const { publishAt } = content.item;
  const status = getStatusAt(publishAt, now);
  const isPublished = status === 'published';

  return firestore.runTransaction(async (transaction) => {
    const storedItem = parseDocument(await transaction.get(itemReference), contentItemSchema);
    if (storedItem?.revision !== content.previousItem?.revision) {
      throw new AppError('conflict', `Item "${content.item.id}" changed while it was being published.`);
    }
    const storedSource = parseDocument(await transaction.get(sourceReference), storedSourceSchema);

    const builtPaths = new Set(content.documents.map(({ path }) => path));
    const staleDocuments = (storedItem?.documents ?? []).filter(({ path }) => !builtPaths.has(path));
    for (const { path, isRetained } of staleDocuments) {
      if (isRetained) transaction.update(firestore.doc(path), { isPublished });
      else transaction.delete(firestore.doc(path));
    }
    for (const document of content.documents) {
      transaction.set(
        firestore.doc(document.path),
        serializeDocument(stampDocument(document, publishAt, isPublished)),
      );
    }

    const documents = [
      ...content.documents.map(({ path, isRetained = false }) => ({ path, isRetained })),
      ...staleDocuments.filter(({ isRetained }) => isRetained),
    ];
    const item = { ...content.item, status, updatedAt: now, documents };
    transaction.set(itemReference, serializeDocument(item));
    transaction.set(sourceReference, {
      sourceJson,
      replacedKeys: listReplacedKeys(storedSource, sourceJson),
    });
    return item;
  });
}

/** Sets the status that `getNextStatus` derives from the stored item, on the item and all its documents. */
export function updateContentStatus(
  firestore: Firestore,
  itemId: string,
  getNextStatus: (item: ContentItem) => ContentStatus,
): Promise<ContentItem> {
  const itemReference = firestore.doc(`contentItems/${itemId}`);

  return firestore.runTransaction(async (transaction) => {
    const item = parseDocument(await transaction.get(itemReference), contentItemSchema);
    if (!item) throw new AppError('notFound', `No content item has itemId "${itemId}".`);
    const status = getNextStatus(item);
    transaction.update(itemReference, { status });
    for (const { path } of item.documents) {
      transaction.update(firestore.doc(path), { isPublished: status === 'published' });
    }
    return { ...item, status };
  });
}
