import { fireEvent, screen } from '@testing-library/react-native';

import type { FrameCommand } from '@/app/ebook/frame/PageFrame.types';

import { createTestServices, type TestServicesOptions } from './createTestServices';
import { createEbook } from './ebookFixtures';
import { createIssue } from './magazineFixtures';
import { renderApp } from './renderApp';

export const EBOOK_URL = '/issues/pingxi/ebook';
export const EBOOK_PATH = 'ebookIssues/pingxi';

export function createEbookServices({ documents, ...options }: TestServicesOptions = {}) {
  return createTestServices({
    ...options,
    documents: { 'issues/pingxi': createIssue(), [EBOOK_PATH]: createEbook(), ...documents },
  });
}

/** Delivers `message` as the script in the web view would. */
export function sendPageMessage(message: object): void {
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

export async function loadFrame(): Promise<void> {
  await screen.findByTestId('web-view');
  sendPageMessage({ type: 'ready' });
}

/** Renders the app at the e-book, whose page then reports that it is ready. */
export async function openEbook(services = createEbookServices()) {
  const { user } = await renderApp(EBOOK_URL, services);
  await loadFrame();
  return { services, user };
}

/** Returns the commands of one `type` that the app has sent to the web view. */
export function listCommands<Type extends FrameCommand['type']>(type: Type) {
  const postedMessages: string[] = screen.getByTestId('web-view').props.postedMessages;
  return postedMessages
    .map((text): FrameCommand => JSON.parse(text))
    .filter((command): command is Extract<FrameCommand, { type: Type }> => command.type === type);
}

export function getPageHtml(pageIndex: number): string | undefined {
  return listCommands('setPages').at(-1)?.htmlByIndex[pageIndex];
}
