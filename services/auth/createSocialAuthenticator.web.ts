import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  signInWithPopup,
  type AuthProvider,
} from 'firebase/auth';

import type { SocialProvider } from './AuthService';
import type { SocialAuthenticator } from './SocialAuthenticator';

function createAuthProvider(provider: SocialProvider): AuthProvider {
  return provider === 'google' ? new GoogleAuthProvider() : new OAuthProvider('apple.com').addScope('email');
}

export function createSocialAuthenticator(): SocialAuthenticator {
  return {
    providers: ['apple', 'google'],
    signIn: (auth, provider) =>
      signInWithPopup(auth, createAuthProvider(provider), browserPopupRedirectResolver),
    reauthenticate: (user, provider) =>
      reauthenticateWithPopup(user, createAuthProvider(provider), browserPopupRedirectResolver),
  };
}
