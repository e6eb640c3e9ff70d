import { randomUUID } from 'node:crypto';

import { buildSubscription, getSubscriptionPath } from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { buildUserProfile } from '@/functions/src/account/createUserProfile';
import { serializeDocument } from '@/functions/src/core/documents';
import type { FunctionDependencies } from '@/functions/src/core/FunctionDependencies';

import { createPresetSnapshot, type SubscriptionPreset } from '../subscription/subscriptionPresets';
import { TEST_LOGINS, TEST_PASSWORD, type AccountOptions } from './testLogins';

type AccountDependencies = Pick<FunctionDependencies, 'auth' | 'firestore' | 'getNow'>;

export interface Account {
  uid: string;
  email: string;
  password: string;
  isEditor: boolean;
}

export async function writeSubscription(
  { firestore, getNow }: AccountDependencies,
  uid: string,
  preset: SubscriptionPreset,
): Promise<void> {
  const subscription = buildSubscription(uid, createPresetSnapshot(preset, `fake:${uid}`, getNow()));
  await firestore.doc(getSubscriptionPath(uid)).set(serializeDocument(subscription));
}

/** Creates an Auth user on the emulator, with its profile and subscription. */
export async function createAccount(
  dependencies: AccountDependencies,
  { subscription, profile, isEditor = false }: AccountOptions = {},
  email = `learner-${randomUUID().slice(0, 8)}@moonread.test`,
): Promise<Account> {
  const { auth, firestore, getNow } = dependencies;
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  if (isEditor) await auth.setCustomUserClaims(uid, { editor: true });

  await firestore.doc(getProfilePath(uid)).set(
    serializeDocument({
      ...buildUserProfile(uid, 'zh-TW', getNow()),
      level: 'intermediate',
      goal: 'general',
      trialUsed: subscription !== undefined,
      ...profile,
    }),
  );
  if (subscription) await writeSubscription(dependencies, uid, subscription);
  return { uid, email, password: TEST_PASSWORD, isEditor };
}

/** Creates the test logins that are missing, and leaves the others as their users left them. */
export async function seedTestLogins(dependencies: AccountDependencies): Promise<void> {
  const { users } = await dependencies.auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  const missingLogins = TEST_LOGINS.filter(({ email }) => !users.some((user) => user.email === email));
  await Promise.all(missingLogins.map((login) => createAccount(dependencies, login, login.email)));
}
