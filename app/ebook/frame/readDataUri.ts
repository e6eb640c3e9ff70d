import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FontName } from './PageFrame.types';

/** Web views detect the format of an image or a font from its bytes. */
async function readDataUri(file: File): Promise<string> {
  return `data:application/octet-stream;base64,${await file.base64()}`;
}

/** `uri` is a cached file or a signed URL. */
export async function readImageDataUri(uri: string): Promise<string> {
  const { localUri } = await Asset.fromURI(uri).downloadAsync();
  return readDataUri(new File(localUri ?? uri));
}

/** Reads the copy that the expo-font config plugin embeds, so the binary needs no second one. */
export function readFontDataUri(family: FontName): Promise<string> {
  const directory = Platform.OS === 'android' ? 'fonts/' : '';
  return readDataUri(new File(Paths.bundle, `${directory}${family}.ttf`));
}
