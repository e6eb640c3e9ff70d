import { getSubscriptionPath } from '@/domain/subscription/subscription';
import { getProfilePath, getRecordPath } from '@/domain/sync/recordPaths';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { createCallable } from '@/functions/src/core/createCallable';
import type { FunctionDependencies } from '@/functions/src/core/FunctionDependencies';
import { queryPurchases } from '@/functions/src/subscription/recordPurchase';

import { resetSubscriptionCallable, setAiUsageCallable } from './devCallables';

/** Returns the functions behind the developer panel, which write what only the server may write. */
export function createDevFunctions({ firestore, getNow }: FunctionDependencies) {
  return {
    setAiUsage: createCallable(setAiUsageCallable, async ({ count }, { uid }) => {
      const usagePath = getRecordPath(uid, 'aiUsage', getTaipeiDate(getNow()));
      await firestore.doc(usagePath).set({ count }, { merge: true });
      return {};
    }),
    resetSubscription: createCallable(resetSubscriptionCallable, async (_request, { uid }) => {
      const purchases = await queryPurchases(firestore, uid).get();
      const batch = firestore.batch();
      for (const purchase of purchases.docs) batch.delete(purchase.ref);
      batch.delete(firestore.doc(getSubscriptionPath(uid)));
      batch.update(firestore.doc(getProfilePath(uid)), { trialUsed: false });
      await batch.commit();
      return {};
    }),
  };
}
