import { LATEST_STUDY_DAY_COUNT, studyDaySchema, type StudyDay } from '@/domain/progress/studyDay';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';

import type { Resource } from './data/Resource';
import { useDocumentList } from './data/useDocumentList';
import { useSession } from './useSession';

/** Returns the user's latest `limit` study day documents, newest first. */
export function useStudyDays(limit: number): Resource<StudyDay[]> {
  const collectionPath = getRecordCollectionPath(useSession().user.uid, 'studyDays');
  return useDocumentList({ collectionPath, orderBy: ['date', 'desc'], limit }, studyDaySchema);
}

export function useLatestStudyDays(): StudyDay[] | undefined {
  return useStudyDays(LATEST_STUDY_DAY_COUNT).data;
}
