import { useEffect } from 'react';

import { Sheet, Stack, useToast } from '@/components/ui';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { useServices } from '@/hooks/useRuntime';

import { TEST_LOGINS, TEST_PASSWORD } from '../accounts/testLogins';
import type { FakeSubscription } from '../fakeSubscription';
import { setAiUsageCallable } from '../functions/devCallables';
import { STORE_EVENT_LABELS, STORE_EVENT_TYPES } from '../subscription/applyStoreEvent';
import { SUBSCRIPTION_PRESETS } from '../subscription/subscriptionPresets';
import { ActionGroup } from './ActionGroup';
import { BehaviorControl } from './BehaviorControl';
import { closePanel, openPanel, usePanelStore } from './panelStore';
import { registerPanelShortcut } from './registerPanelShortcut';

const AI_USAGE_COUNTS = [0, ...Object.values(DAILY_AI_LIMITS).flatMap((limit) => [limit - 1, limit])];

/** Shows nothing until F2 (web), the developer menu (phones) or the fake store's `manage` opens it. */
export function DeveloperPanel({ fakeSubscription }: { fakeSubscription: FakeSubscription }) {
  const { auth, functions } = useServices();
  const { showToast } = useToast();
  const { isOpen, page } = usePanelStore();
  useEffect(() => registerPanelShortcut(() => openPanel('developer')), []);

  function closeAfter(action: Promise<unknown>): void {
    action.then(closePanel, (error: Error) => showToast(error.message, { tone: 'error' }));
  }

  return (
    <Sheet
      isVisible={isOpen}
      onClose={closePanel}
      title={page === 'store' ? 'Test store' : 'Developer panel'}
    >
      <Stack gap="sm">
        {page === 'developer' && (
          <>
            <ActionGroup
              title="Sign in as"
              values={TEST_LOGINS}
              getLabel={(login) => login.description}
              onSelect={(login) => closeAfter(auth.signInWithEmail(login.email, TEST_PASSWORD))}
            />
            <ActionGroup
              title="Subscription"
              values={['none', ...SUBSCRIPTION_PRESETS] as const}
              onSelect={(preset) => closeAfter(fakeSubscription.setSubscription(preset))}
            />
            <ActionGroup
              title="AI requests made today"
              values={AI_USAGE_COUNTS}
              onSelect={(count) => closeAfter(functions.call(setAiUsageCallable, { count }))}
            />
            <BehaviorControl title="Media" service="media" />
            <BehaviorControl title="Store" service="store" />
          </>
        )}
        <ActionGroup
          title="Store events"
          values={STORE_EVENT_TYPES}
          getLabel={(type) => STORE_EVENT_LABELS[type]}
          onSelect={(type) => closeAfter(fakeSubscription.emitEvent(type))}
        />
      </Stack>
    </Sheet>
  );
}
