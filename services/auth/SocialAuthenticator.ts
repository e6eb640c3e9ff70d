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
  /** In order of preference. Apple comes first, since only its own sign-in can revoke its authorization. */
  providers: readonly SocialProvider[];
  signIn(auth: Auth, provider: SocialProvider): Promise<unknown>;
  reauthenticateAndRevoke(auth: Auth, user: User, provider: SocialProvider): Promise<void>;
}

export interface SocialToken {
  idToken: string;
  rawNonce?: string;
  /** Absent for a provider that does not require it when an account is deleted. */
  revokeAuthorization?(auth: Auth, user: User): Promise<void>;
}

export interface SocialTokenSource {
  providers: readonly SocialProvider[];
  getToken(provider: SocialProvider): Promise<SocialToken>;
}

function createCredential(provider: SocialProvider, { idToken, rawNonce }: SocialToken): AuthCredential {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

export function createTokenAuthenticator({ providers, getToken }: SocialTokenSource): SocialAuthenticator {
  // The timeouts start after the provider's sheet has closed, since the user may spend minutes in it.
  return {
    providers,
    async signIn(auth, provider) {
      const token = await getToken(provider);
      await withTimeout(signInWithCredential(auth, createCredential(provider, token)));
    },
    async reauthenticateAndRevoke(auth, user, provider) {
      const token = await getToken(provider);
      await withTimeout(reauthenticateWithCredential(user, createCredential(provider, token)));
      if (token.revokeAuthorization) await withTimeout(token.revokeAuthorization(auth, user));
    },
  };
}
