import sharp from 'sharp';

import { coverGradients } from '@/constants/coverGradients';
import { themes } from '@/constants/theme';

const OUTPUT_DIRECTORY = 'assets/icons';
const { goldFill, card, onMedia } = themes.light.colors;
const [skyTop, skyBottom] = coverGradients.indigo;

/** A crescent moon over an open book, centered in a 1024 px square. */
function drawMark(scale: number, moonColor = goldFill, bookColor = card): string {
  const page = 'M496 676C420 612 310 600 212 622V752C310 730 420 742 496 806Z';
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -500)">
    <path fill="${moonColor}" d="M508 190A196 196 0 1 0 700 436A160 160 0 0 1 508 190Z"/>
    <path fill="${moonColor}" d="M660 226Q668 280 722 288Q668 296 660 350Q652 296 598 288Q652 280 660 226Z"/>
    <g fill="${bookColor}" stroke="${bookColor}" stroke-width="14" stroke-linejoin="round">
      <path d="${page}"/><path d="${page}" transform="translate(1024 0) scale(-1 1)"/>
    </g>
  </g>`;
}

function drawSky(cornerRadius: number): string {
  return `<linearGradient id="sky" x2="0.6" y2="1">
    <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
  </linearGradient><rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

/** Android masks an adaptive icon to its central 66 of 108 units. */
const ADAPTIVE_SCALE = 0.7;

const icons = [
  { name: 'icon', sizePx: 1024, body: drawSky(0) + drawMark(1) },
  { name: 'adaptive-icon', sizePx: 1024, body: drawMark(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', sizePx: 1024, body: drawMark(ADAPTIVE_SCALE, onMedia, onMedia) },
  { name: 'notification-icon', sizePx: 96, body: drawMark(1.4, onMedia, onMedia) },
  { name: 'splash-icon', sizePx: 512, body: drawSky(512) + drawMark(0.95) },
  { name: 'favicon', sizePx: 64, body: drawSky(224) + drawMark(1.15) },
];

export async function buildIcons(): Promise<void> {
  for (const { name, sizePx, body } of icons) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${body}</svg>`;
    await sharp(Buffer.from(svg)).resize(sizePx).png().toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}
