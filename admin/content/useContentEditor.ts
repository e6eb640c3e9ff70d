import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { useDialog, useLeaveGuard, useToast } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';

import { contentDictionary } from '../i18n/content';
import { isAnyUploading, UploadManager } from '../uploads/UploadManager';
import type { EditorValues } from './drafts';
import { useContentCheck, type BuiltContent } from './useContentCheck';
import { useDraftAutosave } from './useDraftAutosave';
import type { OpenedContent } from './useOpenedContent';
import { usePublishing } from './usePublishing';

type ActionName = 'preview' | 'publish' | 'withdraw' | 'discard';

/** The state and the actions of the editing screen. `onClose` returns to the list. */
export function useContentEditor(content: OpenedContent, onClose: () => void) {
  const { kind, contentId, item, draft, storedValues } = content;
  const strings = useDictionary(contentDictionary);
  const { functions } = useServices();
  const { confirm } = useDialog();
  const { showError } = useToast();
  const form = useForm<EditorValues>({ defaultValues: draft?.values ?? storedValues });
  const [uploadManager] = useState(
    () => new UploadManager(functions, { ownerCollection: kind.ownerCollection, contentId }),
  );
  const isUploading = useStore(uploadManager.store, isAnyUploading);
  const { status: draftStatus, deleteDraft } = useDraftAutosave(form, content);
  const { findings, showProblems, checkContent } = useContentCheck(form, content);
  const { publish, withdraw } = usePublishing(form, content, showProblems);
  const [preview, setPreview] = useState<BuiltContent | null>(null);
  // Problems are shown in the form, so they close the preview.
  if (preview && findings.problems.length > 0) setPreview(null);
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  // Leaving waits for a render, in which the guard is lifted.
  useLeaveGuard(!isFinished && (isUploading || draftStatus === 'failed'), {
    ...strings.leaveDialog,
    isDestructive: true,
  });
  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  async function finishEditing() {
    await deleteDraft();
    setIsFinished(true);
  }

  const actions: Record<ActionName, () => Promise<void>> = {
    preview: async () => setPreview(await checkContent()),
    async publish() {
      const builtContent = await checkContent();
      if (builtContent && (await publish(builtContent))) await finishEditing();
    },
    withdraw: async () => setIsFinished(item !== null && (await withdraw(item.id))),
    async discard() {
      if (await confirm({ ...strings.discardDialog, isDestructive: true })) await finishEditing();
    },
  };

  function runAction(name: ActionName) {
    setRunningAction(name);
    void actions[name]()
      .catch(showError)
      .finally(() => setRunningAction(null));
  }

  return {
    form,
    uploadManager,
    isUploading,
    draftStatus,
    findings,
    preview,
    closePreview: () => setPreview(null),
    runningAction,
    runAction,
  };
}

export type ContentEditorState = ReturnType<typeof useContentEditor>;
