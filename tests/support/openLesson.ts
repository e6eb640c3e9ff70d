import { screen, userEvent } from '@testing-library/react-native';

import { TEST_UID } from './createTestAuth';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { createLesson, createLessonContent } from './videoFixtures';
import { waitForPlayback } from './videoPlayback';

export const LESSON_URL = '/lessons/tea_one';
export const LESSON_CONTENT_PATH = 'lessonContents/tea_one';
export const PROGRESS_PATH = `users/${TEST_UID}/watchProgress/tea_one`;

export function createLessonServices({ documents, ...options }: TestServicesOptions = {}) {
  return createTestServices({
    ...options,
    documents: {
      'lessons/tea_one': createLesson(),
      [LESSON_CONTENT_PATH]: createLessonContent(),
      ...documents,
    },
  });
}

/** Renders the app at a lesson and waits until it plays. */
export async function openLesson(services = createLessonServices(), url = LESSON_URL) {
  const { user } = await renderApp(url, services);
  return { services, user, player: await waitForPlayback() };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
