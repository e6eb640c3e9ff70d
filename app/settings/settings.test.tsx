import { act, screen, waitFor, within } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { deleteAccountCallable } from '@/domain/user/deletionCallables';
import { createProfile } from '@/tests/support/accountFixtures';
import { TEST_UID, TEST_USER } from '@/tests/support/createTestAuth';
import { createTestServices, type TestServices } from '@/tests/support/createTestServices';
import { fakeFileSystem } from '@/tests/support/fakeFileSystem';
import { createIssue, createProgressDocuments } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';

jest.mock('@/services/logError');

type User = Awaited<ReturnType<typeof renderApp>>['user'];

const PROFILE_PATH = `users/${TEST_UID}`;
const findWelcome = () => screen.findByRole('button', { name: /Google/ });
const listUserKeys = (services: TestServices) =>
  [...services.keyValueStore.values.keys()].filter((key) => key.includes(TEST_UID));

async function chooseOption(user: User, rowName: RegExp, optionName: RegExp) {
  await user.press(await screen.findByRole('button', { name: rowName }));
  await user.press(screen.getByRole('radio', { name: optionName }));
}

async function confirmDialog(user: User, title: string, buttonName: string) {
  await user.press(within(await screen.findByLabelText(title)).getByRole('button', { name: buttonName }));
}

async function changeLevelOffline() {
  const app = await renderApp('/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  await setOnline(app.services, false);
  await chooseOption(app.user, /^Level/, /^Beginner/);
  return app;
}

describe('preferences', () => {
  test('a level changed offline survives a restart and syncs on reconnect', async () => {
    const { services } = await changeLevelOffline();

    await restartApp('/settings', services);
    await screen.findByText('Beginner');
    await setOnline(services, true);

    await waitFor(() => expect(services.database.get(PROFILE_PATH)).toMatchObject({ level: 'beginner' }));
  });

  test('the chosen language applies after a restart too', async () => {
    const { user, services } = await renderApp('/settings');
    await chooseOption(user, /^Language/, /繁體中文/);

    await restartApp('/settings', services);

    expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('the chosen language is saved for push notifications', async () => {
    const { user, services } = await renderApp('/settings');

    await chooseOption(user, /^Language/, /繁體中文/);

    await waitFor(() => expect(services.database.get(PROFILE_PATH)).toMatchObject({ language: 'zh-TW' }));
  });
});

test('the privacy policy opens while signed out', async () => {
  await renderApp('/legal/privacy', createTestServices({ isSignedIn: false }));

  expect(await screen.findByRole('heading', { name: 'What we collect' })).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('unsynced work is warned about, and syncs at the next sign-in', async () => {
    const { user, services } = await changeLevelOffline();

    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await confirmDialog(user, "Some work hasn't synced", 'Sign out anyway');
    await findWelcome();
    await waitFor(() => expect(services.auth.signOut).toHaveBeenCalled());
    await setOnline(services, true);
    await user.press(await findWelcome());

    await waitFor(() => expect(services.database.get(PROFILE_PATH)).toMatchObject({ level: 'beginner' }));
  });

  test('the next user sees nothing of the last one', async () => {
    const documents = {
      ...createProgressDocuments(TEST_UID, createIssue(), [0.5]),
      'users/next': createProfile({ id: 'next' }),
    };
    const { user, services } = await renderApp('/settings', createTestServices({ documents }));
    await screen.findByText('A Wish in the Sky', { includeHiddenElements: true });
    await user.press(await screen.findByRole('button', { name: 'Sign out' }));
    await confirmDialog(user, 'Sign out?', 'Sign out');
    await waitFor(() => expect(listUserKeys(services)).toEqual([]));

    await act(async () => services.auth.setUser({ ...TEST_USER, uid: 'next' }));

    await screen.findByText('Start your first lesson');
    expect(screen.queryByText('A Wish in the Sky')).toBeNull();
  });
});

describe('account deletion', () => {
  async function renderDeletion() {
    const app = await renderApp('/settings/delete-account');
    const deleteAccount = app.services.handleCallable(deleteAccountCallable, () => {
      app.services.database.set(PROFILE_PATH, null);
      return {};
    });
    await app.user.type(await screen.findByLabelText(/Enter your password/), 'secret');
    async function submit() {
      await app.user.press(screen.getByRole('button', { name: 'Delete account' }));
      await confirmDialog(app.user, 'Delete your account?', 'Delete for good');
    }
    return { ...app, deleteAccount, submit };
  }

  test('no file or stored value of the user is left', async () => {
    fakeFileSystem.files.set(`file:///documents/downloads/${TEST_UID}/issue_textbook.pdf`, 'pdf');
    const { services, submit } = await renderDeletion();

    await submit();

    await screen.findByText('Your account has been deleted');
    expect([...listUserKeys(services), ...fakeFileSystem.files.keys()]).toEqual([]);
  });

  test('a wrong password deletes nothing', async () => {
    const { services, deleteAccount, submit } = await renderDeletion();
    services.auth.reauthenticateWithPassword.mockRejectedValue(
      new AppError('invalidCredentials', 'Refused.'),
    );

    await submit();

    await screen.findByText('The password is incorrect.');
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('an attempt that fails halfway can be repeated', async () => {
    const { services, deleteAccount, submit } = await renderDeletion();
    deleteAccount.mockImplementationOnce(() => {
      services.database.set(PROFILE_PATH, null);
      throw new AppError('unknown', 'Storage is unavailable.');
    });
    await submit();
    await screen.findByText('Something went wrong. Please try again.');

    await submit();

    expect(await findWelcome()).toBeOnTheScreen();
  });

  test('a subscriber is sent to the store to stop billing', async () => {
    const { user, services } = await renderDeletion();

    await user.press(await screen.findByRole('button', { name: 'Cancel in the store' }));

    expect(services.subscriptionService.manage).toHaveBeenCalled();
  });
});
