import {
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';

import { withTimeout } from '@/services/withTimeout';

import type { SocialProvider } from './AuthService';

/** Signs in to Firebase with Google or Apple: by ID token on phones, by popup on the web. */
export interface SocialAuthenticator {
  providers: readonly SocialProvider[];
  signIn(auth: Auth, provider: SocialProvider): Promise<unknown>;
  reauthenticate(user: User, provider: SocialProvider): Promise<unknown>;
}

export interface SocialToken {
  idToken: string;
  rawNonce?: string;
}

export interface SocialTokenSource {
  providers: readonly SocialProvider[];
  getToken(provider: SocialProvider): Promise<SocialToken>;
}

export function createTokenAuthenticator(tokenSource: SocialTokenSource): SocialAuthenticator {
  async function getCredential(provider: SocialProvider): Promise<AuthCredential> {
    const token = await tokenSource.getToken(provider);
    return provider === 'google'
      ? GoogleAuthProvider.credential(token.idToken)
      : new OAuthProvider('apple.com').credential(token);
  }

  // The timeout starts after the provider's sheet has closed, since the user may spend minutes in it.
  return {
    providers: tokenSource.providers,
    signIn: async (auth, provider) => withTimeout(signInWithCredential(auth, await getCredential(provider))),
    reauthenticate: async (user, provider) =>
      withTimeout(reauthenticateWithCredential(user, await getCredential(provider))),
  };
}
