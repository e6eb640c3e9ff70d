import { createSpeechEngineLoader } from '@/functions/src/speaking/engine/createSpeechEngineLoader';
import { memoizeLoader } from '@/functions/src/speaking/engine/memoizeLoader';
import type { SpeechEngine } from '@/functions/src/speaking/engine/SpeechEngine';
import { locateModelDirectory } from '@/scripts/speech/model/locateModelDirectory';

/** Uses the production engine when `modelDirectory` is given, and the stand-in recognizer otherwise. */
export function createDevSpeechEngineLoader(modelDirectory: string | undefined): () => Promise<SpeechEngine> {
  if (modelDirectory) return createSpeechEngineLoader(locateModelDirectory(modelDirectory));

  return memoizeLoader(async () => {
    console.info(
      'No speech model is available, so speaking is scored by the less accurate stand-in recognizer.',
    );
    const { createSpeechEngine } = await import('@/functions/src/speaking/engine/createSpeechEngine');
    const { loadStandInRecognizer } = await import('./loadStandInRecognizer');
    return createSpeechEngine(await loadStandInRecognizer());
  });
}
