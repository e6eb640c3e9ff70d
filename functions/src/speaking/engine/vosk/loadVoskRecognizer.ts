import { computePosteriorgram, loadAcousticModel } from '../acoustic/acousticModel';
import { memoizeLoader } from '../memoizeLoader';
import type { Recognizer } from '../Recognizer';
import { loadOpenRecognition } from './openRecognition';
import scoringModel from './scoringModel.json';

export async function loadVoskRecognizer(modelDirectory: string): Promise<Recognizer> {
  const acousticModel = await loadAcousticModel(modelDirectory);
  // Only free talk needs the native library and its decoding graph.
  const getOpenRecognition = memoizeLoader(() => loadOpenRecognition(modelDirectory));
  return {
    scoringModel,
    computePosteriorgram: ({ samples }) => computePosteriorgram(acousticModel, samples),
    async recognizeSpeech({ samples }) {
      const recognizeWords = await getOpenRecognition();
      // Vosk decodes on a worker thread while this thread evaluates the network.
      const pendingText = recognizeWords(samples);
      const posteriorgram = computePosteriorgram(acousticModel, samples);
      return { text: await pendingText, posteriorgram };
    },
  };
}
