import path from 'node:path';

export const WRITING_MODEL_DIRECTORY = path.resolve(__dirname, '../../functions/models/writing');

/** Returns the script's first argument, or exits with a usage message. */
export function getDataDirectoryArgument(): string {
  const dataDirectory = process.argv[2];
  if (dataDirectory) return dataDirectory;
  console.error(
    'Missing argument DATA_DIRECTORY: the directory of the corpora listed in docs/writing-tutor.md.',
  );
  process.exit(2);
}
