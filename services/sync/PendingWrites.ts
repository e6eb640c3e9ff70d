import { z } from 'zod';

import {
  coalesceWrites,
  getCoalescingKey,
  isExemptWrite,
  queuedWriteSchema,
  type QueuedWrite,
} from '@/domain/sync/queuedWrite';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';

const entrySchema = z.object({ sequence: z.number(), write: queuedWriteSchema });
type Entry = z.infer<typeof entrySchema>;

/**
 * The ordered list of writes that the server has not answered yet. Each is its own stored value, so the
 * cost of a change does not grow with the list. Changes apply in memory at once, and resolve when stored.
 */
export class PendingWrites {
  private readonly entries: Map<string, Entry>;
  private readonly acceptedKeys = new Set<string>();
  private nextSequence: number;

  private constructor(
    private readonly storage: ScopedStorage,
    entries: Entry[],
  ) {
    this.entries = new Map(entries.map((entry) => [getCoalescingKey(entry.write), entry]));
    this.nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
  }

  static async load(storage: ScopedStorage): Promise<PendingWrites> {
    const entries = await storage.readAll(entrySchema);
    return new PendingWrites(
      storage,
      entries.sort((left, right) => left.sequence - right.sequence),
    );
  }

  list(): QueuedWrite[] {
    return Array.from(this.entries.values(), (entry) => entry.write);
  }

  /** Adds `write`. A merge joins the pending merge of its document, and a delete replaces its writes. */
  async add(write: QueuedWrite): Promise<void> {
    const replacedWrites =
      write.operation === 'delete' ? this.list().filter(({ path }) => path === write.path) : [];
    const removals = replacedWrites.map((replacedWrite) => this.remove(replacedWrite));

    const key = getCoalescingKey(write);
    const previous = this.entries.get(key);
    // An exempt write needs its document to exist, so it always follows the writes that were added before it.
    if (isExemptWrite(write)) this.entries.delete(key);
    const entry = {
      sequence: this.entries.get(key)?.sequence ?? this.nextSequence++,
      write: previous ? coalesceWrites(previous.write, write) : write,
    };
    this.entries.set(key, entry);
    this.acceptedKeys.delete(key);
    await Promise.all([...removals, this.storage.write(key, entry)]);
  }

  has(write: QueuedWrite): boolean {
    return this.entries.get(getCoalescingKey(write))?.write === write;
  }

  /** Removes `write`, unless a later write has been coalesced into it and still has to be sent. */
  async remove(write: QueuedWrite): Promise<void> {
    if (!this.has(write)) return;
    const key = getCoalescingKey(write);
    this.entries.delete(key);
    await this.storage.remove(key);
  }

  /** Removes `write` as `remove` does, but leaves its stored value until `deleteAcceptedValues` is called. */
  markAccepted(write: QueuedWrite): void {
    if (!this.has(write)) return;
    const key = getCoalescingKey(write);
    this.entries.delete(key);
    this.acceptedKeys.add(key);
  }

  async deleteAcceptedValues(): Promise<void> {
    const keys = [...this.acceptedKeys];
    this.acceptedKeys.clear();
    await Promise.all(keys.map((key) => this.storage.remove(key)));
  }
}
