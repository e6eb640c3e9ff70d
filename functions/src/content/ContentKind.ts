import type { z } from 'zod';

import type { OwnerCollection } from '@/domain/content/storageKey';
import type { LocalizedText } from '@/domain/language';
import type { ContentDocument } from '@/domain/publishing/contentItem';
import type { FieldPath } from '@/domain/publishing/contentProblem';

/** What a kind may use while it builds. Every storage key in the source names an existing file. */
export interface BuildContext {
  contentId: string;
  publishAt: number;
  readFile(key: string): Promise<Uint8Array>;
  getFileSize(key: string): number;
  /** Refuses the item. Building continues, so that the editor sees every problem at once. */
  reportProblem(path: FieldPath, message: LocalizedText): void;
  /** Lists words that have no meaning in the glossary. They do not prevent publication. */
  reportMissingWords(words: string[]): void;
}

/** One kind of content: how editors write it, and the documents that it becomes. */
export interface ContentKind<Source = unknown> {
  /** Also the name of its subdirectory in a content directory. */
  name: string;
  /** `build` must return `{ownerCollection}/{contentId}`, which governs access to the item's files. */
  ownerCollection: OwnerCollection;
  /** Excludes `id` and `publishAt`. Its output must be valid as its input, because editors reopen it. */
  sourceSchema: z.ZodType<Source>;
  /** The name of the item in the back office. */
  getTitle(source: NoInfer<Source>): string;
  /** Defaults to the time of first publication. */
  getDefaultPublishAt?(source: Source): number;
  /** A value that no two items may share, and the field to blame when they do. */
  getUniqueKey?(source: Source): { value: string; path: FieldPath };
  /** Must be deterministic, because an unchanged result is not written again. */
  build(source: Source, context: BuildContext): Promise<ContentDocument[]>;
}

export function defineContentKind<Source>(kind: ContentKind<Source>): ContentKind {
  return kind;
}
