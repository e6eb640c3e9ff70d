import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
