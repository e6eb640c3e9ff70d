import Constants from 'expo-constants';
import type { Auth, User } from 'firebase/auth';

import { AppError } from '@/domain/AppError';

/**
 * Revokes the Sign in with Apple authorization behind `authorizationCode`. The SDK's `revokeAccessToken`
 * sends only the token type ACCESS_TOKEN, which iOS never issues, so this calls the same endpoint with CODE.
 */
export async function revokeAppleAuthorization(
  auth: Auth,
  user: User,
  authorizationCode: string,
): Promise<void> {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const idToken = await user.getIdToken();
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      // Apple issued the code to the bundle id, which Firebase's iOS SDK sends in this header.
      'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken }),
  }).catch((error) => {
    throw new AppError('offline', 'The revokeToken request got no response.', { cause: error });
  });
  if (!response.ok) {
    throw new AppError('unknown', `revokeToken returned status ${response.status}: ${await response.text()}`);
  }
}
