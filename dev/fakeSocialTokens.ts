import type { SocialTokenSource } from '@/services/auth/SocialAuthenticator';

/** Signs in as one fixed account per provider. The Auth emulator accepts plain JSON as an ID token. */
export const fakeSocialTokens: SocialTokenSource = {
  providers: ['apple', 'google'],
  getToken: async (provider) => ({
    idToken: JSON.stringify({
      sub: `${provider}-learner`,
      email: `${provider}@moonread.test`,
      email_verified: true,
    }),
  }),
};
