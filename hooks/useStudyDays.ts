import { studyDaySchema, type StudyDay } from '@/domain/progress/studyDay';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';

import type { Resource } from './data/Resource';
import { useDocumentList } from './data/useDocumentList';
import { useSession } from './useSession';

/** Returns the user's latest `limit` study day documents, newest first. */
export function useStudyDays(limit: number): Resource<StudyDay[]> {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, 'studyDays');
  return useDocumentList({ collectionPath, orderBy: ['date', 'desc'], limit }, studyDaySchema);
}

/** Returns enough study days to continue the streak: today's and yesterday's, or two devices' for one of them. */
export function useLatestStudyDays(): StudyDay[] | undefined {
  return useStudyDays(2).data;
}
