import {
  confirmTranscriptCallable,
  deleteSpeakingSessionCallable,
  scorePhraseCallable,
  scoreReplyCallable,
  transcribeTalkCallable,
} from '@/domain/speaking/speakingCallables';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { confirmTranscript } from './confirmTranscript';
import { scorePhrase } from './scorePhrase';
import { scoreReply } from './scoreReply';
import { deleteSession } from './sessionStore';
import { transcribeTalk } from './transcribeTalk';

/** Scoring occupies the instance's one CPU, so more concurrent requests would only wait and hold memory. */
const SPEECH_OPTIONS = { memory: '1GiB', concurrency: 2 } as const;
/** Transcription and scoring run on two threads at once. */
const TRANSCRIPTION_OPTIONS = { ...SPEECH_OPTIONS, cpu: 2 } as const;

export function createSpeakingFunctions(dependencies: FunctionDependencies) {
  return {
    scorePhrase: createCallable(
      scorePhraseCallable,
      (request, { uid }) => scorePhrase(dependencies, uid, request),
      SPEECH_OPTIONS,
    ),
    scoreReply: createCallable(
      scoreReplyCallable,
      (request, { uid }) => scoreReply(dependencies, uid, request),
      SPEECH_OPTIONS,
    ),
    transcribeTalk: createCallable(
      transcribeTalkCallable,
      (request, { uid }) => transcribeTalk(dependencies, uid, request),
      TRANSCRIPTION_OPTIONS,
    ),
    confirmTranscript: createCallable(
      confirmTranscriptCallable,
      (request, { uid }) => confirmTranscript(dependencies, uid, request),
      { memory: '1GiB' },
    ),
    deleteSpeakingSession: createCallable(deleteSpeakingSessionCallable, async ({ sessionId }, { uid }) => {
      await deleteSession(dependencies, uid, sessionId);
      return {};
    }),
  };
}
