import { existsSync } from 'node:fs';
import path from 'node:path';

import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { issueSchema } from '@/domain/content/issue';
import { lessonContentSchema, lessonSchema } from '@/domain/content/lesson';
import { themeVideoContentSchema, themeVideoSchema } from '@/domain/content/themeVideo';
import { getTaipeiMonthStart } from '@/domain/time/taipeiTime';
import {
  createIssueJson,
  createItemFiles,
  createLessonJson,
  createMp4,
  createThemeVideoJson,
  ENGLISH_SRT,
  type FixtureFiles,
} from '@/tests/support/contentFixtures';
import { setUpPublishing } from '@/tests/support/setUpPublishing';

const backend = setUpPublishing();

function publishIssue(overrides: object = {}, files: FixtureFiles = {}) {
  return backend.publishFiles(createItemFiles('issues/march', createIssueJson(overrides), files));
}

const readIssue = async () => issueSchema.parse(await backend.readDocument('issues/march'));
const readLessonContent = async () =>
  lessonContentSchema.parse(await backend.readDocument('lessonContents/march_one'));
const readPreview = async (lessonId: string) =>
  lessonSchema.parse(await backend.readDocument(`lessons/${lessonId}`)).preview;

describe('an issue', () => {
  it('embeds its lesson rows', async () => {
    await publishIssue();
    expect((await readIssue()).lessons).toMatchObject([
      { id: 'march_one', titleZh: '珍珠奶茶', durationSec: 90, hasPreview: true },
      { id: 'march_two', hasPreview: false },
    ]);
  });

  it('uploads each file to the area of its field', async () => {
    await publishIssue();
    const { coverKey, textbookPdfKey } = await readIssue();
    expect(coverKey).toMatch(/^covers\/issues\/march\/\w+\.webp$/);
    expect(textbookPdfKey).toMatch(/^content\/issues\/march\/\w+\.pdf$/);
    expect(await backend.dependencies.objectStorage.getObjectSize(textbookPdfKey)).toBe('%PDF-1.7'.length);
  });

  it('pairs SRT and WebVTT tracks', async () => {
    await publishIssue();
    expect((await readLessonContent()).cues[0]).toEqual({
      startSec: 1,
      endSec: 4,
      en: 'The drink caught on.',
      zh: '這種飲料流行起來。',
    });
  });

  it('gives a lesson only the glossary entries that it uses, with KK', async () => {
    await publishIssue();
    const { glossary } = await readLessonContent();
    expect(glossary.map(({ term }) => term)).not.toContain('unused');
    expect(glossary).toContainEqual(expect.objectContaining({ term: 'lantern', kk: 'ˈlæntɚn' }));
  });

  it('links an explanation to the first cue with a form of its term', async () => {
    await publishIssue();
    expect((await readLessonContent()).explanations[0]?.startSec).toBe(1);
  });

  it('lists the words that have no meaning', async () => {
    expect((await publishIssue())[0]?.missingWords).toEqual(['rise']);
  });

  it('builds the e-book from the articles and quizzes', async () => {
    await publishIssue();
    const { pages } = ebookIssueSchema.parse(await backend.readDocument('ebookIssues/march'));
    expect(pages.map((page) => page.type)).toEqual(['article', 'quiz', 'article', 'quiz']);
  });

  it.each([
    ['<p onclick="run()">Tea &amp; <b>milk</b><script>run()</script><img src="x"></p>', 'Tea & milk'],
    ['2 < 3 & 5 > 4', '2 < 3 & 5 > 4'],
  ])('stores the paragraph %s as plain text', async (en, expectedText) => {
    await publishIssue({ lessons: [createLessonJson('one', { article: [{ en, zh: '中文' }] })] });
    expect((await readLessonContent()).article[0]?.en).toBe(expectedText);
  });
});

