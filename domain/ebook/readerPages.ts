import type { EbookIssue, EbookPage } from '@/domain/content/ebookIssue';

export type ArticlePage = Extract<EbookPage, { type: 'article' }> & { articleNumber: number };
export type QuizPage = Extract<EbookPage, { type: 'quiz' }>;
export type ReaderPage =
  ArticlePage | QuizPage | { type: 'cover' | 'contents' | 'wordList' | 'closing'; id: string };

/** Returns the published pages of `ebook` between the pages that the reader generates. */
export function listReaderPages(ebook: EbookIssue): ReaderPage[] {
  const articles = ebook.pages.filter((page) => page.type === 'article');
  return [
    { type: 'cover', id: 'cover' },
    { type: 'contents', id: 'contents' },
    ...ebook.pages.map((page) =>
      page.type === 'article' ? { ...page, articleNumber: articles.indexOf(page) + 1 } : page,
    ),
    ...(ebook.wordList.length > 0 ? [{ type: 'wordList', id: 'wordList' } as const] : []),
    { type: 'closing', id: 'closing' },
  ];
}

/** Returns 0, the cover, when a revision of the issue has removed `pageId`. */
export function findPageIndex(pages: ReaderPage[], pageId: string | null): number {
  return Math.max(
    0,
    pages.findIndex((page) => page.id === pageId),
  );
}
