import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { Modal, Platform } from 'react-native';

import { Button, Chip, DesignSystemProvider, ErrorBoundary, Sheet, Text, useDialog, useToast } from '.';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

type Overlays = ReturnType<typeof useToast> & ReturnType<typeof useDialog>;

function OverlayProbe({ onReady }: { onReady: (overlays: Overlays) => void }) {
  const toast = useToast();
  const dialog = useDialog();
  useEffect(() => onReady({ ...toast, ...dialog }));
  return null;
}

function renderInProvider(
  children?: ReactNode,
  props?: Partial<ComponentProps<typeof DesignSystemProvider>>,
) {
  const overlays = {} as Overlays;
  render(
    <DesignSystemProvider themePreference="light" language="en" textSize="medium" isHapticsEnabled {...props}>
      <OverlayProbe onReady={(functions) => void Object.assign(overlays, functions)} />
      {children}
    </DesignSystemProvider>,
  );
  return overlays;
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('toasts', () => {
  it('shows one at a time, in order', async () => {
    const { showToast } = renderInProvider();
    act(() => ['Saved', 'Deleted'].forEach((message) => showToast(message)));
    expect(screen.getByRole('alert')).toHaveTextContent('Saved');

    await advanceTime(4000);

    expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
  });

  it('shows a repeated message once', async () => {
    const { showToast } = renderInProvider();
    act(() => ['Saved', 'Saved'].forEach((message) => showToast(message)));

    await advanceTime(4000);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('dialogs', () => {
  it('answers each queued question in turn', async () => {
    const { confirm } = renderInProvider();
    let answers: Promise<boolean>[] = [];
    act(() => void (answers = [confirm({ title: 'First?' }), confirm({ title: 'Second?' })]));
    expect(screen.queryByText('Second?')).toBeNull();

    await pressButton('OK');
    await pressButton('Cancel');

    expect(await Promise.all(answers)).toEqual([true, false]);
  });

  it("treats Android's back button as a refusal", async () => {
    const { confirm } = renderInProvider();
    let answer: Promise<boolean> | undefined;
    act(() => void (answer = confirm({ title: 'Delete?' })));

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await answer).toBe(false);
  });

  it('opens inside an open sheet, since iOS presents no second modal from the root', () => {
    const { confirm } = renderInProvider(
      <Sheet isVisible title="Options" onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    act(() => void confirm({ title: 'Delete?' }));

    expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Delete?')).toBeOnTheScreen();
  });

  it('nests a native modal in a sheet only on Android, since iOS cannot dismiss both together', () => {
    const { confirm } = renderInProvider(
      <Sheet isVisible title="Options" onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    act(() => void confirm({ title: 'Delete?' }));

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  });
});

it("closes a sheet on Android's back button", () => {
  const onClose = jest.fn();
  renderInProvider(
    <Sheet isVisible title="Options" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('ignores presses on a loading button', async () => {
  const onPress = jest.fn();
  renderInProvider(<Button label="Send" isLoading onPress={onPress} />);

  await pressButton('Send');

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('with isHapticsEnabled %s, a selection plays %d effects', async (isHapticsEnabled, effectCount) => {
  renderInProvider(<Chip label="Loop" onPress={jest.fn()} />, { isHapticsEnabled });

  await pressButton('Loop');

  expect(selectionAsync).toHaveBeenCalledTimes(effectCount);
});

it('applies the text size preference', () => {
  renderInProvider(<Text>Hello</Text>, { textSize: 'large' });

  expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 18 });
});

it('mounts a crashed screen again on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getContent = jest.fn((): string => {
    throw new Error('Render failed.');
  });
  const Content = () => <Text>{getContent()}</Text>;
  renderInProvider(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  getContent.mockReturnValue('Recovered');

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
