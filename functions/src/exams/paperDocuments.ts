import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import {
  answerKeySchema,
  examContentSchema,
  examPaperSchema,
  getAnswerKeyPath,
  getContentPath,
  getPaperPath,
} from '@/domain/exams/paper';

import { parseDocument } from '../core/documents';

async function readRequiredDocument<Value>(firestore: Firestore, path: string, schema: z.ZodType<Value>) {
  const value = parseDocument(await firestore.doc(path).get(), schema);
  if (value === null) throw new AppError('notFound', `Document "${path}" does not exist.`);
  return value;
}

export async function readPublishedPaper(firestore: Firestore, paperId: string) {
  const path = getPaperPath(paperId);
  const paper = await readRequiredDocument(firestore, path, examPaperSchema);
  if (!paper.isPublished) throw new AppError('notFound', `Document "${path}" does not exist.`);
  return paper;
}

export function readContent(firestore: Firestore, paperId: string, version: string) {
  return readRequiredDocument(firestore, getContentPath(paperId, version), examContentSchema);
}

export function readAnswerKey(firestore: Firestore, paperId: string, version: string) {
  return readRequiredDocument(firestore, getAnswerKeyPath(paperId, version), answerKeySchema);
}
