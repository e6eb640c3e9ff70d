import type { Lesson, LessonContent, Playback } from '@/domain/content/lesson';
import { createSearchTokens } from '@/domain/content/searchTokens';
import type { ThemeVideo, ThemeVideoContent } from '@/domain/content/themeVideo';
import type { WatchProgress } from '@/domain/progress/watchProgress';

const playback: Playback = {
  videoKey: 'content/issues/tea/video.mp4',
  durationSec: 400,
  cues: [
    { startSec: 1, endSec: 4, en: 'It began in Tainan.', zh: '它起源於台南。' },
    { startSec: 28, endSec: 31.4, en: 'The drink caught on.', zh: '這種飲料流行起來。' },
    { startSec: 31.4, endSec: 34, en: 'People line up.', zh: '人們排起隊來。' },
  ],
  glossary: [
    { term: 'catch on', kk: 'kætʃ ɑn', partOfSpeech: 'phrase', zh: '受歡迎', forms: [], audioKey: null },
    {
      term: 'drink',
      kk: 'drɪŋk',
      partOfSpeech: 'noun',
      zh: '飲料',
      forms: [],
      audioKey: 'content/issues/tea/drink.m4a',
    },
  ],
};

const lessonHeader = {
  id: 'tea_one',
  issueId: 'tea',
  level: 'intermediate',
  lessonNumber: 1,
  title: 'Bubble Tea',
  titleZh: '珍珠奶茶',
  durationSec: playback.durationSec,
  thumbnailKey: 'covers/issues/tea/one.webp',
  hasPreview: true,
  publishAt: 0,
  isPublished: true,
} as const;

export function createLesson(overrides: Partial<Lesson> = {}): Lesson {
  const preview = { ...playback, videoKey: 'previews/issues/tea/preview.mp4', durationSec: 10 };
  return { ...lessonHeader, preview: { ...preview, cues: playback.cues.slice(0, 1) }, ...overrides };
}

export function createLessonContent(overrides: Partial<LessonContent> = {}): LessonContent {
  return {
    ...lessonHeader,
    ...playback,
    article: [
      { en: 'It began in Tainan. The drink caught on.', zh: '第一段的翻譯。', html: null, pictureKey: null },
      { en: 'People line up.', zh: '第二段的翻譯。', html: null, pictureKey: null },
    ],
    explanations: [
      { type: 'phrase', term: 'catch on', note: '指某事物開始流行。', example: null, startSec: 28 },
    ],
    nextLesson: null,
    ...overrides,
  };
}

export function createThemeVideo(overrides: Partial<ThemeVideo> = {}): ThemeVideo {
  const video = {
    id: 'noodles',
    category: 'food',
    year: 2024,
    level: 'beginner',
    title: 'Beef Noodles',
    titleZh: '牛肉麵',
    durationSec: 100,
    thumbnailKey: 'covers/themeVideos/noodles/thumbnail.webp',
    publishAt: 0,
    isPublished: true,
    ...overrides,
  } as const;
  return { ...video, searchTokens: createSearchTokens([video.title, video.titleZh]) };
}

export function createThemeVideoContent(): ThemeVideoContent {
  return { ...createThemeVideo(), ...playback, explanations: [] };
}

/** Returns the progress of a learner who has watched `video` from its start to `positionSec`. */
export function createWatchProgress(
  video: Pick<LessonContent, 'id' | 'title' | 'thumbnailKey' | 'durationSec'> & { issueId?: string },
  positionSec: number,
): WatchProgress {
  const completed = positionSec >= video.durationSec;
  return {
    mediaId: video.id,
    kind: video.issueId ? 'lesson' : 'theme',
    issueId: video.issueId ?? null,
    title: video.title,
    thumbnailKey: video.thumbnailKey,
    durationSec: video.durationSec,
    positionSec,
    playedSec: positionSec,
    playedRanges: [{ startSec: 0, endSec: positionSec }],
    completed,
    completedAt: completed ? 1 : null,
    updatedAt: 1,
  };
}
