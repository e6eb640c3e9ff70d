import { createStaticNavigation, DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { linking } from './linking';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

export function Navigation() {
  const { colors, scheme } = useTheme();
  const theme = useMemo<Theme>(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent: primary, background, card, text, border } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
  }, [colors, scheme]);

  return (
    <StaticNavigation
      theme={theme}
      linking={linking}
      // Each screen sets the title with useDocumentTitle.
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    />
  );
}
