import { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { timestampSchema } from '@/domain/time/timestampFields';
import { writingErrorSchema } from '@/domain/writing/writingError';

import { assessmentSchema, PASSING_SCORE } from './assessment';
import { speakingModeSchema } from './modes';

const tutorTurnSchema = z.object({ role: z.literal('ai'), text: z.string(), zh: z.string().nullable() });
export type TutorTurn = z.infer<typeof tutorTurnSchema>;

const learnerTurnSchema = z.object({
  role: z.literal('user'),
  /** The id of the request that recorded the turn. */
  id: identifierSchema,
  text: z.string(),
  zh: z.string().nullable(),
  audioKey: z.string(),
  score: z.int(),
  /** Null in free talk, which has no prompt to compare with. */
  assessment: assessmentSchema.nullable(),
  /** The grammar feedback on a confirmed free-talk transcript. */
  errors: z.array(writingErrorSchema),
});
export type LearnerTurn = z.infer<typeof learnerTurnSchema>;

export type Turn = TutorTurn | LearnerTurn;

/** `users/{uid}/speakingSessions/{id}`, which only the server writes. */
export const speakingSessionSchema = z.object({
  id: identifierSchema,
  userId: z.string(),
  mode: speakingModeSchema,
  /** The id of the issue, sentence set, video, scenario or topic. */
  sourceId: identifierSchema,
  title: z.string(),
  turns: z.array(z.discriminatedUnion('role', [tutorTurnSchema, learnerTurnSchema])),
  /** The role-play step that awaits a reply. Null in other modes and after the last reply. */
  stepName: z.string().nullable(),
  isFinished: z.boolean(),
  /** Null until a role-play is finished. */
  overallScore: z.int().nullable(),
  durationSec: z.int(),
  createdAt: timestampSchema,
});
export type SpeakingSession = z.infer<typeof speakingSessionSchema>;

/** The part of a session that its mode decides. */
export type SessionContent = Omit<SpeakingSession, 'id' | 'userId' | 'durationSec' | 'createdAt'>;

export function getSessionPath(uid: string, sessionId: string): string {
  return getRecordPath(uid, 'speakingSessions', sessionId);
}

export function createTutorTurn(text: string, zh: string | null = null): TutorTurn {
  return { role: 'ai', text, zh };
}

export function listLearnerTurns(turns: readonly Turn[]): LearnerTurn[] {
  return turns.filter((turn) => turn.role === 'user');
}

export function hasTurn(session: SpeakingSession, turnId: string): boolean {
  return listLearnerTurns(session.turns).some(({ id }) => id === turnId);
}

/** `turns` must include one of the learner's. */
export function getMeanScore(turns: readonly Turn[]): number {
  const scores = listLearnerTurns(turns).map(({ score }) => score);
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

export function isSessionPassed({ isFinished, overallScore }: SessionContent): boolean {
  return isFinished && overallScore !== null && overallScore >= PASSING_SCORE;
}
