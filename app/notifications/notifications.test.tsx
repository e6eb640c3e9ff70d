import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { DAY_MS } from '@/domain/time/duration';
import { createSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { createIssue } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setAppState } from '@/tests/support/renderApp';

const { notificationCenter }: typeof import('@/__mocks__/expo-notifications') = require('expo-notifications');

const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const TOKENS_PATH = `users/${TEST_UID}/pushTokens`;

const listTriggers = () => notificationCenter.scheduledRequests.map(({ trigger }) => trigger);

async function pickReminderTime(date: Date): Promise<void> {
  const row = await screen.findByText('Reminder time');
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', {}, date);

  await userEvent.press(row);
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  await act(async () =>
    dialog.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test('an explanation comes before the system prompt', async () => {
    notificationCenter.permission = UNDETERMINED;
    await renderApp('/settings');
    await screen.findByText("Notifications aren't on for this device yet.");

    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);

    expect(await screen.findByLabelText('Never miss a new issue')).toBeOnTheScreen();
    expect(notificationCenter.permission).toBe(UNDETERMINED);
  });

  test("accepting Home's invitation registers the device token", async () => {
    notificationCenter.permission = UNDETERMINED;
    const { user, services } = await renderApp('/');

    await user.press(await screen.findByRole('button', { name: 'Turn on' }));

    await waitFor(() =>
      expect(services.database.list(TOKENS_PATH)).toMatchObject([
        { token: 'device-token', platform: Platform.OS },
      ]),
    );
  });

  test('a denied permission links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { user } = await renderApp('/settings');

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the system settings is noticed on return', async () => {
    await renderApp('/settings');
    await screen.findByRole('button', { name: 'Open Settings' });

    await setAppState('background');
    notificationCenter.permission = GRANTED;
    await setAppState('active');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull());
  });
});

describe('with permission', () => {
  beforeEach(() => {
    notificationCenter.permission = GRANTED;
  });

  test('a new reminder time replaces the scheduled one', async () => {
    await renderApp('/settings', createTestServices({ profile: { notifyReminder: true } }));

    await pickReminderTime(new Date(2020, 0, 1, 7, 30));

    await waitFor(() => expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 7, minute: 30 }]));
  });

  test('the push language follows the language chosen in Settings', async () => {
    const { user, services } = await renderApp('/settings');

    await user.press(await screen.findByRole('button', { name: /^Language/ }));
    await user.press(screen.getByRole('radio', { name: '繁體中文' }));

    await waitFor(() => expect(services.database.list(TOKENS_PATH)).toMatchObject([{ language: 'zh-TW' }]));
  });

  test("the push language follows the device's language", async () => {
    const { services } = await renderApp('/');
    await waitFor(() => expect(services.database.list(TOKENS_PATH)).toMatchObject([{ language: 'en' }]));
    jest.spyOn(jest.requireMock('expo-localization'), 'useLocales').mockReturnValue([{ languageCode: 'zh' }]);

    await restartApp('/', services);

    await waitFor(() => expect(services.database.list(TOKENS_PATH)).toMatchObject([{ language: 'zh-TW' }]));
  });

  test('a trial schedules its reminder', async () => {
    const trialEndsAt = Date.now() + 30 * DAY_MS;
    await renderApp(
      '/',
      createTestServices({ subscription: createSubscription({ status: 'trialing', trialEndsAt }) }),
    );

    await waitFor(() =>
      expect(listTriggers()).toMatchObject([{ type: 'date', date: trialEndsAt - 2 * DAY_MS }]),
    );
  });

  test('sign-out removes the token and the reminders', async () => {
    const { user, services } = await renderApp(
      '/settings',
      createTestServices({ profile: { notifyReminder: true } }),
    );
    await waitFor(() => expect(services.database.list(TOKENS_PATH)).toHaveLength(1));

    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await screen.findByLabelText('Sign out?');
    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

    await waitFor(() => expect([...services.database.list(TOKENS_PATH), ...listTriggers()]).toEqual([]));
  });
});

describe('a tap on the new issue notification', () => {
  const issue = createIssue();
  const notificationData = { path: `/issues/${issue.id}` };
  const createServices = () => createTestServices({ documents: { [`issues/${issue.id}`]: issue } });

  test('opens the issue from a cold start', async () => {
    notificationCenter.launchFromNotification(notificationData);

    await renderApp('/', createServices());

    expect(await screen.findByText('Textbook PDF')).toBeOnTheScreen();
  });

  test('opens the issue while the app is running', async () => {
    await renderApp('/', createServices());
    await screen.findByText(issue.title);

    await act(async () => notificationCenter.tapNotification(notificationData));

    expect(await screen.findByText('Textbook PDF')).toBeOnTheScreen();
  });
});
