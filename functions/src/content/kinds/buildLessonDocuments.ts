import type { Lesson, LessonContent, LessonSummary, Playback } from '@/domain/content/lesson';
import type { DocumentFields } from '@/domain/content/publication';
import type { ContentDocument } from '@/domain/publishing/contentItem';
import type { IssueSource, LessonSource } from '@/domain/publishing/issueSource';
import type { PairedCue } from '@/domain/subtitles/cue';

import type { BuildContext } from '../ContentKind';
import { buildArticle } from './buildArticle';
import { buildExplanations } from './buildExplanations';
import type { Glossary } from './buildGlossary';
import { measurePreview } from './measurePreview';
import { readCues } from './readCues';

export function summarizeLesson(lesson: LessonSource, issue: IssueSource, issueId: string): LessonSummary {
  const { title, titleZh, durationSec, thumbnailKey } = lesson;
  const hasPreview = lesson.id === issue.preview.lessonId;
  return { id: `${issueId}_${lesson.id}`, title, titleZh, durationSec, thumbnailKey, hasPreview };
}

/** Builds the public and the paid document of each lesson of `issue`. */
export async function buildLessonDocuments(
  issue: IssueSource,
  glossary: Glossary,
  context: BuildContext,
): Promise<ContentDocument[]> {
  const issueId = context.contentId;

  async function buildLesson(source: LessonSource, index: number): Promise<ContentDocument[]> {
    const { id, ...summary } = summarizeLesson(source, issue, issueId);
    const header = { ...summary, issueId, level: issue.level, lessonNumber: index + 1 };
    const cues = await readCues(source, ['lessons', index], context);
    const article = buildArticle(source);
    const texts = [...cues, ...article].map((text) => text.en);

    const nextSource = issue.lessons[index + 1];
    const lesson: DocumentFields<Lesson> = {
      ...header,
      preview: summary.hasPreview
        ? await buildPreview(issue.preview.videoKey, cues, glossary, context)
        : null,
    };
    const content: DocumentFields<LessonContent> = {
      ...header,
      videoKey: source.videoKey,
      cues,
      glossary: glossary.selectEntries(texts),
      article,
      explanations: buildExplanations(source, cues),
      nextLesson: nextSource ? summarizeLesson(nextSource, issue, issueId) : null,
    };
    return [
      { path: `lessons/${id}`, data: lesson },
      { path: `lessonContents/${id}`, data: content },
    ];
  }

  return (await Promise.all(issue.lessons.map(buildLesson))).flat();
}

async function buildPreview(
  videoKey: string,
  lessonCues: PairedCue[],
  glossary: Glossary,
  context: BuildContext,
): Promise<Playback> {
  const durationSec = await measurePreview(videoKey, context);
  const cues = lessonCues
    .filter((cue) => cue.startSec < durationSec)
    .map((cue) => ({ ...cue, endSec: Math.min(cue.endSec, durationSec) }));
  const usedEntries = glossary.selectEntries(cues.map((cue) => cue.en));
  // Word recordings are paid content, so the device speaks a preview's words.
  return {
    videoKey,
    durationSec,
    cues,
    glossary: usedEntries.map((entry) => ({ ...entry, audioKey: null })),
  };
}
