import type { Page } from '@playwright/test';

import { type LessonContent, lessonContentSchema } from '@/domain/content/lesson';

import { type Backend, expect } from './fixtures';
import { listIssues } from './sampleIssues';

/** Returns a lesson of the current intermediate issue. The first one has the preview. */
export async function readSampleLesson(backend: Backend, lessonIndex = 0): Promise<LessonContent> {
  const [issue] = await listIssues(backend, 'intermediate');
  return lessonContentSchema.parse(
    await backend.readDocument(`lessonContents/${issue.lessons[lessonIndex]?.id}`),
  );
}

export function readVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => {
    const { currentTime, paused, playbackRate, preservesPitch } = video;
    return { currentTime, paused, playbackRate, preservesPitch };
  });
}

export async function waitForPosition(page: Page, minimumSec: number): Promise<void> {
  await expect
    .poll(async () => (await readVideoState(page)).currentTime, { intervals: [100] })
    .toBeGreaterThan(minimumSec);
}

/** Seeks as a lock screen control would, without the app's controls. */
export async function seekVideo(page: Page, positionSec: number): Promise<void> {
  await page.waitForFunction(
    () => (document.querySelector('video')?.readyState ?? 0) >= HTMLMediaElement.HAVE_FUTURE_DATA,
  );
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement, time) => void (video.currentTime = time), positionSec);
}
