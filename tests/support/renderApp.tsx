import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import { LINK_PREFIX } from '@/app/navigation/linking';

import { createTestServices, type TestServices } from './createTestServices';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Renders the whole app at the screen with the URL `path`, in English. Find its content with `findBy` queries. */
export async function renderApp(path = '/', services: TestServices = createTestServices()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(LINK_PREFIX + path.slice(1));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return { services, user: userEvent.setup() };
}

/** Closes the app and starts it again with only what it has stored on the device. */
export async function restartApp(path: string, services: TestServices) {
  await screen.unmountAsync();
  return renderApp(path, services);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  await act(async () => services.setOnline(isOnline));
}
