import { FontDisplay, loadAsync } from 'expo-font';

import displayFont from '@/assets/fonts/Fraunces-Bold.ttf';
import phoneticFont from '@/assets/fonts/NotoSans-Regular.ttf';
import boldFont from '@/assets/fonts/NotoSansTC-Bold.ttf';
import regularFont from '@/assets/fonts/NotoSansTC-Regular.ttf';
import { fontNames } from '@/constants/typography';

/** Registers the fonts without waiting for them: text shows in a fallback font until each arrives. */
export function loadFonts(): void {
  const display = FontDisplay.SWAP;
  loadAsync({
    [fontNames.regular]: { uri: regularFont, display },
    [fontNames.bold]: { uri: boldFont, display },
    [fontNames.display]: { uri: displayFont, display },
    [fontNames.phonetic]: { uri: phoneticFont, display },
  }).catch((error: unknown) => console.warn('Fonts failed to load; the fallback fonts remain.', error));
}
