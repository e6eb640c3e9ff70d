import { createStore } from 'zustand';

import type { AuthService, AuthUser } from '@/services/auth/AuthService';

export const TEST_UID = 'learner';
export const TEST_USER: AuthUser = {
  uid: TEST_UID,
  email: 'learner@moonread.test',
  signInMethod: 'password',
};

/** Returns an AuthService of Jest mocks. By default every way of signing in succeeds as TEST_USER. */
export function createTestAuth(initialUser: AuthUser | null) {
  const store = createStore(() => ({ user: initialUser }));
  const setUser = (user: AuthUser | null) => store.setState({ user });
  const signIn = async (..._arguments: unknown[]) => setUser(TEST_USER);
  const succeed = async (..._arguments: unknown[]): Promise<void> => undefined;

  const auth = {
    socialProviders: ['apple', 'google'],
    watchUser: jest.fn((onChange: (user: AuthUser | null) => void) => {
      onChange(store.getState().user);
      return store.subscribe(({ user }) => onChange(user));
    }),
    signInWithEmail: jest.fn(signIn),
    registerWithEmail: jest.fn(signIn),
    signInWithProvider: jest.fn(signIn),
    sendPasswordReset: jest.fn(succeed),
    reauthenticateWithPassword: jest.fn(succeed),
    reauthenticateAndRevoke: jest.fn(succeed),
    getClaims: jest.fn(async (): Promise<Record<string, unknown>> => ({})),
    signOut: jest.fn(async () => setUser(null)),
  } satisfies AuthService;
  return { ...auth, setUser };
}