describe('the preview', () => {
  it('ends its cues at 60 s', async () => {
    await publishIssue();
    expect((await readPreview('march_one'))?.cues.map((cue) => cue.endSec)).toEqual([4, 60]);
  });

  it('holds no later word and no paid key', async () => {
    await publishIssue();
    expect(JSON.stringify(await backend.readDocument('lessons/march_one'))).not.toMatch(/secret|content\//);
  });

  it('exists for one lesson only', async () => {
    await publishIssue();
    expect(await readPreview('march_two')).toBeNull();
  });
});

describe('a theme video', () => {
  it('gets search tokens in both languages, and keeps its video key in the paid document', async () => {
    await backend.publishFiles(createItemFiles('themeVideos/tea', createThemeVideoJson()));
    const video = await backend.readDocument('themeVideos/tea');
    expect(themeVideoSchema.parse(video).searchTokens).toEqual(expect.arrayContaining(['bubble', '奶茶']));
    expect(video).not.toHaveProperty('videoKey');
    expect(
      themeVideoContentSchema.parse(await backend.readDocument('themeVideoContents/tea')).videoKey,
    ).toMatch(/^content\//);
  });

  it('takes a publishAt with a space and an offset without a colon', async () => {
    const json = createThemeVideoJson({ publishAt: '2099-03-01 00:00:00+0800' });
    await backend.publishFiles(createItemFiles('themeVideos/tea', json));
    expect(await backend.readDocument('themeVideos/tea')).toMatchObject({
      publishAt: Date.UTC(2099, 1, 28, 16),
    });
  });

  it('can be one of a list in a JSON file', async () => {
    const { 'themeVideos/content.json': _json, ...files } = createItemFiles('themeVideos', {});
    const list = JSON.stringify([createThemeVideoJson({ id: 'a' }), createThemeVideoJson({ id: 'b' })]);
    await backend.publishFiles({ ...files, 'themeVideos/food.json': list });
    expect(await backend.listDocuments('themeVideos')).toHaveLength(2);
  });
});

describe('publishing again', () => {
  it('changes nothing when the files are the same', async () => {
    const files = createItemFiles('themeVideos/tea', createThemeVideoJson());
    await backend.publishFiles(files);
    backend.setNow(backend.getNow() + 1000);
    expect(await backend.publishFiles(files)).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('deletes the documents of a removed lesson', async () => {
    await publishIssue();
    await publishIssue({ lessons: [createLessonJson('one')] });
    expect(await backend.readDocument('lessonContents/march_two')).toBeNull();
  });

  it('gives a changed file a new key', async () => {
    await publishIssue();
    const { coverKey } = await readIssue();
    await publishIssue({}, { 'picture.webp': 'another picture' });
    expect((await readIssue()).coverKey).not.toBe(coverKey);
  });
});

describe('the schedule', () => {
  const monthStart = getTaipeiMonthStart('2026-03');

  async function listPublishedFlags() {
    const paths = ['issues/march', 'lessons/march_one', 'lessonContents/march_two', 'ebookIssues/march'];
    return Promise.all(
      paths.map(async (documentPath) => (await backend.readDocument(documentPath))?.isPublished),
    );
  }

  it('hides an issue until 00:00 on the 1st in Taiwan', async () => {
    backend.setNow(monthStart - 1);
    await publishIssue();
    await backend.runScheduled(backend.functions.publishDueContent);
    expect(await listPublishedFlags()).toEqual([false, false, false, false]);
  });

  it('publishes every document of a due issue', async () => {
    backend.setNow(monthStart - 1);
    await publishIssue();
    backend.setNow(monthStart);
    await backend.runScheduled(backend.functions.publishDueContent);
    expect(await listPublishedFlags()).toEqual([true, true, true, true]);
  });
});

describe('invalid content', () => {
  const big5Subtitles = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n\xa4\xa4\xa4\xe5\n', 'latin1');

  it.each<[string, object, FixtureFiles, RegExp]>([
    ['a blank field', { title: ' ' }, {}, /issues\/march\/content\.json: title: This field is required/],
    ['a misspelled field', { titel: 'x' }, {}, /titel: This field is unknown/],
    ['a missing file', { coverFile: 'absent.webp' }, {}, /coverFile: "absent.webp" does not exist/],
    ['a file of the wrong type', { coverFile: 'book.pdf' }, {}, /coverFile: .*Use a file of type webp/],
    ['a time without an offset', { publishAt: '2026-03-01T00:00:00' }, {}, /publishAt: /],
    [
      'a repeated lesson id',
      { lessons: [createLessonJson('one'), createLessonJson('one')] },
      {},
      /lessons\[1\]\.id: /,
    ],
    ['a long preview', {}, { 'preview.mp4': createMp4(61) }, /preview\.videoFile: .*61\.0 s/],
    [
      'a preview that is not MP4',
      {},
      { 'preview.mp4': 'not a video at all' },
      /preview\.videoFile: .*unreadable/,
    ],
    ['Big5 subtitles', {}, { 'zh.vtt': big5Subtitles }, /lessons\[0\]\.chineseSubtitleFile: .*Big5/],
    [
      'UTF-16 subtitles',
      {},
      { 'en.srt': Buffer.from(`\uFEFF${ENGLISH_SRT}`, 'utf16le') },
      /englishSubtitleFile: .*UTF-16/,
    ],
    ['English in the Chinese track', {}, { 'zh.vtt': ENGLISH_SRT }, /chineseSubtitleFile: .*no Chinese/],
    ['subtitles without cues', {}, { 'en.srt': 'WEBVTT\n' }, /englishSubtitleFile: The file has no cues/],
    ['JSON in UTF-16', {}, { 'content.json': Buffer.from('{}', 'utf16le') }, /content\.json: .*not UTF-8/],
    [
      'a time without an offset',
      { publishAt: '2027-03-01 00:00' },
      {},
      /publishAt: Write a time with its offset/,
    ],
    ['an unknown level', { level: 'Upper' }, {}, /level: Use one of.*Found "Upper"/],
    ['malformed JSON', {}, { 'content.json': '{' }, /content\.json: Expected JSON/],
  ])('names the file and field of %s', async (_description, overrides, files, expectedMessage) => {
    await expect(publishIssue(overrides, files)).rejects.toThrow(expectedMessage);
  });

  it('writes and uploads nothing when one item is invalid', async () => {
    const files = {
      ...createItemFiles('issues/march', createIssueJson()),
      ...createItemFiles('themeVideos/tea', createThemeVideoJson({ year: 2021 })),
    };
    await expect(backend.publishFiles(files)).rejects.toThrow(/year: Enter 2022 or more/);
    expect(await backend.listDocuments('issues')).toEqual([]);
    expect(existsSync(path.join(backend.mediaDirectory, 'content/issues'))).toBe(false);
  });

  it('refuses a second issue for a level and month', async () => {
    await publishIssue();
    await expect(backend.publishFiles(createItemFiles('issues/other', createIssueJson()))).rejects.toThrow(
      /month: "march" already has/,
    );
  });

  it('names a missing content.json', async () => {
    await expect(backend.publishFiles({ 'issues/march/content.json.txt': '{}' })).rejects.toThrow(
      /content\.json: The file does not exist/,
    );
  });

  it('refuses a misspelled kind directory', async () => {
    await expect(backend.publishFiles(createItemFiles('issue/march', {}))).rejects.toThrow(
      /issue: Expected one of/,
    );
  });
});
