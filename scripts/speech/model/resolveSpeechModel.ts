import { existsSync } from 'node:fs';
import path from 'node:path';

import { downloadModel } from './downloadModel';
import { locateModelDirectory } from './locateModelDirectory';
import { DEFAULT_MODEL_URL, MODEL_DIGESTS, MODEL_NAME } from './modelManifest';

const DEFAULT_CACHE_DIRECTORY = path.resolve(__dirname, '../../../.cache/speech-model');

/** Returns the model directory: SPEECH_MODEL_DIRECTORY if set, or else a copy that is downloaded once. */
export async function resolveSpeechModel(
  environment: Record<string, string | undefined> = process.env,
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
): Promise<string> {
  if (environment.SPEECH_MODEL_DIRECTORY) return locateModelDirectory(environment.SPEECH_MODEL_DIRECTORY);

  const outputDirectory = path.join(cacheDirectory, MODEL_NAME);
  if (existsSync(outputDirectory)) return locateModelDirectory(outputDirectory);

  const baseUrl = environment.SPEECH_MODEL_URL || DEFAULT_MODEL_URL;
  console.error(`Downloading the speech model (71 MB) to ${outputDirectory}`);
  try {
    await downloadModel({ baseUrl, digests: MODEL_DIGESTS, outputDirectory });
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new Error(
      `The speech model could not be downloaded from ${baseUrl} (${cause}). Set SPEECH_MODEL_DIRECTORY to a copy of ${MODEL_NAME}.`,
      { cause: error },
    );
  }
  return outputDirectory;
}
