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

export function createFirebaseAuthService(auth: Auth, socialAuthenticator: SocialAuthenticator): AuthService {
  // An account may be linked to several providers, and Android has no Sign in with Apple.
  function convertToAuthUser({ uid, email, providerData }: User): AuthUser {
    const linkedProvider = socialAuthenticator.providers.find((provider) =>
      providerData.some(({ providerId }) => providerId === `${provider}.com`),
    );
    return { uid, email, signInMethod: linkedProvider ?? 'password' };
  }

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
    async reauthenticateAndRevoke(provider) {
      const user = await getCurrentUser();
      await socialAuthenticator.reauthenticateAndRevoke(auth, user, provider).catch(rethrowAsAppError);
    },
    async getClaims() {
      const user = await getCurrentUser();
      return (await sendRequest(user.getIdTokenResult())).claims;
    },
    signOut: () => signOut(auth),
  };
}
