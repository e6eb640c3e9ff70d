import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { findStore } from '@/domain/subscription/submitPurchaseCallable';
import type { Plan } from '@/domain/subscription/subscription';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { useSubscriptionService } from '@/hooks/useSubscriptionService';

type StoreRequest =
  { type: 'startTrial' | 'purchase' | 'changePlan'; plan: Plan } | { type: 'restore' | 'manage' };

export interface StoreActions {
  send(request: StoreRequest): void;
  /** The request that the store is working on. */
  pendingType: StoreRequest['type'] | null;
  error: Error | null;
}

/** Sends one request to the store at a time. */
export function useStoreActions(): StoreActions {
  const strings = useDictionary(subscriptionDictionary);
  const subscriptionService = useSubscriptionService();
  const { subscription } = useAccess();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();

  async function runRequest(request: StoreRequest): Promise<void> {
    switch (request.type) {
      case 'startTrial':
      case 'purchase':
        await subscriptionService[request.type](request.plan);
        return playSuccess();
      case 'changePlan':
        await subscriptionService.purchase(request.plan);
        return showToast(strings.planChangeSent, { tone: 'success' });
      case 'restore':
        return (await subscriptionService.restore())
          ? showToast(strings.restored, { tone: 'success' })
          : showToast(strings.nothingToRestore);
      case 'manage':
        return subscriptionService.manage(subscription ? findStore(subscription.providerRef) : undefined);
    }
  }

  const mutation = useMutation({ mutationFn: runRequest });
  return {
    send(request) {
      if (!mutation.isPending) mutation.mutate(request);
    },
    pendingType: mutation.isPending ? mutation.variables.type : null,
    error: mutation.error,
  };
}
