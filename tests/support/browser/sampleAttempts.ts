import type { Answers } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import { isChoiceType, isWritingType } from '@/domain/exams/exam';
import { listQuestions } from '@/domain/exams/question';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { readAnswerKey, readContent, readPublishedPaper } from '@/functions/src/exams/paperDocuments';

import { buildAttempt, buildFinishedAttempt } from '../examFixtures';
import type { Backend } from './fixtures';

interface SampleAttemptOptions extends Partial<Attempt> {
  paperId: string;
  isFinished?: boolean;
  /** How many objective items are answered, from the first. */
  answeredCount?: number;
  /** Every item whose number is a multiple of this is answered wrongly. */
  mistakeInterval?: number;
}

/** Stores an attempt at a published paper, and returns its id. */
export async function writeSampleAttempt(
  backend: Backend,
  userId: string,
  options: SampleAttemptOptions,
): Promise<string> {
  const { isFinished, answeredCount = 0, mistakeInterval = Infinity, ...overrides } = options;
  const paper = await readPublishedPaper(backend.firestore, options.paperId);
  const content = await readContent(backend.firestore, paper.id, paper.version);
  const answerKey = await readAnswerKey(backend.firestore, paper.id, paper.version);

  const answers: Answers = {};
  for (const { item } of listQuestions(content, options.sectionIndex ?? null).slice(0, answeredCount)) {
    if (isWritingType(item.type)) continue;
    const { answerIndexes, acceptedAnswers } = answerKey.items[item.id]!;
    const isMistake = item.number % mistakeInterval === 0;
    if (!isChoiceType(item.type)) answers[item.id] = isMistake ? 'rely' : acceptedAnswers[0]!;
    else if (item.type === 'multiple') answers[item.id] = answerIndexes.slice(isMistake ? 1 : 0);
    else answers[item.id] = isMistake ? (answerIndexes[0]! + 1) % 3 : answerIndexes[0]!;
  }

  const fields = {
    id: paper.id,
    userId,
    startedAt: Date.now(),
    ...overrides,
    answers: { ...answers, ...overrides.answers },
  };
  const attempt = (isFinished ? buildFinishedAttempt : buildAttempt)(fields, { paper, content, answerKey });
  await backend.writeDocument(getRecordPath(userId, 'testAttempts', attempt.id), attempt);
  return attempt.id;
}
