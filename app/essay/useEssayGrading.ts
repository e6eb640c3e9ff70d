import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getRecordPath } from '@/domain/sync/recordPaths';
import { gradeEssayCallable, type EssayDraft } from '@/domain/writing/essay';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { cacheDocument } from '@/services/cache/cacheUpdates';

export function useEssayGrading(essayId: string) {
  const { functions } = useServices();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const { playSuccess } = useHaptics();

  return useMutation({
    mutationFn: (draft: EssayDraft) => functions.call(gradeEssayCallable, { essayId, draft }),
    onSuccess(essay) {
      cacheDocument(queryClient, getRecordPath(user.uid, 'essays', essayId), essay);
      if (essay.status === 'graded') playSuccess();
    },
  });
}
