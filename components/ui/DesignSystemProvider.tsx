import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { type ThemePreference, themes } from '@/constants/theme';
import { textScales, type TextSize } from '@/constants/typography';
import type { Language } from '@/domain/language';
import { type Appearance, AppearanceContext } from '@/hooks/AppearanceContext';

import { applyPageAppearance } from './applyPageAppearance';
import { loadFonts } from './loadFonts';
import { OverlayOutlet } from './overlays/OverlayOutlet';
import { createOverlayStore, OverlayStoreContext } from './overlays/overlayStore';

interface DesignSystemProviderProps {
  themePreference: ThemePreference;
  language: Language;
  textSize: TextSize;
  isHapticsEnabled: boolean;
  children: ReactNode;
}

function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) setIsMotionReduced(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Supplies the theme and the language, and hosts toasts and dialogs. It needs a SafeAreaProvider. */
export function DesignSystemProvider(props: DesignSystemProviderProps) {
  const { themePreference, language, textSize, isHapticsEnabled, children } = props;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const isMotionReduced = useSystemReducedMotion();
  const [overlayStore] = useState(createOverlayStore);
  useEffect(loadFonts, []);
  useEffect(() => applyPageAppearance(language, themes[scheme]), [language, scheme]);

  const appearance = useMemo<Appearance>(
    () => ({
      theme: themes[scheme],
      language,
      textScale: textScales[textSize],
      isHapticsEnabled,
      isMotionReduced,
    }),
    [scheme, language, textSize, isHapticsEnabled, isMotionReduced],
  );

  return (
    <AppearanceContext value={appearance}>
      <OverlayStoreContext value={overlayStore}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
        <OverlayOutlet />
      </OverlayStoreContext>
    </AppearanceContext>
  );
}
