import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { splitDocumentPath } from '@/domain/database/documentQuery';
import { type Answers, answersSchema } from '@/domain/exams/answer';
import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';

const deviceStateSchema = z.object({
  /** The question on screen. Null until the attempt has been opened on this device. */
  questionIndex: z.number().nullable().default(null),
  /** How often each group's clip has been played, by group id. */
  playCounts: z.record(z.string(), z.number()).default({}),
  /** Answers that the rules refused because they came too late. The review shows them as not counted. */
  refusedAnswers: answersSchema.default({}),
});
type AttemptDeviceState = z.infer<typeof deviceStateSchema>;

const INITIAL_STATE = deviceStateSchema.parse({});
const storeSchema = z.record(z.string(), deviceStateSchema);

/** What only this device knows about the user's test attempts. */
export interface AttemptStore {
  subscribe: StoreApi<unknown>['subscribe'];
  get(attemptId: string): AttemptDeviceState;
  update(attemptId: string, changes: Partial<AttemptDeviceState>): void;
  remove(attemptId: string): void;
  /** Keeps the answers in `write`, and ignores a write that has none. */
  keepRefusedAnswers(write: QueuedWrite): void;
}

export function getWrittenAnswers(write: QueuedWrite): Answers {
  const isAttemptWrite = write.operation === 'merge' && write.path.includes('/testAttempts/');
  return isAttemptWrite ? answersSchema.parse(write.data.answers ?? {}) : {};
}

export async function loadAttemptStore(storage: ScopedStorage): Promise<AttemptStore> {
  const store = await loadPersistedStore(storage, 'testAttempts', storeSchema);

  function get(attemptId: string): AttemptDeviceState {
    return store.getState()[attemptId] ?? INITIAL_STATE;
  }

  function update(attemptId: string, changes: Partial<AttemptDeviceState>): void {
    store.setState({ [attemptId]: { ...get(attemptId), ...changes } });
  }

  return {
    subscribe: store.subscribe,
    get,
    update,
    remove(attemptId) {
      const { [attemptId]: removedState, ...otherStates } = store.getState();
      if (removedState) store.setState(otherStates, true);
    },
    keepRefusedAnswers(write) {
      const answers = getWrittenAnswers(write);
      if (Object.keys(answers).length === 0) return;
      const { id } = splitDocumentPath(write.path);
      update(id, { refusedAnswers: { ...get(id).refusedAnswers, ...answers } });
    },
  };
}
