import type { EbookIssue } from '@/domain/content/ebookIssue';
import type { QuizAnswers } from '@/domain/ebook/quizAnswers';
import type { ReaderPage } from '@/domain/ebook/readerPages';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import type { Language } from '@/domain/language';

/** Everything that the HTML of a page depends on. */
export interface PageContext {
  ebook: EbookIssue;
  pages: ReaderPage[];
  glossaryIndex: GlossaryIndex;
  answers: QuizAnswers;
  language: Language;
  monthLabel: string;
  areTranslationsShown: boolean;
  /** Whether the buttons to the lessons and the game are shown. */
  hasLinks: boolean;
}
