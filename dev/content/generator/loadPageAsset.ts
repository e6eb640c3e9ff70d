import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { readThroughCache } from '@/dev/media/readThroughCache';
import { renderEmoji } from '@/dev/media/renderEmoji';

import { OUTPUT_DIRECTORY } from './paths';

const EMOJI_SIZE_PX = 400;
const PRINT_EMOJI_SIZE_PX = 168;

/** Returns the bytes for a template's URL path, `/{kind}/{name}`. A PDF embeds only JPEG without recoding it. */
export async function loadPageAsset(urlPath: string): Promise<Buffer> {
  const [, kind, ...nameParts] = urlPath.split('/');
  const name = nameParts.join('/');
  switch (kind) {
    case 'font':
      return readFile(require.resolve(`@expo-google-fonts/${name}`));
    case 'emoji':
      return readThroughCache(urlPath, async () =>
        sharp(await renderEmoji(name, EMOJI_SIZE_PX))
          .trim({ background: 'transparent' })
          .toBuffer(),
      );
    case 'print-emoji':
      return sharp(await loadPageAsset(`/emoji/${name}`))
        .resize(PRINT_EMOJI_SIZE_PX, PRINT_EMOJI_SIZE_PX, { fit: 'inside' })
        .flatten({ background: 'white' })
        .jpeg({ quality: 78 })
        .toBuffer();
    case 'print-image':
      return sharp(path.join(OUTPUT_DIRECTORY, name)).jpeg({ quality: 76 }).toBuffer();
    default:
      throw new Error(`Unknown asset kind in "${urlPath}".`);
  }
}
