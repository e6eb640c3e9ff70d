import { useQueryClient } from '@tanstack/react-query';

import { SubscriptionBanner } from '@/app/subscription/SubscriptionBanner';
import { FadeIn, Notice, Screen } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ContinueSection } from './ContinueSection';
import { CurrentIssueSection } from './CurrentIssueSection';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  const strings = useDictionary(homeDictionary);
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: ['database'] }));

  return (
    <Screen header="none" {...refreshProps}>
      <HomeHeader />
      {!isOnline && <Notice tone="neutral" icon="cloud-offline" message={strings.offlineNotice} />}
      <SubscriptionBanner position="top" />
      <FadeIn>
        <CurrentIssueSection />
      </FadeIn>
      <FadeIn index={1}>
        <ContinueSection />
      </FadeIn>
      <SubscriptionBanner position="bottom" />
    </Screen>
  );
}
