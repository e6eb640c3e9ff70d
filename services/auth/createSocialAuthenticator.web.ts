import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  revokeAccessToken,
  signInWithPopup,
  type AuthProvider,
} from 'firebase/auth';

import { AppError } from '@/domain/AppError';
import { withTimeout } from '@/services/withTimeout';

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
    async reauthenticateAndRevoke(auth, user, provider) {
      const result = await reauthenticateWithPopup(
        user,
        createAuthProvider(provider),
        browserPopupRedirectResolver,
      );
      if (provider !== 'apple') return;
      const accessToken = OAuthProvider.credentialFromResult(result)?.accessToken;
      if (!accessToken) throw new AppError('unknown', 'Apple returned no accessToken.');
      await withTimeout(revokeAccessToken(auth, accessToken));
    },
  };
}
