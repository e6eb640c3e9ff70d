import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { EbookIssue } from '@/domain/content/ebookIssue';
import { type PageMessage, type PageMessageOf, parsePageMessage } from '@/domain/ebook/pageMessage';
import { getChosenIndex } from '@/domain/ebook/quizAnswers';
import { findPageIndex, listReaderPages } from '@/domain/ebook/readerPages';
import { convertListedWord, findArticleWord, type SelectedWord } from '@/domain/ebook/selectedWord';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { useHaptics } from '@/hooks/useHaptics';
import { usePronunciation } from '@/hooks/usePronunciation';

import type { FrameConnection, PageFrameHandle } from './frame/PageFrame.types';
import { getIssueProgress, type ReaderStore, updateIssueProgress } from './readerStore';

export interface ReaderLinks {
  openLesson(lessonId: string): void;
  openGame(): void;
}

/** Holds the state of an open e-book, and applies the messages of its page to that state. */
export function useReader(ebook: EbookIssue, store: ReaderStore, links: ReaderLinks | undefined) {
  const haptics = useHaptics();
  const pronounce = usePronunciation();
  const pages = useMemo(() => listReaderPages(ebook), [ebook]);
  const glossaryIndex = useMemo(() => createGlossaryIndex(ebook.glossary), [ebook]);
  const { pageId, answers } = useStore(store, (state) => getIssueProgress(state, ebook.issueId));
  const pageIndex = findPageIndex(pages, pageId);
  const [connection, setConnection] = useState<FrameConnection | null>(null);
  const [selection, setSelection] = useState<{ word: SelectedWord; message: PageMessage } | null>(null);
  const clearSelection = () => setSelection(null);

  function savePage(index: number) {
    const page = pages[index];
    if (!page) return;
    updateIssueProgress(store, ebook.issueId, { pageId: page.id });
    clearSelection();
  }

  function openPage(index: number) {
    if (!pages[index]) return;
    savePage(index);
    connection?.send({ type: 'showPage', pageIndex: index });
  }

  function selectWord(message: PageMessage, word: SelectedWord | null) {
    if (!word) return;
    setSelection({ word, message });
    pronounce(word.entry ?? { term: word.text, audioKey: null });
  }

  function saveAnswers(quizId: string, chosenIndexes: Record<string, number>) {
    updateIssueProgress(store, ebook.issueId, { answers: { ...answers, [quizId]: chosenIndexes } });
  }

  function answerQuestion({ pageIndex, questionIndex, optionIndex }: PageMessageOf<'answerQuestion'>) {
    const page = pages[pageIndex];
    if (page?.type !== 'quiz' || getChosenIndex(answers, page, questionIndex) !== null) return;
    const question = page.questions[questionIndex];
    if (!question || optionIndex >= question.options.length) return;
    saveAnswers(page.id, { ...answers[page.id], [questionIndex]: optionIndex });
    if (optionIndex === question.answerIndex) haptics.playSuccess();
    else haptics.playError();
  }

  function handleMessage(data: unknown, frame: PageFrameHandle) {
    const message = parsePageMessage(data);
    const page = message && 'pageIndex' in message ? pages[message.pageIndex] : undefined;
    switch (message?.type) {
      case 'ready':
        return setConnection({ send: (command) => frame.postMessage(JSON.stringify(command)) });
      case 'swipeToPage':
        return savePage(message.pageIndex);
      case 'openPage':
        return openPage(message.pageIndex);
      case 'selectWord':
        return selectWord(message, findArticleWord(message, pages, glossaryIndex));
      case 'selectListedWord': {
        const listedWord = ebook.wordList[message.wordIndex];
        return selectWord(message, listedWord ? convertListedWord(listedWord) : null);
      }
      case 'clearSelection':
        return clearSelection();
      case 'answerQuestion':
        return answerQuestion(message);
      case 'resetQuiz':
        if (page?.type === 'quiz') saveAnswers(page.id, {});
        return;
      case 'openLesson':
        if (page?.type === 'article' && page.lessonId) links?.openLesson(page.lessonId);
        return;
      case 'openGame':
        return links?.openGame();
    }
  }

  const state = { pages, pageIndex, glossaryIndex, answers, selection, connection };
  return { ...state, openPage, clearSelection, handleMessage };
}

export type Reader = ReturnType<typeof useReader>;
