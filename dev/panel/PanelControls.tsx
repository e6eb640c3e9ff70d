import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, Row, Text, useToast } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { CoreServices } from '@/services/Services';

import { TEST_LOGINS, TEST_PASSWORD } from '../accounts/testLogins';
import type { FakeSubscription } from '../fakeSubscription';
import { setAiUsageCallable } from '../functions/devCallables';
import { STORE_EVENT_LABELS, STORE_EVENT_TYPES } from '../subscription/applyStoreEvent';
import { SUBSCRIPTION_PRESETS } from '../subscription/subscriptionPresets';
import { ActionGroup } from './ActionGroup';
import { BehaviorControl } from './BehaviorControl';
import { closePanel } from './panelStore';

export interface PanelServices extends Pick<CoreServices, 'auth' | 'functions'> {
  subscriptionService: FakeSubscription;
}

const AI_USAGE_COUNTS = [0, ...Object.values(DAILY_AI_LIMITS).flatMap((limit) => [limit - 1, limit])];

export function PanelControls({ services, isStoreOnly }: { services: PanelServices; isStoreOnly: boolean }) {
  const { auth, functions, subscriptionService } = services;
  const styles = useStyles();
  const { showToast } = useToast();

  function closeAfter(action: Promise<unknown>): void {
    action.then(closePanel, (error: Error) => showToast(error.message, { tone: 'error' }));
  }

  return (
    <SafeAreaView style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row justify="space-between">
          <Text variant="title" role="heading">
            {isStoreOnly ? 'Test store' : 'Developer panel'}
          </Text>
          <IconButton icon="close" label="Close" onPress={closePanel} />
        </Row>
        <ActionGroup
          title="Store events"
          values={STORE_EVENT_TYPES}
          getLabel={(type) => STORE_EVENT_LABELS[type]}
          onSelect={(type) => closeAfter(subscriptionService.emitEvent(type))}
        />
        {!isStoreOnly && (
          <>
            <ActionGroup
              title="Set the subscription"
              values={['none', ...SUBSCRIPTION_PRESETS] as const}
              onSelect={(preset) => closeAfter(subscriptionService.setSubscription(preset))}
            />
            <ActionGroup
              title="Sign in as"
              values={TEST_LOGINS}
              getLabel={(login) => login.description}
              onSelect={(login) => closeAfter(auth.signInWithEmail(login.email, TEST_PASSWORD))}
            />
            <ActionGroup
              title="AI requests made today"
              values={AI_USAGE_COUNTS}
              onSelect={(count) => closeAfter(functions.call(setAiUsageCallable, { count }))}
            />
            <BehaviorControl title="Store" service="store" />
            <BehaviorControl title="Media" service="media" />
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.background },
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: spacing.lg, gap: spacing.md },
}));
