import { useMemo } from 'react';

import { getErrorCode } from '@/domain/AppError';
import type { Attempt } from '@/domain/exams/attempt';
import type { Exam } from '@/domain/exams/exam';
import {
  examContentSchema,
  type ExamPaper,
  examPaperSchema,
  getContentPath,
  getPaperPath,
} from '@/domain/exams/paper';
import { listQuestions, type Question } from '@/domain/exams/question';
import { identifierSchema } from '@/domain/identifier';
import type { Resource } from '@/hooks/data/Resource';
import { useDocument } from '@/hooks/data/useDocument';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useAccess } from '@/hooks/useAccess';

const PAPER_PAGE_SIZE = 4;

export function usePapers(exam: Exam) {
  return useDocumentPages(
    {
      collectionPath: 'examPapers',
      filters: [
        ['isPublished', '==', true],
        ['exam', '==', exam],
      ],
      orderBy: ['publishAt', 'desc'],
      limit: PAPER_PAGE_SIZE,
    },
    examPaperSchema,
  );
}

/** `data` is null for an invalid id, and for a missing or withdrawn paper, which the rules deny. */
export function usePaper(paperId: string): Resource<ExamPaper | null> {
  const isValidId = identifierSchema.safeParse(paperId).success;
  const resource = useDocument(isValidId ? getPaperPath(paperId) : null, examPaperSchema);
  return isValidId && getErrorCode(resource.error) !== 'accessDenied'
    ? resource
    : { ...resource, data: null };
}

/** Reads one version of a paper's questions, unless the user is known to lack access. */
export function useExamContent(paperId: string, version: string) {
  const isLocked = useAccess().state === 'denied';
  return { ...useDocument(isLocked ? null : getContentPath(paperId, version), examContentSchema), isLocked };
}

export interface QuestionsResource extends Resource<Question[]> {
  isLocked: boolean;
}

/** Returns the attempt's questions, from the version of the paper that it was started on. */
export function useAttemptQuestions({ paperId, paperVersion, sectionIndex }: Attempt): QuestionsResource {
  const { data: content, error, refetch, isLocked } = useExamContent(paperId, paperVersion);
  const data = useMemo(
    () => (content ? listQuestions(content, sectionIndex) : undefined),
    [content, sectionIndex],
  );
  return { data, error, refetch, isLocked };
}
