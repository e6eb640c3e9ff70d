import type { EbookIssue, EbookPage, WordListEntry } from '@/domain/content/ebookIssue';
import type { DocumentFields } from '@/domain/content/publication';
import type { ArticleSource, IssueSource } from '@/domain/publishing/issueSource';

import type { BuildContext } from '../ContentKind';
import { buildArticle } from './buildArticle';
import { buildExample, buildGlossaryEntry, type Glossary } from './buildGlossary';
import { summarizeLesson } from './buildLessonDocuments';

/** The e-book is each lesson's article and quiz, then the articles that have no video. */
export function buildEbook(
  issue: IssueSource,
  glossary: Glossary,
  context: BuildContext,
): DocumentFields<EbookIssue> {
  const { level, month, title, titleZh, coverKey } = issue;
  const issueId = context.contentId;
  const pages = [
    ...issue.lessons.flatMap((lesson) => {
      const lessonId = summarizeLesson(lesson, issue, issueId).id;
      return buildPages(
        { ...lesson, pictureKey: lesson.pictureKey ?? lesson.thumbnailKey },
        lessonId,
        lessonId,
      );
    }),
    ...issue.extraArticles.flatMap((article, index) => buildPages(article, `extra_${index + 1}`, null)),
  ];
  const texts = pages.flatMap((page) => (page.type === 'article' ? page.paragraphs.map(({ en }) => en) : []));

  return {
    issueId,
    level,
    month,
    title,
    titleZh,
    coverKey,
    pages,
    wordList: issue.wordList.map(buildWordListEntry),
    glossary: glossary.selectEntries(texts),
  };
}

function buildPages(source: ArticleSource, pageId: string, lessonId: string | null): EbookPage[] {
  const { title, titleZh, pictureKey, quiz } = source;
  const pages: EbookPage[] = [
    { type: 'article', id: pageId, title, titleZh, lessonId, pictureKey, paragraphs: buildArticle(source) },
  ];
  if (quiz.length > 0) pages.push({ type: 'quiz', id: `${pageId}_quiz`, title, titleZh, questions: quiz });
  return pages;
}

function buildWordListEntry(source: IssueSource['wordList'][number]): WordListEntry {
  const { term, zh, kk, partOfSpeech, audioKey } = buildGlossaryEntry(source, source.audioKey);
  return { word: term, zh, kk, partOfSpeech, audioKey, example: buildExample(source) };
}
