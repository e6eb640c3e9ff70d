import path from 'node:path';

import type { Renderer } from './createRenderer';
import { createStoryboard } from './createStoryboard';
import { OUTPUT_DIRECTORY } from './paths';
import { listExplainedPhrases, selectGlossary } from './selectGlossary';
import type { ThemeVideoSource } from './sourceSchemas';
import { writeContentFile } from './writeContentFile';
import { writeVideoFiles } from './writeVideoFiles';

export async function writeThemeVideo(source: ThemeVideoSource, renderer: Renderer): Promise<void> {
  const { id, category, level, date, glossary } = source;
  const itemDirectory = path.join(OUTPUT_DIRECTORY, 'themeVideos', id);
  const shots = createStoryboard(source, []);

  await writeContentFile(itemDirectory, {
    category,
    level,
    year: Number(date.slice(0, 4)),
    publishAt: `${date}T00:00:00+08:00`,
    ...(await writeVideoFiles({ source, shots, level, itemDirectory, subdirectory: '.' }, renderer)),
    glossary: selectGlossary(shots, [...glossary, ...listExplainedPhrases(source)]),
  });
}
