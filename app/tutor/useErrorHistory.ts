import { getProfilePath } from '@/domain/sync/recordPaths';
import { errorHistorySchema } from '@/domain/tutor/suggestPractice';
import type { ErrorCategory } from '@/domain/writing/writingError';
import { useDocument } from '@/hooks/data/useDocument';
import { useSession } from '@/hooks/useSession';

/** Returns the categories of the user's latest writing errors, newest first. */
export function useErrorHistory(): ErrorCategory[] {
  const { user } = useSession();
  return useDocument(getProfilePath(user.uid), errorHistorySchema).data?.recentErrorCategories ?? [];
}
