import { createStore } from 'zustand';

import { AppError } from '@/domain/AppError';
import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { loadServerClock } from '@/services/clock/loadServerClock';
import type { Database } from '@/services/database/Database';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { createUserStorage } from '@/services/storage/ScopedStorage';
import { createRecordWriter, type RecordWriter } from '@/services/sync/createRecordWriter';
import { PendingWrites } from '@/services/sync/PendingWrites';
import { WriteQueue } from '@/services/sync/WriteQueue';

import { MemoryKeyValueStore } from './MemoryKeyValueStore';

interface DeviceOptions {
  uid: string;
  database: Database;
  getServerTime(): number;
  clockSkewMs: number;
}

/** One device's production clock, write queue and storage, with a network that the test controls. */
export class SimulatedDevice {
  records!: RecordWriter;
  getTime!: () => number;
  /** When true, the next write reaches the server but its answer is lost. */
  isNextResponseLost = false;
  private queue!: WriteQueue;
  private readonly connectivity = createStore(() => ({ isOnline: true }));
  private readonly keyValueStore = new MemoryKeyValueStore();

  constructor(private readonly options: DeviceOptions) {}

  get pendingWriteCount(): number {
    return this.queue.store.getState().writes.length;
  }

  /** Starts the app from what the device has stored. */
  async start(): Promise<void> {
    const { uid, getServerTime, clockSkewMs } = this.options;
    const storage = createUserStorage(this.keyValueStore, uid);
    const functions = { call: async () => ({ now: getServerTime() }) } as FunctionsClient;
    const deviceClock = { getTime: () => getServerTime() + clockSkewMs, getMonotonicTime: getServerTime };
    const clock = await loadServerClock(functions, storage, deviceClock);
    if (this.connectivity.getState().isOnline) await clock.synchronize();

    this.queue = new WriteQueue({
      pendingWrites: await PendingWrites.load(storage.createScope('queue')),
      database: { sendWrite: (write) => this.sendWrite(write) },
      connectivity: this.connectivity,
      clock,
      onAccepted: () => undefined,
      onRejected: async () => undefined,
    });
    this.records = createRecordWriter(uid, this.queue, clock);
    this.getTime = clock.getTime;
  }

  kill(): void {
    this.queue.stop();
  }

  setOnline(isOnline: boolean): void {
    this.connectivity.setState({ isOnline });
  }

  flush(): Promise<void> {
    return this.queue.flush();
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    await this.options.database.sendWrite(write);
    if (!this.isNextResponseLost) return;
    this.isNextResponseLost = false;
    throw new AppError('timeout', `The response for ${write.path} was lost.`);
  }
}
