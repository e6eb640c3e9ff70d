import { getErrorCode } from '@/domain/AppError';
import { cardWriteSchema, mergeCardWrite } from '@/domain/review/mergeCardWrite';
import { reviewCardSchema } from '@/domain/review/reviewCard';
import { clampWriteTime, type QueuedWrite } from '@/domain/sync/queuedWrite';
import type { Database } from '@/services/database/Database';
import { logError } from '@/services/logError';

/**
 * The rules refuse a write that takes an existing review card for a new one. This merges its effect into the
 * stored card, and ignores any other write. It rejects only if the merge can be retried.
 */
export async function keepRefusedCardWrite(
  write: QueuedWrite,
  database: Database,
  now: number,
): Promise<void> {
  const sentWrite = clampWriteTime(write, now);
  if (sentWrite.operation !== 'merge' || !write.path.includes('/reviewCards/')) return;
  const cardWrite = cardWriteSchema.safeParse(sentWrite.data).data;
  if (!cardWrite) return;
  const storedCard = reviewCardSchema.safeParse(await database.getDocument(write.path)).data;
  if (!storedCard || storedCard.updatedAt > cardWrite.updatedAt) return;

  try {
    await database.sendWrite({ ...sentWrite, data: mergeCardWrite(storedCard, cardWrite) });
  } catch (error) {
    if (getErrorCode(error) !== 'accessDenied') throw error;
    logError(`Merging a refused write into ${write.path}`, error);
  }
}
