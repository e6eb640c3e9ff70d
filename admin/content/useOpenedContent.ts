import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { contentItemSchema, getContentItemId, type ContentItem } from '@/domain/publishing/contentItem';
import { getQueryError, type Resource } from '@/hooks/data/Resource';
import { useServices } from '@/hooks/useRuntime';
import type { Database } from '@/services/database/Database';

import type { EditorKind } from '../kinds/EditorKind';
import { draftSchema, useDraftStorage, type Draft, type EditorValues } from './drafts';

const storedSourceSchema = z.object({ sourceJson: z.string() });

export interface OpenedContent {
  kind: EditorKind;
  contentId: string;
  /** Null for an item that has never been published. */
  item: ContentItem | null;
  /** The published version, or a blank form. */
  storedValues: EditorValues;
  draft: Draft | null;
  baseRevision: string | null;
}

export async function readContentItem(database: Database, kind: EditorKind, contentId: string) {
  const itemId = getContentItemId(kind.ownerCollection, contentId);
  return contentItemSchema.nullable().parse(await database.getDocument(`contentItems/${itemId}`));
}

async function readStoredValues(
  database: Database,
  kind: EditorKind,
  item: ContentItem,
): Promise<EditorValues> {
  const { sourceJson } = storedSourceSchema.parse(await database.getDocument(`contentSources/${item.id}`));
  const source = JSON.parse(sourceJson);
  // An issue that is on its default date keeps following its month.
  const isDefaultTime = kind.getDefaultPublishAt?.(source) === item.publishAt;
  return { source, publishAt: isDefaultTime ? null : item.publishAt };
}

/** Reads an item once for editing. It never refetches, since that would replace what is being typed. */
export function useOpenedContent(kind: EditorKind, contentId: string): Resource<OpenedContent> {
  const { database } = useServices();
  const draftStorage = useDraftStorage(kind.name);
  const result = useQuery({
    queryKey: ['openedContent', kind.name, contentId],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn(): Promise<OpenedContent> {
      // The revision is read before the source, so a concurrent edit ends in a conflict and is not lost.
      const item = await readContentItem(database, kind, contentId);
      const storedValues = item
        ? await readStoredValues(database, kind, item)
        : { source: kind.createSource(), publishAt: null };
      const draft = await draftStorage.read(contentId, draftSchema);
      const baseRevision = draft ? draft.baseRevision : (item?.revision ?? null);
      return { kind, contentId, item, storedValues, draft, baseRevision };
    },
  });
  return { data: result.data, error: getQueryError(result), refetch: result.refetch };
}
