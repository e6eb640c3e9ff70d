import { type Attempt, attemptSchema, isOverdue } from '@/domain/exams/attempt';
import { finishAttempt, recordLateAnswers } from '@/domain/exams/attemptLifecycle';
import { startAttemptCallable, submitAttemptCallable } from '@/domain/exams/examCallables';
import { getContentPath, getPaperPath } from '@/domain/exams/paper';
import { getRecordPath } from '@/domain/sync/recordPaths';

import { TEST_UID } from './createTestAuth';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { buildAttempt, buildPaper } from './examFixtures';

export const ATTEMPT_PATH = getRecordPath(TEST_UID, 'testAttempts', 'attempt-1');

interface ExamServicesOptions extends TestServicesOptions {
  attempts?: Attempt[];
  paperDocuments?: ReturnType<typeof buildPaper>;
}

/** Returns test services with one paper, and exam functions that run the domain's rules in memory. */
export function createExamServices({
  attempts = [],
  paperDocuments = buildPaper(),
  ...options
}: ExamServicesOptions = {}) {
  const services = createTestServices(options);
  const { paper, content } = paperDocuments;
  services.database.set(getPaperPath(paper.id), paper);
  services.database.set(getContentPath(paper.id, paper.version), content);

  function storeAttempt(attempt: Attempt): Attempt {
    services.database.set(getRecordPath(TEST_UID, 'testAttempts', attempt.id), attempt);
    return attempt;
  }
  attempts.forEach(storeAttempt);

  const startAttempt = services.handleCallable(startAttemptCallable, ({ sectionIndex }) =>
    storeAttempt(buildAttempt({ id: 'new-attempt', sectionIndex, startedAt: Date.now() }, paperDocuments)),
  );
  const submitAttempt = services.handleCallable(
    submitAttemptCallable,
    ({ attemptId, unsentAnswers, trigger }) => {
      const attempt = attemptSchema.parse(
        services.database.get(getRecordPath(TEST_UID, 'testAttempts', attemptId)),
      );
      const now = Date.now();
      if (attempt.status !== 'in_progress') return storeAttempt(recordLateAnswers(attempt, unsentAnswers));
      if (trigger === 'timer' && !isOverdue(attempt, now)) return attempt;
      return storeAttempt(finishAttempt(attempt, { ...paperDocuments, unsentAnswers, now }));
    },
  );
  return { ...services, startAttempt, submitAttempt };
}
