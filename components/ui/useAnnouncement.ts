import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from './announce';

type Message = string | null | undefined;

/** Has the screen reader speak `message` when it changes. */
export function useAnnouncement(message: Message): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** For text with the role `alert` or `status`, which a browser speaks by itself and a phone does not. */
export function useNativeAnnouncement(message: Message): void {
  useAnnouncement(Platform.OS === 'web' ? null : message);
}
