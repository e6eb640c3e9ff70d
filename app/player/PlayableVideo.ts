import type { Lesson, LessonContent, Playback } from '@/domain/content/lesson';
import type { ThemeVideoContent } from '@/domain/content/themeVideo';

type LessonHeader = Omit<Lesson, 'preview'>;

/** What the player plays: a lesson, the preview of a lesson, or a theme video. */
export type PlayableVideo =
  | ({ kind: 'lesson' } & LessonContent)
  | ({ kind: 'preview' } & LessonHeader & Playback)
  | ({ kind: 'theme' } & ThemeVideoContent);

/** Identifies `video` as review cards and error reports do. */
export function getVideoReference({ kind, id }: PlayableVideo) {
  return kind === 'theme'
    ? ({ type: 'themeVideo', videoId: id } as const)
    : ({ type: 'lesson', lessonId: id } as const);
}
