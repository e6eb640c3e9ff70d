import type { Issue } from '@/domain/content/issue';
import type { LessonSummary } from '@/domain/content/lesson';
import type { WatchProgress } from '@/domain/progress/watchProgress';
import { getTaipeiMonth } from '@/domain/time/taipeiTime';

const LESSON_TITLES = ['A Wish in the Sky', 'The Reunion Dinner', 'Going Home by Rail'];

/** Returns this month's intermediate issue. Its three lessons last 5 minutes, and the first has the preview. */
export function createIssue(overrides: Partial<Issue> = {}): Issue {
  const id = overrides.id ?? 'pingxi';
  return {
    id,
    publishAt: 0,
    isPublished: true,
    level: 'intermediate',
    month: getTaipeiMonth(Date.now()),
    title: 'Lights Over Pingxi',
    titleZh: '平溪的燈火',
    coverKey: `covers/issues/${id}/cover.webp`,
    textbookPdfKey: `content/issues/${id}/textbook.pdf`,
    textbookPdfBytes: 1000,
    flashcardPdfKey: `content/issues/${id}/flashcards.pdf`,
    flashcardPdfBytes: 1000,
    wordCount: 48,
    lessons: LESSON_TITLES.map((title, index) => ({
      id: `${id}_${index + 1}`,
      title,
      titleZh: '課程',
      durationSec: 300,
      thumbnailKey: `covers/issues/${id}/${index + 1}.webp`,
      hasPreview: index === 0,
    })),
    ...overrides,
  };
}

/** Returns the `watchProgress` documents by path. `fractions` holds the watched part of each lesson in turn. */
export function createProgressDocuments(uid: string, issue: Issue, fractions: number[], now = Date.now()) {
  function createProgress(lesson: LessonSummary, fraction: number, updatedAt: number): WatchProgress {
    const positionSec = Math.round(lesson.durationSec * fraction);
    return {
      mediaId: lesson.id,
      kind: 'lesson',
      issueId: issue.id,
      title: lesson.title,
      thumbnailKey: lesson.thumbnailKey,
      durationSec: Math.round(lesson.durationSec),
      positionSec,
      playedSec: positionSec,
      playedRanges: [{ startSec: 0, endSec: positionSec }],
      completed: fraction === 1,
      completedAt: fraction === 1 ? updatedAt : null,
      updatedAt,
    };
  }
  return Object.fromEntries(
    issue.lessons
      .slice(0, fractions.length)
      .map((lesson, index) => [
        `users/${uid}/watchProgress/${lesson.id}`,
        createProgress(lesson, fractions[index] ?? 0, now - fractions.length + index),
      ]),
  );
}
