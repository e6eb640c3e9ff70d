/** The subcollections of `users/{uid}` that hold the user's records. */
export type RecordCollection =
  | 'watchProgress'
  | 'studyDays'
  | 'gameResults'
  | 'reviewCards'
  | 'testAttempts'
  | 'essays'
  | 'translationAttempts'
  | 'speakingSessions'
  | 'aiUsage'
  | 'pushTokens';

export function getProfilePath(uid: string): string {
  return `users/${uid}`;
}

export function getRecordCollectionPath(uid: string, collection: RecordCollection): string {
  return `users/${uid}/${collection}`;
}

export function getRecordPath(uid: string, collection: RecordCollection, recordId: string): string {
  return `users/${uid}/${collection}/${recordId}`;
}

/** Returns the path of the `{ deletedAt }` marker that stops older writes from reviving a record. */
export function getDeletionMarkerPath(recordPath: string): string {
  const [, uid, collection, recordId] = recordPath.split('/');
  return `users/${uid}/deletions/${collection}_${recordId}`;
}
