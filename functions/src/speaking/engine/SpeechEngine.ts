import type { Assessment, RejectionReason } from '@/domain/speaking/assessment';

import type { Recording } from './audio/Recording';

export interface Rejection {
  status: 'rejected';
  reason: RejectionReason;
}

export type AssessmentResult = { status: 'scored'; assessment: Assessment } | Rejection;

export type ReplyResult = { status: 'scored'; replyIndex: number; assessment: Assessment } | Rejection;

/** `text` is in lower case with no punctuation. `score` rates the pronunciation of `text`, 0–100. */
export type TranscriptionResult = { status: 'scored'; text: string; score: number } | Rejection;

export interface SpeechEngine {
  /** Scores one word or a short term. Its worst phone caps the score. */
  assessWord(recording: Recording, word: string): Promise<AssessmentResult>;
  /** Scores a reading of `text`, with one word assessment for each whitespace-separated token. */
  assessSentence(recording: Recording, text: string): Promise<AssessmentResult>;
  /** Identifies which of `replies` was spoken and scores it. */
  assessReply(recording: Recording, replies: readonly string[]): Promise<ReplyResult>;
  /** Recognizes free speech. A recognizer with no open vocabulary reports only `keywords`. */
  transcribe(recording: Recording, keywords: readonly string[]): Promise<TranscriptionResult>;
}
