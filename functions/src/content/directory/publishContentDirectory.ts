import { readFile } from 'node:fs/promises';

import pLimit from 'p-limit';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import type { ContentStatus } from '@/domain/publishing/contentItem';
import { findMediaField } from '@/domain/publishing/mediaField';

import type { FunctionDependencies } from '../../core/FunctionDependencies';
import type { SourceFiles } from '../checkMediaKeys';
import { writeContent, type PreparedContent } from '../contentStore';
import { MAX_CONCURRENT_ITEMS, prepareSubmissions } from '../prepareSubmissions';
import type { ContentDirectory, DirectoryProblem } from './readContentDirectory';

export type PublishingDependencies = Pick<FunctionDependencies, 'firestore' | 'objectStorage'> & {
  now: number;
};

export interface PublishedItem {
  kind: string;
  contentId: string;
  outcome: ContentStatus | 'unchanged';
  missingWords: string[];
}

/** Validates the whole directory, then uploads and writes what changed. Any problem rejects it all. */
export async function publishContentDirectory(
  directory: ContentDirectory,
  dependencies: PublishingDependencies,
): Promise<PublishedItem[]> {
  const { firestore, objectStorage, now } = dependencies;
  const contents = await validateContentDirectory(directory, dependencies);
  const limit = pLimit(MAX_CONCURRENT_ITEMS);

  // Files go first, so that no document refers to a missing file if the run is interrupted.
  await Promise.all(
    [...directory.localFiles].map(([key, { filePath, byteCount, contentType }]) =>
      limit(async () => {
        if ((await objectStorage.getObjectSize(key)) === byteCount) return;
        await objectStorage.putObject(key, await readFile(filePath), contentType);
      }),
    ),
  );

  return Promise.all(
    contents.map((content) =>
      limit(async (): Promise<PublishedItem> => {
        const { item, previousItem, missingWords } = content;
        const isUnchanged = previousItem?.revision === item.revision;
        const outcome = isUnchanged ? 'unchanged' : (await writeContent(firestore, content, now)).status;
        return { kind: item.kind, contentId: item.contentId, outcome, missingWords };
      }),
    ),
  );
}

/** Returns the built items, or rejects with `invalidInput` naming the file and field of each problem. */
export async function validateContentDirectory(
  { submissions, localFiles, problems: readProblems }: ContentDirectory,
  { firestore, objectStorage, now }: PublishingDependencies,
): Promise<PreparedContent[]> {
  const files: SourceFiles = {
    getObjectSize: async (key) => localFiles.get(key)?.byteCount ?? objectStorage.getObjectSize(key),
    getObject: (key) => {
      const localFile = localFiles.get(key);
      return localFile ? readFile(localFile.filePath) : objectStorage.getObject(key);
    },
  };
  const preparations = await prepareSubmissions(submissions, { firestore, files, now });
  const itemProblems = submissions.flatMap(({ location }, index) =>
    (preparations[index]?.problems ?? []).map(({ path, message }) => ({
      file: location.file,
      fieldPath: [...location.fieldPath, ...path],
      message: message.en,
    })),
  );

  // A file that could not be read fails again as a key, and the first message is the useful one.
  const unreadLocations = new Set(readProblems.map(formatLocation));
  const problems = [
    ...readProblems,
    ...itemProblems.filter((problem) => !unreadLocations.has(formatLocation(problem))),
  ];
  if (problems.length > 0) {
    const lines = problems.map((problem) => `${formatLocation(problem)}: ${problem.message}`);
    throw new AppError('invalidInput', ['Nothing was published.', ...lines].join('\n'));
  }
  return preparations.flatMap(({ content }) => (content ? [content] : []));
}

function formatLocation({ file, fieldPath }: DirectoryProblem): string {
  const dottedPath = z.core.toDotPath(fieldPath);
  const field = findMediaField(fieldPath) ? dottedPath.replace(/Key$/, 'File') : dottedPath;
  return field === '' ? file : `${file}: ${field}`;
}
