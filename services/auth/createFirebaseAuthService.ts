import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import { AppError } from '@/domain/AppError';
import { rethrowAsAppError, sendRequest } from '@/services/firebase/firebaseErrors';

import type { AuthService, AuthUser } from './AuthService';
import type { SocialAuthenticator } from './SocialAuthenticator';

const SIGN_IN_METHODS: Record<string, AuthUser['signInMethod']> = {
  'google.com': 'google',
  'apple.com': 'apple',
};

function convertToAuthUser({ uid, email, providerData }: User): AuthUser {
  return { uid, email, signInMethod: SIGN_IN_METHODS[providerData[0]?.providerId ?? ''] ?? 'password' };
}

export function createFirebaseAuthService(auth: Auth, socialAuthenticator: SocialAuthenticator): AuthService {
  async function getCurrentUser(): Promise<User> {
    await sendRequest(auth.authStateReady());
    if (!auth.currentUser) throw new AppError('unauthenticated', 'No user is signed in.');
    return auth.currentUser;
  }

  return {
    socialProviders: socialAuthenticator.providers,
    watchUser: (onChange) => onAuthStateChanged(auth, (user) => onChange(user && convertToAuthUser(user))),
    async signInWithEmail(email, password) {
      await sendRequest(signInWithEmailAndPassword(auth, email, password));
    },
    async registerWithEmail(email, password) {
      await sendRequest(createUserWithEmailAndPassword(auth, email, password));
    },
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      await sendRequest(sendPasswordResetEmail(auth, email));
    },
    async signInWithProvider(provider) {
      await socialAuthenticator.signIn(auth, provider).catch(rethrowAsAppError);
    },
    async reauthenticateWithPassword(password) {
      const user = await getCurrentUser();
      await sendRequest(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
      );
    },
    async reauthenticateWithProvider(provider) {
      await socialAuthenticator.reauthenticate(await getCurrentUser(), provider).catch(rethrowAsAppError);
    },
    async getClaims() {
      const user = await getCurrentUser();
      return (await sendRequest(user.getIdTokenResult())).claims;
    },
    signOut: () => signOut(auth),
  };
}
