import { createStore, type StoreApi } from 'zustand';

import { getErrorCode, type AppErrorCode } from '@/domain/AppError';
import { clampWriteTime, type QueuedWrite } from '@/domain/sync/queuedWrite';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import type { ServerClock } from '@/services/clock/loadServerClock';
import type { Connectivity } from '@/services/connectivity/Connectivity';
import type { Database } from '@/services/database/Database';
import { logError } from '@/services/logError';

import type { PendingWrites } from './PendingWrites';

const BATCH_SIZE = 45;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** The server's final answers. Sending the same write again would get the same one. */
const REJECTION_CODES: AppErrorCode[] = ['accessDenied', 'invalidInput'];

export interface WriteQueueState {
  writes: QueuedWrite[];
  /** True when the last write could not be stored, so that it would be lost if the app were killed. */
  hasStorageFailed: boolean;
}

interface WriteQueueOptions {
  pendingWrites: PendingWrites;
  database: Pick<Database, 'sendWrite'>;
  connectivity: Connectivity;
  clock: ServerClock;
  onAccepted(writes: QueuedWrite[]): void;
  /** Saves what can be kept of a refused write. If it rejects, the write stays and is sent again. */
  onRejected(write: QueuedWrite): Promise<void>;
}

/** Returns the next writes to send together: at most one per document, so that its writes keep their order. */
function selectBatch(writes: QueuedWrite[], skippedPaths: ReadonlySet<string>): QueuedWrite[] {
  const batch = new Map<string, QueuedWrite>();
  for (const write of writes) {
    if (!skippedPaths.has(write.path) && !batch.has(write.path)) batch.set(write.path, write);
    if (batch.size === BATCH_SIZE) break;
  }
  return [...batch.values()];
}

/** Sends one user's writes to the server, and keeps each on the device until the server has answered. */
export class WriteQueue {
  readonly store: StoreApi<WriteQueueState>;
  private readonly unsubscribeConnectivity: () => void;
  /** Accepted, but not yet reported: reporting after each batch would render a long queue's lists each time. */
  private readonly acceptedWrites: QueuedWrite[] = [];
  private activeFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(private readonly options: WriteQueueOptions) {
    this.store = createStore<WriteQueueState>(() => ({
      writes: options.pendingWrites.list(),
      hasStorageFailed: false,
    }));
    this.unsubscribeConnectivity = options.connectivity.subscribe(() => void this.flush());
  }

  enqueue(write: QueuedWrite): void {
    if (this.isStopped) return;
    this.options.pendingWrites.add(write).then(
      () => this.setStorageFailed(false),
      (error) => {
        logError(`Storing the write to ${write.path}`, error);
        this.setStorageFailed(true);
      },
    );
    this.publishWrites();
    if (this.retryTimer === undefined) void this.flush();
  }

  /** Tries to send every pending write now. Never rejects: what could not be sent stays in `store`. */
  async flush(): Promise<void> {
    if (!this.canSend()) return;
    this.activeFlush ??= this.sendPendingWrites().finally(() => {
      this.activeFlush = null;
      this.publishWrites();
      this.scheduleRetry();
    });
    await this.activeFlush;
  }

  /** Stops sending. Pending writes stay on the device for the user's next sign-in. */
  stop(): void {
    this.isStopped = true;
    this.unsubscribeConnectivity();
    clearTimeout(this.retryTimer);
  }

  private canSend(): boolean {
    return (
      !this.isStopped &&
      this.options.connectivity.getState().isOnline &&
      this.options.pendingWrites.list().length > 0
    );
  }

  private async sendPendingWrites(): Promise<void> {
    const failedPaths = new Set<string>();
    try {
      while (this.canSend()) {
        await this.options.clock.synchronize();
        const batch = selectBatch(this.options.pendingWrites.list(), failedPaths);
        if (batch.length === 0 || this.isStopped) return;
        const failedWrites = await this.sendBatch(batch);
        failedWrites.forEach(({ path }) => failedPaths.add(path));
      }
    } catch (error) {
      logError('Flushing the write queue', error);
    }
  }

  /** Sends `batch` and returns the writes that got no final answer. */
  private async sendBatch(batch: QueuedWrite[]): Promise<QueuedWrite[]> {
    const results = await Promise.allSettled(batch.map((write) => this.sendWrite(write)));
    return batch.filter((_, index) => results[index]?.status === 'rejected');
  }

  /** Sends `write` and removes it, or rejects if it got no final answer. */
  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { database, clock, pendingWrites, onRejected } = this.options;
    const sentWrite = clampWriteTime(write, clock.getTime());
    try {
      await database.sendWrite(sentWrite);
      this.acceptedWrites.push(sentWrite);
      pendingWrites.markAccepted(write);
    } catch (error) {
      // After sign-out a refusal only means that the request carried no token.
      if (this.isStopped || !REJECTION_CODES.includes(getErrorCode(error))) throw error;
      await onRejected(write);
      // The user's next session may have loaded the stored write and coalesced a newer one into it.
      if (!this.isStopped) await pendingWrites.remove(write);
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    if (!this.canSend()) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private publishWrites(): void {
    if (this.isStopped) return;
    const { onAccepted, pendingWrites } = this.options;
    onAccepted(this.acceptedWrites.splice(0));
    // Only now does the cache hold these writes. Without them, a restart would build on older documents.
    pendingWrites.deleteAcceptedValues().catch((error) => logError('Deleting accepted writes', error));
    this.store.setState({ writes: pendingWrites.list() });
  }

  private setStorageFailed(hasStorageFailed: boolean): void {
    if (hasStorageFailed !== this.store.getState().hasStorageFailed)
      this.store.setState({ hasStorageFailed });
  }
}
