import { z } from 'zod';

export type SocialProvider = 'google' | 'apple';

export const authUserSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  /** The method with which the user re-authenticates on this platform. */
  signInMethod: z.enum(['password', 'google', 'apple']),
});
export type AuthUser = z.infer<typeof authUserSchema>;

/** Each request rejects with an AppError, and with `timeout` after 15 s without a response. */
export interface AuthService {
  /** The social providers that this platform can sign in with. */
  socialProviders: readonly SocialProvider[];
  /** Calls `onChange` once the stored session has been checked, and after each sign-in and sign-out. */
  watchUser(onChange: (user: AuthUser | null) => void): () => void;
  signInWithEmail(email: string, password: string): Promise<void>;
  registerWithEmail(email: string, password: string): Promise<void>;
  sendPasswordReset(email: string, language: string): Promise<void>;
  /** Rejects with `canceled` when the user closes the provider's sheet. */
  signInWithProvider(provider: SocialProvider): Promise<void>;
  reauthenticateWithPassword(password: string): Promise<void>;
  /** Re-authenticates for account deletion. For Apple it also revokes the app's authorization. */
  reauthenticateAndRevoke(provider: SocialProvider): Promise<void>;
  /** Returns the custom claims of the signed-in user's ID token. */
  getClaims(): Promise<Record<string, unknown>>;
  signOut(): Promise<void>;
}
