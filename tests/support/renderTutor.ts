import { screen } from '@testing-library/react-native';

import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';

import { createSubscription } from './accountFixtures';
import { TEST_UID } from './createTestAuth';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { essayPrompt, translationPrompt } from './writingFixtures';

export const ESSAYS_PATH = `users/${TEST_UID}/essays`;
export const CARDS_PATH = `users/${TEST_UID}/reviewCards`;
export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

export function renderTutor(
  path: string,
  documents: Record<string, object> = {},
  options: TestServicesOptions = {},
) {
  const prompts = { 'tutorPrompts/market': translationPrompt, 'tutorPrompts/trip': essayPrompt };
  const services = createTestServices({
    subscription: createSubscription({ plan: 'value' }),
    ...options,
    documents: { ...prompts, ...documents },
  });
  return renderApp(path, services);
}

export const createUsage = (count: number) => ({
  [getAiUsagePath(TEST_UID, getTaipeiDate(Date.now()))]: { count },
});
