import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { parseSource, type FieldPath } from '@/domain/publishing/contentProblem';

import type { ContentKind } from '../ContentKind';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentSubmission } from '../prepareContent';
import { readJsonFile } from './readJsonFile';
import { resolveFileFields, type LocalFile } from './resolveFileFields';

/** Takes a space in place of the "T" and an offset without its colon, as databases export them. */
const publishAtSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Write a time with its offset, such as "2027-03-01T00:00:00+08:00".',
    }),
  );
const itemSchema = z.looseObject({ publishAt: publishAtSchema.optional() });
const itemListSchema = z.array(itemSchema.extend({ id: z.string() }));

/** Where an item is written: a JSON file, and the item's index if the file is a list. */
export interface ItemLocation {
  file: string;
  fieldPath: FieldPath;
}

export interface DirectoryProblem extends ItemLocation {
  message: string;
}

export interface ContentDirectory {
  submissions: (ContentSubmission & { location: ItemLocation })[];
  localFiles: Map<string, LocalFile>;
  problems: DirectoryProblem[];
}

/** Reads every item of a content directory, as docs/content.md describes it. */
export async function readContentDirectory(rootDirectory: string): Promise<ContentDirectory> {
  if (!existsSync(rootDirectory))
    throw new AppError('notFound', `Directory "${rootDirectory}" does not exist.`);
  const directory: ContentDirectory = { submissions: [], localFiles: new Map(), problems: [] };
  const reportFileProblem = (file: string, message: string) =>
    directory.problems.push({ file, fieldPath: [], message });

  async function readJson<Data>(file: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const result = await readJsonFile(path.join(rootDirectory, file));
    if ('problem' in result) {
      reportFileProblem(file, result.problem);
      return null;
    }
    const { source, problems } = parseSource(schema, result.value);
    problems?.forEach((problem) =>
      directory.problems.push({ file, fieldPath: problem.path, message: problem.message.en }),
    );
    return source;
  }

  async function addItem(
    kind: ContentKind,
    contentId: string,
    item: z.infer<typeof itemSchema>,
    location: ItemLocation,
  ) {
    const { publishAt, ...fields } = item;
    const source = await resolveFileFields(fields, [], {
      baseDirectory: path.dirname(path.join(rootDirectory, location.file)),
      collection: kind.ownerCollection,
      documentId: contentId,
      localFiles: directory.localFiles,
      reportProblem: (fieldPath, message) =>
        directory.problems.push({
          file: location.file,
          fieldPath: [...location.fieldPath, ...fieldPath],
          message,
        }),
    });
    directory.submissions.push({
      kind,
      contentId,
      publishAt: publishAt ? Date.parse(publishAt) : null,
      source,
      location,
    });
  }

  async function readKindDirectory(kind: ContentKind) {
    for (const entry of await listVisibleEntries(path.join(rootDirectory, kind.name))) {
      if (entry.isDirectory()) {
        const file = `${kind.name}/${entry.name}/content.json`;
        const item = await readJson(file, itemSchema);
        if (item) await addItem(kind, entry.name, item, { file, fieldPath: [] });
      } else if (entry.name.toLowerCase().endsWith('.json')) {
        const file = `${kind.name}/${entry.name}`;
        for (const [index, { id, ...item }] of ((await readJson(file, itemListSchema)) ?? []).entries()) {
          await addItem(kind, id, item, { file, fieldPath: [index] });
        }
      }
    }
  }

  const kindNames = CONTENT_KINDS.map((kind) => kind.name).join(', ');
  for (const entry of await listVisibleEntries(rootDirectory)) {
    const kind = CONTENT_KINDS.find(({ name }) => name === entry.name);
    if (kind) await readKindDirectory(kind);
    else if (entry.isDirectory())
      reportFileProblem(entry.name, `Expected one of these directories: ${kindNames}.`);
  }
  if (directory.submissions.length === 0 && directory.problems.length === 0) {
    reportFileProblem('.', `No item was found in any of these directories: ${kindNames}.`);
  }
  return directory;
}

async function listVisibleEntries(directoryPath: string) {
  const entries = await readdir(directoryPath, { withFileTypes: true });
  return entries.filter((entry) => !entry.name.startsWith('.'));
}
