import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { renderEmoji } from '@/dev/media/renderEmoji';

import { OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './paths';

const EMOJI_SIZE_PX = 400;
const PRINT_EMOJI_SIZE_PX = 168;

/** Returns the drawing called `name` in sources/pictures, or else the Fluent Emoji, as a PNG with no margin. */
async function renderPicture(name: string): Promise<Buffer> {
  const drawingPath = path.join(SOURCE_DIRECTORY, 'pictures', `${name}.svg`);
  const input = existsSync(drawingPath) ? drawingPath : await renderEmoji(name, EMOJI_SIZE_PX);
  return sharp(input).trim({ background: 'transparent' }).png().toBuffer();
}

/** Returns the bytes for a template's URL path, `/{kind}/{name}`. A PDF embeds only JPEG without recoding it. */
export async function loadPageAsset(urlPath: string): Promise<Buffer> {
  const [, kind, ...nameParts] = urlPath.split('/');
  const name = nameParts.join('/');
  switch (kind) {
    case 'font':
      return readFile(require.resolve(`@expo-google-fonts/${name}`));
    case 'emoji':
      return renderPicture(name);
    case 'print-emoji':
      return sharp(await renderPicture(name))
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
