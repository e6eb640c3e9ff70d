import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import type { Subscription } from '@/domain/subscription/subscription';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { countWords } from '@/domain/writing/countWords';
import {
  essaySchema,
  getEssayStatus,
  GRADING_TIMEOUT_MS,
  type Essay,
  type EssayDraft,
  type gradeEssayCallable,
} from '@/domain/writing/essay';
import type { EssayGrade } from '@/domain/writing/essayGrade';
import { essayPromptSchema } from '@/domain/writing/writingPrompts';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import { refundQuotaUnit, reserveQuotaUnit, runQuotaTransaction } from '../quota/quota';
import { readErrorHistory } from './errorHistory';
import { getWritingEngine } from './getWritingEngine';

interface Grading {
  dependencies: FunctionDependencies;
  subscription: Subscription;
  reference: DocumentReference;
}

/** Saves the draft as `grading` and takes a unit. `isStarted` is false if an earlier request already did. */
function startGrading({ dependencies, subscription, reference }: Grading, draft: EssayDraft) {
  return runQuotaTransaction(dependencies.firestore, async (transaction) => {
    const now = dependencies.getNow();
    const storedEssay = parseDocument(await transaction.get(reference), essaySchema);
    if (storedEssay && ['grading', 'graded'].includes(getEssayStatus(storedEssay, now))) {
      if (storedEssay.text === draft.text) return { essay: storedEssay, isStarted: false };
      throw new AppError('conflict', `essayId "${reference.id}" was already submitted with another text.`);
    }
    const essay: Essay = {
      ...draft,
      id: reference.id,
      wordCount: countWords(draft.text),
      status: 'grading',
      band: null,
      feedback: null,
      gradingDeadlineAt: now + GRADING_TIMEOUT_MS,
      // A grading that died still holds its unit.
      quotaDate: storedEssay?.quotaDate ?? (await reserveQuotaUnit(transaction, dependencies, subscription)),
      updatedAt: Math.max(now, storedEssay?.updatedAt ?? 0),
    };
    transaction.set(reference, serializeDocument(essay));
    return { essay, isStarted: true };
  });
}

/** The topic comes from the published prompt, not from the request. A free topic has no off-topic check. */
async function computeGrade(
  dependencies: FunctionDependencies,
  { promptId, text }: Essay,
): Promise<EssayGrade> {
  const [engine, snapshot] = await Promise.all([
    getWritingEngine(dependencies),
    promptId === null ? null : dependencies.firestore.doc(`tutorPrompts/${promptId}`).get(),
  ]);
  const topic = snapshot?.get('kind') === 'essay' ? parseDocument(snapshot, essayPromptSchema) : null;
  return engine.gradeEssay({ text, prompt: topic?.prompt ?? '', topicKeywords: topic?.topicKeywords });
}

/** Stores `grade`, or marks the essay as failed and refunds its unit if there is none or it came too late. */
function finishGrading(
  { dependencies, subscription, reference }: Grading,
  started: Essay,
  grade: EssayGrade | null,
) {
  const { firestore, getNow } = dependencies;
  return firestore.runTransaction(async (transaction): Promise<Essay> => {
    const [snapshot, recordErrors] = await Promise.all([
      transaction.get(reference),
      readErrorHistory(firestore, subscription.userId),
    ]);
    const essay = parseDocument(snapshot, essaySchema);
    if (!essay) throw new AppError('notFound', `essayId "${reference.id}" was deleted during grading.`);
    // A retry has taken over the essay and its unit.
    if (essay.gradingDeadlineAt !== started.gradingDeadlineAt) return essay;

    const isGraded = grade !== null && getEssayStatus(essay, getNow()) === 'grading';
    const result = isGraded
      ? { status: 'graded' as const, band: grade.band, feedback: grade.feedback, quotaDate: null }
      : { status: 'failed' as const, quotaDate: null };
    transaction.update(reference, result);
    if (isGraded) recordErrors(transaction, grade.feedback.errors);
    else if (essay.quotaDate) refundQuotaUnit(transaction, firestore, subscription.userId, essay.quotaDate);
    return { ...essay, ...result };
  });
}

export async function gradeEssay(
  dependencies: FunctionDependencies,
  uid: string,
  { essayId, draft }: z.output<typeof gradeEssayCallable.requestSchema>,
): Promise<Essay> {
  const subscription = await requireAccess(dependencies, uid);
  const reference = dependencies.firestore.doc(getRecordPath(uid, 'essays', essayId));
  const grading = { dependencies, subscription, reference };

  const { essay, isStarted } = await startGrading(grading, draft);
  if (!isStarted) return essay;
  const grade = await computeGrade(dependencies, essay).catch((error) => {
    logger.error(`Grading essayId "${essayId}" failed.`, error);
    return null;
  });
  return finishGrading(grading, essay, grade);
}
