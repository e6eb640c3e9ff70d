import sharp from 'sharp';

import { renderEmoji } from '@/dev/media/renderEmoji';

import type { Picture } from './SamplePaper';

const WIDTH = 720;
const HEIGHT = 480;
const HORIZON_Y = 350;

const BACKDROP_COLORS: Record<Picture['backdrop'], { upper: string; lower: string }> = {
  indoor: { upper: '#F4E6CF', lower: '#D9B78C' },
  outdoor: { upper: '#CFE6F7', lower: '#A9D08E' },
  plain: { upper: '#E3EAF3', lower: '#E3EAF3' },
};

export async function writePicture({ backdrop, sprites }: Picture, outputPath: string): Promise<void> {
  const { upper, lower } = BACKDROP_COLORS[backdrop];
  const backdropSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${upper}"/><rect y="${HORIZON_Y}" width="100%" height="100%" fill="${lower}"/>
  </svg>`;
  const layers = await Promise.all(
    sprites.map(async ([emojiName, x, y, size]) => ({
      input: await renderEmoji(emojiName, Math.round(size)),
      left: Math.round(x - size / 2),
      top: Math.round(y - size / 2),
    })),
  );
  await sharp(Buffer.from(backdropSvg)).composite(layers).webp({ quality: 82 }).toFile(outputPath);
}
