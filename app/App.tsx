import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/components/RuntimeProvider';
import { SubscriptionServiceContext } from '@/hooks/useSubscriptionService';
import type { Services } from '@/services/Services';

import { Navigation } from './navigation/Navigation';
import { SessionEffects } from './session/SessionEffects';

// The navigator hides it once the first screen is ready.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  return (
    <RuntimeProvider services={services}>
      <SubscriptionServiceContext value={services.subscriptionService}>
        <SessionEffects />
        <Navigation />
        {children}
      </SubscriptionServiceContext>
    </RuntimeProvider>
  );
}
