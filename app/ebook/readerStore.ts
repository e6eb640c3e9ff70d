import { useEffect, useState } from 'react';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { quizAnswersSchema } from '@/domain/ebook/quizAnswers';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/services/logError';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';

const issueProgressSchema = z.object({ pageId: z.string().nullable(), answers: quizAnswersSchema });
export type IssueProgress = z.infer<typeof issueProgressSchema>;

const readerStateSchema = z.object({
  /** Multiplies the system's font scale and the text size chosen in Settings. */
  textPercentage: z.number().int().positive().default(100),
  areTranslationsShown: z.boolean().default(false),
  progressByIssueId: z.record(z.string(), issueProgressSchema).default({}),
});
type ReaderState = z.infer<typeof readerStateSchema>;
export type ReaderStore = StoreApi<ReaderState>;

const NO_PROGRESS: IssueProgress = { pageId: null, answers: {} };

export function getIssueProgress(state: ReaderState, issueId: string): IssueProgress {
  return state.progressByIssueId[issueId] ?? NO_PROGRESS;
}

export function updateIssueProgress(store: ReaderStore, issueId: string, changes: Partial<IssueProgress>) {
  store.setState((state) => ({
    progressByIssueId: {
      ...state.progressByIssueId,
      [issueId]: { ...getIssueProgress(state, issueId), ...changes },
    },
  }));
}

export function createUnsavedReaderStore(): ReaderStore {
  return createStore(() => readerStateSchema.parse({}));
}

/** Returns the user's reading state on this device, or null while it loads. */
export function useSavedReaderStore(): ReaderStore | null {
  const { storage } = useSession();
  const [store, setStore] = useState<ReaderStore | null>(null);
  useEffect(() => {
    loadPersistedStore(storage, 'ebookReader', readerStateSchema).then(setStore, (error) => {
      logError('Loading the reading state', error);
      setStore(createUnsavedReaderStore());
    });
  }, [storage]);
  return store;
}
