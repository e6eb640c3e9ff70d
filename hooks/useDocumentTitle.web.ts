import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { navigationDictionary } from '@/constants/i18n/navigation';

import { useDictionary } from './useDictionary';

/** Names the browser's tab and history entry after the focused screen. */
export function useDocumentTitle(title: string | undefined): void {
  // A screen that is shown before the navigator, such as the back office's sign-in, has no navigation.
  const navigation = useContext(NavigationContext);
  const { appName } = useDictionary(navigationDictionary);
  useEffect(() => {
    const setTitle = () => {
      document.title = title ? `${title} | ${appName}` : appName;
    };
    if (navigation?.isFocused() ?? true) setTitle();
    return navigation?.addListener('focus', setTitle);
  }, [navigation, title, appName]);
}
