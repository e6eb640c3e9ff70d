import { screen } from '@testing-library/react-native';

import { openLesson, pressButton } from '@/tests/support/openLesson';
import { renderApp } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

describe('on a computer-sized window', () => {
  beforeEach(() => setWindowSize(1440, 900));

  it('marks the tab that a detail screen belongs to', async () => {
    await renderApp('/speaking');
    expect(await screen.findByRole('tab', { name: 'AI Tutor', selected: true })).toBeOnTheScreen();
  });

  it('opens a tab from a detail screen', async () => {
    const { user } = await renderApp('/settings');
    await user.press(await screen.findByRole('tab', { name: 'Exams' }));
    expect(await screen.findByRole('tab', { name: 'Exams', selected: true })).toBeOnTheScreen();
  });

  it('gives a fullscreen video the whole window', async () => {
    await openLesson();
    await pressButton(/^Full ?screen$/i);
    expect(screen.queryByRole('tab', { name: 'Magazines' })).toBeNull();
  });
});

it('leaves a smaller tablet window to the detail screen', async () => {
  setWindowSize(1024, 768);
  await renderApp('/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});
