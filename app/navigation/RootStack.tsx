import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { authScreens, onboardingScreens } from '@/app/auth/authScreens';
import { downloadScreens } from '@/app/downloads/downloadScreens';
import { ebookScreens } from '@/app/ebook/ebookScreens';
import { examScreens, examTabs } from '@/app/exams/examScreens';
import { gameScreens } from '@/app/games/gameScreens';
import { homeTabs } from '@/app/home/homeScreens';
import { magazineScreens, magazineTabs } from '@/app/magazine/magazineScreens';
import { playerScreens } from '@/app/player/playerScreens';
import { progressScreens } from '@/app/progress/progressScreens';
import { reviewScreens } from '@/app/review/reviewScreens';
import { ProfileLoadingScreen } from '@/app/session/ProfileLoadingScreen';
import {
  useIsLevelMissing,
  useIsProfileLoading,
  useIsReady,
  useIsSignedOut,
} from '@/app/session/useSessionPhase';
import { legalScreens, settingsScreens } from '@/app/settings/settingsScreens';
import { speakingScreens } from '@/app/speaking/speakingScreens';
import { subscriptionScreens } from '@/app/subscription/subscriptionScreens';
import { themeScreens, themeTabs } from '@/app/themes/themeScreens';
import { tutorScreens, tutorTabs } from '@/app/tutor/tutorScreens';
import { ErrorBoundary } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screens: { ...homeTabs, ...magazineTabs, ...themeTabs, ...examTabs, ...tutorTabs },
}).with(function ResponsiveTabs({ Navigator }) {
  const { isWide } = useLayout();
  return <Navigator screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }} />;
});

export const RootStack = createNativeStackNavigator({
  // A link that was opened while signed out leads to its screen after sign-in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authScreens },
    ProfileLoading: {
      if: useIsProfileLoading,
      screens: {
        ProfileLoading: { screen: ProfileLoadingScreen, linking: 'loading', options: { animation: 'none' } },
      },
    },
    Onboarding: { if: useIsLevelMissing, screens: onboardingScreens },
    Ready: {
      if: useIsReady,
      screens: {
        Tabs: { screen: Tabs, options: { animation: 'fade' } },
        ...magazineScreens,
        ...playerScreens,
        ...themeScreens,
        ...examScreens,
        ...ebookScreens,
        ...gameScreens,
        ...reviewScreens,
        ...tutorScreens,
        ...speakingScreens,
        ...subscriptionScreens,
        ...downloadScreens,
        ...progressScreens,
        ...settingsScreens,
      },
    },
    Public: { screens: legalScreens },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This augmentation types useNavigation.
  interface RootNavigator extends RootStackType {}
}
