import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import {
  purchaseSchema,
  selectCurrentPurchase,
  selectNewerPurchase,
  type Purchase,
} from '@/domain/subscription/purchases';
import {
  buildSubscription,
  getAccessEndsAt,
  getSubscriptionPath,
  type Subscription,
} from '@/domain/subscription/subscription';
import { getProfilePath } from '@/domain/sync/recordPaths';

import { parseDocument, serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { findTokenOwner } from './accountTokens';
import type { VerifiedPurchase } from './PurchaseVerifier';

/** `purchases/{hash of providerRef}`, which only the server reads. */
const storedPurchaseSchema = purchaseSchema.extend({ userId: z.string() });
type StoredPurchase = z.infer<typeof storedPurchaseSchema>;

function getPurchaseReference(firestore: Firestore, providerRef: string) {
  return firestore.collection('purchases').doc(createHash('sha256').update(providerRef).digest('hex'));
}

export function queryPurchases(firestore: Firestore, uid: string) {
  return firestore.collection('purchases').where('userId', '==', uid);
}

/**
 * The App Store keeps one id for all of an Apple account's subscriptions, so a lapsed purchase passes to
 * the account that subscribes again. In every other case a purchase stays with its first owner.
 */
function selectOwner(stored: StoredPurchase | null, reported: Purchase, tokenOwner: string | null) {
  if (stored === null) return tokenOwner;
  const isResubscription =
    getAccessEndsAt(stored) <= reported.occurredAt && reported.occurredAt < getAccessEndsAt(reported);
  return isResubscription && stored.occurredAt < reported.occurredAt
    ? (tokenOwner ?? stored.userId)
    : stored.userId;
}

/**
 * Records a verified purchase and returns its owner's subscription. `callerUid` is null for a store's
 * notification. Rejects with `conflict` if the owner is not the caller, with `notFound` if it is unknown,
 * and with `purchaseRefused` for an account's second trial.
 */
export async function recordPurchase(
  { firestore }: FunctionDependencies,
  { purchase, accountToken }: VerifiedPurchase,
  callerUid: string | null,
): Promise<Subscription> {
  const tokenOwner = await findTokenOwner(firestore, accountToken);
  const purchaseReference = getPurchaseReference(firestore, purchase.providerRef);

  return firestore.runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(purchaseReference), storedPurchaseSchema);
    const userId = selectOwner(stored, purchase, tokenOwner) ?? callerUid;
    if (userId === null) throw new AppError('notFound', 'The purchase names no existing account.');
    if (callerUid !== null && userId !== callerUid) {
      throw new AppError('conflict', `The purchase belongs to an account other than ${callerUid}.`);
    }

    // Reading the subscription serializes this user's transactions. The query of the user's purchases stays
    // outside the transaction, where its range lock would make other users' purchases wait.
    const subscriptionReference = firestore.doc(getSubscriptionPath(userId));
    const [profile] = await transaction.getAll(firestore.doc(getProfilePath(userId)), subscriptionReference);
    if (!profile?.exists) throw new AppError('notFound', `User ${userId} has no profile.`);
    const isTrial = purchase.trialEndsAt !== null;
    const isNewSubscription = stored?.userId !== userId && purchase.replacedProviderRef === null;
    if (isTrial && isNewSubscription && profile.get('trialUsed')) {
      throw new AppError('purchaseRefused', `User ${userId} has already used the trial.`);
    }

    const newestPurchase = selectNewerPurchase(stored, purchase);
    const otherPurchases = (await queryPurchases(firestore, userId).get()).docs
      .filter((snapshot) => snapshot.id !== purchaseReference.id)
      .map((snapshot) => parseDocument(snapshot, purchaseSchema));
    const currentPurchase = selectCurrentPurchase([...otherPurchases, newestPurchase]) ?? newestPurchase;
    const subscription = buildSubscription(userId, currentPurchase);

    transaction.set(purchaseReference, serializeDocument({ ...newestPurchase, userId }));
    transaction.set(subscriptionReference, serializeDocument(subscription));
    if (isTrial) transaction.update(profile.ref, { trialUsed: true });
    return subscription;
  });
}
