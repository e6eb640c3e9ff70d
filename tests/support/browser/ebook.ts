import type { FrameLocator, Locator, Page } from '@playwright/test';

import { type EbookIssue, ebookIssueSchema } from '@/domain/content/ebookIssue';

import { type Backend, expect } from './fixtures';

const FONT_COUNT = 4;

export const SAMPLE_EBOOK_URL = '/issues/intermediate-current/ebook';

export async function readSampleEbook(backend: Backend): Promise<EbookIssue> {
  return ebookIssueSchema.parse(await backend.readDocument('ebookIssues/intermediate-current'));
}

export function getReaderFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[sandbox]');
}

/** Waits until the frame has its fonts and the open page has its pictures. */
export async function waitForFrameAssets(page: Page): Promise<void> {
  await expect(getOpenPage(page).locator('img:not([src])')).toHaveCount(0);
  const body = getReaderFrame(page).locator('body');
  await expect.poll(() => body.evaluate(async () => (await document.fonts.ready).size)).toBe(FONT_COUNT);
}

/** The neighboring pages are in the frame too, but inert. */
export function getOpenPage(page: Page): Locator {
  return getReaderFrame(page).locator('section:not([inert])');
}
