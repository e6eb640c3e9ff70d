import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { advanceRolePlay, createStepTurn, findStep } from '@/domain/speaking/rolePlay';
import type { RecordingResult, scoreReplyCallable } from '@/domain/speaking/speakingCallables';
import { scenarioSchema } from '@/domain/speaking/speakingPrompts';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPublished } from './readPublished';
import { submitRecording } from './submitRecording';

type Request = z.output<typeof scoreReplyCallable.requestSchema>;

export function scoreReply(
  dependencies: FunctionDependencies,
  uid: string,
  request: Request,
): Promise<RecordingResult> {
  return submitRecording(dependencies, uid, { ...request, mode: 'roleplay' }, async (input) => {
    const { engine, recording, previousSession, turnFields } = input;
    const scenario = await readPublished(
      dependencies.firestore,
      `tutorPrompts/${request.sourceId}`,
      scenarioSchema,
    );
    const step = findStep(scenario.steps, previousSession?.stepName ?? null);
    if (step?.name !== request.stepName) {
      throw new AppError('conflict', `stepName "${request.stepName}" is not the step that awaits a reply.`);
    }

    const replyTexts = step.replies.map(({ text }) => text);
    const result = await engine.assessReply(recording, replyTexts);
    if (result.status === 'rejected') return result;

    const { replyIndex, assessment } = result;
    const turn = { ...turnFields, text: replyTexts[replyIndex] ?? '', score: assessment.score, assessment };
    const earlierTurns = previousSession?.turns ?? [createStepTurn(step)];
    return { status: 'scored', content: advanceRolePlay(scenario, step, earlierTurns, { replyIndex, turn }) };
  });
}
