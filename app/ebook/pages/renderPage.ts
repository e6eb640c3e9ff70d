import { listPictureKeys } from '@/domain/article/articleParagraph';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import type { ReaderPage } from '@/domain/ebook/readerPages';

import type { PageContext } from './PageContext';
import { renderArticle } from './renderArticle';
import { renderContents } from './renderContents';
import { renderClosing, renderCover } from './renderCovers';
import { renderQuiz } from './renderQuiz';
import { renderWordList } from './renderWordList';

/** Returns the HTML of `page`. */
export function renderPage(page: ReaderPage, pageIndex: number, context: PageContext): string {
  switch (page.type) {
    case 'cover':
      return renderCover(pageIndex, context).html;
    case 'contents':
      return renderContents(pageIndex, context).html;
    case 'article':
      return renderArticle(page, pageIndex, context).html;
    case 'quiz':
      return renderQuiz(page, pageIndex, context).html;
    case 'wordList':
      return renderWordList(pageIndex, context).html;
    case 'closing':
      return renderClosing(context).html;
  }
}

/** Returns the storage keys of the pictures on `page`. */
export function listPagePictureKeys(page: ReaderPage, ebook: EbookIssue): string[] {
  if (page.type === 'cover' || page.type === 'closing') return [ebook.coverKey];
  if (page.type === 'contents') return listPictureKeys(ebook.pages.filter((each) => each.type === 'article'));
  return page.type === 'article' ? listPictureKeys([page, ...page.paragraphs]) : [];
}
