import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '@/tests/support/renderApp';

it('scrolls to the top when the open tab is pressed again', async () => {
  const { user } = await renderApp('/tutor');

  await user.press(await screen.findByRole('tab', { name: 'AI Tutor' }));

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});
