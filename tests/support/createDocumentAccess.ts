import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { DocumentData } from '@/domain/time/timestampFields';
import { parseDocument, serializeDocument } from '@/functions/src/core/documents';

const anyDocumentSchema = z.looseObject({ id: z.string() });

/** Reads and writes documents as the server does, with times in milliseconds and the `id` included. */
export function createDocumentAccess(firestore: Firestore) {
  return {
    async readDocument(path: string) {
      return parseDocument(await firestore.doc(path).get(), anyDocumentSchema);
    },
    async listDocuments(collectionPath: string) {
      const { docs } = await firestore.collection(collectionPath).get();
      return docs.map((snapshot) => parseDocument(snapshot, anyDocumentSchema));
    },
    /** Merges `data` into the document. */
    async writeDocument(path: string, data: DocumentData): Promise<void> {
      await firestore.doc(path).set(serializeDocument(data), { merge: true });
    },
    async writeDocuments(dataByPath: Record<string, DocumentData>): Promise<void> {
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(dataByPath)) {
        batch.set(firestore.doc(path), serializeDocument(data), { merge: true });
      }
      await batch.commit();
    },
    async deleteDocument(path: string): Promise<void> {
      await firestore.doc(path).delete();
    },
  };
}
