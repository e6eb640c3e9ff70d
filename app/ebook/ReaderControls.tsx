import { useState } from 'react';

import type { FrameConnection } from '@/components/pageFrame/frameProtocol';
import { FadeIn } from '@/components/ui';
import { WordCard } from '@/components/WordCard';
import { WordListSheet } from '@/components/WordListSheet';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { useBackButton } from '@/hooks/useBackButton';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';

import { ContentsSheet } from './ContentsSheet';
import { ReaderBar } from './ReaderBar';
import { ReaderPages } from './ReaderPages';
import type { ReaderStore } from './readerStore';
import { ReadingOptionsSheet } from './ReadingOptionsSheet';
import { type ReaderLinks, useReader } from './useReader';

/** On a shorter screen the word card replaces the bar, which would leave no room for its sentence. */
const MIN_HEIGHT_FOR_BOTH = 600;

interface ReaderControlsProps {
  connection: FrameConnection | null;
  ebook: EbookIssue;
  store: ReaderStore;
  links: ReaderLinks | undefined;
}

/** Operates a loaded e-book: its pages in the frame, and the word card, bar and sheets outside it. */
export function ReaderControls({ connection, ebook, store, links }: ReaderControlsProps) {
  const reader = useReader(ebook, store, links);
  const { selection, clearSelection, paragraphWords } = reader;
  const [openSheet, setOpenSheet] = useState<'contents' | 'options' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isShort = useLayout().height < MIN_HEIGHT_FOR_BOTH;

  useBackButton(selection !== null, clearSelection);
  useKeyboardShortcuts(reader.shortcuts);

  return (
    <>
      {connection && (
        <ReaderPages connection={connection} ebook={ebook} store={store} reader={reader} hasLinks={!!links} />
      )}
      {selection && (
        <FadeIn>
          <WordCard {...selection.word} onClose={clearSelection} />
        </FadeIn>
      )}
      {!(selection && isShort) && (
        <ReaderBar
          reader={reader}
          onOpenContents={() => setOpenSheet('contents')}
          onOpenOptions={() => setOpenSheet('options')}
        />
      )}
      {openSheet === 'contents' && <ContentsSheet reader={reader} onClose={closeSheet} />}
      {openSheet === 'options' && <ReadingOptionsSheet store={store} onClose={closeSheet} />}
      {paragraphWords && <WordListSheet words={paragraphWords} onClose={clearSelection} />}
    </>
  );
}
