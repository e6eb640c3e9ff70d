import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { SECOND_MS } from '@/domain/time/duration';
import {
  MAX_DRAFT_LENGTH,
  MAX_ESSAY_TITLE_LENGTH,
  type Essay,
  type EssayDraft,
} from '@/domain/writing/essay';
import { useIsForeground } from '@/hooks/useIsForeground';

import { useEssayDrafts } from './useEssayDrafts';

const SAVE_DELAY_MS = SECOND_MS;
const MAX_SAVE_DELAY_MS = 5 * SECOND_MS;

type Edits = Partial<Pick<EssayDraft, 'title' | 'text'>>;

/** Holds the text being typed, and saves it after a pause, on backgrounding and on leaving. */
export function useDraftEditing(essay: Essay) {
  const { saveDraft } = useEssayDrafts();
  const isForeground = useIsForeground();
  // A field follows the stored essay, which another device may change, until it is edited here.
  const [edits, setEdits] = useState<Edits>({});
  const { promptId, prompt, previousEssayId } = essay;
  const { title, text } = { ...essay, ...edits };
  const draft: EssayDraft = {
    promptId,
    prompt,
    previousEssayId,
    text,
    title: title.slice(0, MAX_ESSAY_TITLE_LENGTH),
  };

  const saveLater = useDebouncedCallback(
    () => {
      if (text.length <= MAX_DRAFT_LENGTH) saveDraft(essay.id, draft);
    },
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS },
  );
  useEffect(() => {
    if (!isForeground) saveLater.flush();
  }, [isForeground, saveLater]);

  useEffect(() => () => void saveLater.flush(), [saveLater]);

  function edit(changes: Edits): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
    saveLater();
  }

  return {
    draft,
    title,
    isTitleTooLong: title.length > MAX_ESSAY_TITLE_LENGTH,
    edit,
    saveNow: saveLater.flush,
  };
}
