import { useNavigation } from '@react-navigation/native';

import { NotificationInvitation } from '@/app/notifications/NotificationInvitation';
import { StreakBadge } from '@/app/progress/StreakBadge';
import { SubscriptionBanner } from '@/app/subscription/SubscriptionBanner';
import { Columns, FadeIn, IconButton, Notice, Screen } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { usePullToRefresh } from '@/hooks/data/usePullToRefresh';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';

import { ContinueSection } from './ContinueSection';
import { CurrentIssueSection } from './CurrentIssueSection';
import { CurrentLessonsSection } from './CurrentLessonsSection';
import { HomeHeader } from './HomeHeader';
import { PracticeSection } from './PracticeSection';
import { ThemeSection } from './ThemeSection';

export function HomeScreen() {
  const strings = useDictionary(homeDictionary);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isMedium } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const { refreshing, onRefresh } = usePullToRefresh();

  return (
    <Screen header="none" width="full" isRefreshing={refreshing} onRefresh={onRefresh}>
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
      <Columns
        widthRatio={1.5}
        first={
          <>
            <FadeIn>
              <CurrentIssueSection />
            </FadeIn>
            <FadeIn index={1}>
              <ContinueSection />
            </FadeIn>
          </>
        }
        second={
          <>
            {isMedium && <CurrentLessonsSection />}
            <PracticeSection />
            <SubscriptionBanner position="bottom" />
            <NotificationInvitation />
          </>
        }
      />
      {hasTwoColumns && <ThemeSection />}
    </Screen>
  );
}
