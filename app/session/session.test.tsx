import { screen } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { createTestServices } from '@/tests/support/createTestServices';
import { renderApp } from '@/tests/support/renderApp';

test('a failed profile creation offers Retry', async () => {
  const services = createTestServices({ profile: null });
  services.handleCallable(createUserProfileCallable, () =>
    Promise.reject(new AppError('unknown', 'Failed.')),
  );

  await renderApp('/', services);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a returning user starts on Home', async () => {
  await renderApp('/');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
