import { Platform } from 'react-native';

export const durationsMs = { fast: 180, normal: 240, slow: 320 } as const;

export const SECTION_DELAY_MS = 60;

export const pressSpring = { pressedScale: 0.97, stiffness: 420, damping: 26 } as const;

/** The `useNativeDriver` option of Animated. The web has no native driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
