import { useNavigation } from '@react-navigation/native';

import { NotificationInvitation } from '@/app/notifications/NotificationInvitation';
import { StreakBadge } from '@/app/progress/StreakBadge';
import { ReviewRow } from '@/app/review/ReviewRow';
import { SubscriptionBanner } from '@/app/subscription/SubscriptionBanner';
import { PracticeSuggestionRow } from '@/app/tutor/PracticeSuggestionRow';
import { FadeIn, IconButton, Notice, Screen } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ContinueSection } from './ContinueSection';
import { CurrentIssueSection } from './CurrentIssueSection';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  const strings = useDictionary(homeDictionary);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { refreshing, onRefresh } = usePullToRefresh();

  return (
    <Screen header="none" isRefreshing={refreshing} onRefresh={onRefresh}>
      <HomeHeader>
        <StreakBadge />
        <IconButton
          icon="person-outline"
          label={strings.profile}
          onPress={() => navigation.navigate('Profile')}
        />
      </HomeHeader>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={strings.offlineNotice}
          action={{ label: strings.downloads, onPress: () => navigation.navigate('Downloads') }}
        />
      )}
      <SubscriptionBanner position="top" />
      <FadeIn>
        <CurrentIssueSection />
      </FadeIn>
      <FadeIn index={1}>
        <ContinueSection />
      </FadeIn>
      <ReviewRow />
      <PracticeSuggestionRow />
      <SubscriptionBanner position="bottom" />
      <NotificationInvitation />
    </Screen>
  );
}
