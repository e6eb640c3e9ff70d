import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { chooseReply } from '@/domain/speaking/dialogue/chooseReply';
import { CLOSING_LINES } from '@/domain/speaking/dialogue/tutorLines';
import { findUnconfirmedTurn, hasReachedTalkLimit, listConfirmedTurns } from '@/domain/speaking/freeTalk';
import {
  createTutorTurn,
  getSessionPath,
  hasTurn,
  speakingSessionSchema,
  type SpeakingSession,
} from '@/domain/speaking/session';
import type { confirmTranscriptCallable } from '@/domain/speaking/speakingCallables';
import { topicSchema, type Topic } from '@/domain/speaking/speakingPrompts';
import type { ErrorCategory } from '@/domain/writing/writingError';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import { getWritingEngine } from '../writing/getWritingEngine';

type Request = z.output<typeof confirmTranscriptCallable.requestSchema>;

const MAX_TOPIC_COUNT = 60;
/** Errors that cannot be made in speech. */
const WRITTEN_CATEGORIES: ErrorCategory[] = ['spelling', 'punctuation'];

async function readTopics(firestore: Firestore): Promise<Topic[]> {
  const { docs } = await firestore
    .collection('tutorPrompts')
    .where('kind', '==', 'topic')
    .where('isPublished', '==', true)
    .limit(MAX_TOPIC_COUNT)
    .get();
  return docs.map((snapshot) => parseDocument(snapshot, topicSchema));
}

export async function confirmTranscript(
  dependencies: FunctionDependencies,
  uid: string,
  { sessionId, turnId, text }: Request,
): Promise<SpeakingSession> {
  const { firestore, getNow } = dependencies;
  await requireAccess(dependencies, uid);
  const [topics, engine] = await Promise.all([readTopics(firestore), getWritingEngine(dependencies)]);
  const reference = firestore.doc(getSessionPath(uid, sessionId));

  return firestore.runTransaction(async (transaction) => {
    const session = parseDocument(await transaction.get(reference), speakingSessionSchema);
    if (session?.mode !== 'free' || !hasTurn(session, turnId)) {
      throw new AppError('notFound', `Session "${sessionId}" has no free-talk turn "${turnId}".`);
    }
    const turn = findUnconfirmedTurn(session.turns);
    if (turn?.id !== turnId) return session;

    const errors = engine.checkGrammar(text).filter(({ category }) => !WRITTEN_CATEGORIES.includes(category));
    const tutorTexts = session.turns.filter(({ role }) => role === 'ai').map((tutorTurn) => tutorTurn.text);
    const reply = hasReachedTalkLimit(session, getNow())
      ? { text: CLOSING_LINES.limit, isClosing: true }
      : chooseReply(text, tutorTexts, topics);
    const changes = {
      turns: [...listConfirmedTurns(session.turns), { ...turn, text, errors }, createTutorTurn(reply.text)],
      isFinished: reply.isClosing,
    };
    transaction.update(reference, changes);
    return { ...session, ...changes };
  });
}
