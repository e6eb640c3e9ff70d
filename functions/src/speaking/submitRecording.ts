import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/AppError';
import { isModeUnlocked, type SpeakingMode } from '@/domain/speaking/modes';
import {
  getSessionPath,
  hasTurn,
  listLearnerTurns,
  speakingSessionSchema,
  type LearnerTurn,
  type SessionContent,
  type SpeakingSession,
} from '@/domain/speaking/session';
import type { RecordingRequest, RecordingResult } from '@/domain/speaking/speakingCallables';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { SECOND_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { aiUsageSchema, getAiUsagePath, getRemainingRequestCount } from '@/domain/tutor/aiUsage';
import { userProfileSchema } from '@/domain/user/userProfile';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireAccess } from '../core/guards';
import type { Recording } from './engine/audio/Recording';
import type { Rejection, SpeechEngine } from './engine/SpeechEngine';
import { commitTurn, getSessionAudioPrefix } from './sessionStore';

interface GradingInput {
  engine: SpeechEngine;
  recording: Recording;
  /** Null for the first recording of a session. */
  previousSession: SpeakingSession | null;
  /** The new turn, without the fields that grading decides. */
  turnFields: Omit<LearnerTurn, 'text' | 'score'>;
}

/** The part of a submission that differs by mode. */
type Grader = (input: GradingInput) => Promise<Rejection | { status: 'scored'; content: SessionContent }>;

async function readLearnerState(dependencies: FunctionDependencies, uid: string, sessionId: string) {
  const { firestore, getNow } = dependencies;
  const [subscription, profile, session, usage] = await Promise.all([
    requireAccess(dependencies, uid),
    firestore.doc(getProfilePath(uid)).get(),
    firestore.doc(getSessionPath(uid, sessionId)).get(),
    firestore.doc(getAiUsagePath(uid, getTaipeiDate(getNow()))).get(),
  ]);
  return {
    subscription,
    passCounts: parseDocument(profile, userProfileSchema)?.speakingPassCounts ?? {},
    previousSession: parseDocument(session, speakingSessionSchema),
    hasQuota: getRemainingRequestCount(subscription.plan, parseDocument(usage, aiUsageSchema)) > 0,
  };
}

function listAudioKeys(session: SpeakingSession | null): string[] {
  return listLearnerTurns(session?.turns ?? []).map(({ audioKey }) => audioKey);
}

/** Checks a recording, has `grade` score it, and stores the audio and the session if it is not rejected. */
export async function submitRecording(
  dependencies: FunctionDependencies,
  uid: string,
  { mode, sessionId, turnId, sourceId, audioBase64 }: RecordingRequest & { mode: SpeakingMode },
  grade: Grader,
): Promise<RecordingResult> {
  const { objectStorage, getNow, loadSpeechEngine } = dependencies;
  const receivedAt = getNow();
  const { subscription, passCounts, previousSession, hasQuota } = await readLearnerState(
    dependencies,
    uid,
    sessionId,
  );
  if (previousSession && hasTurn(previousSession, turnId))
    return { status: 'scored', session: previousSession };
  if (!isModeUnlocked(mode, passCounts)) {
    throw new AppError('accessDenied', `User ${uid} has not unlocked mode "${mode}".`);
  }
  if (!previousSession && !hasQuota)
    throw new AppError('quotaExceeded', `User ${uid} has no unit left today.`);
  const isContinuable = (session: SpeakingSession) =>
    !session.isFinished && session.mode === mode && session.sourceId === sourceId;
  if (previousSession && !isContinuable(previousSession)) {
    throw new AppError(
      'conflict',
      `Session "${sessionId}" is finished, or is not "${mode}" of "${sourceId}".`,
    );
  }

  const audioBytes = Buffer.from(audioBase64, 'base64');
  const { readRecording } = await import('./engine/audio/readRecording');
  const recording = readRecording(audioBytes);
  // The name is random, so that cleaning up after a duplicate request cannot delete the original's audio.
  const audioKey = `${getSessionAudioPrefix(uid, sessionId)}${randomUUID()}.wav`;
  const turnFields = { role: 'user' as const, id: turnId, audioKey, zh: null, assessment: null, errors: [] };
  const result = await grade({ engine: await loadSpeechEngine(), recording, previousSession, turnFields });
  if (result.status === 'rejected') return result;

  const createdAt = previousSession?.createdAt ?? receivedAt - Math.round(recording.durationSec * SECOND_MS);
  const durationSec = Math.round((receivedAt - createdAt) / SECOND_MS);
  const session = { ...result.content, id: sessionId, userId: uid, durationSec, createdAt };

  await objectStorage.putObject(audioKey, audioBytes, 'audio/wav');
  const storedSession = await commitTurn(dependencies, subscription, {
    previousSession,
    session,
    turnId,
  }).catch(async (error: unknown) => {
    await objectStorage.deleteObject(audioKey);
    throw error;
  });
  const storedKeys = listAudioKeys(storedSession);
  const unusedKeys = [...listAudioKeys(previousSession), audioKey].filter((key) => !storedKeys.includes(key));
  await Promise.all(unusedKeys.map((key) => objectStorage.deleteObject(key)));
  return { status: 'scored', session: storedSession };
}
