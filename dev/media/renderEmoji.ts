import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { readThroughCache } from './readThroughCache';

interface IconSet {
  icons: Record<string, { body: string }>;
}

let iconSet: IconSet | null = null;

function getEmojiBody(name: string): string {
  // The set is about 100 MB, so it is parsed on the first cache miss and kept away from the type checker.
  iconSet ??= JSON.parse(
    readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8'),
  ) as IconSet;
  const icon = iconSet.icons[name];
  if (!icon) throw new Error(`Unknown Fluent Emoji name "${name}".`);
  return icon.body;
}

/** Renders the Fluent Emoji (MIT) called `name`, such as "bubble-tea", as a transparent square PNG. */
export function renderEmoji(name: string, sizePx: number): Promise<Buffer> {
  return readThroughCache({ name, sizePx }, () => {
    // Rendering at twice the size smooths the edges that the SVG filters leave jagged.
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${sizePx * 2}" height="${sizePx * 2}">${getEmojiBody(name)}</svg>`;
    return sharp(Buffer.from(svg)).resize(sizePx).png().toBuffer();
  });
}
