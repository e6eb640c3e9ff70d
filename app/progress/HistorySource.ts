import type { ComponentType, ReactNode } from 'react';
import type { z } from 'zod';

import type { IllustrationName } from '@/components/ui';
import type { LocalizedText } from '@/domain/language';
import type { DeletableCollection } from '@/domain/user/deletionCallables';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

export interface HistoryRowProps<Item> {
  record: Item;
  /** The delete button, for the `action` of a ListRow. */
  action: ReactNode;
}

/** One kind of record in the history of the Progress screen. Each feature defines its own. */
export interface HistorySource<Item> {
  collection: DeletableCollection;
  /** The records are listed by this field, latest first. */
  orderField: string;
  schema: z.ZodType<Item>;
  label: LocalizedText;
  illustration: IllustrationName;
  /** The title of the empty state. */
  emptyTitle: LocalizedText;
  getId(record: Item): string;
  /** Names the record in the label of its delete button. */
  getTitle(record: Item): string;
  /** A ListRow that opens the record. */
  Row: ComponentType<HistoryRowProps<Item>>;
  /** Deletes through a function, where the server holds more than the document. The default works offline. */
  deleteOnServer?(functions: FunctionsClient, recordId: string): Promise<unknown>;
}
