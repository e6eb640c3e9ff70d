import { Asset } from 'expo-asset';

import displayFont from '@/assets/fonts/Fraunces-Bold.ttf';
import phoneticFont from '@/assets/fonts/NotoSans-Regular.ttf';
import boldFont from '@/assets/fonts/NotoSansTC-Bold.ttf';
import regularFont from '@/assets/fonts/NotoSansTC-Regular.ttf';
import { fontNames } from '@/constants/typography';

import type { FontName } from './PageFrame.types';

const FONT_MODULES = {
  [fontNames.regular]: regularFont,
  [fontNames.bold]: boldFont,
  [fontNames.display]: displayFont,
  [fontNames.phonetic]: phoneticFont,
};

async function fetchDataUri(uri: string): Promise<string> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Fetching ${uri} returned status ${response.status}.`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const readImageDataUri = fetchDataUri;

export function readFontDataUri(family: FontName): Promise<string> {
  return fetchDataUri(Asset.fromModule(FONT_MODULES[family]).uri);
}
