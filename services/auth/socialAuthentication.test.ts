import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, type Auth } from 'firebase/auth';
import { Platform } from 'react-native';

import type { AuthUser } from './AuthService';
import { createFirebaseAuthService } from './createFirebaseAuthService';
import { createSocialAuthenticator } from './createSocialAuthenticator';

jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: async () => ({ identityToken: 'apple-id-token', authorizationCode: 'apple-code' }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'nonce',
  digestStringAsync: async () => 'hashed-nonce',
}));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'tw.moonread.app' } } }));

const REVOCATION_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=demo-api-key';
const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: 'learner', iat: 0, exp: 3600 }))}.signature`;

/** One answer that serves the sign-in request and the account lookup. */
const SERVER_RESPONSE = {
  localId: 'learner',
  idToken: ID_TOKEN,
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [
    { localId: 'learner', providerUserInfo: [{ providerId: 'apple.com' }, { providerId: 'google.com' }] },
  ],
};

let auth: Auth;

async function signIn(revocationStatus = 200) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    const status = url === REVOCATION_URL ? revocationStatus : 200;
    return new Response(JSON.stringify(SERVER_RESPONSE), { status });
  });
  auth = initializeAuth(initializeApp({ apiKey: 'demo-api-key' }), { persistence: inMemoryPersistence });
  const authService = createFirebaseAuthService(
    auth,
    createSocialAuthenticator({ webClientId: '', iosClientId: '' }),
  );
  await authService.signInWithProvider('apple');
  return authService;
}

afterEach(() => deleteApp(auth.app));

test("account deletion revokes Apple's authorization with its code", async () => {
  const authService = await signIn();

  await authService.reauthenticateAndRevoke('apple');

  expect(fetch).toHaveBeenLastCalledWith(REVOCATION_URL, {
    method: 'POST',
    headers: expect.objectContaining({ 'X-Ios-Bundle-Identifier': 'tw.moonread.app' }),
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: ID_TOKEN,
    }),
  });
});

test('a refused revocation rejects', async () => {
  const authService = await signIn(400);

  await expect(authService.reauthenticateAndRevoke('apple')).rejects.toThrow('status 400');
});

test('an account with two providers re-authenticates with one that the platform has', async () => {
  const authService = await signIn();

  const user = await new Promise<AuthUser | null>((resolve) => authService.watchUser(resolve));

  expect(user?.signInMethod).toBe(Platform.OS === 'ios' ? 'apple' : 'google');
});
