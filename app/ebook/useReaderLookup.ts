import { useState } from 'react';

import type { CardWord } from '@/components/WordCard';
import type { PageMessage, PageMessageOf } from '@/domain/article/pageMessage';
import { listParagraphWords } from '@/domain/article/paragraphWords';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { convertListedWord } from '@/domain/ebook/listedWord';
import type { ReaderPage } from '@/domain/ebook/readerPages';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { usePronunciation } from '@/hooks/usePronunciation';

/** Holds the word, or the paragraph's words, that the learner is looking up. */
export function useReaderLookup(ebook: EbookIssue, pages: ReaderPage[], glossaryIndex: GlossaryIndex) {
  const pronounce = usePronunciation();
  const [selection, setSelection] = useState<{ word: CardWord; message: PageMessage } | null>(null);
  const [paragraphWords, setParagraphWords] = useState<CardWord[] | null>(null);
  const origin = { source: { type: 'ebook', issueId: ebook.issueId }, sourceTitle: ebook.title } as const;

  function listWords({ pageIndex, paragraphIndex }: PageMessageOf<'selectWord' | 'listWords'>) {
    const page = pages[pageIndex];
    const paragraph = page?.type === 'article' ? page.paragraphs[paragraphIndex] : undefined;
    const words = paragraph && listParagraphWords(paragraph, glossaryIndex);
    return words?.map(({ sentence, ...word }) => ({ ...word, origin: { ...origin, sentence } }));
  }

  function findWord(message: PageMessageOf<'selectWord' | 'selectListedWord'>): CardWord | undefined {
    if (message.type === 'selectWord')
      return listWords(message)?.find(({ startIndex }) => startIndex === message.startIndex);
    const listedWord = ebook.wordList[message.wordIndex];
    if (!listedWord) return undefined;
    const { sentence, ...word } = convertListedWord(listedWord);
    return { ...word, origin: { ...origin, sentence } };
  }

  function selectWord(message: PageMessageOf<'selectWord' | 'selectListedWord'>) {
    const word = findWord(message);
    if (!word) return;
    setSelection({ word, message });
    pronounce(word.entry ?? { term: word.text, audioKey: null });
  }

  function showParagraphWords(message: PageMessageOf<'listWords'>) {
    setParagraphWords(listWords(message) ?? null);
  }

  function clearSelection() {
    setSelection(null);
    setParagraphWords(null);
  }

  return { selection, paragraphWords, selectWord, showParagraphWords, clearSelection };
}
