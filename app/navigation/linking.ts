import { Linking } from 'react-native';

import { notifications } from '@/services/notifications/notifications';

export const LINK_PREFIX = 'moonread://';

function convertToUrl(path: string): string {
  return LINK_PREFIX + path.slice(1);
}

/** On phones a tapped notification opens its screen the way a link does. The web follows the address bar. */
export const linking = {
  enabled: true,
  prefixes: [LINK_PREFIX],
  // A linked screen opens above the tabs, so that Back leads into the app.
  config: { initialRouteName: 'Tabs' as const },

  getInitialURL(): string | Promise<string | null> {
    const launchPath = notifications.takeLaunchPath();
    return launchPath ? convertToUrl(launchPath) : Linking.getInitialURL();
  },

  subscribe(openUrl: (url: string) => void): () => void {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const stopWatchingTaps = notifications.watchOpenedPath((path) => openUrl(convertToUrl(path)));
    return () => {
      linkSubscription.remove();
      stopWatchingTaps();
    };
  },
};
