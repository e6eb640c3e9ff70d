import { AppError } from '@/domain/AppError';
import { canAcceptRecording, formatTranscript, listConfirmedTurns } from '@/domain/speaking/freeTalk';
import { createTutorTurn, getMeanScore } from '@/domain/speaking/session';
import type { RecordingRequest, RecordingResult } from '@/domain/speaking/speakingCallables';
import { topicSchema } from '@/domain/speaking/speakingPrompts';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPublished } from './readPublished';
import { submitRecording } from './submitRecording';

export function transcribeTalk(
  dependencies: FunctionDependencies,
  uid: string,
  request: RecordingRequest,
): Promise<RecordingResult> {
  const { sessionId, sourceId } = request;
  const receivedAt = dependencies.getNow();

  return submitRecording(dependencies, uid, { ...request, mode: 'free' }, async (input) => {
    const { engine, recording, previousSession, turnFields } = input;
    if (previousSession && !canAcceptRecording(previousSession, receivedAt)) {
      throw new AppError('conflict', `Session "${sessionId}" is past its time limit.`);
    }
    const { title, opening, reactions } = await readPublished(
      dependencies.firestore,
      `tutorPrompts/${sourceId}`,
      topicSchema,
    );
    const result = await engine.transcribe(
      recording,
      reactions.flatMap(({ keywords }) => keywords),
    );
    if (result.status === 'rejected') return result;

    const turns = [
      ...listConfirmedTurns(previousSession?.turns ?? [createTutorTurn(opening)]),
      { ...turnFields, text: formatTranscript(result.text), score: result.score },
    ];
    const overallScore = getMeanScore(turns);
    return {
      status: 'scored',
      content: { mode: 'free', sourceId, title, turns, stepName: null, isFinished: false, overallScore },
    };
  });
}
