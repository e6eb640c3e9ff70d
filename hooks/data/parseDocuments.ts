import type { z } from 'zod';

import type { StoredDocument } from '@/domain/database/documentQuery';

const parsedDocumentsBySchema = new WeakMap<z.ZodType, WeakMap<StoredDocument, unknown>>();

/**
 * Returns the parsed document, or null if it does not fit `schema`, as when a pending write holds only some
 * fields of a record that is not loaded. An unchanged document keeps its identity, so its row does not render.
 */
export function parseDocument<T>(storedDocument: StoredDocument, schema: z.ZodType<T>): T | null {
  const parsedDocuments = parsedDocumentsBySchema.get(schema) ?? new WeakMap<StoredDocument, unknown>();
  parsedDocumentsBySchema.set(schema, parsedDocuments);
  if (!parsedDocuments.has(storedDocument)) {
    parsedDocuments.set(storedDocument, schema.safeParse(storedDocument).data ?? null);
  }
  return parsedDocuments.get(storedDocument) as T | null;
}

export function parseDocuments<T>(storedDocuments: StoredDocument[], schema: z.ZodType<T>): T[] {
  return storedDocuments
    .map((storedDocument) => parseDocument(storedDocument, schema))
    .filter((item) => item !== null);
}
