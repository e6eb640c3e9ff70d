import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createSearchTokens } from '@/domain/content/searchTokens';
import { levelSchema } from '@/domain/level';
import { getContentItemId, type ContentDocument } from '@/domain/publishing/contentItem';
import { parseSource, type ContentProblem, type FieldPath } from '@/domain/publishing/contentProblem';
import { contentIdSchema } from '@/domain/publishing/sourceFields';

import { checkMediaKeys, type SourceFiles } from './checkMediaKeys';
import type { ContentKind } from './ContentKind';
import { readContentItem, type PreparedContent } from './contentStore';

/** Firestore's limit is 1 MiB, and its encoding is about as long as JSON. */
const MAX_DOCUMENT_BYTES = 950_000;

/** What the back office lists beside the title, from whichever of these fields a source has. */
const listingSchema = z
  .object({ level: levelSchema, coverKey: z.string(), thumbnailKey: z.string() })
  .partial()
  .transform(({ level = null, coverKey, thumbnailKey }) => ({
    level,
    imageKey: coverKey ?? thumbnailKey ?? null,
  }));

export interface ContentSubmission {
  kind: ContentKind;
  contentId: string;
  /** Null for the kind's default. */
  publishAt: number | null;
  source: unknown;
}

export interface PreparationDependencies {
  firestore: Firestore;
  files: SourceFiles;
  now: number;
}

export type Preparation =
  | { content: PreparedContent; uniqueKeyPath: FieldPath; problems: null }
  | { content: null; problems: ContentProblem[] };

/** Validates one submission and builds its documents. Writes nothing. */
export async function prepareContent(
  submission: ContentSubmission,
  { firestore, files, now }: PreparationDependencies,
): Promise<Preparation> {
  const { kind, contentId } = submission;
  const idProblems = parseSource(contentIdSchema, contentId).problems;
  if (idProblems)
    return { content: null, problems: idProblems.map(({ message }) => ({ path: ['id'], message })) };
  const { source, problems: schemaProblems } = parseSource(kind.sourceSchema, submission.source);
  if (schemaProblems) return { content: null, problems: schemaProblems };

  const itemId = getContentItemId(kind.ownerCollection, contentId);
  const [previousItem, { problems, fileSizes }] = await Promise.all([
    readContentItem(firestore, itemId),
    checkMediaKeys(source, { collection: kind.ownerCollection, documentId: contentId }, files),
  ]);
  if (previousItem && previousItem.kind !== kind.name) problems.push(createIdInUseProblem(contentId));
  if (problems.length > 0) return { content: null, problems };

  const publishAt =
    submission.publishAt ??
    kind.getDefaultPublishAt?.(source) ??
    Math.min(previousItem?.publishAt ?? now, now);
  const missingWords: string[] = [];
  const documents = await kind.build(source, {
    contentId,
    publishAt,
    readFile: (key) => files.getObject(key),
    getFileSize: (key) => fileSizes.get(key) ?? 0,
    reportProblem: (path, message) => problems.push({ path, message }),
    reportMissingWords: (words) => missingWords.push(...words),
  });
  const sourceJson = JSON.stringify(source);
  problems.push(...checkSizes([...documents, { path: `contentSources/${itemId}`, data: { source } }]));
  if (problems.length > 0) return { content: null, problems };

  const title = kind.getTitle(source);
  const uniqueKey = kind.getUniqueKey?.(source);
  const item = {
    id: itemId,
    kind: kind.name,
    contentId,
    title,
    ...listingSchema.parse(source),
    searchTokens: createSearchTokens([title, contentId]),
    publishAt,
    revision: createHash('sha256')
      .update(JSON.stringify([source, documents, publishAt]))
      .digest('hex'),
    uniqueKey: uniqueKey?.value ?? null,
  };
  return {
    content: { item, sourceJson, documents, missingWords: [...new Set(missingWords)].sort(), previousItem },
    uniqueKeyPath: uniqueKey?.path ?? [],
    problems: null,
  };
}

export function createIdInUseProblem(contentId: string): ContentProblem {
  return {
    path: ['id'],
    message: { 'zh-TW': '已經有其他內容用了這個代號。', en: `Another item has the id "${contentId}".` },
  };
}

function checkSizes(documents: ContentDocument[]): ContentProblem[] {
  return documents
    .filter(({ data }) => Buffer.byteLength(JSON.stringify(data)) > MAX_DOCUMENT_BYTES)
    .map(({ path }) => ({
      path: [],
      message: {
        'zh-TW': `文字太多，無法儲存（${path}），請縮短或分成幾份。`,
        en: `The text of ${path} exceeds ${MAX_DOCUMENT_BYTES} bytes. Shorten or split it.`,
      },
    }));
}
