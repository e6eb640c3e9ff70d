import { act, screen, waitFor, within } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { deleteAccountCallable } from '@/domain/user/deletionCallables';
import { createExpiredSubscription, createProfile } from '@/tests/support/accountFixtures';
import { TEST_UID, TEST_USER } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { fakeFileSystem } from '@/tests/support/fakeFileSystem';
import { createIssue, createProgressDocuments } from '@/tests/support/magazineFixtures';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';

jest.mock('@/services/logError');

type User = Awaited<ReturnType<typeof renderApp>>['user'];

const PROFILE_PATH = `users/${TEST_UID}`;
const findWelcome = () => screen.findByRole('button', { name: /Google/ });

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
});

describe('Profile', () => {
  test('changes the goal', async () => {
    const { user, services } = await renderApp('/profile');

    await chooseOption(user, /^Goal/, /^English for work/);

    await waitFor(() => expect(services.database.get(PROFILE_PATH)).toMatchObject({ goal: 'work' }));
  });

  test("shows the day's remaining AI requests", async () => {
    const documents = { [getAiUsagePath(TEST_UID, getTaipeiDate(Date.now()))]: { count: 7 } };

    await renderApp('/profile', createTestServices({ documents }));

    expect(await screen.findByLabelText('93 left today')).toBeOnTheScreen();
  });
});

test('a legal document links to the others', async () => {
  const { user } = await renderApp('/legal/terms', createTestServices({ isSignedIn: false }));

  await user.press(await screen.findByRole('button', { name: 'Credits' }));

  expect(await screen.findByRole('heading', { name: 'Fonts and illustrations' })).toBeOnTheScreen();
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
    await waitFor(() => expect(services.keyValueStore.listUserKeys()).toEqual([]));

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
    expect([...services.keyValueStore.listUserKeys(), ...fakeFileSystem.files.keys()]).toEqual([]);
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

  test('an Apple account is kept if its authorization cannot be revoked', async () => {
    const services = createTestServices();
    services.auth.setUser({ ...TEST_USER, signInMethod: 'apple' });
    services.auth.reauthenticateAndRevoke.mockRejectedValue(new AppError('unknown', 'Refused.'));
    const deleteAccount = services.handleCallable(deleteAccountCallable, () => ({}));
    const { user } = await renderApp('/settings/delete-account', services);

    await user.press(await screen.findByRole('button', { name: 'Delete account' }));
    await confirmDialog(user, 'Delete your account?', 'Delete for good');

    await screen.findByText('Something went wrong. Please try again.');
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('a user whose subscription has ended is not warned about billing', async () => {
    await renderApp(
      '/settings/delete-account',
      createTestServices({ subscription: createExpiredSubscription() }),
    );
    await screen.findByLabelText(/Enter your password/);

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel in the store' })).toBeNull());
  });

  test('a subscriber is sent to the store to stop billing', async () => {
    const { user, services } = await renderDeletion();

    await user.press(await screen.findByRole('button', { name: 'Cancel in the store' }));

    expect(services.subscriptionService.manage).toHaveBeenCalled();
  });
});
