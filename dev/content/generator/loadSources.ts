import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { SOURCE_DIRECTORY } from './paths';
import {
  glossarySourceSchema,
  issueSourceSchema,
  lessonSourceSchema,
  themeVideoSourceSchema,
  type GlossarySource,
  type IssueSource,
  type ThemeVideoSource,
} from './sourceSchemas';

/** A lesson file is named by its number and id: "1-night-market.yaml". */
const LESSON_PREFIX_PATTERN = /^\d+-/;

function readSource<Source>(relativePath: string, schema: z.ZodType<Source>): Source {
  try {
    return schema.parse(parseYaml(readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8')));
  } catch (cause) {
    throw new Error(`Invalid source file ${relativePath}.`, { cause });
  }
}

function listFileNames(relativePath: string): string[] {
  return readdirSync(path.join(SOURCE_DIRECTORY, relativePath)).sort();
}

export function loadIssues(): IssueSource[] {
  return listFileNames('issues').map((id) => ({
    id,
    ...readSource(`issues/${id}/issue.yaml`, issueSourceSchema),
    lessons: listFileNames(`issues/${id}`)
      .filter((fileName) => LESSON_PREFIX_PATTERN.test(fileName))
      .map((fileName) => ({
        id: path.parse(fileName).name.replace(LESSON_PREFIX_PATTERN, ''),
        ...readSource(`issues/${id}/${fileName}`, lessonSourceSchema),
      })),
  }));
}

export function loadThemeVideos(): ThemeVideoSource[] {
  return listFileNames('themeVideos').map((fileName) => ({
    id: path.parse(fileName).name,
    ...readSource(`themeVideos/${fileName}`, themeVideoSourceSchema),
  }));
}

export function loadSharedGlossary(): GlossarySource {
  return listFileNames('glossary').flatMap((fileName) =>
    readSource(`glossary/${fileName}`, glossarySourceSchema),
  );
}

/** Returns the text that the synthesizer reads in place of each word that it mispronounces. */
export function loadRespellings(): Record<string, string> {
  return readSource('respellings.yaml', z.record(z.string(), z.string()));
}
