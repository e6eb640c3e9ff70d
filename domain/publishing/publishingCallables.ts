import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { OWNER_COLLECTIONS } from '@/domain/content/storageKey';
import { identifierSchema } from '@/domain/identifier';
import { MINUTE_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

import { contentDocumentSchema, contentItemSchema } from './contentItem';
import { contentProblemSchema, fieldPathSchema } from './contentProblem';
import { contentIdSchema } from './sourceFields';

const BUILD_TIMEOUT_MS = 2 * MINUTE_MS;

const submissionSchema = z.object({
  kind: z.string().max(60),
  contentId: contentIdSchema,
  /** Null for the kind's default. */
  publishAt: timestampSchema.max(Date.UTC(2100, 0)).nullable(),
  source: z.record(z.string(), z.unknown()),
});

/** Problems are a response and not an error, so that each reaches its field in the form. */
const refusalSchema = z.object({ status: z.literal('refused'), problems: z.array(contentProblemSchema) });

/** Validates and builds an item without writing it. */
export const previewContentCallable = defineCallable({
  name: 'previewContent',
  requestSchema: submissionSchema,
  responseSchema: z.discriminatedUnion('status', [
    refusalSchema,
    z.object({
      status: z.literal('built'),
      documents: z.array(contentDocumentSchema),
      publishAt: timestampSchema,
      isDue: z.boolean(),
      missingWords: z.array(z.string()),
    }),
  ]),
  timeoutMs: BUILD_TIMEOUT_MS,
});

/** Rejects with `conflict` unless `baseRevision` is the stored revision, or null for a new item. */
export const publishContentCallable = defineCallable({
  name: 'publishContent',
  requestSchema: submissionSchema.extend({ baseRevision: z.string().max(64).nullable() }),
  responseSchema: z.discriminatedUnion('status', [
    refusalSchema,
    z.object({ status: z.literal('saved'), item: contentItemSchema, missingWords: z.array(z.string()) }),
  ]),
  timeoutMs: BUILD_TIMEOUT_MS,
});

/** Hides an item from learners. Publishing it again restores it. */
export const withdrawContentCallable = defineCallable({
  name: 'withdrawContent',
  requestSchema: z.object({ itemId: identifierSchema }),
  responseSchema: contentItemSchema,
});

/** Returns a new storage key for the source field at `fieldPath`, and the URL that accepts its file. */
export const createContentUploadCallable = defineCallable({
  name: 'createContentUpload',
  requestSchema: z.object({
    ownerCollection: z.enum(OWNER_COLLECTIONS),
    contentId: contentIdSchema,
    fieldPath: fieldPathSchema.max(12),
    fileName: z.string().max(255),
    byteCount: z.number().int().nonnegative(),
  }),
  responseSchema: z.object({ key: z.string(), url: z.string(), contentType: z.string() }),
});
