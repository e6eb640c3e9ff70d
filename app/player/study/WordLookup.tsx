import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import type { CardWord } from '@/components/WordCard';
import { WordListSheet } from '@/components/WordListSheet';
import { createGlossaryIndex, type GlossaryIndex } from '@/domain/glossary/glossaryIndex';

import { selectIsRunning } from '../playback/createPlaybackStore';
import { usePlayer } from '../PlayerContext';
import type { VideoWord } from './videoWords';

export interface WordSelection {
  tab: 'transcript' | 'article';
  /** The index of the cue or paragraph that `word` is part of. */
  textIndex: number;
  word: VideoWord;
}

interface WordLookup {
  glossaryIndex: GlossaryIndex;
  selection: WordSelection | null;
  /** Shows the word's card and pauses the video. */
  selectWord(selection: WordSelection): void;
  /** Shows `words` in a sheet and pauses the video. */
  showWordList(words: CardWord[]): void;
  /** Closes the card or the sheet, and resumes the video if that paused it. */
  clearSelection(): void;
}

type LookupContent = { selection?: WordSelection; listedWords?: CardWord[] };

const WordLookupContext = createContext<WordLookup | null>(null);

export function useWordLookup(): WordLookup {
  const wordLookup = use(WordLookupContext);
  if (!wordLookup) throw new Error('useWordLookup must be called inside WordLookupProvider.');
  return wordLookup;
}

export function WordLookupProvider({ children }: { children: ReactNode }) {
  const { video, store } = usePlayer();
  const glossaryIndex = useMemo(() => createGlossaryIndex(video.glossary), [video.glossary]);
  const [lookup, setLookup] = useState<(LookupContent & { wasRunning: boolean }) | null>(null);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.shouldPlay && !previousState.shouldPlay) setLookup(null);
      }),
    [store],
  );

  const wordLookup = useMemo((): WordLookup => {
    function openLookup(content: LookupContent) {
      setLookup({ ...content, wasRunning: lookup?.wasRunning ?? selectIsRunning(store.getState()) });
      store.getState().pause();
    }
    return {
      glossaryIndex,
      selection: lookup?.selection ?? null,
      selectWord: (selection) => openLookup({ selection }),
      showWordList: (listedWords) => openLookup({ listedWords }),
      clearSelection() {
        setLookup(null);
        if (lookup?.wasRunning) store.getState().play();
      },
    };
  }, [glossaryIndex, lookup, store]);

  return (
    <WordLookupContext value={wordLookup}>
      {children}
      {lookup?.listedWords && (
        <WordListSheet words={lookup.listedWords} onClose={wordLookup.clearSelection} />
      )}
    </WordLookupContext>
  );
}
