import type { Issue } from '@/domain/content/issue';
import type { LessonSummary } from '@/domain/content/lesson';

import type { WatchProgress } from './watchProgress';

export interface LessonProgress {
  lesson: LessonSummary;
  /** The position in the issue, from 1. */
  lessonNumber: number;
  status: 'notStarted' | 'inProgress' | 'completed';
  /** The saved position, from 0 to 1. */
  positionFraction: number;
}

export interface IssueProgress {
  lessons: LessonProgress[];
  completedCount: number;
  /** The unfinished lesson watched last, else the first one not started. Null once all are completed. */
  nextLesson: LessonProgress | null;
}

type ProgressRecord = Pick<WatchProgress, 'mediaId' | 'positionSec' | 'completed' | 'updatedAt'>;

function getStatus(record: ProgressRecord | undefined): LessonProgress['status'] {
  if (!record) return 'notStarted';
  return record.completed ? 'completed' : 'inProgress';
}

/** Records of lessons that are no longer in the issue are ignored. */
export function getIssueProgress(summaries: LessonSummary[], records: ProgressRecord[]): IssueProgress {
  const recordsById = new Map(records.map((record) => [record.mediaId, record]));
  const lessons = summaries.map((lesson, index) => {
    const record = recordsById.get(lesson.id);
    const positionFraction = (record?.positionSec ?? 0) / lesson.durationSec;
    return { lesson, lessonNumber: index + 1, status: getStatus(record), positionFraction };
  });

  const getUpdatedAt = ({ lesson }: LessonProgress) => recordsById.get(lesson.id)?.updatedAt ?? 0;
  const unfinishedLessons = lessons
    .filter(({ status }) => status !== 'completed')
    .sort(
      (left, right) => getUpdatedAt(right) - getUpdatedAt(left) || left.lessonNumber - right.lessonNumber,
    );

  return {
    lessons,
    completedCount: lessons.length - unfinishedLessons.length,
    nextLesson: unfinishedLessons[0] ?? null,
  };
}

/** Returns the lesson to play next: without access, the one that has the preview. */
export function getSuggestedLesson(
  issue: Issue,
  nextLesson: LessonProgress | null,
  isLocked: boolean,
): LessonSummary | undefined {
  return isLocked ? issue.lessons.find(({ hasPreview }) => hasPreview) : nextLesson?.lesson;
}
