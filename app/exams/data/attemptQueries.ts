import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type Attempt, attemptSchema } from '@/domain/exams/attempt';
import { identifierSchema } from '@/domain/identifier';
import { getRecordCollectionPath, getRecordPath } from '@/domain/sync/recordPaths';
import { type DocumentResource, useDocument } from '@/hooks/data/useDocument';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useSession } from '@/hooks/useSession';
import type { LimitedQuery } from '@/services/cache/databaseQueries';

const MAX_OPEN_ATTEMPT_COUNT = 50;
const HISTORY_PAGE_SIZE = 5;

/** Returns null while another screen covers this one, so that a test's answers do not render the lists below it. */
function useFocusedQuery(query: Omit<LimitedQuery, 'collectionPath'>): LimitedQuery | null {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, 'testAttempts');
  return useIsFocused() ? { ...query, collectionPath } : null;
}

/** Keeps a list on screen while its query is off. */
function useLastLoaded(attempts: Attempt[] | undefined): Attempt[] {
  const [lastAttempts, setLastAttempts] = useState<Attempt[]>([]);
  if (attempts && attempts !== lastAttempts) setLastAttempts(attempts);
  return attempts ?? lastAttempts;
}

/** Follows one attempt. `attemptId` may come from a URL, and an invalid one reads as absent. */
export function useAttempt(attemptId: string): DocumentResource<Attempt> {
  const { user } = useSession();
  const isValidId = identifierSchema.safeParse(attemptId).success;
  const path = isValidId ? getRecordPath(user.uid, 'testAttempts', attemptId) : null;
  const resource = useDocument(path, attemptSchema, { isLive: true });
  return isValidId ? resource : { ...resource, data: null };
}

export function useOpenAttempts(): Attempt[] {
  const query = useFocusedQuery({
    filters: [['status', '==', 'in_progress']],
    limit: MAX_OPEN_ATTEMPT_COUNT,
  });
  return useLastLoaded(useDocumentList(query, attemptSchema).data);
}

export function useFinishedAttempts(paperId: string) {
  const query = useFocusedQuery({
    filters: [
      ['paperId', '==', paperId],
      ['submittedAt', '>', 0],
    ],
    orderBy: ['submittedAt', 'desc'],
    limit: HISTORY_PAGE_SIZE,
  });
  const pages = useDocumentPages(query, attemptSchema);
  return { ...pages, data: useLastLoaded(pages.data) };
}

/** Returns the paper's finished mock test with the most points. */
export function useBestAttempt(paperId: string): Attempt | undefined {
  const query = useFocusedQuery({
    filters: [
      ['paperId', '==', paperId],
      ['sectionIndex', '==', null],
      ['status', 'in', ['submitted', 'expired']],
    ],
    orderBy: ['points', 'desc'],
    limit: 1,
  });
  return useLastLoaded(useDocumentList(query, attemptSchema).data)[0];
}

/** Returns the last attempt before `attempt` at the same paper or section. */
export function usePreviousAttempt({ paperId, sectionIndex, submittedAt }: Attempt): Attempt | undefined {
  const query = useFocusedQuery({
    filters: [
      ['paperId', '==', paperId],
      ['sectionIndex', '==', sectionIndex],
      ['submittedAt', '<', submittedAt ?? 0],
    ],
    orderBy: ['submittedAt', 'desc'],
    limit: 1,
  });
  return useLastLoaded(useDocumentList(query, attemptSchema).data)[0];
}
