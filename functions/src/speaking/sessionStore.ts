import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { getRecordingsPrefix } from '@/domain/media/storageKey';
import {
  getSessionPath,
  hasTurn,
  isSessionPassed,
  speakingSessionSchema,
  type SpeakingSession,
} from '@/domain/speaking/session';
import type { Subscription } from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { reserveQuotaUnit, runQuotaTransaction } from '../quota/quota';
import { deleteFeedbackReports } from '../reports/deleteFeedbackReports';

export function getSessionAudioPrefix(uid: string, sessionId: string): string {
  return `${getRecordingsPrefix(uid)}${sessionId}/`;
}

function hasSameTurns(left: SpeakingSession | null, right: SpeakingSession | null): boolean {
  return JSON.stringify(left?.turns) === JSON.stringify(right?.turns);
}

/**
 * Replaces `previousSession` with `session`, which adds the turn `turnId`, and returns the stored session.
 * The quota unit of a new session and the unlock count change in the same transaction, so a request that is
 * rejected, fails or times out has nothing to refund.
 */
export function commitTurn(
  dependencies: FunctionDependencies,
  subscription: Subscription,
  change: { previousSession: SpeakingSession | null; session: SpeakingSession; turnId: string },
): Promise<SpeakingSession> {
  const { firestore } = dependencies;
  const { previousSession, session, turnId } = change;
  const sessionReference = firestore.doc(getSessionPath(session.userId, session.id));
  const profileReference = firestore.doc(getProfilePath(session.userId));

  return runQuotaTransaction(firestore, async (transaction) => {
    const [sessionSnapshot, profileSnapshot] = await Promise.all([
      transaction.get(sessionReference),
      transaction.get(profileReference),
    ]);
    if (!profileSnapshot.exists) throw new AppError('notFound', `User ${session.userId} has no profile.`);
    const storedSession = parseDocument(sessionSnapshot, speakingSessionSchema);
    if (storedSession && hasTurn(storedSession, turnId)) return storedSession;
    if (!hasSameTurns(storedSession, previousSession)) {
      throw new AppError('conflict', `Session "${session.id}" changed while turn "${turnId}" was scored.`);
    }

    if (!storedSession) await reserveQuotaUnit(transaction, dependencies, subscription);
    transaction.set(sessionReference, serializeDocument(session));
    if (isSessionPassed(session)) {
      transaction.update(profileReference, {
        [`speakingPassCounts.${session.mode}`]: FieldValue.increment(1),
      });
    }
    return session;
  });
}

/** The audio and the reports that quote the session go first, so that a failure leaves the user a session to delete again. */
export async function deleteSession(
  { firestore, objectStorage }: FunctionDependencies,
  uid: string,
  sessionId: string,
): Promise<void> {
  await objectStorage.deletePrefix(getSessionAudioPrefix(uid, sessionId));
  await deleteFeedbackReports(firestore, uid, 'speakingSessions', sessionId);
  await firestore.doc(getSessionPath(uid, sessionId)).delete();
}
