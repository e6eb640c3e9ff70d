import { createRenderer } from './createRenderer';
import { loadIssues, loadThemeVideos } from './loadSources';
import { writeIssue } from './writeIssue';
import { writeThemeVideo } from './writeThemeVideo';

/** Generates the issues and theme videos whose ids are in `ids`, or all of them when it is empty. */
async function generateContent(ids: string[]): Promise<void> {
  const issues = loadIssues();
  const themeVideos = loadThemeVideos();
  const unknownId = ids.find((id) => ![...issues, ...themeVideos].some((source) => source.id === id));
  if (unknownId) throw new Error(`No issue or theme video has the id "${unknownId}".`);
  const isSelected = (source: { id: string }) => ids.length === 0 || ids.includes(source.id);

  const renderer = await createRenderer();
  try {
    for (const issue of issues.filter(isSelected)) await writeIssue(issue, renderer);
    for (const themeVideo of themeVideos.filter(isSelected)) await writeThemeVideo(themeVideo, renderer);
  } finally {
    await renderer.close();
  }
}

generateContent(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
