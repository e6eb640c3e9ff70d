import { z } from 'zod';

import type { OwnerCollection } from '@/domain/content/storageKey';
import { levelSchema } from '@/domain/level';
import { timestampSchema } from '@/domain/time/timestampFields';

export const CONTENT_STATUSES = ['published', 'scheduled', 'withdrawn'] as const;
export type ContentStatus = (typeof CONTENT_STATUSES)[number];

/** `contentItems/{itemId}`: the record of one published issue, video, paper or prompt. Editors only. */
export const contentItemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  contentId: z.string(),
  title: z.string(),
  level: levelSchema.nullable(),
  imageKey: z.string().nullable(),
  searchTokens: z.array(z.string()),
  status: z.enum(CONTENT_STATUSES),
  publishAt: timestampSchema,
  updatedAt: timestampSchema,
  /** A hash of the source and of the documents built from it. */
  revision: z.string(),
  /** No two items may share it. */
  uniqueKey: z.string().nullable(),
  /** Every document whose `isPublished` follows `status`. */
  documents: z.array(z.object({ path: z.string(), isRetained: z.boolean() })),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

export function getContentItemId(ownerCollection: OwnerCollection, contentId: string): string {
  return `${ownerCollection}_${contentId}`;
}

/** A document that publication builds from a source. */
export const contentDocumentSchema = z.object({
  path: z.string(),
  /** Publication adds `id`, `publishAt` and `isPublished`. */
  data: z.record(z.string(), z.unknown()),
  /** True to keep the document after a later revision stops building it. */
  isRetained: z.boolean().optional(),
});
export type ContentDocument = z.infer<typeof contentDocumentSchema>;
