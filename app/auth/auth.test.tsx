import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { createPendingResult } from '@/tests/support/createPendingResult';
import { TEST_UID } from '@/tests/support/createTestAuth';
import { createTestServices } from '@/tests/support/createTestServices';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';

const findButton = (name: string) => screen.findByRole('button', { name });
const findHome = () => screen.findByRole('heading', { name: "Let's read" });

function openWelcome(options = {}) {
  return renderApp('/', createTestServices({ isSignedIn: false, ...options }));
}

async function fillEmailForm(email: string, password: string, options = {}) {
  const app = await openWelcome(options);
  await app.user.press(await findButton('Continue with email'));
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.paste(screen.getByLabelText('Password'), password);
  return app;
}

describe('Welcome', () => {
  it.each([
    ['Continue with Apple', 'apple'],
    ['Continue with Google', 'google'],
  ])('%s leads to Home', async (label, provider) => {
    const { user, services } = await openWelcome();

    await user.press(await findButton(label));

    expect(await findHome()).toBeOnTheScreen();
    expect(services.auth.signInWithProvider).toHaveBeenCalledWith(provider);
  });

  it('shows a spinner and blocks the other methods while sign-in is slow', async () => {
    const { user, services } = await openWelcome();
    services.auth.signInWithProvider.mockReturnValue(createPendingResult());

    await user.press(await findButton('Continue with Google'));

    expect(await screen.findByRole('button', { name: 'Continue with Google', busy: true })).toBeOnTheScreen();
    expect(await findButton('Continue with email')).toBeDisabled();
  });

  it('stays and says so when the service times out', async () => {
    const { user, services } = await openWelcome();
    services.auth.signInWithProvider.mockRejectedValue(new AppError('timeout', 'No response.'));

    await user.press(await findButton('Continue with Google'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't reach the sign-in service/);
    expect(await findButton('Continue with Google')).toBeEnabled();
  });

  it("shows no error when the user closes the provider's sheet", async () => {
    const { user, services } = await openWelcome();
    services.auth.signInWithProvider.mockRejectedValue(new AppError('canceled', 'Closed.'));

    await user.press(await findButton('Continue with Apple'));

    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('email', () => {
  it('signs in with the normalized address', async () => {
    const { user, services } = await fillEmailForm(' Mei＠Example.com ', 'secret');

    await user.press(await findButton('Sign in'));

    expect(await findHome()).toBeOnTheScreen();
    expect(services.auth.signInWithEmail).toHaveBeenCalledWith('mei@example.com', 'secret');
  });

  it("shows each field's error and sends nothing", async () => {
    const { user, services } = await fillEmailForm('mei@', '');

    await user.press(await findButton('Sign in'));

    expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(services.auth.signInWithEmail).not.toHaveBeenCalled();
  });

  it('keeps the typed address when the password is wrong', async () => {
    const { user, services } = await fillEmailForm('mei@example.com', 'wrong');
    services.auth.signInWithEmail.mockRejectedValue(new AppError('invalidCredentials', 'Refused.'));

    await user.press(await findButton('Sign in'));

    expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is incorrect.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mei@example.com');
  });

  it('keeps the typed address when a tablet is rotated', async () => {
    setWindowSize(820, 1180);
    await fillEmailForm('mei@example.com', 'long enough');

    setWindowSize(1180, 820);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mei@example.com');
  });

  it('refuses a short password at registration', async () => {
    const { user } = await fillEmailForm('mei@example.com', 'short');

    await user.press(screen.getByRole('tab', { name: 'Register' }));
    await user.press(await findButton('Create account'));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('leads a new account to Level Pick', async () => {
    const { user, services } = await fillEmailForm('mei@example.com', 'long enough', { profile: null });

    await user.press(screen.getByRole('tab', { name: 'Register' }));
    await user.press(await findButton('Create account'));

    expect(await screen.findByText("What's your level?")).toBeOnTheScreen();
    expect(services.auth.registerWithEmail).toHaveBeenCalledWith('mei@example.com', 'long enough');
  });
});

describe('password reset', () => {
  it("sends the link to the typed address, in the user's language", async () => {
    const { user, services } = await fillEmailForm('mei@example.com', '');

    await user.press(await findButton('Forgot password?'));
    await user.press(await findButton('Send reset link'));

    expect(await screen.findByText(/If mei@example.com has an account/)).toBeOnTheScreen();
    expect(services.auth.sendPasswordReset).toHaveBeenCalledWith('mei@example.com', 'en');
  });

  it('does not reveal that an address has no account', async () => {
    const { user, services } = await fillEmailForm('nobody@example.com', '');
    services.auth.sendPasswordReset.mockRejectedValue(new AppError('invalidCredentials', 'No such user.'));

    await user.press(await findButton('Forgot password?'));
    await user.press(await findButton('Send reset link'));

    expect(await screen.findByText(/If nobody@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('Level Pick', () => {
  const openLevelPick = () => renderApp('/', createTestServices({ profile: { level: null, goal: null } }));

  it('requires a level', async () => {
    await openLevelPick();

    expect(await findButton('Start learning')).toBeDisabled();
  });

  it('stores the level and the goal, and leads to Home', async () => {
    const { user, services } = await openLevelPick();

    await user.press(await screen.findByRole('radio', { name: /^Upper-intermediate/ }));
    await user.press(screen.getByRole('radio', { name: /^English for work/ }));
    await user.press(await findButton('Start learning'));

    await findHome();
    await waitFor(() =>
      expect(services.database.get(`users/${TEST_UID}`)).toMatchObject({ level: 'upper', goal: 'work' }),
    );
  });

  it('keeps a choice made offline across a restart', async () => {
    const { user, services } = await openLevelPick();
    await user.press(await screen.findByRole('radio', { name: /^Beginner/ }));
    await setOnline(services, false);
    await user.press(await findButton('Start learning'));
    await findHome();

    await restartApp('/', services);

    expect(await findHome()).toBeOnTheScreen();
  });
});
