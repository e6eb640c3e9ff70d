import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { getRecordPath } from '@/domain/sync/recordPaths';
import {
  translationAttemptSchema,
  type gradeTranslationCallable,
  type TranslationAttempt,
} from '@/domain/writing/translationAttempt';
import { translationKeySchema, translationPromptSchema } from '@/domain/writing/writingPrompts';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import { reserveQuotaUnit, runQuotaTransaction } from '../quota/quota';
import { readErrorHistory } from './errorHistory';
import { getWritingEngine } from './getWritingEngine';

type Request = z.output<typeof gradeTranslationCallable.requestSchema>;

async function readPrompt({ firestore }: FunctionDependencies, promptId: string) {
  const [promptSnapshot, keySnapshot] = await Promise.all([
    firestore.doc(`tutorPrompts/${promptId}`).get(),
    firestore.doc(`answerKeys/${promptId}`).get(),
  ]);
  const isTranslation = promptSnapshot.get('kind') === 'translation';
  const prompt = isTranslation ? parseDocument(promptSnapshot, translationPromptSchema) : null;
  const key = prompt?.isPublished ? parseDocument(keySnapshot, translationKeySchema) : null;
  if (!prompt || !key)
    throw new AppError('notFound', `promptId "${promptId}" is not a published translation prompt.`);
  return { sourceZh: prompt.sourceZh, ...key };
}

/** Grading takes milliseconds, so it runs inside the transaction that takes the unit: a failure takes none. */
export async function gradeTranslation(
  dependencies: FunctionDependencies,
  uid: string,
  { attemptId, promptId, userEn }: Request,
): Promise<TranslationAttempt> {
  const { firestore, getNow } = dependencies;
  const subscription = await requireAccess(dependencies, uid);
  const [{ sourceZh, references, tips }, engine, recordErrors] = await Promise.all([
    readPrompt(dependencies, promptId),
    getWritingEngine(dependencies),
    readErrorHistory(firestore, uid),
  ]);
  const reference = firestore.doc(getRecordPath(uid, 'translationAttempts', attemptId));

  return runQuotaTransaction(firestore, async (transaction) => {
    const storedAttempt = parseDocument(await transaction.get(reference), translationAttemptSchema);
    if (storedAttempt) return storedAttempt;

    await reserveQuotaUnit(transaction, dependencies, subscription);
    const grade = engine.gradeTranslation({ sourceZh, references, userEn });
    const attempt = {
      ...grade,
      id: attemptId,
      userId: uid,
      promptId,
      sourceZh,
      userEn,
      tips,
      createdAt: getNow(),
    };
    transaction.create(reference, serializeDocument(attempt));
    recordErrors(transaction, grade.errors);
    return attempt;
  });
}
