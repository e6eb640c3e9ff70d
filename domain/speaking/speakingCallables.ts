import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { identifierSchema } from '@/domain/identifier';
import { SECOND_MS } from '@/domain/time/duration';

import { rejectionReasonSchema } from './assessment';
import { findTranscriptProblem, MAX_TRANSCRIPT_LENGTH } from './freeTalk';
import { phraseSourceTypeSchema } from './phrases';
import { MAX_RECORDING_BYTES } from './recordingLimits';
import { speakingSessionSchema } from './session';

const MAX_BASE64_LENGTH = (MAX_RECORDING_BYTES / 3) * 4;
/** Covers the upload of the longest recording on a slow connection. */
const RECORDING_TIMEOUT_MS = 90 * SECOND_MS;

/** The client chooses both ids. A repeated `turnId` returns the stored session at no cost. */
const recordingRequestSchema = z.object({
  sessionId: identifierSchema,
  turnId: identifierSchema,
  /** The id of the issue, sentence set, video, scenario or topic. */
  sourceId: identifierSchema,
  /** A 16-bit PCM WAV file. */
  audioBase64: z.string().max(MAX_BASE64_LENGTH),
});
export type RecordingRequest = z.infer<typeof recordingRequestSchema>;

/** A rejected recording is not stored, costs no quota and counts toward nothing. */
const recordingResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('scored'), session: speakingSessionSchema }),
  z.object({ status: z.literal('rejected'), reason: rejectionReasonSchema }),
]);
export type RecordingResult = z.infer<typeof recordingResultSchema>;

/** Scores a Word or Repeat recording, which is a session of its own. `text` must be in the source. */
export const scorePhraseCallable = defineCallable({
  name: 'scorePhrase',
  requestSchema: recordingRequestSchema.extend({
    sourceType: phraseSourceTypeSchema,
    text: z.string().max(MAX_TRANSCRIPT_LENGTH),
  }),
  responseSchema: recordingResultSchema,
  timeoutMs: RECORDING_TIMEOUT_MS,
});

/** Scores a role-play reply to the step `stepName`. The first scored reply starts the session. */
export const scoreReplyCallable = defineCallable({
  name: 'scoreReply',
  requestSchema: recordingRequestSchema.extend({ stepName: z.string().max(40) }),
  responseSchema: recordingResultSchema,
  timeoutMs: RECORDING_TIMEOUT_MS,
});

/** Adds an unconfirmed transcript to a free talk, in place of any earlier unconfirmed one. */
export const transcribeTalkCallable = defineCallable({
  name: 'transcribeTalk',
  requestSchema: recordingRequestSchema,
  responseSchema: recordingResultSchema,
  timeoutMs: RECORDING_TIMEOUT_MS,
});

/** Confirms a transcript as `text`, and adds its grammar feedback and the tutor's reply. Safe to retry. */
export const confirmTranscriptCallable = defineCallable({
  name: 'confirmTranscript',
  requestSchema: z.object({
    sessionId: identifierSchema,
    turnId: identifierSchema,
    text: z
      .string()
      .trim()
      .refine(
        (text) => findTranscriptProblem(text) === null,
        `text needs an English word and at most ${MAX_TRANSCRIPT_LENGTH} characters.`,
      ),
  }),
  responseSchema: speakingSessionSchema,
  timeoutMs: 30 * SECOND_MS,
});

/** Deletes a session and its recordings. It needs no subscription, and is safe to retry. */
export const deleteSpeakingSessionCallable = defineCallable({
  name: 'deleteSpeakingSession',
  requestSchema: z.object({ sessionId: identifierSchema }),
  responseSchema: z.object({}),
});
