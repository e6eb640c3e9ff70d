import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import {
  getSubscriptionPath,
  hasAccess,
  subscriptionSchema,
  type Subscription,
} from '@/domain/subscription/subscription';

import type { Caller } from './createCallable';
import { parseDocument } from './documents';
import type { FunctionDependencies } from './FunctionDependencies';

export async function readSubscription(firestore: Firestore, uid: string): Promise<Subscription | null> {
  return parseDocument(await firestore.doc(getSubscriptionPath(uid)).get(), subscriptionSchema);
}

/** Returns the subscription of `uid`, or rejects with `accessDenied` if it grants no access now. */
export async function requireAccess(
  { firestore, getNow }: Pick<FunctionDependencies, 'firestore' | 'getNow'>,
  uid: string,
): Promise<Subscription> {
  const subscription = await readSubscription(firestore, uid);
  if (!subscription || !hasAccess(subscription, getNow())) {
    throw new AppError('accessDenied', `User ${uid} has no subscription that grants access.`);
  }
  return subscription;
}

export function requireEditor(caller: Caller): void {
  if (!caller.isEditor) throw new AppError('accessDenied', `User ${caller.uid} lacks the editor role.`);
}
