import type { DocumentFilter } from '@/domain/database/documentQuery';
import { type Attempt, attemptSchema } from '@/domain/exams/attempt';
import { identifierSchema } from '@/domain/identifier';
import { getRecordCollectionPath, getRecordPath } from '@/domain/sync/recordPaths';
import { type DocumentResource, useDocument } from '@/hooks/data/useDocument';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useSession } from '@/hooks/useSession';

const MAX_OPEN_ATTEMPT_COUNT = 50;
const HISTORY_PAGE_SIZE = 5;

function useAttemptsPath(): string {
  return getRecordCollectionPath(useSession().user.uid, 'testAttempts');
}

/** Follows one attempt. `attemptId` may come from a URL, and an invalid one reads as absent. */
export function useAttempt(attemptId: string): DocumentResource<Attempt> {
  const { user } = useSession();
  const isValidId = identifierSchema.safeParse(attemptId).success;
  const path = isValidId ? getRecordPath(user.uid, 'testAttempts', attemptId) : null;
  const resource = useDocument(path, attemptSchema, { isLive: true });
  return isValidId ? resource : { ...resource, data: null };
}

export function useOpenAttempts() {
  const filters: DocumentFilter[] = [['status', '==', 'in_progress']];
  return useDocumentList(
    { collectionPath: useAttemptsPath(), filters, limit: MAX_OPEN_ATTEMPT_COUNT },
    attemptSchema,
  );
}

export function useFinishedAttempts(paperId: string) {
  const filters: DocumentFilter[] = [
    ['paperId', '==', paperId],
    ['submittedAt', '>', 0],
  ];
  return useDocumentPages(
    {
      collectionPath: useAttemptsPath(),
      filters,
      orderBy: ['submittedAt', 'desc'],
      limit: HISTORY_PAGE_SIZE,
    },
    attemptSchema,
  );
}

/** Returns the paper's finished mock test with the most points. */
export function useBestAttempt(paperId: string): Attempt | undefined {
  const filters: DocumentFilter[] = [
    ['paperId', '==', paperId],
    ['sectionIndex', '==', null],
    ['status', 'in', ['submitted', 'expired']],
  ];
  return useDocumentList(
    { collectionPath: useAttemptsPath(), filters, orderBy: ['points', 'desc'], limit: 1 },
    attemptSchema,
  ).data?.[0];
}

/** Returns the last attempt before `attempt` at the same paper or section. */
export function usePreviousAttempt({ paperId, sectionIndex, submittedAt }: Attempt): Attempt | undefined {
  const filters: DocumentFilter[] = [
    ['paperId', '==', paperId],
    ['sectionIndex', '==', sectionIndex],
    ['submittedAt', '<', submittedAt ?? 0],
  ];
  return useDocumentList(
    { collectionPath: useAttemptsPath(), filters, orderBy: ['submittedAt', 'desc'], limit: 1 },
    attemptSchema,
  ).data?.[0];
}
