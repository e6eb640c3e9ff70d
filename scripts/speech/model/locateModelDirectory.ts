import { existsSync } from 'node:fs';
import path from 'node:path';

import { MODEL_DIGESTS, MODEL_NAME } from './modelManifest';

/** Returns the absolute path of the model, given that directory or its parent. */
export function locateModelDirectory(directory: string): string {
  const childDirectory = path.resolve(directory, MODEL_NAME);
  const modelDirectory = existsSync(childDirectory) ? childDirectory : path.resolve(directory);
  const missingFile = Object.keys(MODEL_DIGESTS).find((file) => !existsSync(path.join(modelDirectory, file)));
  if (missingFile !== undefined) {
    throw new Error(
      `${modelDirectory} does not hold the speech model ${MODEL_NAME}: ${missingFile} is missing.`,
    );
  }
  return modelDirectory;
}
