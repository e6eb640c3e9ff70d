import { useMemo } from 'react';

import { getReviewCardId } from '@/domain/review/createReviewCard';
import { type ReviewCard, reviewCardSchema, type ReviewContent } from '@/domain/review/reviewCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { type CardWriter, createCardWriter } from '@/services/review/createCardWriter';

import { useDocument } from './data/useDocument';
import { useSession } from './useSession';

export function useReviewCards(): CardWriter {
  const { user, clock, records, writeQueue } = useSession();
  return useMemo(
    () => createCardWriter({ uid: user.uid, clock, records, writeQueue }),
    [user.uid, clock, records, writeQueue],
  );
}

/** Returns the user's card for `content`, or null while there is none or it is not known yet. */
export function useSavedReviewCard(content: ReviewContent): ReviewCard | null {
  const path = getRecordPath(useSession().user.uid, 'reviewCards', getReviewCardId(content));
  return useDocument(path, reviewCardSchema).data ?? null;
}
