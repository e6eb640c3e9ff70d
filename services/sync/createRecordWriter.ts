import { getProfilePath, getRecordPath, type RecordCollection } from '@/domain/sync/recordPaths';
import type { DocumentData } from '@/domain/time/timestampFields';
import type { ProfilePreferences } from '@/domain/user/userProfile';
import type { ServerClock } from '@/services/clock/loadServerClock';

import type { WriteQueue } from './WriteQueue';

/** Writes the user's own documents through the write queue. Reads show each write at once, also offline. */
export interface RecordWriter {
  /** Merges `data` with a new `updatedAt`. Between devices, the latest `updatedAt` wins. */
  saveRecord(collection: RecordCollection, recordId: string, data: DocumentData): void;
  /** Merges `data` into an existing record without `updatedAt`, so that no newer write can refuse it. */
  saveFields(collection: RecordCollection, recordId: string, data: DocumentData): void;
  deleteRecord(collection: RecordCollection, recordId: string): void;
  savePreferences(preferences: Partial<ProfilePreferences>): void;
}

export function createRecordWriter(uid: string, writeQueue: WriteQueue, clock: ServerClock): RecordWriter {
  function mergeWithTime(path: string, data: DocumentData): void {
    writeQueue.enqueue({ operation: 'merge', path, data: { ...data, updatedAt: clock.getTime() } });
  }

  return {
    saveRecord: (collection, recordId, data) => mergeWithTime(getRecordPath(uid, collection, recordId), data),
    saveFields: (collection, recordId, data) =>
      writeQueue.enqueue({ operation: 'merge', path: getRecordPath(uid, collection, recordId), data }),
    deleteRecord: (collection, recordId) =>
      writeQueue.enqueue({
        operation: 'delete',
        path: getRecordPath(uid, collection, recordId),
        deletedAt: clock.getTime(),
      }),
    savePreferences: (preferences) => mergeWithTime(getProfilePath(uid), preferences),
  };
}
