import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DesignSystemProvider, ErrorBoundary } from '@/components/ui';
import { useIsForeground } from '@/hooks/useIsForeground';
import { usePreference } from '@/hooks/usePreference';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import { SessionContext } from '@/hooks/useSession';
import { useSystemLanguage } from '@/hooks/useSystemLanguage';
import type { CoreServices } from '@/services/Services';
import { startRuntime, type Runtime } from '@/services/startRuntime';

function PreferenceProvider({ children }: { children: ReactNode }) {
  const [theme] = usePreference('theme');
  const [language] = usePreference('language');
  const [textSize] = usePreference('textSize');
  const [isHapticsEnabled] = usePreference('isHapticsEnabled');
  const systemLanguage = useSystemLanguage();
  return (
    <DesignSystemProvider
      themePreference={theme}
      language={language === 'system' ? systemLanguage : language}
      textSize={textSize}
      isHapticsEnabled={isHapticsEnabled}
    >
      <ErrorBoundary>{children}</ErrorBoundary>
    </DesignSystemProvider>
  );
}

function SessionProvider({ children }: { children: ReactNode }) {
  const { sessionManager, queryClient } = useRuntime();
  const session = useStore(sessionManager.store, (state) => state.session);
  const isForeground = useIsForeground();
  // Stale queries refetch when the app returns to the foreground.
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}

/** Loads the device's stored state, then supplies the services, the session and the design system. */
export function RuntimeProvider({ services, children }: { services: CoreServices; children: ReactNode }) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    const startedRuntime = startRuntime(services);
    void startedRuntime.then(setRuntime);
    return () => void startedRuntime.then(({ sessionManager }) => sessionManager.stop());
  }, [services]);

  if (!runtime) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <RuntimeContext value={runtime}>
        <SessionProvider>
          <PreferenceProvider>{children}</PreferenceProvider>
        </SessionProvider>
      </RuntimeContext>
    </SafeAreaProvider>
  );
}
