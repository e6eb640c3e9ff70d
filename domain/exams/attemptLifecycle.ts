import { AppError } from '@/domain/AppError';
import { MINUTE_MS } from '@/domain/time/duration';

import { type Answers, areAnswersEqual } from './answer';
import { ANSWER_GRACE_MS, type Attempt, isOverdue } from './attempt';
import type { AnswerKey, ExamContent, ExamPaper } from './paper';
import { listQuestions } from './question';
import { scoreItems, totalScore } from './scoreAttempt';

interface AttemptStart {
  id: string;
  userId: string;
  paper: ExamPaper;
  content: ExamContent;
  sectionIndex: number | null;
  now: number;
}

export function createAttempt({ id, userId, paper, content, sectionIndex, now }: AttemptStart): Attempt {
  const section = sectionIndex === null ? null : content.sections[sectionIndex];
  if (section === undefined) {
    throw new AppError('invalidInput', `Paper "${paper.id}" has no section at sectionIndex ${sectionIndex}.`);
  }
  return {
    id,
    userId,
    paperId: paper.id,
    paperVersion: paper.version,
    paperTitle: paper.title,
    exam: paper.exam,
    sectionIndex,
    sectionName: section?.name ?? null,
    itemIds: listQuestions(content, sectionIndex).map((question) => question.item.id),
    answers: {},
    flags: [],
    status: 'in_progress',
    startedAt: now,
    deadlineAt: section === null ? now + paper.timeLimitMin * MINUTE_MS : null,
    submittedAt: null,
    scoreBySection: {},
    points: 0,
    maxPoints: 0,
    scaleScore: null,
    itemPoints: {},
    answerKey: null,
    lateAnswers: {},
    writingGrades: {},
  };
}

function pickEntries<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/** Returns the entries of `unsentAnswers` that change one of the attempt's items. */
export function getChangedAnswers(attempt: Attempt, unsentAnswers: Answers): Answers {
  return pickEntries(
    unsentAnswers,
    attempt.itemIds.filter((itemId) => !areAnswersEqual(unsentAnswers[itemId], attempt.answers[itemId])),
  );
}

interface Submission {
  content: ExamContent;
  answerKey: AnswerKey;
  /** Answers that the device has not been able to write to the attempt. */
  unsentAnswers: Answers;
  now: number;
}

export function finishAttempt(attempt: Attempt, submission: Submission): Attempt {
  const { content, answerKey, unsentAnswers, now } = submission;
  const changedAnswers = getChangedAnswers(attempt, unsentAnswers);
  const isLate = attempt.deadlineAt !== null && now > attempt.deadlineAt + ANSWER_GRACE_MS;
  const answers = isLate ? attempt.answers : { ...attempt.answers, ...changedAnswers };
  const questions = listQuestions(content, attempt.sectionIndex);
  const groupIds = questions.map((question) => question.group.id);
  const scale = attempt.sectionIndex === null ? content.scale : null;

  return {
    ...attempt,
    ...totalScore(questions, scoreItems(questions, answerKey, answers), scale),
    answers,
    lateAnswers: isLate ? changedAnswers : {},
    status: isOverdue(attempt, now) ? 'expired' : 'submitted',
    submittedAt: Math.min(now, attempt.deadlineAt ?? now),
    // Practice reveals the keys of its own section only.
    answerKey: {
      items: pickEntries(answerKey.items, attempt.itemIds),
      transcripts: pickEntries(answerKey.transcripts, groupIds),
    },
  };
}

/** Keeps answers that arrive after scoring, such as from a second device, for the review to show. */
export function recordLateAnswers(attempt: Attempt, unsentAnswers: Answers): Attempt {
  const changedAnswers = getChangedAnswers(attempt, unsentAnswers);
  if (Object.keys(changedAnswers).length === 0) return attempt;
  return { ...attempt, lateAnswers: { ...attempt.lateAnswers, ...changedAnswers } };
}
