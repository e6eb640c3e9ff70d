import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { readRecording } from '@/functions/src/speaking/engine/audio/readRecording';
import { createSpeechEngineLoader } from '@/functions/src/speaking/engine/createSpeechEngineLoader';
import { parsePrompt } from '@/functions/src/speaking/engine/lexicon/parsePrompt';

import { resolveSpeechModel } from '../speech/model/resolveSpeechModel';

const inputSchema = z.object({ text: z.string(), audioPath: z.string() });

/** A text of one word is scored in Word mode. A word with no pronunciation gets the accuracy of the rest. */
export async function createPronunciationPredictor() {
  const engine = await createSpeechEngineLoader(await resolveSpeechModel())();
  return async (record: unknown) => {
    const { text, audioPath } = inputSchema.parse(record);
    const recording = readRecording(await readFile(audioPath));
    const words = parsePrompt(text);
    const result = await (words.length === 1
      ? engine.assessWord(recording, text)
      : engine.assessSentence(recording, text));
    if (result.status === 'rejected') return { score: null, wordScores: words.map(() => 0) };

    const { assessment } = result;
    return {
      score: assessment.score,
      wordScores: assessment.words.map((word) => word.score ?? assessment.accuracy),
    };
  };
}
