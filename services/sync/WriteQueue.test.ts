import { createStore } from 'zustand';

import { AppError } from '@/domain/AppError';
import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { createUserStorage } from '@/services/storage/ScopedStorage';
import { MemoryKeyValueStore } from '@/tests/support/MemoryKeyValueStore';

import { PendingWrites } from './PendingWrites';
import { WriteQueue } from './WriteQueue';

jest.mock('@/services/logError');
jest.useFakeTimers();

const NOW = 1000;

function createMerge(id: string, data: Record<string, unknown> = { updatedAt: 1 }): QueuedWrite {
  return { operation: 'merge', path: `records/${id}`, data };
}

async function createOfflineQueue(keyValueStore = new MemoryKeyValueStore(), uid = 'learner') {
  const sendWrite = jest.fn(async (_write: QueuedWrite): Promise<void> => undefined);
  const onRejected = jest.fn(async (): Promise<void> => undefined);
  const connectivity = createStore(() => ({ isOnline: false }));
  const queue = new WriteQueue({
    pendingWrites: await PendingWrites.load(createUserStorage(keyValueStore, uid)),
    database: { sendWrite },
    connectivity,
    clock: { getTime: () => NOW, synchronize: async () => undefined },
    onAccepted: () => undefined,
    onRejected,
  });
  async function reconnect() {
    connectivity.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);
  }
  const getPendingWrites = () => queue.store.getState().writes;
  const getSentWrites = () => sendWrite.mock.calls.map(([write]) => write);
  return { queue, sendWrite, onRejected, keyValueStore, reconnect, getPendingWrites, getSentWrites };
}

test('writes to one document are sent as one', async () => {
  const { queue, reconnect, getSentWrites } = await createOfflineQueue();
  queue.enqueue(createMerge('a', { level: 'upper', updatedAt: 1 }));
  queue.enqueue(createMerge('a', { goal: 'work', updatedAt: 2 }));

  await reconnect();

  expect(getSentWrites()).toEqual([createMerge('a', { level: 'upper', goal: 'work', updatedAt: 2 })]);
});

test('a delete replaces the pending writes of its document', async () => {
  const { queue, getPendingWrites } = await createOfflineQueue();
  const deletion: QueuedWrite = { operation: 'delete', path: 'records/a', deletedAt: 2 };
  queue.enqueue(createMerge('a'));

  queue.enqueue(deletion);

  expect(getPendingWrites()).toEqual([deletion]);
});

test('pending writes survive a kill, in order', async () => {
  const { queue, keyValueStore } = await createOfflineQueue();
  const writes = [createMerge('b'), createMerge('a')];
  writes.forEach((write) => queue.enqueue(write));

  const restarted = await createOfflineQueue(keyValueStore);

  expect(restarted.getPendingWrites()).toEqual(writes);
});

test('an accepted write survives a kill until it has been reported to the cache', async () => {
  const { queue, sendWrite, keyValueStore, reconnect } = await createOfflineQueue();
  sendWrite.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => undefined));
  const writes = [createMerge('accepted'), createMerge('unanswered')];
  writes.forEach((write) => queue.enqueue(write));
  await reconnect();

  const restarted = await createOfflineQueue(keyValueStore);

  expect(restarted.getPendingWrites()).toEqual(writes);
});

test('an accepted write is deleted from storage once it has been reported', async () => {
  const { queue, keyValueStore, reconnect } = await createOfflineQueue();
  queue.enqueue(createMerge('a'));

  await reconnect();

  expect(keyValueStore.listUserKeys()).toEqual([]);
});

test('a write that follows an accepted one to the same document survives a kill', async () => {
  const { queue, sendWrite, keyValueStore, reconnect } = await createOfflineQueue();
  sendWrite.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => undefined));
  queue.enqueue(createMerge('accepted'));
  queue.enqueue(createMerge('unanswered'));
  await reconnect();
  const laterWrite = createMerge('accepted', { updatedAt: 2 });
  queue.enqueue(laterWrite);

  const restarted = await createOfflineQueue(keyValueStore);

  expect(restarted.getPendingWrites()).toContainEqual(laterWrite);
});

test("another user's queue holds none of them", async () => {
  const { queue, keyValueStore } = await createOfflineQueue();
  queue.enqueue(createMerge('a'));

  const otherUser = await createOfflineQueue(keyValueStore, 'other');

  expect(otherUser.getPendingWrites()).toEqual([]);
});

test('a rejected write is dropped and blocks no other', async () => {
  const { queue, sendWrite, reconnect, getPendingWrites } = await createOfflineQueue();
  sendWrite.mockRejectedValueOnce(new AppError('accessDenied', 'Refused.'));
  queue.enqueue(createMerge('a'));
  queue.enqueue(createMerge('b'));

  await reconnect();

  expect(getPendingWrites()).toEqual([]);
});

test('a rejected write stays until its content has been kept', async () => {
  const { queue, sendWrite, onRejected, reconnect, getPendingWrites } = await createOfflineQueue();
  sendWrite.mockRejectedValueOnce(new AppError('accessDenied', 'Refused.'));
  onRejected.mockRejectedValueOnce(new AppError('offline', 'The connection was lost.'));
  queue.enqueue(createMerge('a'));

  await reconnect();

  expect(getPendingWrites()).toEqual([createMerge('a')]);
});

test('a write without an answer stays and blocks no other', async () => {
  const { queue, sendWrite, reconnect, getPendingWrites } = await createOfflineQueue();
  sendWrite.mockRejectedValueOnce(new AppError('unknown', 'Failed.'));
  queue.enqueue(createMerge('a'));
  queue.enqueue(createMerge('b'));

  await reconnect();

  expect(getPendingWrites()).toEqual([createMerge('a')]);
});

test('retries wait 1, 2 and 4 seconds', async () => {
  const { queue, sendWrite, reconnect } = await createOfflineQueue();
  const attemptTimes: number[] = [];
  const startTime = Date.now();
  sendWrite.mockImplementation(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new AppError('timeout', 'No response.');
  });
  queue.enqueue(createMerge('a'));

  await reconnect();
  await jest.advanceTimersByTimeAsync(7000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

test('a write that is added while its document is being sent is sent afterwards', async () => {
  const { queue, sendWrite, reconnect, getSentWrites } = await createOfflineQueue();
  sendWrite.mockImplementationOnce(async () => queue.enqueue(createMerge('a', { updatedAt: 2 })));
  queue.enqueue(createMerge('a'));

  await reconnect();

  expect(getSentWrites().at(-1)).toEqual(createMerge('a', { updatedAt: 2 }));
});

test("a time from a fast clock is limited to the server's", async () => {
  const { queue, reconnect, getSentWrites } = await createOfflineQueue();
  queue.enqueue(createMerge('a', { updatedAt: NOW * 1000 }));

  await reconnect();

  expect(getSentWrites()).toEqual([createMerge('a', { updatedAt: NOW })]);
});

test('a write that cannot be stored is reported', async () => {
  const { queue, keyValueStore } = await createOfflineQueue();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full.'));

  queue.enqueue(createMerge('a'));
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.store.getState().hasStorageFailed).toBe(true);
});
