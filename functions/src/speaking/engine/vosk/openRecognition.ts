import path from 'node:path';
import { promisify } from 'node:util';

import koffi from 'koffi';
import { z } from 'zod';

import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';

const LIBRARY_PATHS: Record<string, string> = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
  'win32-x64': 'win-x86_64/libvosk.dll',
};
const WARNING_LOG_LEVEL = -1;

const resultSchema = z.object({ text: z.string() });

/** Binds Vosk's C API with koffi, because the package's own binding does not compile on Node 20. */
function bindLibrary() {
  const platform = `${process.platform}-${process.arch}`;
  const libraryPath = LIBRARY_PATHS[platform];
  if (libraryPath === undefined) throw new Error(`The vosk package has no library for ${platform}.`);

  const library = koffi.load(path.join(path.dirname(require.resolve('vosk')), 'lib', libraryPath));
  return {
    setLogLevel: library.func('void vosk_set_log_level(int level)'),
    createModel: promisify(library.func('void *vosk_model_new(const char *directory)').async),
    createRecognizer: library.func('void *vosk_recognizer_new(void *model, float sampleRate)'),
    acceptSamples: promisify(
      library.func(
        'int vosk_recognizer_accept_waveform_s(void *recognizer, const int16_t *samples, int count)',
      ).async,
    ),
    getFinalResult: promisify(
      library.func('const char *vosk_recognizer_final_result(void *recognizer)').async,
    ),
    freeRecognizer: library.func('void vosk_recognizer_free(void *recognizer)'),
  };
}

/** Loads the decoding graph and returns a function that transcribes samples on a worker thread. */
export async function loadOpenRecognition(
  modelDirectory: string,
): Promise<(samples: Int16Array) => Promise<string>> {
  const vosk = bindLibrary();
  vosk.setLogLevel(WARNING_LOG_LEVEL);
  const model: unknown = await vosk.createModel(modelDirectory);
  if (model === null) throw new Error(`Vosk could not load the model in ${modelDirectory}.`);

  return async (samples) => {
    const recognizer: unknown = vosk.createRecognizer(model, SAMPLE_RATE);
    if (recognizer === null) throw new Error('Vosk could not create a recognizer.');
    try {
      const status: number = await vosk.acceptSamples(recognizer, samples, samples.length);
      if (status < 0) throw new Error(`Vosk failed to decode ${samples.length} samples.`);
      return resultSchema.parse(JSON.parse(await vosk.getFinalResult(recognizer))).text;
    } finally {
      vosk.freeRecognizer(recognizer);
    }
  };
}
