import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FrameCommand } from '@/components/pageFrame/frameProtocol';

/** Delivers `message` as the script in the web view would. */
export function sendPageMessage(message: object): void {
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

export async function loadFrame(): Promise<void> {
  await screen.findByTestId('web-view');
  sendPageMessage({ type: 'ready' });
  await waitFor(() => expect(listCommands('setPages')).not.toEqual([]));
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
