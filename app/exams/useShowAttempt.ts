import { useNavigation } from '@react-navigation/native';

import type { Attempt } from '@/domain/exams/attempt';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { useSeedDocument } from '@/hooks/data/useSeedDocument';
import { useSession } from '@/hooks/useSession';

/** Returns a function that resumes an attempt in progress, and shows the results of any other. */
export function useShowAttempt(): (attempt: Attempt) => void {
  const navigation = useNavigation();
  const { user } = useSession();
  const seedDocument = useSeedDocument();
  return (attempt) => {
    seedDocument(getRecordPath(user.uid, 'testAttempts', attempt.id), attempt);
    navigation.navigate(attempt.status === 'in_progress' ? 'MockTest' : 'ExamResults', {
      attemptId: attempt.id,
    });
  };
}
