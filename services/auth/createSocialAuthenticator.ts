import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';

import { AppError } from '@/domain/AppError';

import { revokeAppleAuthorization } from './revokeAppleAuthorization';
import { createTokenAuthenticator, type SocialAuthenticator, type SocialToken } from './SocialAuthenticator';

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

async function getGoogleToken(clientIds: GoogleClientIds): Promise<SocialToken> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  // Without this, Android reuses the previous account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') throw new AppError('canceled', 'The user closed the Google sheet.');
  if (!response.data.idToken) throw new AppError('unknown', 'Google returned no idToken; check webClientId.');
  return { idToken: response.data.idToken };
}

async function getAppleToken(): Promise<SocialToken> {
  const rawNonce = Crypto.randomUUID();
  const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
    requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!identityToken || !authorizationCode) {
    throw new AppError('unknown', 'Apple returned no identityToken or no authorizationCode.');
  }
  return {
    idToken: identityToken,
    rawNonce,
    revokeAuthorization: (auth, user) => revokeAppleAuthorization(auth, user, authorizationCode),
  };
}

export function createSocialAuthenticator(googleClientIds: GoogleClientIds): SocialAuthenticator {
  return createTokenAuthenticator({
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    getToken: (provider) => (provider === 'google' ? getGoogleToken(googleClientIds) : getAppleToken()),
  });
}
