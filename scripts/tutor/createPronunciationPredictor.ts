import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { readRecording } from '@/functions/src/speaking/engine/audio/readRecording';
import { createSpeechEngineLoader } from '@/functions/src/speaking/engine/createSpeechEngineLoader';
import { parsePrompt } from '@/functions/src/speaking/engine/lexicon/parsePrompt';

import { resolveSpeechModel } from '../speech/model/resolveSpeechModel';

const inputSchema = z.object({ text: z.string(), audioPath: z.string() });

function createRejection(text: string) {
  return { score: null, wordScores: parsePrompt(text).map(() => 0) };
}

/** A text of one word is scored in Word mode. A word with no pronunciation gets the accuracy of the rest. */
export async function createPronunciationPredictor() {
  const engine = await createSpeechEngineLoader(await resolveSpeechModel())();

  async function predictScores(text: string, audioPath: string) {
    const recording = readRecording(await readFile(audioPath));
    const result = await (parsePrompt(text).length === 1
      ? engine.assessWord(recording, text)
      : engine.assessSentence(recording, text));
    if (result.status === 'rejected') return createRejection(text);

    const { score, accuracy, words } = result.assessment;
    return { score, wordScores: words.map((word) => word.score ?? accuracy) };
  }

  return (record: unknown) => {
    const { text, audioPath } = inputSchema.parse(record);
    return predictScores(text, audioPath).catch((error: unknown) => {
      if (error instanceof AppError) return { ...createRejection(text), error: error.message };
      throw error;
    });
  };
}
