import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FontName, FontSource } from './frameProtocol';

/** Reads the copy that the expo-font config plugin embeds. A web view receives text only, hence the data URI. */
export async function readFontSource(family: FontName): Promise<FontSource> {
  const directory = Platform.OS === 'android' ? 'fonts/' : '';
  const file = new File(Paths.bundle, `${directory}${family}.ttf`);
  return `url(data:font/ttf;base64,${await file.base64()})`;
}
