import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { FIRST_THEME_YEAR, THEME_CATEGORIES } from '@/domain/content/themeVideo';
import { LEVELS } from '@/domain/level';
import { issueSourceSchema, type IssueSource } from '@/domain/publishing/issueSource';
import { themeVideoSourceSchema } from '@/domain/publishing/themeVideoSource';
import { parseSubtitles } from '@/domain/subtitles/parseSubtitles';
import {
  readContentDirectory,
  type ContentDirectory,
} from '@/functions/src/content/directory/readContentDirectory';

const MEDIA_BUDGET_BYTES = 40_000_000;

let directory: ContentDirectory;

beforeAll(async () => {
  directory = await readContentDirectory(path.join(__dirname, 'samples'));
});

function listSubmissions(...kindNames: string[]) {
  return directory.submissions.filter(({ kind }) => kindNames.includes(kind.name));
}

function listIssues(): IssueSource[] {
  return listSubmissions('issues').map(({ source }) => issueSourceSchema.parse(source));
}

function listLessons() {
  return listIssues().flatMap((issue) => issue.lessons);
}

function listThemeVideos() {
  return listSubmissions('themeVideos').map(({ source }) => themeVideoSourceSchema.parse(source));
}

function readMediaFile(key: string): Promise<Buffer> {
  return readFile(directory.localFiles.get(key)!.filePath);
}

async function readCueTexts(key: string): Promise<string[]> {
  return parseSubtitles(String(await readMediaFile(key))).map((cue) => cue.text);
}

/** Builds every issue and theme video as publication does, and returns what it reports. */
async function collectBuildReports() {
  const problems: string[] = [];
  const missingWords: string[] = [];
  for (const { kind, contentId, source } of listSubmissions('issues', 'themeVideos')) {
    await kind.build(kind.sourceSchema.parse(source), {
      contentId,
      publishAt: 0,
      readFile: readMediaFile,
      getFileSize: (key) => directory.localFiles.get(key)!.byteCount,
      reportProblem: (fieldPath, { en }) => problems.push(`${contentId} ${fieldPath.join('.')}: ${en}`),
      reportMissingWords: (words) => missingWords.push(...words.map((word) => `${contentId}: ${word}`)),
    });
  }
  return { problems, missingWords };
}

describe('sample issues', () => {
  it.each(LEVELS)('has three %s issues, with four lessons in the newest and two in the others', (level) => {
    const issues = listIssues()
      .filter((issue) => issue.level === level)
      .sort((first, second) => first.month.localeCompare(second.month));

    expect(issues.map((issue) => issue.lessons.length)).toEqual([2, 2, 4]);
  });

  it('has at least 90 s of video in every lesson', () => {
    // durationSec is rounded up, so 90 could stand for 89.1.
    const shortLessons = listLessons().filter((lesson) => lesson.durationSec <= 90);

    expect(shortLessons.map((lesson) => lesson.id)).toEqual([]);
  });

  it('explains vocabulary, a phrase and grammar in every lesson', () => {
    for (const { explanations } of listLessons()) {
      expect(new Set(explanations.map(({ type }) => type))).toEqual(new Set(['vocab', 'phrase', 'grammar']));
    }
  });

  it('has a quiz in every lesson', () => {
    expect(listLessons().filter((lesson) => lesson.quiz.length === 0)).toEqual([]);
  });

  it('has the sentences of the article in the subtitles of every lesson', async () => {
    for (const { article, englishSubtitleKey } of listLessons()) {
      const transcript = (await readCueTexts(englishSubtitleKey)).join(' ');

      expect(transcript).toContain(article.map((paragraph) => paragraph.en).join(' '));
    }
  });

  it('lists at least 16 distinct words with audio and an example in every issue', () => {
    for (const { wordList } of listIssues()) {
      const completeWords = wordList.filter((word) => word.audioKey && word.exampleEn && word.exampleZh);

      expect(new Set(completeWords.map((word) => word.term)).size).toBeGreaterThanOrEqual(16);
    }
  });
});

describe('sample theme videos', () => {
  it('has 18 distinct titles', () => {
    expect(new Set(listThemeVideos().map((video) => video.title)).size).toBe(18);
  });

  it.each(THEME_CATEGORIES)('has one %s video at each level', (category) => {
    const videos = listThemeVideos().filter((video) => video.category === category);

    expect(videos.map((video) => video.level).sort()).toEqual([...LEVELS].sort());
  });

  it('covers five consecutive years from the first theme year', () => {
    const yearOffsets = listThemeVideos().map((video) => video.year - FIRST_THEME_YEAR);

    expect(new Set(yearOffsets)).toEqual(new Set([0, 1, 2, 3, 4]));
  });
});

describe('all samples', () => {
  it('builds with no problem', async () => {
    expect((await collectBuildReports()).problems).toEqual([]);
  });

  it('has no word without a meaning', async () => {
    expect((await collectBuildReports()).missingWords).toEqual([]);
  });

  it('stays within the media budget', () => {
    const byteCount = [...directory.localFiles.values()].reduce((total, file) => total + file.byteCount, 0);

    expect(byteCount).toBeLessThan(MEDIA_BUDGET_BYTES);
  });
});
