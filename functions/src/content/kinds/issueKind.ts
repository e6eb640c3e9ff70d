import type { Issue } from '@/domain/content/issue';
import type { DocumentFields } from '@/domain/content/publication';
import { issueSourceSchema } from '@/domain/publishing/issueSource';
import { getTaipeiMonthStart } from '@/domain/time/taipeiTime';

import { defineContentKind } from '../ContentKind';
import { buildEbook } from './buildEbook';
import { buildGlossaryEntry, createGlossary } from './buildGlossary';
import { buildLessonDocuments, summarizeLesson } from './buildLessonDocuments';
import { joinTitles } from './joinTitles';

export const issueKind = defineContentKind({
  name: 'issues',
  ownerCollection: 'issues',
  sourceSchema: issueSourceSchema,
  getTitle: joinTitles,
  getDefaultPublishAt: ({ month }) => getTaipeiMonthStart(month),
  getUniqueKey: ({ level, month }) => ({ value: `${level} ${month}`, path: ['month'] }),

  async build(source, context) {
    const issueId = context.contentId;
    const { level, month, title, titleZh, coverKey, textbookPdfKey, flashcardPdfKey } = source;
    const glossary = createGlossary(
      [
        ...source.wordList.map((word) => buildGlossaryEntry(word, word.audioKey)),
        ...source.glossary.map((entry) => buildGlossaryEntry(entry, null)),
      ],
      context,
    );
    const issue: DocumentFields<Issue> = {
      level,
      month,
      title,
      titleZh,
      coverKey,
      textbookPdfKey,
      textbookPdfBytes: context.getFileSize(textbookPdfKey),
      flashcardPdfKey,
      flashcardPdfBytes: context.getFileSize(flashcardPdfKey),
      wordCount: source.wordList.length,
      lessons: source.lessons.map((lesson) => summarizeLesson(lesson, source, issueId)),
    };
    return [
      { path: `issues/${issueId}`, data: issue },
      { path: `ebookIssues/${issueId}`, data: buildEbook(source, glossary, context) },
      ...(await buildLessonDocuments(source, glossary, context)),
    ];
  },
});
