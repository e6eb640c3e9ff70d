import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { createGlossaryIndex, type GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import type { TextSegment } from '@/domain/glossary/segmentText';

import { selectIsRunning } from '../playback/createPlaybackStore';
import { usePlayer } from '../PlayerContext';

export interface WordSelection {
  /** Identifies the cue or paragraph that `segment` is part of. */
  textId: string;
  segment: TextSegment;
  sentence: { en: string; zh: string | null };
  /** Where the video says the sentence. */
  startSec: number;
}

interface WordLookup {
  glossaryIndex: GlossaryIndex;
  selection: WordSelection | null;
  /** Shows the word's card and pauses the video. */
  selectWord(selection: WordSelection): void;
  /** Closes the card, and resumes the video if the card paused it. */
  clearSelection(): void;
}

const WordLookupContext = createContext<WordLookup | null>(null);

export function useWordLookup(): WordLookup {
  const wordLookup = use(WordLookupContext);
  if (!wordLookup) throw new Error('useWordLookup must be called inside WordLookupProvider.');
  return wordLookup;
}

export function WordLookupProvider({ children }: { children: ReactNode }) {
  const { video, store } = usePlayer();
  const glossaryIndex = useMemo(() => createGlossaryIndex(video.glossary), [video.glossary]);
  const [lookup, setLookup] = useState<{ selection: WordSelection; wasRunning: boolean } | null>(null);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.shouldPlay && !previousState.shouldPlay) setLookup(null);
      }),
    [store],
  );

  const wordLookup = useMemo(
    (): WordLookup => ({
      glossaryIndex,
      selection: lookup?.selection ?? null,
      selectWord(selection) {
        setLookup({ selection, wasRunning: lookup?.wasRunning ?? selectIsRunning(store.getState()) });
        store.getState().pause();
      },
      clearSelection() {
        setLookup(null);
        if (lookup?.wasRunning) store.getState().play();
      },
    }),
    [glossaryIndex, lookup, store],
  );

  return <WordLookupContext value={wordLookup}>{children}</WordLookupContext>;
}
