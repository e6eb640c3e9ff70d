import { Asset } from 'expo-asset';

import displayFont from '@/assets/fonts/Fraunces-Bold.ttf';
import phoneticFont from '@/assets/fonts/NotoSans-Regular.ttf';
import boldFont from '@/assets/fonts/NotoSansTC-Bold.ttf';
import regularFont from '@/assets/fonts/NotoSansTC-Regular.ttf';
import { fontNames } from '@/constants/typography';

import type { FontName, FontSource } from './frameProtocol';

const FONT_MODULES = {
  [fontNames.regular]: regularFont,
  [fontNames.bold]: boldFont,
  [fontNames.display]: displayFont,
  [fontNames.phonetic]: phoneticFont,
};

export async function readFontSource(family: FontName): Promise<FontSource> {
  const response = await fetch(Asset.fromModule(FONT_MODULES[family]).uri);
  if (!response.ok) throw new Error(`Fetching the font ${family} returned status ${response.status}.`);
  return response.arrayBuffer();
}
