import { randomUUID } from 'expo-crypto';

import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import type { Database } from '@/services/database/Database';

import type { RecordWriter } from './createRecordWriter';

/**
 * The rules refuse an edit to an essay that another device has submitted in the meantime. If the edit is the
 * newer of the two, this saves it as a revision of that essay. Any other write is ignored.
 */
export async function keepRefusedDraft(
  write: QueuedWrite,
  database: Database,
  records: RecordWriter,
): Promise<void> {
  if (write.operation !== 'merge' || !write.path.includes('/essays/')) return;
  const essay = await database.getDocument(write.path);
  const isSubmitted = essay?.status === 'graded' || essay?.status === 'grading';
  if (
    !isSubmitted ||
    essay.text === write.data.text ||
    Number(write.data.updatedAt) <= Number(essay.updatedAt)
  )
    return;
  records.saveRecord('essays', randomUUID(), { ...write.data, previousEssayId: essay.id });
}
