import { createTestServices, type TestServicesOptions } from './createTestServices';
import { createEbook } from './ebookFixtures';
import { createIssue } from './magazineFixtures';
import { loadFrame } from './pageFrame';
import { renderApp } from './renderApp';

export const EBOOK_URL = '/issues/pingxi/ebook';
export const EBOOK_PATH = 'ebookIssues/pingxi';

export function createEbookServices({ documents, ...options }: TestServicesOptions = {}) {
  return createTestServices({
    ...options,
    documents: { 'issues/pingxi': createIssue(), [EBOOK_PATH]: createEbook(), ...documents },
  });
}

/** Renders the app at the e-book, whose page then reports that it is ready. */
export async function openEbook(services = createEbookServices()) {
  const { user } = await renderApp(EBOOK_URL, services);
  await loadFrame();
  return { services, user };
}
