import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { splitDocumentPath } from '@/domain/database/documentQuery';
import { accessVerificationSchema, type AccessVerification } from '@/domain/downloads/download';
import type { AuthUser } from '@/services/auth/AuthService';
import { applyWritesToCache, invalidateCollection } from '@/services/cache/cacheUpdates';
import { persistQueryCache } from '@/services/cache/persistQueryCache';
import { loadServerClock, type ServerClock } from '@/services/clock/loadServerClock';
import { DownloadManager } from '@/services/downloads/DownloadManager';
import { loadAttemptStore, type AttemptStore } from '@/services/exams/loadAttemptStore';
import { clearImages } from '@/services/media/clearImages';
import { keepRefusedCardWrite } from '@/services/review/keepRefusedCardWrite';
import type { CoreServices } from '@/services/Services';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import { createUserStorage, type ScopedStorage } from '@/services/storage/ScopedStorage';
import { loadStudyLog, type StudyLog } from '@/services/study/loadStudyLog';
import { createRecordWriter, type RecordWriter } from '@/services/sync/createRecordWriter';
import { keepRefusedDraft } from '@/services/sync/keepRefusedDraft';
import { PendingWrites } from '@/services/sync/PendingWrites';
import { WriteQueue } from '@/services/sync/WriteQueue';

/** Everything on this device that belongs to the signed-in user. */
export interface UserSession {
  user: AuthUser;
  /** Identifies this device for this user, until sign-out. */
  deviceId: string;
  clock: ServerClock;
  /** Values that sign-out deletes. */
  storage: ScopedStorage;
  writeQueue: WriteQueue;
  records: RecordWriter;
  downloads: DownloadManager;
  studyLog: StudyLog;
  attemptStore: AttemptStore;
  accessVerification: StoreApi<AccessVerification>;
  /** Whether the cached subscription is known to be current, because its listener is connected. */
  subscriptionListener: StoreApi<{ isConnected: boolean }>;
  /** Stops sending and storing, and empties the memory cache. */
  close(): void;
  /** Deletes the caches, the downloads and the stored values. Unsent writes stay for the next sign-in. */
  deleteLocalData(): Promise<void>;
  deletePendingWrites(): Promise<void>;
}

async function loadDeviceId(storage: ScopedStorage): Promise<string> {
  const storedId = await storage.read('deviceId', z.string());
  if (storedId) return storedId;
  const deviceId = randomUUID();
  await storage.write('deviceId', deviceId);
  return deviceId;
}

/** Loads the user's data from the device. It awaits no request, so the app starts as fast offline as online. */
export async function openUserSession(
  user: AuthUser,
  { database, functions, connectivity, keyValueStore, mediaStore }: CoreServices,
  queryClient: QueryClient,
): Promise<UserSession> {
  const userStorage = createUserStorage(keyValueStore, user.uid);
  const queueStorage = userStorage.createScope('queue');
  const storage = userStorage.createScope('data');

  const [deviceId, clock, pendingWrites, downloads, attemptStore, accessVerification, stopPersistence] =
    await Promise.all([
      loadDeviceId(storage),
      loadServerClock(functions, storage),
      PendingWrites.load(queueStorage),
      DownloadManager.load(user.uid, storage, mediaStore),
      loadAttemptStore(storage),
      loadPersistedStore(storage, 'accessVerification', accessVerificationSchema),
      persistQueryCache(queryClient, storage.createScope('cache')),
    ]);
  const writeQueue = new WriteQueue({
    pendingWrites,
    database,
    connectivity,
    clock,
    onAccepted: (writes) => applyWritesToCache(queryClient, writes),
    async onRejected(write) {
      attemptStore.keepRefusedAnswers(write);
      await keepRefusedDraft(write, database, records);
      await keepRefusedCardWrite(write, database, clock.getTime());
      void invalidateCollection(queryClient, splitDocumentPath(write.path).collectionPath);
    },
  });
  const records: RecordWriter = createRecordWriter(user.uid, writeQueue, clock);

  return {
    user,
    deviceId,
    clock,
    storage,
    writeQueue,
    records,
    downloads,
    studyLog: await loadStudyLog({ storage, deviceId, clock, records }),
    attemptStore,
    accessVerification,
    subscriptionListener: createStore<{ isConnected: boolean }>(() => ({ isConnected: false })),
    close() {
      writeQueue.stop();
      stopPersistence();
      queryClient.clear();
    },
    async deleteLocalData() {
      await downloads.deleteAllDownloads();
      await storage.clear();
      await clearImages(queryClient);
    },
    deletePendingWrites: () => queueStorage.clear(),
  };
}
