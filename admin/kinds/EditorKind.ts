import type { ComponentType } from 'react';
import type { z } from 'zod';

import type { IconName, IllustrationName } from '@/components/ui';
import type { OwnerCollection } from '@/domain/content/storageKey';
import type { LocalizedText } from '@/domain/language';
import type { ContentDocument } from '@/domain/publishing/contentItem';

export type SourceValues = Record<string, unknown>;

export interface PreviewProps {
  /** What publication would write, with `id`, `publishAt` and `isPublished`. */
  documents: ContentDocument[];
}

/** The back office's side of a content kind. `name`, `ownerCollection` and the schema are the server's. */
export interface EditorKind {
  name: string;
  ownerCollection: OwnerCollection;
  sourceSchema: z.ZodType;
  label: LocalizedText;
  icon: IconName;
  illustration: IllustrationName;
  /** The source field that names a draft. */
  titleField: string;
  /** Returns the values of a blank form, with every field of the schema. */
  createSource(): SourceValues;
  /** Returns the server's default for `publishAt`, where it is not the time of publication. */
  getDefaultPublishAt?(source: SourceValues): number;
  Form: ComponentType;
  Preview: ComponentType<PreviewProps>;
}

/** Returns the documents of one collection, parsed as the app would read them. */
export function selectDocuments<Document>(
  documents: ContentDocument[],
  collection: string,
  schema: z.ZodType<Document>,
): Document[] {
  return documents
    .filter(({ path }) => path.startsWith(`${collection}/`))
    .map(({ data }) => schema.parse(data));
}
