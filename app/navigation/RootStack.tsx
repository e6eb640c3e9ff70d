import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { authScreens, onboardingScreens } from '@/app/auth/authScreens';
import { examTabs } from '@/app/exams/examScreens';
import { homeTabs } from '@/app/home/homeScreens';
import { magazineTabs } from '@/app/magazine/magazineScreens';
import { ProfileLoadingScreen } from '@/app/session/ProfileLoadingScreen';
import {
  useIsLevelMissing,
  useIsProfileLoading,
  useIsReady,
  useIsSignedOut,
} from '@/app/session/useSessionPhase';
import { legalScreens } from '@/app/settings/settingsScreens';
import { themeTabs } from '@/app/themes/themeScreens';
import { tutorTabs } from '@/app/tutor/tutorScreens';
import { ErrorBoundary } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';

import { DetailScreenLayout } from './DetailScreenLayout';
import { screensByTab } from './screensByTab';
import { TabBar } from './TabBar';
import { TabScreenLayout } from './TabScreenLayout';

const Tabs = createBottomTabNavigator({
  // A browser's Back retraces the visited tabs; Android's returns to Home.
  backBehavior: Platform.OS === 'web' ? 'fullHistory' : 'firstRoute',
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <TabScreenLayout>{children}</TabScreenLayout>,
  screens: { ...homeTabs, ...magazineTabs, ...themeTabs, ...examTabs, ...tutorTabs },
}).with(function ResponsiveTabs({ Navigator }) {
  const { isWide } = useLayout();
  return <Navigator screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }} />;
});

export const RootStack = createNativeStackNavigator({
  // A link that was opened while signed out leads to its screen after sign-in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  screenOptions: { headerShown: false },
  screenLayout: ({ route, children }) => (
    <DetailScreenLayout routeName={route.name}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </DetailScreenLayout>
  ),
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
        ...screensByTab.Home,
        ...screensByTab.Magazines,
        ...screensByTab.Themes,
        ...screensByTab.Exams,
        ...screensByTab.Tutor,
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
