import { screen } from '@testing-library/react-native';

import { createProfile } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { ESSAYS_PATH, createUsage, findButton, renderTutor } from '@/tests/support/renderTutor';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createEssay, createGradedEssay, translationPrompt } from '@/tests/support/writingFixtures';

jest.mock('@/services/logError');

beforeEach(() => setWindowSize(390, 844));

describe('the hub', () => {
  test('shows the requests left and recent work', async () => {
    await renderTutor('/tutor', { ...createUsage(3), [`${ESSAYS_PATH}/essay`]: createGradedEssay() });

    expect(await screen.findByText('17 left today')).toBeOnTheScreen();
    expect(await screen.findByText('Band 4')).toBeOnTheScreen();
  });

  test('leads a user without access to the plans', async () => {
    const { user } = await renderTutor('/tutor', {}, { subscription: null });

    await user.press(await findButton(/^Translate.*Locked/));

    expect(await screen.findByRole('radio', { name: /Smart/ })).toBeOnTheScreen();
  });

  test('leaves a blank draft out of recent work', async () => {
    await renderTutor('/tutor', { [`${ESSAYS_PATH}/essay`]: createEssay({ text: '' }) });

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('a point of grammar opens a sentence that trains it', async () => {
    const articlePrompt = {
      ...translationPrompt,
      id: 'umbrella',
      focus: 'article',
      sourceZh: '我需要一把傘。',
    };
    const { user } = await renderTutor('/tutor', { 'tutorPrompts/umbrella': articlePrompt });

    await user.press(await findButton('Article'));

    expect(await screen.findByText('我需要一把傘。')).toBeOnTheScreen();
  });

  test("Home's suggestion names a recurring error", async () => {
    await renderTutor('/', {
      [`users/${TEST_UID}`]: { ...createProfile(), recentErrorCategories: ['article', 'article'] },
    });

    expect(await screen.findByText('Work on your most frequent error: Article')).toBeOnTheScreen();
  });
});
