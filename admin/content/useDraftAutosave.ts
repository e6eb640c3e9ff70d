import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { logError } from '@/services/logError';

import { DRAFTS_QUERY_KEY, useDraftStorage, type Draft, type EditorValues } from './drafts';
import type { OpenedContent } from './useOpenedContent';

/** Stores the form on every change, and deletes the draft when the form is back at the published version. */
export function useDraftAutosave(form: UseFormReturn<EditorValues>, content: OpenedContent) {
  const { kind, contentId, baseRevision, storedValues } = content;
  const draftStorage = useDraftStorage(kind.name);
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<'unchanged' | 'saved' | 'failed'>(
    content.draft ? 'saved' : 'unchanged',
  );

  useEffect(() => {
    const storedJson = JSON.stringify(storedValues);
    async function saveDraft(values: EditorValues) {
      const isChanged = JSON.stringify(values) !== storedJson;
      const draft: Draft = { contentId, baseRevision, savedAt: Date.now(), values };
      try {
        await (isChanged ? draftStorage.write(contentId, draft) : draftStorage.remove(contentId));
        setStatus(isChanged ? 'saved' : 'unchanged');
      } catch (error) {
        logError(`Saving the draft of "${contentId}"`, error);
        setStatus('failed');
      }
    }
    const subscription = form.watch(() => void saveDraft(form.getValues()));
    return () => {
      subscription.unsubscribe();
      void queryClient.invalidateQueries({ queryKey: [DRAFTS_QUERY_KEY] });
    };
  }, [form, draftStorage, queryClient, contentId, baseRevision, storedValues]);

  return { status, deleteDraft: () => draftStorage.remove(contentId) };
}
