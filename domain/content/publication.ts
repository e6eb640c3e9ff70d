import { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { timestampSchema } from '@/domain/time/timestampFields';

/** The fields of every published document. Rules and queries test `isPublished`, never the clock. */
export const publishedDocumentSchema = z.object({
  id: identifierSchema,
  publishAt: timestampSchema,
  isPublished: z.boolean(),
});

export const bilingualTextSchema = z.object({ en: z.string(), zh: z.string() });
export type BilingualText = z.infer<typeof bilingualTextSchema>;

/** The fields of `Document` that a content kind builds. Publication adds the rest. */
export type DocumentFields<Document> = Omit<Document, keyof z.infer<typeof publishedDocumentSchema>>;
