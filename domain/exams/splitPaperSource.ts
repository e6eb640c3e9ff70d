import type { DocumentFields } from '@/domain/content/publication';

import type { AnswerKey, ExamContent, ExamPaper } from './paper';
import type { PaperSource } from './paperSource';
import { sumPoints } from './points';

interface PaperDocuments {
  paper: DocumentFields<ExamPaper>;
  content: ExamContent;
  answerKey: AnswerKey;
}

/** Numbers the items, and separates the catalog entry, the questions and the answers. */
export function splitPaperSource(source: PaperSource, paperId: string, version: string): PaperDocuments {
  const answerKey: AnswerKey = { items: {}, transcripts: {} };
  let itemCount = 0;

  const sections = source.sections.map((section) => ({
    ...section,
    groups: section.groups.map(({ transcript, items, ...group }) => {
      const groupId = `g${itemCount + 1}`;
      if (transcript !== '') answerKey.transcripts[groupId] = transcript;
      return {
        ...group,
        id: groupId,
        items: items.map(({ answerIndexes, acceptedAnswers, explanation, ...item }) => {
          itemCount += 1;
          const itemId = `q${itemCount}`;
          answerKey.items[itemId] = { answerIndexes, acceptedAnswers, explanation };
          return { ...item, id: itemId, number: itemCount };
        }),
      };
    }),
  }));

  const { exam, title, isShort, timeLimitMin, scale } = source;
  const sectionSummaries = sections.map(({ name, skill, groups }) => {
    const items = groups.flatMap((group) => group.items);
    return { name, skill, itemCount: items.length, points: sumPoints(items.map((item) => item.points)) };
  });
  return {
    paper: { exam, title, isShort, timeLimitMin, version, sections: sectionSummaries },
    content: { paperId, scale, sections },
    answerKey,
  };
}
