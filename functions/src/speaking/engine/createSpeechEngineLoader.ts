import { memoizeLoader } from './memoizeLoader';
import type { SpeechEngine } from './SpeechEngine';

/** Returns a function that loads the production engine on its first call, so other functions start fast. */
export function createSpeechEngineLoader(modelDirectory: string): () => Promise<SpeechEngine> {
  return memoizeLoader(async () => {
    const { createSpeechEngine } = await import('./createSpeechEngine');
    const { loadVoskRecognizer } = await import('./vosk/loadVoskRecognizer');
    return createSpeechEngine(await loadVoskRecognizer(modelDirectory));
  });
}
