import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFile } from 'mp4box';

export type FixtureFiles = Record<string, string | Uint8Array>;

export const ENGLISH_SRT = `1
00:00:01,000 --> 00:00:04,000
The drink caught on.

2
00:00:58,000 --> 00:01:02,000
Lanterns rise.

3
00:01:10,000 --> 00:01:15,000
The secret ending.
`;

const CHINESE_VTT = `WEBVTT

00:01.000 --> 00:04.000
這種飲料流行起來。

00:58.000 --> 01:02.000
天燈升起。

01:10.000 --> 01:15.000
祕密的結局。
`;

/** Returns an MP4 file that has a header and no samples. */
export function createMp4(durationSec: number): Uint8Array {
  const file = createFile();
  file.init({ timescale: 1000, duration: durationSec * 1000 });
  // `init` prepares a fragmented file, which this box marks.
  file.moov.boxes = file.moov.boxes?.filter((box) => box.type !== 'mvex');
  return new Uint8Array(file.getBuffer().buffer);
}

const VIDEO_FIELDS = {
  title: 'Bubble Tea',
  titleZh: '珍珠奶茶',
  durationSec: 90,
  videoFile: 'video.mp4',
  thumbnailFile: 'picture.webp',
  englishSubtitleFile: 'en.srt',
  chineseSubtitleFile: 'zh.vtt',
  explanations: [{ type: 'phrase', term: 'catch on', note: '流行起來。' }],
};

const GLOSSARY = [
  { term: 'catch on', partOfSpeech: 'phrase', zh: '流行起來' },
  { term: 'drink', partOfSpeech: 'noun', zh: '飲料' },
  { term: 'secret', partOfSpeech: 'adjective', zh: '祕密的' },
  { term: 'ending', partOfSpeech: 'noun', zh: '結局' },
  { term: 'unused', partOfSpeech: 'adjective', zh: '沒用到的' },
];

export function createLessonJson(id: string, overrides: object = {}) {
  return {
    id,
    ...VIDEO_FIELDS,
    article: [{ en: 'The drink caught on.', zh: '這種飲料流行起來。' }],
    quiz: [
      { prompt: 'What caught on?', options: ['A drink', 'A song'], answerIndex: 0, feedback: '是飲料。' },
    ],
    ...overrides,
  };
}

export function createIssueJson(overrides: object = {}) {
  return {
    level: 'beginner',
    month: '2026-03',
    title: 'A Cup of Taiwan',
    titleZh: '一杯台灣',
    coverFile: 'picture.webp',
    textbookPdfFile: 'book.pdf',
    flashcardPdfFile: 'book.pdf',
    preview: { lessonId: 'one', videoFile: 'preview.mp4' },
    lessons: [createLessonJson('one'), createLessonJson('two')],
    wordList: [{ term: 'lantern', partOfSpeech: 'noun', zh: '天燈', audioFile: 'word.m4a' }],
    glossary: GLOSSARY,
    ...overrides,
  };
}

export function createThemeVideoJson(overrides: object = {}) {
  return { ...VIDEO_FIELDS, category: 'food', year: 2024, level: 'upper', glossary: GLOSSARY, ...overrides };
}

/** Returns the files of the item in `itemDirectory`, by their path in a content directory. */
export function createItemFiles(
  itemDirectory: string,
  json: object,
  overrides: FixtureFiles = {},
): FixtureFiles {
  const files: FixtureFiles = {
    'content.json': JSON.stringify(json),
    'picture.webp': 'picture',
    'book.pdf': '%PDF-1.7',
    'video.mp4': createMp4(90),
    'preview.mp4': createMp4(60),
    'word.m4a': 'audio',
    'en.srt': ENGLISH_SRT,
    'zh.vtt': CHINESE_VTT,
    ...overrides,
  };
  return Object.fromEntries(Object.entries(files).map(([name, data]) => [`${itemDirectory}/${name}`, data]));
}

/** Writes `files` to a new subdirectory of `parentDirectory`, and returns its path. */
export function writeContentDirectory(parentDirectory: string, files: FixtureFiles): string {
  const directory = mkdtempSync(path.join(parentDirectory, 'source-'));
  for (const [relativePath, data] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, data);
  }
  return directory;
}
