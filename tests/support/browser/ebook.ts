import type { FrameLocator, Locator, Page } from '@playwright/test';

import { type EbookIssue, ebookIssueSchema } from '@/domain/content/ebookIssue';

import type { Backend } from './fixtures';

export const SAMPLE_EBOOK_URL = '/issues/intermediate-current/ebook';

export async function readSampleEbook(backend: Backend): Promise<EbookIssue> {
  return ebookIssueSchema.parse(await backend.readDocument('ebookIssues/intermediate-current'));
}

export function getReaderFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[sandbox]');
}

/** The neighboring pages are in the frame too, but inert. */
export function getOpenPage(page: Page): Locator {
  return getReaderFrame(page).locator('section:not([inert])');
}
