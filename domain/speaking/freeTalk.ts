import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { countWords } from '@/domain/writing/countWords';

import { listLearnerTurns, type LearnerTurn, type SpeakingSession, type Turn } from './session';

export const MAX_TALK_MS = 10 * MINUTE_MS;
/** Time for a recording that ends at the deadline to reach the server. */
const UPLOAD_GRACE_MS = 30 * SECOND_MS;
/** More turns than fit in MAX_TALK_MS. It bounds the size of the document. */
const MAX_LEARNER_TURN_COUNT = 60;
/** More than anyone says in the longest recording. */
export const MAX_TRANSCRIPT_LENGTH = 1500;

/** A talk's clock starts with its first recording. */
export function getTalkDeadline({ createdAt }: Pick<SpeakingSession, 'createdAt'>): number {
  return createdAt + MAX_TALK_MS;
}

export function canAcceptRecording(session: SpeakingSession, now: number): boolean {
  return !session.isFinished && now <= getTalkDeadline(session) + UPLOAD_GRACE_MS;
}

export function hasReachedTalkLimit(session: SpeakingSession, now: number): boolean {
  return now >= getTalkDeadline(session) || listLearnerTurns(session.turns).length >= MAX_LEARNER_TURN_COUNT;
}

/** The tutor replies to each transcript once it is confirmed, so only the last turn can be unconfirmed. */
export function findUnconfirmedTurn(turns: readonly Turn[]): LearnerTurn | undefined {
  const lastTurn = turns.at(-1);
  return lastTurn?.role === 'user' ? lastTurn : undefined;
}

export function listConfirmedTurns(turns: readonly Turn[]): readonly Turn[] {
  return findUnconfirmedTurn(turns) ? turns.slice(0, -1) : turns;
}

/** Turns the recognizer's lower-case words into a sentence. */
export function formatTranscript(words: string): string {
  return `${words.replace(/^\w|\bi\b/g, (letter) => letter.toUpperCase())}.`;
}

/** Returns why `text` cannot be confirmed, or null if it can. */
export function findTranscriptProblem(text: string): 'tooLong' | 'noEnglish' | null {
  if (text.length > MAX_TRANSCRIPT_LENGTH) return 'tooLong';
  return countWords(text) === 0 ? 'noEnglish' : null;
}
