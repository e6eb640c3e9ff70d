import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EbookIssue } from '@/domain/content/ebookIssue';
import type { PageMessage, PageMessageOf } from '@/domain/article/pageMessage';
import { getChosenIndex } from '@/domain/ebook/quizAnswers';
import { findPageIndex, listReaderPages } from '@/domain/ebook/readerPages';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { useHaptics } from '@/hooks/useHaptics';

import { getIssueProgress, type ReaderStore, updateIssueProgress } from './readerStore';
import { useReaderLookup } from './useReaderLookup';

export interface ReaderLinks {
  openLesson(lessonId: string): void;
  openGame(): void;
}

/** Holds the state of an open e-book, and applies the messages of its page to that state. */
export function useReader(ebook: EbookIssue, store: ReaderStore, links: ReaderLinks | undefined) {
  const haptics = useHaptics();
  const pages = useMemo(() => listReaderPages(ebook), [ebook]);
  const glossaryIndex = useMemo(() => createGlossaryIndex(ebook.glossary), [ebook]);
  const { pageId, answers } = useStore(store, (state) => getIssueProgress(state, ebook.issueId));
  const pageIndex = findPageIndex(pages, pageId);
  const { selectWord, showParagraphWords, ...lookup } = useReaderLookup(ebook, pages, glossaryIndex);

  function openPage(index: number) {
    const page = pages[index];
    if (!page) return;
    updateIssueProgress(store, ebook.issueId, { pageId: page.id });
    lookup.clearSelection();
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

  function handleMessage(message: PageMessage) {
    const page = 'pageIndex' in message ? pages[message.pageIndex] : undefined;
    switch (message.type) {
      case 'swipeToPage':
      case 'openPage':
        return openPage(message.pageIndex);
      case 'selectWord':
      case 'selectListedWord':
        return selectWord(message);
      case 'listWords':
        return showParagraphWords(message);
      case 'clearSelection':
        return lookup.clearSelection();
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

  const shortcuts = {
    ArrowLeft: () => openPage(pageIndex - 1),
    ArrowRight: () => openPage(pageIndex + 1),
    Escape: lookup.clearSelection,
  };
  return { ...lookup, pages, pageIndex, glossaryIndex, answers, shortcuts, openPage, handleMessage };
}

export type Reader = ReturnType<typeof useReader>;
