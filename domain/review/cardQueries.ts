import type { DocumentQuery } from '@/domain/database/documentQuery';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';

import { SESSION_CARD_COUNT } from './reviewSession';

type LimitedQuery = DocumentQuery & { limit: number };

/** Firestore bills a count at one read per 1,000 documents. */
const MAX_DUE_COUNT = 1000;
const QUEUE_CARD_COUNT = 3 * SESSION_CARD_COUNT;
const PAGE_SIZE = 25;

/** The cards that are due soonest. The query has no date, so its cached result also serves later days offline. */
export function getQueueQuery(uid: string): LimitedQuery {
  return {
    collectionPath: getRecordCollectionPath(uid, 'reviewCards'),
    orderBy: ['dueAt', 'asc'],
    limit: QUEUE_CARD_COUNT,
  };
}

export function getDueCountQuery(uid: string, cutoff: number): DocumentQuery {
  return {
    collectionPath: getRecordCollectionPath(uid, 'reviewCards'),
    filters: [['dueAt', '<', cutoff]],
    limit: MAX_DUE_COUNT,
  };
}

/** All cards, or those with `searchToken`, newest first. */
export function getCardListQuery(uid: string, searchToken?: string): LimitedQuery {
  return {
    collectionPath: getRecordCollectionPath(uid, 'reviewCards'),
    filters: searchToken === undefined ? [] : [['searchTokens', 'array-contains', searchToken]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** The count stops at MAX_DUE_COUNT, so that value is a lower bound. */
export function formatDueCount(dueCount: number): string {
  const maxExactCount = MAX_DUE_COUNT - 1;
  return dueCount > maxExactCount ? `${maxExactCount}+` : String(dueCount);
}
