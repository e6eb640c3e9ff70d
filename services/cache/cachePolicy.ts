import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { isDatabaseQueryKey } from './databaseQueries';

/** The catalog and the user's own data. Every other collection counts as paid content. */
const PERSISTED_ROOT_COLLECTIONS = [
  'issues',
  'lessons',
  'themeVideos',
  'examPapers',
  'users',
  'subscriptions',
];

export const MEDIA_URL_KEY = 'mediaUrl';
export const IMAGE_URI_KEY = 'imageUri';

export function isPersistedQuery(queryKey: QueryKey): boolean {
  return isDatabaseQueryKey(queryKey) && PERSISTED_ROOT_COLLECTIONS.includes(queryKey[1].split('/')[0] ?? '');
}

function isPaidQuery(queryKey: QueryKey): boolean {
  return queryKey[0] === MEDIA_URL_KEY || (isDatabaseQueryKey(queryKey) && !isPersistedQuery(queryKey));
}

/** Drops paid content and signed URLs from memory. Mounted queries ask the server again. */
export function resetPaidContent(queryClient: QueryClient): void {
  void queryClient.resetQueries({ predicate: ({ queryKey }) => isPaidQuery(queryKey) });
}
