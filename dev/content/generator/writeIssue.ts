import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeNarration } from '@/dev/media/writeNarration';
import { MAX_PREVIEW_SEC } from '@/domain/content/lesson';

import { respellText } from './createNarrationLines';
import type { Renderer } from './createRenderer';
import { createStoryboard } from './createStoryboard';
import { trimVideo } from './encodeVideo';
import { generateIfChanged } from './generateIfChanged';
import { createArticle, listWordsWithExamples, type WordWithExample } from './lessonText';
import { OUTPUT_DIRECTORY } from './paths';
import { listExplainedPhrases, selectGlossary } from './selectGlossary';
import type { IssueSource, LessonSource } from './sourceSchemas';
import { writeContentFile } from './writeContentFile';
import { writePrintFiles } from './writePrintFiles';
import { writeVideoFiles } from './writeVideoFiles';

/** A stream copy ends on a packet boundary, which can be past the requested time. */
const PREVIEW_SEC = MAX_PREVIEW_SEC - 0.5;

function getIssueDirectory(issue: IssueSource): string {
  return path.join(OUTPUT_DIRECTORY, 'issues', issue.id);
}

async function writeLesson(issue: IssueSource, source: LessonSource, renderer: Renderer) {
  const shots = createStoryboard(source, source.words);
  const location = { itemDirectory: getIssueDirectory(issue), subdirectory: source.id };
  return {
    id: source.id,
    ...(await writeVideoFiles({ source, shots, level: issue.level, ...location }, renderer)),
    article: createArticle(source),
    quiz: source.quizzes.map(({ question, ...quiz }) => ({ prompt: question, ...quiz })),
  };
}

async function writePreview(directory: string, lesson: { id: string; videoFile: string }) {
  const videoFile = 'preview.mp4';
  const inputPath = path.join(directory, lesson.videoFile);
  const outputPath = path.join(directory, videoFile);
  await generateIfChanged(outputPath, await readFile(inputPath, 'base64'), () =>
    trimVideo(inputPath, PREVIEW_SEC, outputPath),
  );
  return { lessonId: lesson.id, videoFile };
}

async function writeWord(directory: string, { picture, ...word }: WordWithExample) {
  const audioFile = `words/${word.term}.m4a`;
  const outputPath = path.join(directory, audioFile);
  const lines = [{ text: respellText(word.term), speed: 0.8, pauseAfterSec: 0.1 }];
  await generateIfChanged(outputPath, lines, () => writeNarration(lines, outputPath));
  return { ...word, audioFile };
}

function createIssueGlossary({ lessons, glossary }: IssueSource) {
  const words = lessons.flatMap((lesson) => lesson.words);
  const shots = lessons.flatMap((lesson) => createStoryboard(lesson, lesson.words));
  const entries = selectGlossary(shots, [...words, ...glossary, ...lessons.flatMap(listExplainedPhrases)]);
  // Publication adds the word list to the glossary.
  return entries.filter((entry) => !words.some((word) => word.term === entry.term));
}

export async function writeIssue(issue: IssueSource, renderer: Renderer): Promise<void> {
  const directory = getIssueDirectory(issue);
  const lessons = [];
  for (const lesson of issue.lessons) lessons.push(await writeLesson(issue, lesson, renderer));
  const [firstLesson] = lessons;
  if (!firstLesson) throw new Error(`Issue "${issue.id}" has no lesson.`);

  const wordList = [];
  for (const word of issue.lessons.flatMap(listWordsWithExamples)) {
    wordList.push(await writeWord(directory, word));
  }

  await writeContentFile(directory, {
    level: issue.level,
    month: issue.month,
    title: issue.title.en,
    titleZh: issue.title.zh,
    ...(await writePrintFiles(issue, directory, renderer)),
    preview: await writePreview(directory, firstLesson),
    lessons,
    wordList,
    glossary: createIssueGlossary(issue),
  });
}
