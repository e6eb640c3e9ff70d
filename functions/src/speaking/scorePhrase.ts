import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { getPhraseMode, PHRASE_SOURCES } from '@/domain/speaking/phrases';
import type { RecordingResult, scorePhraseCallable } from '@/domain/speaking/speakingCallables';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPublished } from './readPublished';
import { submitRecording } from './submitRecording';

type Request = z.output<typeof scorePhraseCallable.requestSchema>;

export function scorePhrase(
  dependencies: FunctionDependencies,
  uid: string,
  request: Request,
): Promise<RecordingResult> {
  const { sourceType, sourceId, text } = request;
  const mode = getPhraseMode(sourceType);

  return submitRecording(
    dependencies,
    uid,
    { ...request, mode },
    async ({ engine, recording, turnFields }) => {
      const { collection, schema } = PHRASE_SOURCES[sourceType];
      const phrases = await readPublished(dependencies.firestore, `${collection}/${sourceId}`, schema);
      const phrase = phrases.find((candidate) => candidate.text === text);
      if (!phrase) throw new AppError('notFound', `text "${text}" is not in ${collection}/${sourceId}.`);

      const result = await (mode === 'word'
        ? engine.assessWord(recording, text)
        : engine.assessSentence(recording, text));
      if (result.status === 'rejected') return result;

      const { assessment } = result;
      const turns = [{ ...turnFields, text, zh: phrase.zh, score: assessment.score, assessment }];
      return {
        status: 'scored',
        content: {
          mode,
          sourceId,
          title: text,
          turns,
          stepName: null,
          isFinished: true,
          overallScore: assessment.score,
        },
      };
    },
  );
}
